import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn, useUser } from '@/api/api-hooks';
import { MARKET_MODERATION_SECTIONS } from '@/features/market/moderation-sections';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SegmentedControl } from '@/shared/ui/segmented-control';

import type { ModerationSection } from './moderation-section';
import { SupportInbox } from './support-inbox';

const SUPPORT_SECTION: ModerationSection = {
  id: 'support',
  useLabel: () => useTranslation('moderation').t('support.title'),
  Content: SupportInbox,
};

const SECTIONS = [SUPPORT_SECTION, ...MARKET_MODERATION_SECTIONS];

/** The role check here only selects what to show; the server enforces it on every request. */
export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const user = useUser();
  const requireSignIn = useRequireSignIn();
  return (
    <Screen header={<StackHeader title={t('title')} />} isScrollable={false} testID="moderation-screen">
      {user?.isModerator ? (
        <Sections />
      ) : (
        <EmptyState
          icon="shield-lock-outline"
          title={t('restricted.title')}
          message={t('restricted.message')}
          action={user ? undefined : { label: t('restricted.signIn'), onPress: requireSignIn }}
        />
      )}
    </Screen>
  );
}

function Sections(): ReactElement {
  const [sectionId, setSectionId] = useState(SUPPORT_SECTION.id);
  const options = SECTIONS.map((section) => ({ value: section.id, label: section.useLabel() }));
  const { Content } = SECTIONS.find(({ id }) => id === sectionId) ?? SUPPORT_SECTION;
  return (
    <>
      <SegmentedControl options={options} value={sectionId} onChange={setSectionId} />
      <Content />
    </>
  );
}
