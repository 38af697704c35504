import { colord } from 'colord';

import {
  applyOpacity,
  BLACK,
  blendColors,
  ensureContrast,
  getMeanColor,
  getMinimumContrast,
  isDarkColor,
  READABLE_CONTRAST,
  WHITE,
} from './color';
import { getBackdropColors, getKeySurfaces } from './key-contrast';
import type { KeyFont, KeyShape, ThemeAppearance } from './theme-schema';

/** Fills may be translucent (`#rrggbbaa`). `hint` is for corner hints and the space bar's label. */
export type KeyColors = { fill: string; pressedFill: string; text: string; hint: string };

/** Everything that a keyboard draws over its background. */
export type KeyboardStyle = {
  isDark: boolean;
  /** One opaque colour that stands for the background, such as for the system navigation bar. */
  backgroundColor: string;
  accent: string;
  accentText: string;
  font: KeyFont;
  letterKey: KeyColors;
  functionKey: KeyColors;
  actionKey: KeyColors;
  /** In points at full size. Clamp it to half of the key's shorter side. */
  keyRadius: number;
  keyBorder: { width: number; color: string };
  /** A hard shadow one point below the key. Translucent keys have none. */
  keyShadowColor: string | null;
  /** Drawn on the background. `fill` is transparent unless the text needs a scrim. */
  strip: { fill: string; text: string; secondaryText: string; divider: string; pressedFill: string };
  /** Key previews and long-press menus. Opaque; the selected item uses `accent` and `accentText`. */
  popup: { fill: string; text: string };
  /** Emoji, search and tool panels. `fill` covers the background; `surface` is for fields and cards. */
  panel: {
    fill: string;
    surface: string;
    pressedSurface: string;
    text: string;
    secondaryText: string;
    /** The accent, adjusted to be readable as text on the panel. */
    highlightText: string;
    divider: string;
  };
};

const KEY_RADII: Record<KeyShape, number> = { square: 3, rounded: 8, circle: 100 };
const SCRIM_OPACITIES = [0, 0.15, 0.3, 0.45, 0.6, 0.75];
const TEXT_FADE_AMOUNTS = [0.35, 0.28, 0.2, 0.1];
const SHADOW_MINIMUM_KEY_OPACITY = 90;
const OPAQUE_KEY_OPACITY = 70;
const PANEL_OPACITY = 0.9;

/** Returns a darker shade of the same hue; `amount` is HSL lightness in percentage points. */
function deepenColor(color: string, amount: number): string {
  const { h, s, l } = colord(color).toHsl();
  return colord({ h, s: s * (1 - amount / 50), l: l - amount }).toHex();
}

/** Fades `text` towards the surface as far as it stays readable, which may be not at all. */
function muteText(text: string, surfaces: readonly string[]): string {
  const surface = getMeanColor(surfaces);
  const candidates = TEXT_FADE_AMOUNTS.map((amount) => blendColors(text, surface, amount));
  return candidates.find((color) => getMinimumContrast(color, surfaces) >= READABLE_CONTRAST) ?? text;
}

function createKeyColors(color: string, opacity: number, text: string, surfaces: string[]): KeyColors {
  const pressedColor = blendColors(color, text, opacity < 0.5 ? 0.5 : 0.16);
  return {
    fill: applyOpacity(color, opacity),
    pressedFill: applyOpacity(pressedColor, Math.min(1, opacity + 0.2)),
    text,
    hint: muteText(text, surfaces),
  };
}

function getFunctionKeyColor(theme: ThemeAppearance, backgroundColor: string): string {
  const isDarkBackground = isDarkColor(backgroundColor);
  if (isDarkColor(theme.keyTextColor)) {
    if (isDarkBackground || theme.background.type === 'image')
      return blendColors(theme.keyColor, backgroundColor, 0.3);
    // The mean of a multicoloured design is greyish, which shows on opaque keys: they take the base hue.
    const hueSource = theme.keyOpacity >= OPAQUE_KEY_OPACITY ? theme.background.value : backgroundColor;
    return deepenColor(
      colord({ ...colord(hueSource).toHsl(), l: colord(backgroundColor).toHsl().l }).toHex(),
      7,
    );
  }
  if (!isDarkColor(theme.keyColor)) return BLACK;
  return blendColors(
    theme.keyColor,
    isDarkBackground ? backgroundColor : BLACK,
    isDarkBackground ? 0.5 : 0.25,
  );
}

function resolveFunctionKey(theme: ThemeAppearance, backdrop: string[], backgroundColor: string): KeyColors {
  const color = getFunctionKeyColor(theme, backgroundColor);
  const opacity = Math.min(1, (theme.keyOpacity / 100) * 1.3);
  const surfaces = backdrop.map((backdropColor) => blendColors(backdropColor, color, opacity));
  return createKeyColors(color, opacity, ensureContrast(theme.keyTextColor, surfaces), surfaces);
}

