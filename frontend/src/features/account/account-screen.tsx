import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedItems, useRequireSignIn, useUser } from '@/api/api-hooks';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { AccountHero } from './account-hero';
import { SignedInAccount } from './signed-in-account';

const BENEFITS = [
  { id: 'publish', icon: 'palette-outline', tint: 'violet' },
  { id: 'rate', icon: 'star-outline', tint: 'amber' },
  { id: 'replies', icon: 'forum-outline', tint: 'blue' },
] as const;

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const user = useUser();
  return (
    <Screen header={<StackHeader title={t('title')} />} width="wide" testID="account-screen">
      {user ? <SignedInAccount user={user} /> : <SignedOutAccount />}
    </Screen>
  );
}

function SignedOutAccount(): ReactElement {
  const { t } = useTranslation('account');
  const requireSignIn = useRequireSignIn();
  const hasQueuedItems = useQueuedItems().length > 0;
  const invitation = (
    <>
      <AccountHero icon="account-outline" title={t('signedOut.title')} message={t('signedOut.message')}>
        <Button label={t('signIn.title')} variant="highlight" onPress={requireSignIn} />
      </AccountHero>
      {hasQueuedItems && <Banner icon="cloud-sync-outline" message={t('signedOut.queued')} />}
    </>
  );
  const benefits = (
    <ListGroup title={t('signedOut.benefitsTitle')} footer={t('signedOut.footer')}>
      {BENEFITS.map(({ id, icon, tint }) => (
        <ListRow
          key={id}
          icon={icon}
          tint={tint}
          title={t(`benefits.${id}.title`)}
          subtitle={t(`benefits.${id}.detail`)}
        />
      ))}
    </ListGroup>
  );
  return <Panes start={invitation} end={benefits} />;
}
