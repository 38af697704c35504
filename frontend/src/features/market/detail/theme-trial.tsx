import type { ThemeAppearance } from '@keyloom/contracts/theme';
import type { KeyAction } from '@keyloom/engine/layout';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSampleWords } from '@/features/themes/theme-preview';
import { InteractiveKeyboardPreview } from '@/keyboard/interactive-keyboard-preview';
import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

/** The field shows one line, so older characters drop off its start. */
const VISIBLE_CHARACTER_COUNT = 32;
const TRIAL_LAYOUT_OPTIONS = { hasGlobeKey: false };

function applyKeyAction(characters: string[], action: KeyAction): string[] {
  switch (action.type) {
    case 'character':
    case 'text':
      return [...characters, action.text];
    case 'space':
      return [...characters, ' '];
    case 'emoji':
      return [...characters, '😊'];
    case 'backspace':
      return characters.slice(0, -1);
    case 'enter':
      return [];
    default:
      return characters;
  }
}

type ThemeTrialProps = { appearance: ThemeAppearance; imageUri: string | undefined };

/** A test field above a keyboard that can be typed on before the theme is installed. */
export function ThemeTrial({ appearance, imageUri }: ThemeTrialProps): ReactElement {
  const { t } = useTranslation('market');
  const colors = useColors();
  const sampleWords = useSampleWords();
  const [characters, pressKey] = useReducer(applyKeyAction, []);
  const text = characters.slice(-VISIBLE_CHARACTER_COUNT).join('');
  useAnnouncement(text);
  const caret = <View style={[styles.caret, { backgroundColor: colors.primary }]} />;
  return (
    <Card style={styles.card}>
      <View
        style={[styles.field, text !== '' && LEFT_TO_RIGHT_STYLE, { backgroundColor: colors.background }]}
      >
        {text === '' && caret}
        <AppText
          testID="trial-field"
          color={text ? 'text' : 'secondaryText'}
          numberOfLines={text ? 1 : undefined}
          ellipsizeMode="head"
          style={styles.text}
        >
          {text || t('detail.trial')}
        </AppText>
        {text !== '' && caret}
      </View>
      <InteractiveKeyboardPreview
        theme={appearance}
        imageUri={imageUri}
        stripWords={sampleWords}
        layoutOptions={TRIAL_LAYOUT_OPTIONS}
        onKeyPress={pressKey}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  field: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: 1,
    margin: 10,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1 },
  caret: { borderRadius: 1, height: 20, width: 2 },
});
