// Writes artwork.generated.json: the Fluent Emoji artwork that makes a good sticker, with its CLDR keywords.
import { writeFileSync } from 'node:fs';

import { foldTerm } from '@keyloom/contracts/keyword-search';
import emojiData from 'emojibase-data/en/data.json';
import emojiGroups from 'emojibase-data/meta/groups.json';

import { getIconSet } from '../rendering/artwork';

/** Interface symbols that nobody sends as a picture. */
const EXCLUDED_SUBGROUPS = ['av-symbol', 'geometric', 'keycap', 'transport-sign', 'arrow'];
const EXCLUDED_LABELS = /o’clock|-thirty|^Japanese .* button|facing right|^middle finger|^cigarette/;

/** Artwork whose name follows an older CLDR label. */
const ARTWORK_NAMES_BY_EMOJI: Record<string, string> = {
  '😡': 'pouting-face',
  '🤗': 'hugging-face',
  '😵': 'knocked-out-face',
  '🪅': 'piata',
  '🐦‍⬛': 'blackbird',
  '🐦‍🔥': 'phoenix-bird',
  '🦸': 'person-superhero',
  '🦹': 'person-supervillain',
  '🧙': 'person-mage',
  '🧚': 'person-fairy',
  '🧛': 'person-vampire',
  '🧜': 'person-merpeople',
  '🧝': 'person-elf',
  '🧞': 'person-genie',
  '🧟': 'person-zombie',
};

function getArtworkName(label: string): string {
  return foldTerm(label.toLowerCase())
    .replace(/[’.()]/g, '')
    .replace(/[^a-z0-9]+/g, '-');
}

const { icons } = getIconSet();
const subgroupNames: Record<string, string> = emojiGroups.subgroups;
const artworks = emojiData
  .filter(({ subgroup }) => subgroup !== undefined && !EXCLUDED_SUBGROUPS.includes(subgroupNames[subgroup]))
  .filter(({ label }) => !EXCLUDED_LABELS.test(label))
  .sort((first, second) => (first.order ?? 0) - (second.order ?? 0))
  .map(({ emoji, label, tags = [], subgroup = 0 }) => ({
    name: ARTWORK_NAMES_BY_EMOJI[emoji] ?? getArtworkName(label),
    emoji,
    label,
    tags: [...tags, subgroupNames[subgroup].split('-')[0]].join(' '),
  }))
  .filter(({ name }) => name in icons && !icons[name].hidden);

writeFileSync(
  new URL('../catalogue/artwork.generated.json', import.meta.url),
  `${JSON.stringify(artworks)}\n`,
);
console.log(`Listed ${artworks.length} artworks.`);
