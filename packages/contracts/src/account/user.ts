import { z } from 'zod';

import { createSingleLineSchema } from '../api';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isModerator: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const accountUpdateSchema = z.object({
  displayName: createSingleLineSchema(MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH),
});
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
