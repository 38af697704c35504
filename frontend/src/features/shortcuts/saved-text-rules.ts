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

function createLengthCheck(minimum: number, maximum: number): (text: string) => boolean {
  return (text) => {
    if (text.trim() === '' || text.length > maximum * MAX_CODE_UNITS_PER_CHARACTER) return false;
    const length = countGraphemes(text);
    return length >= minimum && length <= maximum;
  };
}

/** The keyboard that typed a field often ends it with a space, so surrounding spaces are dropped. */
function createTextSchema(minimum: number, maximum: number, ruleName: RuleName): z.ZodString {
  return z.string().trim().normalize().refine(createLengthCheck(minimum, maximum), ruleName);
}

export const shortcutDraftSchema = z.object({
  trigger: createTextSchema(LIMITS.minTriggerLength, LIMITS.maxTriggerLength, 'triggerLength').refine(
    (trigger) => !/\s/.test(trigger),
    'triggerSpaces' satisfies RuleName,
  ),
  expansion: createTextSchema(1, LIMITS.maxExpansionLength, 'expansionLength'),
});

export const snippetDraftSchema = z.object({
  text: createTextSchema(1, LIMITS.maxSnippetLength, 'snippetLength'),
});

export const customKeyDraftSchema = z
  .object({
    label: createTextSchema(1, LIMITS.maxLabelLength, 'labelLength'),
    // Not trimmed: a key such as ", " types its space.
    output: z
      .string()
      .refine(createLengthCheck(1, LIMITS.maxOutputLength), 'outputLength' satisfies RuleName),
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
  return foldCase(trigger.replaceAll('’', "'"));
}
