import type { User } from '@keyloom/contracts/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useQueuedItems } from '@/api/api-hooks';
import { useErrorMessage } from '@/api/use-error-message';
import { Banner } from '@/shared/ui/banner';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Panes } from '@/shared/ui/panes';
import { useShowToast } from '@/shared/ui/toast';
import { useColors } from '@/shared/ui/use-colors';
import { useConfirm } from '@/shared/ui/use-confirm';

import { AccountHero } from './account-hero';
import { useAccountRefresh, useDeleteAccount, useSignOut } from './account-requests';
import { DisplayNameForm } from './display-name-form';

export function SignedInAccount({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const colors = useColors();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const { requestConfirmation, confirmationSheet } = useConfirm();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const queuedCount = useQueuedItems().length;
  useAccountRefresh();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.question'),
      message: queuedCount > 0 ? t('signOut.queuedMessage', { count: queuedCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.question'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(user.id).then(
      () => showToast({ message: t('deletion.success') }),
      (error: unknown) => showToast({ message: getErrorMessage(error), isError: true }),
    );
  }

  const profile = (
    <>
      <AccountHero icon="account-outline" title={user.displayName} message={user.email} />
      {queuedCount > 0 && <Banner icon="cloud-sync-outline" message={t('queued', { count: queuedCount })} />}
      <DisplayNameForm displayName={user.displayName} />
    </>
  );
  const actions = (
    <>
      <ListGroup>
        <ListRow
          icon="forum-outline"
          title={t('links.requests')}
          subtitle={t('links.requestsDetail')}
          onPress={() => navigation.navigate('SupportRequests')}
        />
        {user.isModerator && (
          <ListRow
            icon="shield-check-outline"
            tint="green"
            title={t('links.moderation')}
            subtitle={t('links.moderationDetail')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow icon="logout" tint="amber" title={t('signOut.action')} onPress={confirmSignOut} />
        <ListRow
          icon="trash-can-outline"
          title={t('deletion.action')}
          isDestructive
          onPress={deletion.isPending ? undefined : confirmDeletion}
          trailing={deletion.isPending ? <ActivityIndicator color={colors.danger} /> : undefined}
        />
      </ListGroup>
    </>
  );
  return (
    <>
      <Panes start={profile} end={actions} />
      {confirmationSheet}
    </>
  );
}
