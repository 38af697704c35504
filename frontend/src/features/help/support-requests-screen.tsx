import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/api/api-hooks';
import { PagedList } from '@/api/paged-list';
import { EmptyState } from '@/shared/ui/empty-state';
import { IconButton } from '@/shared/ui/icon-button';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { RequestCard } from './request-card';
import { SignInBanner } from './sign-in-banner';
import { useLocalRequests, useThreadSync } from './support-requests';

export function SupportRequestsScreen(): ReactElement {
  const { t } = useTranslation('help');
  const navigation = useNavigation();
  const user = useUser();
  const threads = useThreadSync();
  const requests = useLocalRequests();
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
        items={requests}
        getKey={(request) => request.id}
        renderItem={(request) => <RequestCard request={request} />}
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
