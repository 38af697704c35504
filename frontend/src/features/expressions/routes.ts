export const expressionsScreens = {};
