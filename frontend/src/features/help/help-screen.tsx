import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { EmptyState } from '@/shared/ui/empty-state';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SearchField } from '@/shared/ui/search-field';
import { TintedIcon } from '@/shared/ui/tinted-icon';
import { SPACING } from '@/shared/ui/tokens';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { ArticleRow } from './article-row';
import {
  ARTICLE_CATEGORIES,
  type ArticleCategory,
  getArticle,
  listArticles,
  searchArticles,
} from './articles';
import { useLocalRequests } from './support-requests';
import { SUPPORT_DRAFT_STORE } from './support-store';

// With the support links above them, these fill about as much height as the other categories.
const START_PANE_CATEGORY_COUNT = 2;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('help');
  const [query, setQuery] = useState('');
  const header = (
    <>
      <StackHeader title={t('title')} />
      <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
    </>
  );
  return (
    <Screen header={header} width="wide" testID="help-screen">
      {query.trim() === '' ? <AllArticles /> : <SearchResults query={query} />}
    </Screen>
  );
}

function SupportLinks(): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const hasDraft = usePersistedState(SUPPORT_DRAFT_STORE).message.trim() !== '';
  const failedCount = useLocalRequests().filter((request) => request.status === 'failed').length;
  return (
    <ListGroup>
      <ListRow
        icon="lifebuoy"
        title={t('form.title')}
        subtitle={hasDraft ? t('links.continueDraft') : t('links.contact')}
        onPress={() => navigation.navigate('SupportForm')}
      />
      <ListRow
        icon={failedCount > 0 ? 'message-alert-outline' : 'forum-outline'}
        tint={failedCount > 0 ? 'pink' : 'blue'}
        title={t('requests.title')}
        subtitle={failedCount > 0 ? t('links.failedRequests', { count: failedCount }) : t('links.requests')}
        onPress={() => navigation.navigate('SupportRequests')}
      />
    </ListGroup>
  );
}

function AllArticles(): ReactElement {
  const start = (
    <>
      <SupportLinks />
      <ArticleCategories categories={ARTICLE_CATEGORIES.slice(0, START_PANE_CATEGORY_COUNT)} />
    </>
  );
  return (
    <Panes
      start={start}
      end={<ArticleCategories categories={ARTICLE_CATEGORIES.slice(START_PANE_CATEGORY_COUNT)} />}
    />
  );
}

function ArticleCategories({ categories }: { categories: ArticleCategory[] }): ReactElement[] {
  const { t } = useTranslation('help');
  return categories.map(({ id, icon, tint, articleIds }) => (
    <View key={id} style={styles.category}>
      <View style={styles.categoryHeader}>
        <TintedIcon name={icon} tint={tint} size={32} />
        <AppText role="heading" variant="section" style={styles.categoryTitle}>
          {t(`categories.${id}`)}
        </AppText>
      </View>
      <ListGroup>
        {articleIds.map((articleId) => (
          <ArticleRow key={articleId} article={getArticle(t, articleId)} />
        ))}
      </ListGroup>
    </View>
  ));
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const articles = searchArticles(listArticles(t), query);
  if (articles.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('form.title'), onPress: () => navigation.navigate('SupportForm') }}
      />
    );
  }
  const results = (
    <ListGroup title={t('search.resultCount', { count: articles.length })}>
      {articles.map((article) => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </ListGroup>
  );
  return <Panes start={results} end={<SupportLinks />} />;
}

const styles = StyleSheet.create({
  category: { gap: SPACING.sm, marginTop: SPACING.xs },
  categoryHeader: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  categoryTitle: { flex: 1 },
});
