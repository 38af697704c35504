import { z } from 'zod';

// C0 and C1 controls except tab, line feed and carriage return. PostgreSQL cannot store U+0000.
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f-\u009f]/;
// UTF-8 cannot encode one, so the stored text would differ from the sent text.
const LONE_SURROGATE_PATTERN = /\p{Cs}/u;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]/;

/** Trimmed text that may span several lines. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), 'must not contain control characters')
    .refine((text) => !LONE_SURROGATE_PATTERN.test(text), 'must not contain lone surrogates');
}

/** Trimmed text without line breaks. */
export function createSingleLineSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).refine(
    (text) => !LINE_BREAK_PATTERN.test(text),
    'must not contain line breaks',
  );
}
