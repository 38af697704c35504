import { NO_PART, type AvatarParts, type PartName } from '../artwork/avatar-parts';
import type { Crop } from '../artwork/avatar-scenes';
import type { ColorPartName } from '../artwork/part-colors';
import { HAIRSTYLE_OPTIONS, HEADWEAR_OPTIONS } from '../artwork/part-options';

export type PartCategory = {
  part: PartName;
  /** A subset of the part's options. */
  options?: readonly string[];
  colorPart?: ColorPartName;
  crop: Crop;
  /** Removes what would hide the part in its thumbnails. */
  thumbnailParts?: Partial<AvatarParts>;
};

const CATEGORIES = {
  face: { part: 'face', colorPart: 'skin', crop: 'face', thumbnailParts: { facialHair: NO_PART } },
  hair: { part: 'hair', options: HAIRSTYLE_OPTIONS, colorPart: 'hairColor', crop: 'head' },
  eyes: { part: 'eyes', crop: 'eyes', thumbnailParts: { accessory: NO_PART } },
  accessory: { part: 'accessory', colorPart: 'accessoryColor', crop: 'face' },
  headwear: { part: 'hair', options: HEADWEAR_OPTIONS, colorPart: 'headwearColor', crop: 'head' },
  clothes: { part: 'clothes', colorPart: 'clothesColor', crop: 'clothes', thumbnailParts: { hair: 'buzz' } },
  facialHair: { part: 'facialHair', colorPart: 'hairColor', crop: 'face' },
  eyebrows: { part: 'eyebrows', crop: 'eyes', thumbnailParts: { accessory: NO_PART, hair: 'buzz' } },
  nose: { part: 'nose', crop: 'eyes', thumbnailParts: { accessory: NO_PART } },
  mouth: { part: 'mouth', crop: 'face' },
  details: { part: 'details', crop: 'face', thumbnailParts: { accessory: NO_PART } },
  earrings: { part: 'earrings', crop: 'ear', thumbnailParts: { hair: 'buzz' } },
  hearingAid: { part: 'hearingAid', crop: 'ear', thumbnailParts: { hair: 'buzz' } },
} satisfies Record<string, PartCategory>;

export type CategoryId = keyof typeof CATEGORIES;

export const PART_CATEGORIES: Record<CategoryId, PartCategory> = CATEGORIES;
export const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];
