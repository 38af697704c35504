export const themesScreens = {};
