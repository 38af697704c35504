export const languagesScreens = {};
