export const engageTasks = {};
