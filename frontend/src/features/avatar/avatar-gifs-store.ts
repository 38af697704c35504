import { z } from 'zod';

import { type AvatarGif, avatarGifSchema } from '@/storage/models/avatar-gif';
import type { StoreDefinition } from '@/storage/stores/persisted-store';

export const AVATAR_GIFS_STORE: StoreDefinition<AvatarGif[]> = {
  name: 'avatar-gifs',
  version: 1,
  schema: z.array(avatarGifSchema),
  initialState: [],
};
