export const typingScreens = {};
