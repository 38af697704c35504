import {
  buildKeywordIndex,
  indexEmojiKeywords,
  rankDocuments,
  type EmojiKeywordTable,
} from '@keyloom/contracts/keyword-search';
import { useMemo } from 'react';

import type { AvatarGif } from '@/storage/models/avatar-gif';

import { useCatalogueSearch, type CatalogueSearch } from '../catalogue/use-catalogue-search';
import { applyTonePreferences } from '../emoji/skin-tones';
import { createAvatarExpression, type Expression } from '../expression';
import type { ExpressionLibrary } from '../library/use-expression-library';
import type { BrowserView, ExpressionTab } from './tabs';

export type SearchLanguage = {
  code: string;
  /** The language's pack, or null while it has none. */
  keywordTable: EmojiKeywordTable | null;
};

type SearchOptions = {
  library: ExpressionLibrary;
  view: BrowserView;
  query: string;
  /** What the GIF and sticker tabs show while `query` is empty. */
  topicQuery: string;
  language: SearchLanguage;
};

export type SearchResults = {
  matches: Record<ExpressionTab, readonly Expression[]>;
  catalogue: CatalogueSearch;
};

function searchAvatarGifs(gifs: readonly AvatarGif[], query: string): Expression[] {
  const index = buildKeywordIndex(
    gifs.map((gif) => [{ text: `${gif.description} ${gif.animation}`, weight: 1 }]),
  );
  return rankDocuments(query, index).map((gifIndex) => createAvatarExpression(gifs[gifIndex]));
}

/** Matches on the device are returned at once; GIFs and stickers follow when the server responds. */
export function useSearchResults({
  library,
  view,
  query,
  topicQuery,
  language,
}: SearchOptions): SearchResults {
  const { content, avatarGifs, tonePreferences } = library;
  const { keywordTable } = language;
  const type = view === 'gif' || view === 'sticker' ? view : undefined;
  const catalogue = useCatalogueSearch({
    query: query || topicQuery,
    language: query ? language.code : 'en',
    type,
    isEnabled: type !== undefined || view === 'results',
  });

  const isSearching = query !== '';
  const emojiKeywords = useMemo(
    () => (isSearching && keywordTable ? indexEmojiKeywords(keywordTable) : undefined),
    [isSearching, keywordTable],
  );
  const deviceMatches = useMemo(() => {
    if (query === '') return { emoji: [], art: [], avatar: [] };
    return {
      emoji: content
        .getEmoji()
        .searchEmoji(query, emojiKeywords)
        .map((emoji) => applyTonePreferences(emoji, tonePreferences)),
      art: content.getArt().searchArt(query, emojiKeywords),
      avatar: searchAvatarGifs(avatarGifs, query),
    };
  }, [content, avatarGifs, tonePreferences, query, emojiKeywords]);

  const matches = useMemo(
    () => ({
      ...deviceMatches,
      gif: catalogue.expressions.filter((expression) => expression.type === 'gif'),
      sticker: catalogue.expressions.filter((expression) => expression.type === 'sticker'),
    }),
    [deviceMatches, catalogue.expressions],
  );
  return { matches, catalogue };
}
