export const studioRoutes = {};
