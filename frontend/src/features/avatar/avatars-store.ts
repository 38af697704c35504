import { z } from 'zod';

import type { StoreDefinition } from '@/storage/stores/persisted-store';

import { avatarPartsSchema } from './artwork/avatar-parts';

const avatarSchema = z.object({ id: z.string(), parts: avatarPartsSchema, createdAt: z.iso.datetime() });
const avatarLibrarySchema = z.object({ avatars: z.array(avatarSchema), selectedId: z.string().nullable() });

export type Avatar = z.infer<typeof avatarSchema>;
export type AvatarLibrary = z.infer<typeof avatarLibrarySchema>;

export const AVATARS_STORE: StoreDefinition<AvatarLibrary> = {
  name: 'avatars',
  version: 1,
  schema: avatarLibrarySchema,
  initialState: { avatars: [], selectedId: null },
};

/** Returns undefined only when there is no avatar. */
export function getSelectedAvatar({ avatars, selectedId }: AvatarLibrary): Avatar | undefined {
  return avatars.find(({ id }) => id === selectedId) ?? avatars[0];
}

/** Replaces the avatar with the same id, or adds it, and selects it. */
export function saveAvatar({ avatars }: AvatarLibrary, avatar: Avatar): AvatarLibrary {
  const isNew = avatars.every(({ id }) => id !== avatar.id);
  return {
    avatars: isNew ? [...avatars, avatar] : avatars.map((other) => (other.id === avatar.id ? avatar : other)),
    selectedId: avatar.id,
  };
}

export function deleteAvatar(library: AvatarLibrary, avatarId: string): AvatarLibrary {
  return { ...library, avatars: library.avatars.filter(({ id }) => id !== avatarId) };
}
