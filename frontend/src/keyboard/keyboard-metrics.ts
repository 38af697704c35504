import type { HostEnvironment } from '@/services/text-input-host';
import type { KeyboardPreferences } from '@/storage/database/preference-repository';

import type { KeyboardState } from './runtime/keyboard-state';

type FormFactor = 'smallPhone' | 'phone' | 'phoneLandscape' | 'tablet';

/** `keysHeight` covers four rows. `scale` multiplies labels, gaps and radii. */
const DIMENSIONS: Record<FormFactor, { stripHeight: number; keysHeight: number; scale: number }> = {
  smallPhone: { stripHeight: 44, keysHeight: 206, scale: 0.95 },
  phone: { stripHeight: 44, keysHeight: 236, scale: 1 },
  phoneLandscape: { stripHeight: 40, keysHeight: 170, scale: 0.95 },
  tablet: { stripHeight: 50, keysHeight: 300, scale: 1.2 },
};

/** From this width on, the bottom row, the strip and the tools panel each hold more keys. */
export const WIDE_KEYBOARD_WIDTH = 560;

const TABLET_MINIMUM_SIDE = 600;
const SMALL_PHONE_MAXIMUM_HEIGHT = 620;
/** The fifth row adds 0.8 of a row to four rows. */
const FIFTH_ROW_HEIGHT_FACTOR = 1.2;

export type KeyboardMetrics = {
  readonly formFactor: FormFactor;
  readonly stripHeight: number;
  readonly scale: number;
  /** The height of the strip and the keys at 100%. */
  readonly defaultHeight: number;
  readonly heightScale: number;
  /** The preference that holds `heightScale` in the current orientation. */
  readonly heightPreference: keyof Pick<KeyboardPreferences, 'heightScale' | 'landscapeHeightScale'>;
};

function getFormFactor({ screenWidth, screenHeight }: HostEnvironment): FormFactor {
  if (Math.min(screenWidth, screenHeight) >= TABLET_MINIMUM_SIDE) return 'tablet';
  if (screenWidth > screenHeight) return 'phoneLandscape';
  return screenHeight <= SMALL_PHONE_MAXIMUM_HEIGHT ? 'smallPhone' : 'phone';
}

/** No layer, language or panel is an input, so none of them can change the height. */
export function selectMetrics({ environment, configuration, preferences }: KeyboardState): KeyboardMetrics {
  const formFactor = getFormFactor(environment);
  const { stripHeight, keysHeight, scale } = DIMENSIONS[formFactor];
  const heightPreference =
    environment.screenWidth > environment.screenHeight ? 'landscapeHeightScale' : 'heightScale';
  const fifthRowFactor = configuration.settings.fifthRow ? FIFTH_ROW_HEIGHT_FACTOR : 1;
  return {
    formFactor,
    stripHeight,
    scale,
    defaultHeight: Math.round(stripHeight + keysHeight * fifthRowFactor),
    heightScale: preferences[heightPreference],
    heightPreference,
  };
}

export function getKeyboardHeight({ defaultHeight }: KeyboardMetrics, heightScale: number): number {
  return Math.round(defaultHeight * heightScale);
}

/** A split keyboard needs a screen that is wider than two thumbs can reach. */
export function supportsSplitLayout({ formFactor }: KeyboardMetrics): boolean {
  return formFactor === 'tablet' || formFactor === 'phoneLandscape';
}
