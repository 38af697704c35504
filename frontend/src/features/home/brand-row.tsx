import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { BrandMark } from '@/shared/ui/brand-mark';
import { IconButton } from '@/shared/ui/icon-button';
import { SPACING } from '@/shared/ui/tokens';

export function BrandRow(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <BrandMark size={46} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.wordmark}>
          Keyloom
        </AppText>
        <AppText variant="small" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {t('tagline')}
        </AppText>
      </View>
      <IconButton
        icon="account-outline"
        label={t('account')}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  texts: { alignItems: 'flex-start', flex: 1 },
  wordmark: { fontFamily: 'Wordmark', fontSize: 25, fontWeight: 'normal', lineHeight: 29 },
});
