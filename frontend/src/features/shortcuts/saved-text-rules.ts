import { toPlainText } from '@keyloom/engine/fonts';
import { countGraphemes, foldCase } from '@keyloom/engine/text';
import { z } from 'zod';

/** Lengths are in visible characters. The counts keep the store within Android's 2 MB limit per value. */
export const LIMITS = {
  minTriggerLength: 2,
  maxTriggerLength: 10,
  maxExpansionLength: 500,
  maxSnippetLength: 1000,
  maxLabelLength: 4,
  maxOutputLength: 500,
  maxShortcutCount: 500,
  maxSnippetCount: 200,
  maxFifthRowKeyCount: 10,
  maxLongPressKeyCount: 50,
};

/** The message of each failed rule is one of these keys of `shortcuts:rules`. */
export type RuleName =
  | 'triggerLength'
  | 'triggerSpaces'
  | 'triggerTaken'
  | 'expansionLength'
  | 'snippetLength'
  | 'labelLength'
  | 'outputLength'
  | 'keyMissing'
  | 'shortcutCount'
  | 'snippetCount'
  | 'fifthRowKeyCount'
  | 'longPressKeyCount';

// Rejects pasted megabytes before they are segmented; no real character has this many code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Zero-width spaces, soft hyphens and direction marks, which come with pasted text. Joiners belong to words and emoji. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** The keyboard that typed a field often ends it with a space, so surrounding spaces are dropped. */
function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').trim().normalize();
}

function cleanLine(text: string): string {
  return cleanText(text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' '));
}

/** What each field saves, and so what its counter counts. */
export const FIELD_CLEANERS = {
  // The keyboard compares a trigger with the typed letters without their font style.
  trigger: (text: string): string => cleanLine(toPlainText(text)),
  expansion: cleanText,
  text: cleanText,
  label: cleanLine,
  // Not trimmed: a key such as ", " types its space.
  output: (text: string): string => text.replace(/\r\n?/g, '\n').normalize(),
};

function createLengthCheck(minimum: number, maximum: number): (text: string) => boolean {
  return (text) => {
    if (text.trim() === '' || text.length > maximum * MAX_CODE_UNITS_PER_CHARACTER) return false;
    const length = countGraphemes(text);
    return length >= minimum && length <= maximum;
  };
}

function createTextSchema(
  field: keyof typeof FIELD_CLEANERS,
  minimum: number,
  maximum: number,
  ruleName: RuleName,
): z.ZodString {
  return z.string().overwrite(FIELD_CLEANERS[field]).refine(createLengthCheck(minimum, maximum), ruleName);
}

export const shortcutDraftSchema = z.object({
  trigger: createTextSchema(
    'trigger',
    LIMITS.minTriggerLength,
    LIMITS.maxTriggerLength,
    'triggerLength',
  ).refine((trigger) => !/\s/.test(trigger), 'triggerSpaces' satisfies RuleName),
  expansion: createTextSchema('expansion', 1, LIMITS.maxExpansionLength, 'expansionLength'),
});

export const snippetDraftSchema = z.object({
  text: createTextSchema('text', 1, LIMITS.maxSnippetLength, 'snippetLength'),
});

export const customKeyDraftSchema = z
  .object({
    label: createTextSchema('label', 1, LIMITS.maxLabelLength, 'labelLength'),
    output: createTextSchema('output', 1, LIMITS.maxOutputLength, 'outputLength'),
    slot: z.enum(['fifthRow', 'longPress']),
    keyId: z.string().max(MAX_CODE_UNITS_PER_CHARACTER).nullable(),
  })
  .refine(({ slot, keyId }) => slot === 'fifthRow' || keyId !== null, {
    path: ['keyId'],
    message: 'keyMissing' satisfies RuleName,
  })
  .overwrite((draft) => (draft.slot === 'fifthRow' ? { ...draft, keyId: null } : draft));

export type ShortcutDraft = z.infer<typeof shortcutDraftSchema>;
export type SnippetDraft = z.infer<typeof snippetDraftSchema>;
export type CustomKeyDraft = z.infer<typeof customKeyDraftSchema>;

/** Equal for triggers that the keyboard treats as the same. */
export function getTriggerKey(trigger: string): string {
  return foldCase(toPlainText(trigger).replaceAll('’', "'"));
}
