export const seedStudio = () => {};
