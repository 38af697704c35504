import { createWebLink, themeDetailSchema, type ThemeDetail } from '@keyloom/contracts/market';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/api-client';
import { isRefusalError } from '@/api/api-error';
import { useApi } from '@/api/api-hooks';
import { QueryErrorState } from '@/api/query-error-state';
import { useIsOnboardingComplete } from '@/features/onboarding/onboarding-store';
import { LinkCard } from '@/features/themes/sharing/link-card';
import { useAppServices } from '@/services/services-context';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { Panes, useHasTwoPanes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { Sheet } from '@/shared/ui/sheet';
import { Skeleton, SkeletonBlock } from '@/shared/ui/skeleton';
import { RADIUS, SPACING } from '@/shared/ui/tokens';

import { getThemePath } from '../market-paths';
import { updateListedTheme } from '../rating-handler';
import { InstallButton } from './install-button';
import { RatingCard } from './rating-card';
import { ReportSheet } from './report-sheet';
import { SimilarThemes } from './similar-themes';
import { ThemeStatistics } from './theme-statistics';
import { ThemeTrial } from './theme-trial';

export function ThemeDetailScreen({ route }: StaticScreenProps<{ remoteId: string }>): ReactElement {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const path = getThemePath(route.params.remoteId);
  const query = useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => {
      const theme = await api.requestJson({ path, schema: themeDetailSchema, signal });
      updateListedTheme(queryClient, theme);
      return theme;
    },
  });
  const isUnavailable = isRefusalError(query.error);
  // A link can open this screen above onboarding.
  const hasMarketTab = useIsOnboardingComplete();
  const openMarket = () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Market' }));

  if (query.data && !isUnavailable) return <LoadedTheme key={path} theme={query.data} />;

  return (
    <Screen width="wide" header={<StackHeader title={t('detail.title')} />}>
      {query.isLoading && (
        <Skeleton>
          <Panes
            start={<SkeletonBlock height={310} radius={RADIUS.large} />}
            end={
              <>
                <SkeletonBlock width="55%" height={44} />
                <SkeletonBlock height={120} radius={RADIUS.medium} />
              </>
            }
          />
        </Skeleton>
      )}
      {isUnavailable && (
        <EmptyState
          icon="link-variant-off"
          tint="pink"
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={hasMarketTab ? { label: t('detail.browse'), onPress: openMarket } : undefined}
        />
      )}
      {query.isError && !isUnavailable && <QueryErrorState query={query} />}
    </Screen>
  );
}

function LoadedTheme({ theme }: { theme: ThemeDetail }): ReactElement {
  const { t } = useTranslation(['market', 'themes']);
  const { apiBaseUrl } = useAppServices();
  const hasTwoPanes = useHasTwoPanes();
  const [openSheet, setOpenSheet] = useState<'share' | 'report' | null>(null);
  const { remoteId, name, appearance, status } = theme;
  const imageUri = theme.imageUrl === null ? undefined : resolveApiUrl(apiBaseUrl, theme.imageUrl);
  const isPublic = status === 'published' || status === 'unlisted';
  const shareButton = (
    <IconButton
      icon="share-variant"
      label={t('themes:actions.share')}
      onPress={() => setOpenSheet('share')}
    />
  );
  const installButton = <InstallButton theme={theme} />;
  const details = (
    <>
      {status === 'unlisted' ? (
        <Banner icon="link-variant" message={t('detail.unlisted')} />
      ) : (
        <View style={styles.summary}>
          <View style={styles.creator}>
            <AppText variant="caption" color="secondaryText">
              {t('detail.creator')}
            </AppText>
            <AppText variant="heading">{theme.creatorName}</AppText>
          </View>
          <ThemeStatistics theme={theme} />
        </View>
      )}
      {hasTwoPanes && installButton}
      {status === 'published' && <RatingCard theme={theme} />}
      {isPublic ? (
        <Button
          label={t('report.title')}
          icon="flag-outline"
          variant="text"
          isCompact
          onPress={() => setOpenSheet('report')}
        />
      ) : (
        <Banner tone="warning" icon="eye-off-outline" message={t('detail.private')} />
      )}
    </>
  );

  return (
    <Screen
      width="wide"
      header={<StackHeader title={name} actions={isPublic && shareButton} />}
      footer={!hasTwoPanes && installButton}
    >
      <Panes start={<ThemeTrial appearance={appearance} imageUri={imageUri} />} end={details} />
      {status === 'published' && <SimilarThemes theme={theme} />}
      <Sheet
        isVisible={openSheet === 'share'}
        title={t('themes:share.title', { name })}
        onClose={() => setOpenSheet(null)}
      >
        <LinkCard
          url={createWebLink(apiBaseUrl, remoteId)}
          name={name}
          appearance={appearance}
          imageUri={imageUri}
        />
      </Sheet>
      <ReportSheet
        remoteId={remoteId}
        isVisible={openSheet === 'report'}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
  },
  creator: { flexGrow: 1, flexShrink: 1 },
});
