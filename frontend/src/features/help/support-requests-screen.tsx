import { supportThreadPageSchema } from '@keyloom/contracts/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/api/api-hooks';
import { PagedList } from '@/api/paged-list';
import { usePagedQuery } from '@/api/use-paged-query';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { RequestCard } from './request-card';
import { SignInBanner } from './sign-in-banner';
import { mergeRequests, SUPPORT_PATH, useLocalRequests } from './support-requests';

export function SupportRequestsScreen(): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const user = useUser();
  const threads = usePagedQuery({
    path: SUPPORT_PATH,
    schema: supportThreadPageSchema,
    isEnabled: user !== null,
  });
  const items = mergeRequests(useLocalRequests(), threads.data ?? []);
  const openForm = () => navigation.navigate('SupportForm');

  return (
    <Screen
      header={
        <StackHeader
          title={t('requests.title')}
          actions={<IconButton icon="plus" label={t('requests.new')} onPress={openForm} />}
        />
      }
      isScrollable={false}
      testID="support-requests-screen"
    >
      <PagedList
        query={threads}
        items={items}
        getKey={(item) => item.id}
        renderItem={(item) => <RequestCard item={item} />}
        header={user ? null : <SignInBanner />}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
            action={{ label: t('form.title'), onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}
