import { deleteRecord } from './deleteRecord.js';

export default { callables: { deleteRecord } };
