import { z } from 'zod';

export const avatarGifSchema = z.object({
  id: z.string(),
  avatarId: z.string(),
  animation: z.string(),
  /** The GIF's name in the shared container. */
  filePath: z.string(),
  /** What the GIF shows, in the user's language, for screen readers. */
  description: z.string(),
});

export type AvatarGif = z.infer<typeof avatarGifSchema>;
