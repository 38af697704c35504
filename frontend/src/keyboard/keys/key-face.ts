import type { KeyboardStyle, KeyColors } from '@keyloom/contracts/theme';
import type { Key, KeyOption } from '@keyloom/engine/layout';
import type { EnterAction, ShiftState } from '@keyloom/engine/session';

import type { KeyboardIconName } from '../ui/keyboard-icon';

const ENTER_ICONS: Record<EnterAction, KeyboardIconName> = {
  newline: 'keyboard-return',
  done: 'check',
  go: 'arrow-right',
  next: 'keyboard-tab',
  previous: 'keyboard-tab-reverse',
  search: 'magnify',
  send: 'send',
};

export function getOptionLabel(option: KeyOption, shift: ShiftState): string {
  return shift === 'off' ? option.label : option.shiftedLabel;
}

export function getKeyIcon(key: Key, enterAction: EnterAction): KeyboardIconName | undefined {
  switch (key.action.type) {
    case 'enter':
      return ENTER_ICONS[enterAction];
    case 'backspace':
      return 'backspace-outline';
    case 'emoji':
      return 'emoticon-happy-outline';
    case 'globe':
      return 'web';
    case 'space':
      return 'keyboard-space';
    default:
      return undefined;
  }
}

export function getKeyColors(key: Key, style: KeyboardStyle): KeyColors {
  if (key.role === 'enter') return style.actionKey;
  return key.role === 'function' ? style.functionKey : style.letterKey;
}
