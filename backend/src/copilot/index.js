import { createModel } from '../services/model.js';
import { deleteConversation, deleteFolder } from './conversations.js';
import { proposeDebrief } from './debrief.js';
import { copilotReply, stopCopilotReply } from './reply.js';

export default {
    callables: { copilotReply, stopCopilotReply, deleteConversation, deleteFolder, proposeDebrief },
    services: { model: createModel },
    secrets: ['AI_API_KEY'],
    unindexed: { messages: ['text', 'sources', 'buyers'], conversations: ['preview'] },
};
