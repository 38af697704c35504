import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { useContentLayout } from '@/shared/hooks/use-content-layout';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

type HeaderProps = { title: string; /** Icon buttons at the trailing edge. */ actions?: ReactNode };

/** The header of a pushed screen, with a back button. */
export function StackHeader({ title, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without the system's header, a screen reader does not name the new screen.
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="section"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/** The large header of a tab's screen. A short window gets only a smaller title. */
export function TabHeader({ title, subtitle, actions }: HeaderProps & { subtitle: string }): ReactElement {
  const { isShort } = useContentLayout();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant={isShort ? 'section' : 'title'} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {!isShort && (
          <AppText color="secondaryText" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
