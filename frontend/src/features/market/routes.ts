export const marketScreens = {};
