import { unlinkContact } from './unlinkContact.js';

export default { beforeDelete: { contacts: unlinkContact } };
