import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StateMessageProps } from '../appearance';
import type { GridSection } from '../grid/grid-layout';
import type { ExpressionLibrary } from '../library/use-expression-library';
import type { Category } from './category-bar';
import {
  createCatalogueSection,
  createDeviceSections,
  createFavoriteSections,
  createPersonalSections,
  createResultSections,
  hasRows,
} from './sections';
import { TAB_ICONS, type BrowserView, type ExpressionTab } from './tabs';
import { useSearchResults, type SearchLanguage, type SearchResults } from './use-search-results';

/** The English search text of each topic in the GIF and sticker tabs. */
const TOPIC_QUERIES = {
  featured: '',
  greetings: 'greetings',
  love: 'love',
  laugh: 'laugh',
  thanks: 'thanks',
  celebrate: 'celebrate',
  yes: 'agree',
  no: 'nope',
  sorry: 'sorry',
  happy: 'happy',
  sad: 'sad',
  angry: 'angry',
  wow: 'wow',
  food: 'food',
  animals: 'animal',
} as const;

type Topic = keyof typeof TOPIC_QUERIES;

export type BrowserOptions = {
  library: ExpressionLibrary;
  view: BrowserView;
  /** The type whose search results come first. */
  firstTab: ExpressionTab;
  query: string;
  language: SearchLanguage;
  onSelectTab: (tab: ExpressionTab) => void;
  onOpenAvatarStudio: () => void;
};

export type BrowserContent = {
  /** Differs for content that starts at its top again. */
  key: string;
  results: SearchResults;
  sections: readonly GridSection[];
  /** Replaces the grid. */
  state?: StateMessageProps;
  /** The entries of the category bar. Without `topics`, each one is a section. */
  categories: readonly Category[];
  topics?: { selectedId: string; onSelect: (id: string) => void };
  onEndReached?: () => void;
};

export function useBrowserContent(options: BrowserOptions): BrowserContent {
  const { library, view, firstTab, language, onSelectTab, onOpenAvatarStudio } = options;
  const { content, avatarGifs, tonePreferences, recents, favorites } = library;
  const { t } = useTranslation('expressions');
  const query = view === 'favorites' ? '' : options.query.trim();
  const [topic, setTopic] = useState<Topic>('featured');
  const results = useSearchResults({ library, view, query, topicQuery: TOPIC_QUERIES[topic], language });
  const { catalogue, matches } = results;
  const key = `${view}:${topic}:${query}`;

  // The emoji and art tabs have about 100 and 200 rows, which are laid out again whenever this list changes.
  const isDeviceTab = (view === 'emoji' || view === 'art' || view === 'avatar') && query === '';
  const deviceSections = useMemo(
    () => (isDeviceTab ? createDeviceSections(t, view, { content, avatarGifs, tonePreferences }) : []),
    [isDeviceTab, t, view, content, avatarGifs, tonePreferences],
  );
  const deviceTabSections = useMemo(
    () =>
      isDeviceTab
        ? [...createPersonalSections(t, view, { recents, favorites }), ...deviceSections].filter(hasRows)
        : [],
    [isDeviceTab, t, view, recents, favorites, deviceSections],
  );

  function createContent(allSections: GridSection[], emptyState?: StateMessageProps): BrowserContent {
    const sections = allSections.filter(hasRows);
    if (sections.length > 0) return { key, results, sections, categories: [] };
    const noMatches = { title: t('search.emptyTitle', { query }), message: t('search.emptyMessage') };
    return { key, results, sections, categories: [], state: emptyState ?? { icon: 'magnify', ...noMatches } };
  }

  if (view === 'results') return createContent(createResultSections(t, results, firstTab, onSelectTab));
  if (view === 'favorites') {
    const emptyText = { title: t('favorites.emptyTitle'), message: t('favorites.emptyMessage') };
    return createContent(createFavoriteSections(t, library), { icon: 'star-outline', ...emptyText });
  }
  if (view !== 'gif' && view !== 'sticker') {
    if (query !== '')
      return createContent([{ id: view, title: t(`types.${view}`), expressions: matches[view] }]);
    if (deviceTabSections.length > 0) {
      return {
        key,
        results,
        sections: deviceTabSections,
        categories: view === 'avatar' ? [] : deviceTabSections,
      };
    }
    const action = { label: t('avatar.openStudio'), onPress: onOpenAvatarStudio };
    const emptyText = { title: t('avatar.emptyTitle'), message: t('avatar.emptyMessage') };
    return createContent([], { icon: TAB_ICONS.avatar, ...emptyText, action });
  }

  const { status } = catalogue;
  if (status === 'offline' || status === 'failed') {
    const isOffline = status === 'offline';
    const icon = isOffline ? 'wifi-off' : 'alert-circle-outline';
    const action = { label: t('retry'), onPress: catalogue.retry };
    return createContent([], {
      icon,
      title: t(`${status}.title`),
      message: t(`${status}.message`),
      action,
      isOffline,
    });
  }
  const personalSections =
    query === '' && topic === 'featured' ? createPersonalSections(t, view, library) : [];
  const categories = (Object.keys(TOPIC_QUERIES) as Topic[]).map((id) => ({ id, title: t(`topics.${id}`) }));
  return {
    ...createContent([...personalSections, createCatalogueSection(t, view, results)]),
    categories: query === '' ? categories : [],
    topics: { selectedId: topic, onSelect: (id) => setTopic(id as Topic) },
    onEndReached: catalogue.nextPageStatus === 'ready' ? catalogue.loadNextPage : undefined,
  };
}
