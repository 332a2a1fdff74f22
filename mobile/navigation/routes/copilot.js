import ChatScreen from '../../screens/copilot/ChatScreen';
import DebriefScreen from '../../screens/copilot/DebriefScreen';
import FolderScreen from '../../screens/copilot/FolderScreen';

export const copilotRoutes = { Chat: ChatScreen, Debrief: DebriefScreen, Folder: FolderScreen };
