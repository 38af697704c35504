import { DEFAULT_PARTS, NO_PART, type AvatarParts, type PartName } from './avatar-parts';
import { listVariants } from './jonna-style';
import { PART_COLORS } from './part-colors';

const HEADWEAR_PATTERN = /^(beanie|beret|bucketHat|cap|head|sunHat|turban)/;

/** The artwork draws headwear and the hair beneath it as one hair variant. */
export const HEADWEAR_OPTIONS = listVariants('hair').filter((variant) => HEADWEAR_PATTERN.test(variant));
export const HAIRSTYLE_OPTIONS = listVariants('hair').filter((variant) => !HEADWEAR_PATTERN.test(variant));

export const PART_OPTIONS: Record<PartName, readonly string[]> = {
  face: listVariants('head'),
  skin: Object.values(PART_COLORS.skin),
  hair: listVariants('hair'),
  eyes: listVariants('eyes'),
  accessory: [NO_PART, ...listVariants('glasses')],
  hairColor: Object.values(PART_COLORS.hairColor),
  headwearColor: Object.values(PART_COLORS.headwearColor),
  accessoryColor: Object.values(PART_COLORS.accessoryColor),
  eyebrows: listVariants('eyebrows'),
  nose: listVariants('nose'),
  mouth: listVariants('mouth'),
  facialHair: [NO_PART, ...listVariants('facialHair')],
  details: [NO_PART, ...listVariants('details')],
  earrings: [NO_PART, ...listVariants('earrings')],
  hearingAid: [NO_PART, ...listVariants('hearingAid')],
  clothes: listVariants('clothes'),
  clothesColor: Object.values(PART_COLORS.clothesColor),
};

/** The chance that a shuffled avatar has each optional part. */
const OPTIONAL_PART_PROBABILITIES: Partial<Record<PartName, number>> = {
  accessory: 0.35,
  facialHair: 0.15,
  details: 0.4,
  earrings: 0.3,
  hearingAid: 0.05,
};

/** A shuffled avatar looks awake and cheerful; the other expressions remain in the pickers. */
const SHUFFLE_OPTIONS: Record<PartName, readonly string[]> = {
  ...PART_OPTIONS,
  eyes: ['round', 'lashes', 'tapered', 'upturned', 'downturned'],
  eyebrows: ['soft', 'bold', 'lifted', 'raised'],
  mouth: ['smile', 'beam', 'cheer', 'grin', 'laugh', 'smilingLips', 'smilingFullLips'],
};

/** `getRandom` returns numbers from 0 up to 1, like `Math.random`. */
export function createRandomParts(getRandom: () => number): AvatarParts {
  const parts = { ...DEFAULT_PARTS };
  for (const name of Object.keys(parts) as PartName[]) {
    const options = SHUFFLE_OPTIONS[name].filter((option) => option !== NO_PART);
    const hasPart = getRandom() < (OPTIONAL_PART_PROBABILITIES[name] ?? 1);
    parts[name] = hasPart ? options[Math.floor(getRandom() * options.length)] : NO_PART;
  }
  return parts;
}
