import { DEFAULT_TYPING_SETTINGS } from '@keyloom/engine/session';
import { z } from 'zod';

export const SKIN_TONES = ['none', 'light', 'mediumLight', 'medium', 'mediumDark', 'dark'] as const;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

/** The settings that the app edits. Those that the keyboard edits are `KeyboardPreferences`. */
export const settingsSchema = z.object({
  autocorrect: z.boolean(),
  prediction: z.boolean(),
  emojiSuggest: z.boolean(),
  swipe: z.boolean(),
  autoCapitalize: z.boolean(),
  doubleSpacePeriod: z.boolean(),
  fifthRow: z.boolean(),
  keySound: z.boolean(),
  vibration: z.boolean(),
  narration: z.boolean(),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE),
  skinTone: z.enum(SKIN_TONES),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SkinTone = Settings['skinTone'];

/** Parsing drops the engine's settings that are `KeyboardPreferences`. */
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  ...DEFAULT_TYPING_SETTINGS,
  fifthRow: false,
  keySound: false,
  vibration: true,
  narration: false,
  speechRate: 1,
  skinTone: 'none',
} satisfies Settings);
