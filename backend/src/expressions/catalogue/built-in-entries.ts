import { EMOJI_WEIGHT, splitTerms } from '@keyloom/contracts/keyword-search';

import { IMAGE_SIZES, type Design } from '../rendering/design';
import artworkList from './artwork.generated.json';
import { CAPTIONED_STICKERS } from './captioned-stickers';
import { createCatalogueItem, TEXT_WEIGHTS, weighTitle, type CatalogueEntry } from './catalogue-entry';
import { CONVERSATION_REACTIONS } from './reactions/conversation';
import { FOOD_AND_ANIMAL_REACTIONS } from './reactions/food-and-animals';
import { MOOD_REACTIONS } from './reactions/moods';
import { OCCASION_REACTIONS } from './reactions/occasions';

const REACTION_GROUPS = [
  ...MOOD_REACTIONS,
  ...CONVERSATION_REACTIONS,
  ...OCCASION_REACTIONS,
  ...FOOD_AND_ANIMAL_REACTIONS,
];
const UNCAPTIONED_TITLE_WEIGHT = 13;

const artworksByName = new Map(artworkList.map((artwork) => [artwork.name, artwork]));

/** The id derives from the caption and the artwork, so links that people have sent outlive reordering. */
function createEntry(design: Design, tags = '', topic = ''): CatalogueEntry {
  const artworkName = design.artworks[design.artworks.length - 1];
  const artwork = artworksByName.get(artworkName);
  if (!artwork) throw new RangeError(`artwork "${artworkName}" is not in artwork.generated.json`);
  const { type, caption } = design;
  const size = IMAGE_SIZES[type].full;
  const shownEmoji = design.artworks.flatMap((name) => artworksByName.get(name)?.emoji ?? []);
  return {
    design,
    item: createCatalogueItem(type, {
      id: [type, ...splitTerms(caption ?? ''), artworkName].join('-'),
      title: caption ?? artwork.label,
      altText: caption ? `“${caption}”: ${artwork.label}` : artwork.label,
      width: size,
      height: size,
    }),
    searchTexts: [
      caption ? weighTitle(caption) : weighTitle(artwork.label, UNCAPTIONED_TITLE_WEIGHT),
      { text: tags, weight: TEXT_WEIGHTS.tags },
      { text: topic, weight: TEXT_WEIGHTS.topic },
      { text: artwork.emoji, weight: EMOJI_WEIGHT },
      { text: shownEmoji.join(' '), weight: TEXT_WEIGHTS.tags },
      { text: artwork.label, weight: TEXT_WEIGHTS.artworkLabel },
      { text: artwork.tags, weight: TEXT_WEIGHTS.artworkTags },
    ],
  };
}

/** Takes the first reaction of every group, then the second, so that featured GIFs are varied. */
function createGifEntries(): CatalogueEntry[] {
  return REACTION_GROUPS.flatMap((group) =>
    group.reactions.map(([caption, artworks, motion, effect, tags], rank) => ({
      rank: group.isSeasonal ? Number.MAX_SAFE_INTEGER : rank,
      entry: createEntry(
        { type: 'gif', caption, artworks: artworks.split(' '), motion, effect },
        tags,
        group.tags,
      ),
    })),
  )
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Every GIF and sticker that the server renders itself, in featured order. */
export const BUILT_IN_ENTRIES: readonly CatalogueEntry[] = [
  ...createGifEntries(),
  ...CAPTIONED_STICKERS.map(([caption, artwork, tags]) =>
    createEntry({ type: 'sticker', caption, artworks: [artwork] }, tags),
  ),
  ...artworkList.map(({ name }) => createEntry({ type: 'sticker', artworks: [name] })),
];
