import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/api/api-hooks';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Chip } from '@/shared/ui/chip';
import { ListGroup } from '@/shared/ui/list-group';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { ToggleRow } from '@/shared/ui/toggle-row';
import { SPACING } from '@/shared/ui/tokens';

import { DiagnosticsTable } from './diagnostics-table';
import { MessageField } from './message-field';
import { SignInBanner } from './sign-in-banner';
import { TOPICS } from './topics';
import { useDiagnostics } from './use-diagnostics';
import { useSupportForm } from './use-support-form';

export function SupportFormScreen(): ReactElement {
  const { t } = useTranslation('help');
  const user = useUser();
  const diagnostics = useDiagnostics();
  const { control, isSubmitting, submitForm } = useSupportForm(diagnostics);
  const topic = useController({ control, name: 'topic' });
  const message = useController({ control, name: 'message' });
  const { field: hasDiagnostics } = useController({ control, name: 'hasDiagnostics' });
  const sendButton = (
    <Button label={t('form.send')} icon="send" isLoading={isSubmitting} onPress={submitForm} />
  );

  return (
    <Screen header={<StackHeader title={t('form.title')} />} footer={sendButton} testID="support-form-screen">
      <View style={styles.topicField}>
        <AppText variant="smallLabel">{t('form.topic')}</AppText>
        <View role="radiogroup" aria-label={t('form.topic')} style={styles.chips}>
          {TOPICS.map(({ id }) => (
            <Chip
              key={id}
              label={t(`topics.${id}`)}
              isSelected={topic.field.value === id}
              onPress={() => topic.field.onChange(id)}
            />
          ))}
        </View>
        {topic.fieldState.error && (
          <AppText role="alert" aria-live="polite" variant="small" color="danger">
            {t('form.topicMissing')}
          </AppText>
        )}
      </View>
      <MessageField
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        hint={t('form.draftHint')}
        value={message.field.value}
        error={message.fieldState.error}
        onChangeText={message.field.onChange}
      />
      <ListGroup footer={t('diagnostics.footer')}>
        <ToggleRow
          icon="stethoscope"
          tint="teal"
          title={t('diagnostics.attach')}
          subtitle={hasDiagnostics.value ? t('diagnostics.onDetail') : t('diagnostics.offDetail')}
          value={hasDiagnostics.value}
          onChange={hasDiagnostics.onChange}
        />
        {hasDiagnostics.value && diagnostics && <DiagnosticsTable diagnostics={diagnostics} />}
      </ListGroup>
      {!user && <SignInBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topicField: { gap: SPACING.xxs },
  chips: { columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
