export const avatarScreens = {};
