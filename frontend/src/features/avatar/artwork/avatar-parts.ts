import { z } from 'zod';

/** The value of an optional part that the avatar does not have. */
export const NO_PART = 'none';

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

/** Each part is a colour, or the name of a variant in the artwork. */
export const avatarPartsSchema = z.object({
  face: z.string(),
  skin: colorSchema,
  hair: z.string(),
  eyes: z.string(),
  /** Glasses. */
  accessory: z.string(),
  hairColor: colorSchema,
  headwearColor: colorSchema,
  accessoryColor: colorSchema,
  eyebrows: z.string(),
  nose: z.string(),
  mouth: z.string(),
  facialHair: z.string(),
  details: z.string(),
  earrings: z.string(),
  hearingAid: z.string(),
  clothes: z.string(),
  clothesColor: colorSchema,
});

export type AvatarParts = z.infer<typeof avatarPartsSchema>;
export type PartName = keyof AvatarParts;

export const DEFAULT_PARTS: AvatarParts = {
  face: 'round',
  skin: '#dea569',
  hair: 'curls',
  eyes: 'round',
  accessory: NO_PART,
  hairColor: '#3c231b',
  headwearColor: '#f97d62',
  accessoryColor: '#1c171d',
  eyebrows: 'soft',
  nose: 'button',
  mouth: 'smile',
  facialHair: NO_PART,
  details: NO_PART,
  earrings: NO_PART,
  hearingAid: NO_PART,
  clothes: 'hoodie',
  clothesColor: '#2f67cd',
};
