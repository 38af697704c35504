import { DEFAULT_DARK_THEME, type Theme } from '@keyloom/contracts/theme';

export const IMAGE_NAME = 'themes/beach.jpg';

export const PHOTO_THEME: Theme = {
  ...DEFAULT_DARK_THEME,
  id: 'beach',
  name: 'Beach',
  origin: 'own',
  background: { type: 'image', value: IMAGE_NAME, sampleColors: ['#102040'], dimming: 0 },
};
