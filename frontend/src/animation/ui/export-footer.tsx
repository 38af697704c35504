import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Banner } from '@/shared/ui/banner';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { SPACING } from '@/shared/ui/tokens';

import { FrameCapture } from '../gif/frame-capture';
import type { GifExport } from '../gif/use-gif-export';

type ExportFooterProps = {
  gifExport: GifExport;
  /** The buttons that start an export. */ children: ReactNode;
};

/** A screen's export buttons, which give way to progress and Cancel while the GIF is made. */
export function ExportFooter({ gifExport, children }: ExportFooterProps): ReactElement {
  const { t } = useTranslation(['animation', 'common']);
  const { captureRequest, progress, failure, cancelExport } = gifExport;
  if (!captureRequest) {
    return (
      <>
        {failure && <Banner tone="danger" message={t(`failures.${failure}`)} />}
        <View style={styles.buttons}>{children}</View>
      </>
    );
  }
  return (
    <Card style={styles.card}>
      <FrameCapture request={captureRequest} />
      <View style={styles.status}>
        <AppText variant="label">{t('rendering')}</AppText>
        <ProgressBar label={t('rendering')} progress={progress} />
        <Button
          isCompact
          variant="soft"
          label={t('common:cancel')}
          onPress={cancelExport}
          style={styles.cancel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  status: { flex: 1, gap: SPACING.xs },
  cancel: { alignSelf: 'flex-start' },
});
