import { createModel } from '../services/model.js';
import { copilotReply } from './reply.js';

export default { callables: { copilotReply }, services: { model: createModel } };
