import { foldForSearch } from '@keyloom/engine/text';
import type { TFunction } from 'i18next';

export const ARTICLE_CATEGORIES = [
  {
    id: 'setup',
    icon: 'keyboard-outline',
    tint: 'blue',
    articleIds: ['enable', 'warning', 'fullAccess', 'offline'],
  },
  {
    id: 'typing',
    icon: 'gesture-swipe',
    tint: 'green',
    articleIds: ['correction', 'swipe', 'noSuggestions', 'languages', 'shortcuts', 'narration'],
  },
  {
    id: 'look',
    icon: 'palette-outline',
    tint: 'violet',
    articleIds: ['resize', 'fifthRow', 'fonts', 'ownTheme', 'publishing'],
  },
  { id: 'expressions', icon: 'emoticon-outline', tint: 'orange', articleIds: ['skinTone', 'gifs', 'avatar'] },
  {
    id: 'privacy',
    icon: 'shield-lock-outline',
    tint: 'teal',
    articleIds: ['dataSent', 'forgetWords', 'contacts', 'signInCode', 'deleteAccount'],
  },
] as const;

export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];
type ArticleId = ArticleCategory['articleIds'][number];

export type Article = { id: ArticleId; question: string; answer: string; keywords: string };

export function getArticle(t: TFunction<'help'>, id: ArticleId): Article {
  return {
    id,
    question: t(`articles.${id}.question`),
    answer: t(`articles.${id}.answer`),
    keywords: t(`articles.${id}.keywords`),
  };
}

export function listArticles(t: TFunction<'help'>): Article[] {
  return ARTICLE_CATEGORIES.flatMap(({ articleIds }) => articleIds.map((id) => getArticle(t, id)));
}

/** Drops hyphens and apostrophes, so that "autocorrect" matches "auto-correct" and "cant" matches "can't". */
function normalizeText(text: string): string {
  return foldForSearch(text).replace(/[-'’]/g, '');
}

function countMatches(text: string, terms: string[]): number {
  const normalizedText = normalizeText(text);
  return terms.filter((term) => normalizedText.includes(term)).length;
}

/** Returns the articles that contain more than half of the words in `query`, best match first. */
export function searchArticles(articles: Article[], query: string): Article[] {
  const terms = normalizeText(query)
    .split(/[\s.,!?¿¡؟،"]+/)
    .filter(Boolean);
  return articles
    .map((article) => {
      const heading = `${article.question} ${article.keywords}`;
      const matchCount = countMatches(`${heading} ${article.answer}`, terms);
      return { article, matchCount, score: matchCount + countMatches(heading, terms) };
    })
    .filter(({ matchCount }) => matchCount > terms.length / 2)
    .sort((first, second) => second.score - first.score)
    .map(({ article }) => article);
}
