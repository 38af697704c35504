import { zodResolver } from '@hookform/resolvers/zod';
import {
  REASON_MAX_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
  type ThemeReport,
} from '@keyloom/contracts/market';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackendConnection } from '@/api/api-hooks';
import { RequestErrorBanner } from '@/api/query-error-state';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Chip } from '@/shared/ui/chip';
import { Sheet } from '@/shared/ui/sheet';
import { TextField } from '@/shared/ui/text-field';
import { useShowToast } from '@/shared/ui/toast';
import { SPACING } from '@/shared/ui/tokens';

import { getThemePath } from '../market-paths';

type ReportSheetProps = { remoteId: string; isVisible: boolean; onClose: () => void };

/** Stays mounted while hidden, so that closing it keeps what was typed. */
export function ReportSheet({ remoteId, isVisible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('market');
  const { anonymousApi } = useBackendConnection();
  const showToast = useShowToast();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { details: '' },
  });
  const { field: reason } = useController({ control, name: 'reason' });
  const { field: details, fieldState } = useController({ control, name: 'details' });
  const submission = useMutation({
    mutationFn: (body: ThemeReport) =>
      anonymousApi.sendRequest({ method: 'POST', path: `${getThemePath(remoteId)}/report`, body }),
    onSuccess: () => {
      reset();
      onClose();
      showToast({ message: t('report.sent') });
    },
  });

  return (
    <Sheet isVisible={isVisible} title={t('report.title')} onClose={onClose}>
      <AppText color="secondaryText">{t('report.message')}</AppText>
      <View role="radiogroup" aria-label={t('report.message')} style={styles.reasons}>
        {REPORT_REASONS.map((option) => (
          <Chip
            key={option}
            label={t(`report.reasons.${option}`)}
            isSelected={option === reason.value}
            onPress={() => reason.onChange(option)}
          />
        ))}
      </View>
      <TextField
        label={t('report.details')}
        multiline
        value={details.value}
        onChangeText={details.onChange}
        counter={`${details.value?.length ?? 0}/${REASON_MAX_LENGTH}`}
        error={fieldState.error && t('report.detailsInvalid', { maximum: REASON_MAX_LENGTH })}
      />
      <RequestErrorBanner error={submission.error} />
      <Button
        label={t('report.send')}
        isDisabled={reason.value === undefined}
        isLoading={submission.isPending}
        onPress={() => handleSubmit((report) => submission.mutate(report))()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
