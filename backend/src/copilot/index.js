import { createModel } from '../services/model.js';
import { copilotReply } from './reply.js';

export default {
    callables: { copilotReply },
    services: { model: createModel },
    secrets: ['AI_API_KEY'],
    unindexed: { messages: ['text'] },
};
