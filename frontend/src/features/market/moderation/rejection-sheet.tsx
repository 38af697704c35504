import { zodResolver } from '@hookform/resolvers/zod';
import { REASON_MAX_LENGTH, REASON_MIN_LENGTH, rejectionRequestSchema } from '@keyloom/contracts/market';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorBanner } from '@/api/query-error-state';
import { Button } from '@/shared/ui/button';
import { Chip } from '@/shared/ui/chip';
import { Sheet } from '@/shared/ui/sheet';
import { TextField } from '@/shared/ui/text-field';
import { SPACING } from '@/shared/ui/tokens';

const PRESET_REASONS = ['offensive', 'copyright', 'personal', 'unreadable'] as const;

type RejectionSheetProps = {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  rejection: UseMutationResult<void, Error, string>;
  onClose: () => void;
};

export function RejectionSheet({
  isVisible,
  title,
  confirmLabel,
  rejection,
  onClose,
}: RejectionSheetProps): ReactElement {
  const { t } = useTranslation('market');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionRequestSchema),
    defaultValues: { reason: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View style={styles.presets}>
        {PRESET_REASONS.map((preset) => {
          const text = t(`moderation.presets.${preset}`);
          return (
            <Chip
              key={preset}
              label={t(`report.reasons.${preset}`)}
              isSelected={field.value === text}
              onPress={() => field.onChange(text)}
            />
          );
        })}
      </View>
      <TextField
        label={t('moderation.reason')}
        hint={t('moderation.reasonHint')}
        multiline
        value={field.value}
        onChangeText={field.onChange}
        counter={`${field.value.length}/${REASON_MAX_LENGTH}`}
        error={
          fieldState.error &&
          t('moderation.reasonInvalid', { minimum: REASON_MIN_LENGTH, maximum: REASON_MAX_LENGTH })
        }
      />
      <RequestErrorBanner error={rejection.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isLoading={rejection.isPending}
        onPress={() => handleSubmit(({ reason }) => rejection.mutate(reason))()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
