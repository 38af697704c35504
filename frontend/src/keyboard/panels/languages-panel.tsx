import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActiveLanguages, selectLanguage } from '../runtime/keyboard-state';
import { useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import { KeyboardButton } from '../ui/keyboard-button';
import { KeyboardIcon, type KeyboardIconName } from '../ui/keyboard-icon';
import { KeyboardText } from '../ui/keyboard-text';
import { CardGrid, getCardWidth, PanelCard, type CardColors } from './panel-card';
import { PanelFrame } from './panel-frame';
import type { PanelProps } from './panel-props';

const MIN_CARD_WIDTH = 220;

type CardContentProps = { title: string; subtitle?: string; icon?: KeyboardIconName; colors: CardColors };

function CardContent({ title, subtitle, icon, colors }: CardContentProps): ReactElement {
  return (
    <>
      <View style={styles.names}>
        <KeyboardText numberOfLines={subtitle ? 1 : 2} style={[styles.title, { color: colors.text }]}>
          {title}
        </KeyboardText>
        {subtitle !== undefined && (
          <KeyboardText numberOfLines={1} style={[styles.subtitle, { color: colors.secondaryText }]}>
            {subtitle}
          </KeyboardText>
        )}
      </View>
      {icon && <KeyboardIcon name={icon} color={colors.icon} size={20} />}
    </>
  );
}

export function LanguagesPanel({ width }: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const languages = getActiveLanguages(useKeyboardState((state) => state.configuration));
  const currentLanguage = useKeyboardState(selectLanguage);
  const cardStyle = [
    styles.card,
    { width: getCardWidth(width, Math.max(2, Math.floor(width / MIN_CARD_WIDTH))) },
  ];

  return (
    <PanelFrame
      title={t('languages.title')}
      action={
        <KeyboardButton
          variant="secondary"
          icon="plus"
          label={t('languages.add')}
          onPress={() => void runtime.openApp('languages')}
        />
      }
    >
      <CardGrid>
        {languages.map(({ code, nativeName, englishName }) => (
          <PanelCard
            key={code}
            testID={`language-${code}`}
            role="radio"
            label={englishName}
            isChecked={code === currentLanguage.code}
            onPress={() => {
              runtime.setLanguage(code);
              runtime.closePanel();
            }}
            style={cardStyle}
          >
            {(colors) => (
              <CardContent
                title={nativeName}
                subtitle={nativeName === englishName ? undefined : englishName}
                icon={code === currentLanguage.code ? 'check' : undefined}
                colors={colors}
              />
            )}
          </PanelCard>
        ))}
        <PanelCard
          label={t('languages.otherKeyboards')}
          onPress={() => runtime.services.textInputHost.showKeyboardPicker()}
          style={cardStyle}
        >
          {(colors) => (
            <CardContent title={t('languages.otherKeyboards')} icon="keyboard-outline" colors={colors} />
          )}
        </PanelCard>
      </CardGrid>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  card: { height: 60, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12 },
  names: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '100%', fontSize: 15, fontWeight: '600' },
  subtitle: { fontSize: 12 },
});
