export { composeAppearance, raiseKeyOpacity, type KeyFinish } from './key-finishes';
export { createBackground, type BackgroundKind } from './palette-colors';
export { PALETTES, type Palette, type Tone } from './palettes';
export { suggestKeyColors, type KeySuggestion } from './photo-keys';
