import {
  DEFAULT_DARK_THEME,
  DEFAULT_LIGHT_THEME,
  WHITE,
  type Theme,
  type ThemeDesign,
} from '@keyloom/contracts/theme';

type ThemeOverrides = Partial<Theme> & { name: string; backgroundColor: string; design?: ThemeDesign };

function createTheme({ backgroundColor, ...overrides }: ThemeOverrides): Theme {
  return {
    ...DEFAULT_LIGHT_THEME,
    id: overrides.name.toLowerCase().replace(' ', '-'),
    background: { type: 'color', value: backgroundColor },
    keyTextColor: WHITE,
    ...overrides,
  };
}

export const BUILT_IN_THEMES: readonly Theme[] = [
  createTheme({
    name: 'Aurora',
    backgroundColor: '#0b1030',
    design: { kind: 'mesh', colors: ['#1a1550', '#5a3cc4', '#087060'], seed: 7 },
    keyOpacity: 12,
    accentColor: '#7df5cf',
  }),
  createTheme({
    name: 'Dusk',
    backgroundColor: '#3d2a7c',
    design: { kind: 'linear', colors: ['#80368a', '#c0457d', '#f0805f'], seed: 8 },
    keyColor: '#2a1245',
    keyOpacity: 34,
    accentColor: '#ffe08a',
  }),
  createTheme({
    name: 'Mint Pebbles',
    backgroundColor: '#d5f8e6',
    design: { kind: 'linear', colors: ['#c2f0df', '#b0e8d8', '#a3e0d5'], seed: 8 },
    keyTextColor: '#0f4a3c',
    accentColor: '#0b7f66',
    keyShape: 'circle',
    font: 'nunito',
  }),
  createTheme({
    name: 'Night Hike',
    backgroundColor: '#0d1640',
    design: { kind: 'mountains', colors: ['#3d5cb0', '#0a0f2c', '#5c70b8'], seed: 21 },
    keyOpacity: 0,
    accentColor: '#ffd98a',
    font: 'inter',
  }),
  createTheme({
    name: 'Candy Stripe',
    backgroundColor: '#ffe3ec',
    design: { kind: 'stripes', colors: ['#ffc9db', '#ffbfd4', '#ffc9db'], seed: 3 },
    keyTextColor: '#7a1740',
    accentColor: '#d6336c',
    font: 'nunito',
  }),
  createTheme({
    name: 'Typewriter',
    backgroundColor: '#ece0c8',
    keyColor: '#fffaee',
    keyTextColor: '#43301c',
    accentColor: '#b0472a',
    keyShape: 'square',
    font: 'jetbrainsMono',
  }),
  createTheme({
    name: 'Outrun',
    backgroundColor: '#160733',
    design: { kind: 'synthwave', colors: ['#7a1a8c', '#0d0524', '#f03f96'], seed: 5 },
    keyColor: '#12062b',
    keyOpacity: 26,
    accentColor: '#3df5ff',
    font: 'orbitron',
  }),
  createTheme({
    name: 'Golden Hour',
    backgroundColor: '#ffc2ad',
    design: { kind: 'dunes', colors: ['#ffe6bd', '#ee8a5c', '#fff8e0'], seed: 12 },
    keyTextColor: '#47190f',
    keyOpacity: 0,
    accentColor: '#9c2f1c',
    font: 'playfair',
  }),
  createTheme({
    name: 'Daydream',
    backgroundColor: '#9dbcff',
    design: { kind: 'clouds', colors: ['#d6c6ff', '#ffd9ec', '#fff7fb'], seed: 4 },
    keyTextColor: '#2c2468',
    keyOpacity: 45,
    accentColor: '#6247e0',
    keyShape: 'circle',
    font: 'nunito',
  }),
  createTheme({
    name: 'Deep Woods',
    backgroundColor: '#05242c',
    design: { kind: 'forest', colors: ['#1b6b5e', '#031514', '#2f8068'], seed: 9 },
    keyOpacity: 0,
    accentColor: '#f4d58d',
  }),
  DEFAULT_LIGHT_THEME,
  DEFAULT_DARK_THEME,
  createTheme({
    name: 'Pitch Black',
    backgroundColor: '#000000',
    keyColor: '#1c1c1f',
    accentColor: '#8ec1f3',
  }),
  createTheme({
    name: 'High Contrast',
    backgroundColor: '#000000',
    keyColor: '#ffe600',
    keyTextColor: '#000000',
    accentColor: WHITE,
    font: 'inter',
  }),
];
