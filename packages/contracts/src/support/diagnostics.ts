import { z } from 'zod';

export const DIAGNOSTIC_FEATURES = [
  'autocorrect',
  'prediction',
  'emojiSuggest',
  'swipe',
  'fifthRow',
  'narration',
] as const;

const MAX_LANGUAGE_COUNT = 5;

const versionSchema = z.string().regex(/^[\w.+-]{1,32}$/);
const languageTagSchema = z.string().regex(/^[a-z]{2,3}([_-][A-Za-z0-9]{2,8}){0,3}$/);

/** The allowlist of diagnostics. No field takes free text, and parsing drops every other field. */
export const diagnosticsSchema = z.object({
  appVersion: versionSchema,
  platform: z.enum(['android', 'ios']),
  osVersion: versionSchema,
  interfaceLanguage: languageTagSchema,
  activeLanguages: z.array(languageTagSchema).max(MAX_LANGUAGE_COUNT),
  isKeyboardEnabled: z.boolean(),
  isKeyboardSelected: z.boolean(),
  hasFullAccess: z.boolean(),
  enabledFeatures: z.array(z.enum(DIAGNOSTIC_FEATURES)).max(DIAGNOSTIC_FEATURES.length),
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;
