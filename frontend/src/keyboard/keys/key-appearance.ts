import type { KeyboardStyle } from '@keyloom/contracts/theme';
import type { EnterAction } from '@keyloom/engine/session';

import type { KeyFontStyle } from '@/theming/key-fonts';

/** What all keys of one keyboard have in common. */
export type KeyAppearance = {
  readonly style: KeyboardStyle;
  readonly font: KeyFontStyle;
  /** 1 on a phone; smaller in a thumbnail, larger on a tablet. */
  readonly scale: number;
  readonly enterAction: EnterAction;
  readonly spaceLabel: string;
  readonly showsHints: boolean;
};
