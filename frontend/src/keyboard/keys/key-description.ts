import type { Key } from '@keyloom/engine/layout';
import type { EnterAction, ShiftState } from '@keyloom/engine/session';
import type { TFunction } from 'i18next';

import { getOptionLabel } from './key-face';

/** What a screen reader calls the key. */
export function describeKey(
  t: TFunction<'keyboard'>,
  key: Key,
  shift: ShiftState,
  enterAction: EnterAction,
): string {
  const { action } = key;
  switch (action.type) {
    case 'character':
    case 'text':
      return getOptionLabel(key, shift);
    case 'shift':
      return t(`keys.shift.${shift}`);
    case 'enter':
      return t(`keys.enter.${enterAction}`);
    case 'layer':
      return t(`keys.layer.${action.layer}`);
    default:
      return t(`keys.${action.type}`);
  }
}
