import type { KeyOption } from '@keyloom/engine/layout';
import type { EnterAction, ShiftState } from '@keyloom/engine/session';
import type { TFunction } from 'i18next';

/** Screen readers have no name for these invisible characters. */
const JOINER_NAMES: Partial<Record<string, 'nonJoiner' | 'joiner'>> = {
  '\u200c': 'nonJoiner',
  '\u200d': 'joiner',
};

/** What a screen reader calls a key or an alternate. */
export function describeKey(
  t: TFunction<'keyboard'>,
  key: KeyOption,
  shift: ShiftState,
  enterAction: EnterAction,
): string {
  const { action } = key;
  switch (action.type) {
    case 'character': {
      // The output rather than the label, which shows a combining mark on a placeholder.
      const text = shift === 'off' ? action.text : action.shiftedText;
      const joinerName = JOINER_NAMES[text];
      return joinerName ? t(`keys.${joinerName}`) : text;
    }
    case 'text':
      return key.label;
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
