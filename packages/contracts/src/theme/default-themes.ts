import type { Theme } from './theme-schema';

/** The `themeId` of the default theme, which follows the system's light or dark mode. */
export const SYSTEM_THEME_ID = 'system';

export const DEFAULT_LIGHT_THEME: Theme = {
  id: 'daylight',
  name: 'Daylight',
  origin: 'builtIn',
  publishState: 'local',
  background: { type: 'color', value: '#e4eaf8' },
  keyColor: '#ffffff',
  keyTextColor: '#18233d',
  accentColor: '#3f5cf0',
  font: 'system',
  keyShape: 'rounded',
  keyOpacity: 100,
  border: { width: 0, color: '#b8c3de' },
};

export const DEFAULT_DARK_THEME: Theme = {
  ...DEFAULT_LIGHT_THEME,
  id: 'midnight',
  name: 'Midnight',
  background: { type: 'color', value: '#12172b' },
  keyColor: '#272e4d',
  keyTextColor: '#f2f4ff',
  accentColor: '#c9f36a',
  border: { width: 0, color: '#39426b' },
};

export function getDefaultTheme(isDarkMode: boolean): Theme {
  return isDarkMode ? DEFAULT_DARK_THEME : DEFAULT_LIGHT_THEME;
}
