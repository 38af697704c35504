import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultToneCard } from '@/features/expressions/default-tone-card';
import { TestField } from '@/features/home/test-field';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { BackupGroup } from './backup/backup-group';
import { SettingRow } from './setting-row';
import { SpeechRateControl } from './speech-rate-control';

export function TypingScreen(): ReactElement {
  const { t } = useTranslation('typing');
  const navigation = useNavigation();
  return (
    <Screen width="wide" header={<StackHeader title={t('title')} />}>
      <TestField />
      <Panes
        start={
          <>
            <ListGroup title={t('groups.suggestions')}>
              <SettingRow name="autocorrect" icon="spellcheck" tint="blue" />
              <SettingRow name="prediction" icon="lightbulb-on-outline" tint="blue" />
              <SettingRow name="emojiSuggest" icon="emoticon-happy-outline" tint="blue" />
            </ListGroup>
            <ListGroup title={t('groups.typing')}>
              <SettingRow name="swipe" icon="gesture-swipe" tint="teal" />
              <SettingRow name="autoCapitalize" icon="format-letter-case" tint="teal" />
              <SettingRow name="doubleSpacePeriod" icon="keyboard-space" tint="teal" />
            </ListGroup>
            <ListGroup title={t('groups.keys')} footer={t('keyboardToolsNote')}>
              <ListRow
                title={t('layout.title')}
                subtitle={t('layout.description')}
                icon="keyboard-settings-outline"
                tint="violet"
                onPress={() => navigation.navigate('LayoutDesigner')}
              />
              <SettingRow name="fifthRow" icon="numeric" tint="violet" />
              <SettingRow name="keySound" icon="volume-medium" tint="violet" />
              <SettingRow name="vibration" icon="vibrate" tint="violet" />
            </ListGroup>
          </>
        }
        end={
          <>
            <ListGroup title={t('groups.narration')}>
              <SettingRow name="narration" icon="account-voice" tint="orange" />
              <SpeechRateControl />
            </ListGroup>
            <DefaultToneCard />
            <BackupGroup />
          </>
        }
      />
    </Screen>
  );
}
