import { unlinkContact } from './unlinkContact.js';

export default {
    beforeDelete: { contacts: (context, contact) => () => unlinkContact(context, contact) },
};
