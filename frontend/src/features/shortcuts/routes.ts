export const shortcutsScreens = {};
