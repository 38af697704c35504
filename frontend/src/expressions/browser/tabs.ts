import { useState } from 'react';

import type { KeyboardIconName } from '@/keyboard/ui/keyboard-icon';

import type { Expression } from '../expression';

export type ExpressionTab = Expression['type'];

export const EXPRESSION_TABS: readonly ExpressionTab[] = ['emoji', 'gif', 'sticker', 'avatar', 'art'];

export const TAB_ICONS: Record<ExpressionTab, KeyboardIconName> = {
  emoji: 'emoticon-outline',
  gif: 'file-gif-box',
  sticker: 'sticker-emoji',
  avatar: 'face-man-shimmer-outline',
  art: 'shape-outline',
};

/** One tab's content, the search results of every type, or the favourites of every type. */
export type BrowserView = ExpressionTab | 'results' | 'favorites';

type TabSelection<Tab> = {
  /** The tab that was selected last. */
  tab: Tab;
  /** `results` from each change of a non-empty `query` until a tab is selected, which then filters them. */
  view: Tab | 'results';
  selectTab: (tab: Tab) => void;
};

export function useTabSelection<Tab extends BrowserView>(initialTab: Tab, query: string): TabSelection<Tab> {
  const [selection, setSelection] = useState({ tab: initialTab, query: '' });
  if (selection.query !== '' && selection.query !== query) setSelection({ ...selection, query: '' });
  return {
    tab: selection.tab,
    view: query.trim() !== '' && query !== selection.query ? 'results' : selection.tab,
    selectTab: (tab) => setSelection({ tab, query }),
  };
}