function resolveAccentText(accent: string, backgroundColor: string): string {
  if (isDarkColor(accent)) return WHITE;
  return ensureContrast(
    isDarkColor(backgroundColor) ? backgroundColor : deepenColor(accent, 45),
    [accent],
    7,
  );
}

/** Keeps the theme's text colour where it suits the background, and uses the key colour for inverted keys. */
function getBackgroundText(theme: ThemeAppearance, isDark: boolean): string {
  const candidates = [theme.keyTextColor, theme.keyColor];
  return candidates.find((color) => isDarkColor(color) !== isDark) ?? (isDark ? WHITE : BLACK);
}

function resolveStrip(preferredText: string, backdrop: string[], isDark: boolean): KeyboardStyle['strip'] {
  const [scrimColor, strongestText] = isDark ? [BLACK, WHITE] : [WHITE, BLACK];
  const applyScrim = (opacity: number) => backdrop.map((color) => blendColors(color, scrimColor, opacity));
  const scrimOpacity =
    SCRIM_OPACITIES.find(
      (opacity) => getMinimumContrast(strongestText, applyScrim(opacity)) >= READABLE_CONTRAST,
    ) ?? 1;
  const surfaces = applyScrim(scrimOpacity);
  const text = ensureContrast(preferredText, surfaces);
  return {
    fill: applyOpacity(scrimColor, scrimOpacity),
    text,
    secondaryText: muteText(text, surfaces),
    divider: applyOpacity(text, 0.2),
    pressedFill: applyOpacity(text, 0.12),
  };
}

function resolvePanel(theme: ThemeAppearance, backdrop: string[], isDark: boolean): KeyboardStyle['panel'] {
  const strongestText = isDark ? WHITE : BLACK;
  // A mid-tone background is moved away from the text colour, leaving contrast for muted text and surfaces.
  const baseColor = ensureContrast(getMeanColor(backdrop), [strongestText], 10);
  const opacity = backdrop.length === 1 ? 1 : PANEL_OPACITY;
  const preferredText = getBackgroundText(theme, isDark);
  const tintedSurface = isDark ? colord(baseColor).lighten(0.09).toHex() : blendColors(baseColor, WHITE, 0.9);
  const surface = ensureContrast(tintedSurface, [strongestText], 7);
  const surfaces = [surface, ...backdrop.map((color) => blendColors(color, baseColor, opacity))];
  const text = ensureContrast(preferredText, surfaces);
  return {
    fill: applyOpacity(baseColor, opacity),
    surface,
    pressedSurface: blendColors(surface, text, 0.14),
    text,
    secondaryText: muteText(text, surfaces),
    highlightText: ensureContrast(theme.accentColor, surfaces),
    divider: applyOpacity(text, 0.14),
  };
}

function resolvePopup(theme: ThemeAppearance, keySurfaces: string[]): KeyboardStyle['popup'] {
  const keySurface = getMeanColor(keySurfaces);
  const fill = isDarkColor(keySurface)
    ? ensureContrast(colord(keySurface).lighten(0.09).toHex(), [WHITE], 6)
    : blendColors(keySurface, WHITE, 0.7);
  return { fill, text: ensureContrast(theme.keyTextColor, [fill]) };
}

function getKeyShadowColor(theme: ThemeAppearance, backgroundColor: string): string | null {
  if (theme.keyOpacity < SHADOW_MINIMUM_KEY_OPACITY) return null;
  return isDarkColor(backgroundColor) ? applyOpacity(BLACK, 0.35) : deepenColor(backgroundColor, 14);
}

/** Letter keys keep the theme's own text colour; every other text colour is adjusted to reach 4.5:1. */
export function resolveKeyboardStyle(theme: ThemeAppearance): KeyboardStyle {
  const backdrop = getBackdropColors(theme);
  const backgroundColor = getMeanColor(backdrop);
  const isDark = isDarkColor(backgroundColor);
  const keySurfaces = getKeySurfaces(theme);
  const accentText = resolveAccentText(theme.accentColor, backgroundColor);
  return {
    isDark,
    backgroundColor,
    accent: theme.accentColor,
    accentText,
    font: theme.font,
    letterKey: createKeyColors(theme.keyColor, theme.keyOpacity / 100, theme.keyTextColor, keySurfaces),
    functionKey: resolveFunctionKey(theme, backdrop, backgroundColor),
    actionKey: createKeyColors(theme.accentColor, 1, accentText, [theme.accentColor]),
    keyRadius: KEY_RADII[theme.keyShape],
    keyBorder: theme.border,
    keyShadowColor: getKeyShadowColor(theme, backgroundColor),
    strip: resolveStrip(getBackgroundText(theme, isDark), backdrop, isDark),
    popup: resolvePopup(theme, keySurfaces),
    panel: resolvePanel(theme, backdrop, isDark),
  };
}
