import { findLinkedThemeId, THEME_LINK_PATH } from '@keyloom/contracts/market';
import { getStateFromPath } from '@react-navigation/native';

/** The system delivers web links of the app's own domain only, but in any letter case. */
export const LINK_PREFIXES = ['keyloom://', 'https://*'];

/** Resolves a link's path. A theme link opens whatever a messenger appended to it. */
export const getLinkState: typeof getStateFromPath = (path, options) => {
  const themeId = findLinkedThemeId(`/${path}`);
  return getStateFromPath(themeId === null ? path : THEME_LINK_PATH + themeId, options);
};
