import type { FieldType, LayerName } from '../layout';
import type { Capitalization, FieldTraits } from './host-port';

/** What the keyboard may do in a field. The user's settings can only narrow it. */
export type FieldPolicy = {
  readonly defaultLayer: LayerName;
  readonly capitalization: Capitalization;
  readonly allowsSuggestions: boolean;
  readonly allowsAutocorrect: boolean;
  /** Automatic spaces, the double-space period and emoji suggestions. */
  readonly isProse: boolean;
  readonly allowsLearning: boolean;
  readonly allowsSwipe: boolean;
  readonly allowsKeyPreview: boolean;
  readonly allowsNarration: boolean;
  readonly allowsShortcuts: boolean;
  readonly allowsFontStyle: boolean;
  /** Whether recent emoji and clipboard history may be recorded. */
  readonly allowsHistory: boolean;
};

const KEYPAD_LAYERS: Partial<Record<FieldType, LayerName>> = {
  number: 'number',
  phone: 'phone',
  date: 'date',
};

export function getFieldPolicy(traits: FieldTraits, isIncognitoEnabled: boolean): FieldPolicy {
  const { fieldType } = traits;
  const isProse = fieldType === 'text';
  const isPassword = fieldType === 'password';
  const hasWords = isProse || fieldType === 'url' || fieldType === 'email';
  const isIncognito = traits.isIncognito || isIncognitoEnabled;
  return {
    defaultLayer: KEYPAD_LAYERS[fieldType] ?? (traits.isNumericPassword ? 'number' : 'letters'),
    capitalization: isProse ? traits.capitalization : 'none',
    allowsSuggestions: hasWords,
    allowsAutocorrect: isProse && traits.allowsAutocorrect,
    isProse,
    // Fields that turn correction off hold user names, codes and search terms.
    allowsLearning: isProse && traits.allowsAutocorrect && !isIncognito,
    allowsSwipe: hasWords,
    allowsKeyPreview: !isPassword,
    allowsNarration: !isPassword,
    allowsShortcuts: hasWords,
    allowsFontStyle: isProse,
    allowsHistory: !isPassword && !isIncognito,
  };
}
