import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '@/api/api-hooks';
import { Button } from '@/shared/ui/button';
import { ChipGroup } from '@/shared/ui/chip-group';
import { ErrorText } from '@/shared/ui/error-text';
import { ListGroup } from '@/shared/ui/list-group';
import { Panes, useHasTwoPanes } from '@/shared/ui/panes';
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
  const hasTwoPanes = useHasTwoPanes();
  const diagnostics = useDiagnostics();
  const { control, isSubmitting, submitForm } = useSupportForm(diagnostics);
  const topic = useController({ control, name: 'topic' });
  const message = useController({ control, name: 'message' });
  const { field: hasDiagnostics } = useController({ control, name: 'hasDiagnostics' });
  const sendButton = (
    <Button label={t('form.send')} icon="send" isLoading={isSubmitting} onPress={submitForm} />
  );

  const fields = (
    <>
      <View style={styles.topicField}>
        <ChipGroup
          label={t('form.topic')}
          options={TOPICS.map(({ id }) => ({ value: id, label: t(`topics.${id}`) }))}
          value={topic.field.value}
          onChange={topic.field.onChange}
        />
        {topic.fieldState.error && <ErrorText message={t('form.topicMissing')} />}
      </View>
      <MessageField
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        hint={t('form.draftHint')}
        value={message.field.value}
        error={message.fieldState.error}
        onChangeText={message.field.onChange}
      />
      {hasTwoPanes && sendButton}
    </>
  );
  const options = (
    <>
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
    </>
  );
  return (
    <Screen
      header={<StackHeader title={t('form.title')} />}
      footer={!hasTwoPanes && sendButton}
      width="wide"
      testID="support-form-screen"
    >
      <Panes start={fields} end={options} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topicField: { gap: SPACING.xxs },
});
