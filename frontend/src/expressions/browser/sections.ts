import type { CatalogueItemType } from '@keyloom/contracts/expressions';
import type { TFunction } from 'i18next';

import type { KeyboardIconName } from '@/keyboard/ui/keyboard-icon';

import type { CatalogueSearch } from '../catalogue/use-catalogue-search';
import type { EmojiCategoryId } from '../emoji/emoji-data';
import { applyTonePreferences } from '../emoji/skin-tones';
import { createAvatarExpression } from '../expression';
import type { GridSection } from '../grid/grid-layout';
import type { ExpressionLibrary } from '../library/use-expression-library';
import { EXPRESSION_TABS, type ExpressionTab } from './tabs';
import type { SearchResults } from './use-search-results';

export type Translate = TFunction<'expressions'>;
type Lists = Pick<ExpressionLibrary, 'recents' | 'favorites'>;
type DeviceLibrary = Pick<ExpressionLibrary, 'content' | 'avatarGifs' | 'tonePreferences'>;

const EMOJI_CATEGORY_ICONS: Record<EmojiCategoryId, KeyboardIconName> = {
  smileys: 'emoticon-happy-outline',
  people: 'hand-wave-outline',
  nature: 'paw-outline',
  food: 'food-apple-outline',
  travel: 'car-outline',
  activities: 'soccer',
  objects: 'lightbulb-outline',
  symbols: 'heart-outline',
  flags: 'flag-outline',
};

const RECENT_ROW_COUNTS: Record<ExpressionTab, number> = { emoji: 3, gif: 2, sticker: 2, avatar: 1, art: 1 };
const RESULT_ROW_COUNTS: Record<ExpressionTab, number> = { emoji: 2, gif: 1, sticker: 1, avatar: 1, art: 1 };

export function hasRows(section: GridSection): boolean {
  return (
    section.expressions.length > 0 || section.placeholderKind !== undefined || section.notice !== undefined
  );
}

export function createPersonalSections(t: Translate, tab: ExpressionTab, lists: Lists): GridSection[] {
  return [
    {
      id: 'recent',
      title: t('sections.recent'),
      icon: 'clock-outline',
      expressions: lists.recents.filter(({ type }) => type === tab),
      maximumRowCount: RECENT_ROW_COUNTS[tab],
    },
    {
      id: 'favorites',
      title: t('sections.favorites'),
      icon: 'star-outline',
      expressions: lists.favorites.filter(({ type }) => type === tab),
    },
  ];
}

export function createDeviceSections(
  t: Translate,
  tab: ExpressionTab,
  library: DeviceLibrary,
): GridSection[] {
  const { content, avatarGifs, tonePreferences } = library;
  if (tab === 'emoji') {
    return content.getEmoji().categories.map(({ id, emoji }) => ({
      id,
      title: t(`emojiCategories.${id}`),
      icon: EMOJI_CATEGORY_ICONS[id],
      expressions: emoji.map((item) => applyTonePreferences(item, tonePreferences)),
    }));
  }
  if (tab === 'art') {
    const { categories } = content.getArt();
    return categories.map(({ id, pieces }) => ({ id, title: t(`artCategories.${id}`), expressions: pieces }));
  }
  return [
    {
      id: 'avatar',
      title: t('types.avatar'),
      hidesTitleWhenAlone: true,
      expressions: avatarGifs.map(createAvatarExpression),
    },
  ];
}

export function createFavoriteSections(t: Translate, { favorites }: Lists): GridSection[] {
  return EXPRESSION_TABS.map((tab) => ({
    id: tab,
    title: t(`favorites.types.${tab}`),
    expressions: favorites.filter(({ type }) => type === tab),
  }));
}

function createNotice(t: Translate, status: CatalogueSearch['nextPageStatus'], onPress: () => void) {
  if (status !== 'offline' && status !== 'failed') return undefined;
  return { message: t(`${status}.title`), actionLabel: t('retry'), onPress };
}

export function createCatalogueSection(
  t: Translate,
  type: CatalogueItemType,
  { matches, catalogue }: SearchResults,
): GridSection {
  const isLoading = catalogue.status === 'loading' || catalogue.nextPageStatus === 'loading';
  return {
    id: type,
    title: t('topics.featured'),
    hidesTitleWhenAlone: true,
    expressions: matches[type],
    placeholderKind: isLoading ? type : undefined,
    notice: createNotice(t, catalogue.nextPageStatus, catalogue.loadNextPage),
  };
}

/** The first rows of each type's matches, with those of `firstTab` on top. */
export function createResultSections(
  t: Translate,
  { matches, catalogue }: SearchResults,
  firstTab: ExpressionTab,
  showTab: (tab: ExpressionTab) => void,
): GridSection[] {
  const notice = createNotice(t, catalogue.status, catalogue.retry);
  return [...new Set([firstTab, ...EXPRESSION_TABS])].map((tab) => {
    const section = {
      id: tab,
      title: t(`types.${tab}`),
      expressions: matches[tab],
      maximumRowCount: RESULT_ROW_COUNTS[tab],
      showAll: { label: t('search.showAll'), onPress: () => showTab(tab) },
    };
    if (tab === 'gif' && notice) return { ...section, title: t('types.gifAndSticker'), notice };
    const isLoading = (tab === 'gif' || tab === 'sticker') && catalogue.status === 'loading';
    return isLoading ? { ...section, placeholderKind: tab } : section;
  });
}
