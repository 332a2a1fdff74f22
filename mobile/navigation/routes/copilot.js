import ChatScreen from '../../screens/copilot/ChatScreen';

export const copilotRoutes = { Chat: ChatScreen };
