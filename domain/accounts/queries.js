import { defineQuery } from '../common/query.js';

export const membersQuery = defineQuery({ collection: 'members', orderBy: [['name', 'asc']] });
