import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PersonalTextSource } from '@/services/personal-text';
import { useAppServices } from '@/services/services-context';
import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { ToggleRow } from '@/shared/ui/toggle-row';
import { SPACING } from '@/shared/ui/tokens';

import { useLearningSource } from './use-learning-source';
import { useWordCount } from './use-word-count';

const SOURCE_ICONS = { contacts: 'account-multiple-outline', sms: 'message-text-outline' } as const;

export function LearningSources(): ReactElement {
  const { t } = useTranslation('privacy');
  return (
    <ListGroup title={t('sources.title')} footer={t('sources.note')}>
      <SourceRow source="contacts" />
      <SourceRow source="sms" />
    </ListGroup>
  );
}

function SourceRow({ source }: { source: PersonalTextSource }): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const { personalText, permissions, device } = useAppServices();
  const { isEnabled, isDenied, hasFailed, progress, enable, disable } = useLearningSource(source);
  const count = useWordCount(source) ?? 0;
  const rowProps = {
    title: t(`sources.${source}.title`),
    icon: SOURCE_ICONS[source],
    tint: 'green',
  } as const;

  if (!personalText.isSupported(source) && !isEnabled) {
    return <ListRow {...rowProps} subtitle={t(`sources.unsupported.${device.platform}`)} />;
  }

  function renderStatus(): ReactElement {
    if (progress !== null) {
      return (
        <View style={styles.progress}>
          <AppText aria-hidden variant="small" color="secondaryText">
            {t('sources.reading')}
          </AppText>
          <ProgressBar label={t('sources.reading')} progress={progress} />
        </View>
      );
    }
    if (hasFailed) {
      return (
        <Banner
          tone="danger"
          message={t('sources.failed')}
          action={{ label: t('common:retry'), onPress: enable }}
        />
      );
    }
    if (isDenied) {
      const action = { label: t('sources.openSettings'), onPress: () => void permissions.openSettings() };
      return <Banner tone="warning" message={t(`sources.${source}.denied`)} action={action} />;
    }
    return (
      <View style={styles.summary}>
        <AppText variant="small" color="secondaryText" style={styles.count}>
          {t('wordCount', { count })}
        </AppText>
        <Button label={t('sources.readAgain')} icon="refresh" variant="soft" isCompact onPress={enable} />
      </View>
    );
  }

  return (
    <>
      <ToggleRow
        {...rowProps}
        subtitle={t(`sources.${source}.description`)}
        value={isEnabled}
        onChange={(value) => (value ? enable() : disable())}
      />
      {(isEnabled || isDenied) && <View style={styles.status}>{renderStatus()}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  summary: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  count: { flexGrow: 1 },
  progress: { gap: SPACING.xs },
});
