import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimationView } from '@/animation/scene/scene-view';
import { AnimationPreview } from '@/animation/ui/animation-preview';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { AppText } from '@/shared/ui/app-text';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { RADIUS, SPACING } from '@/shared/ui/tokens';

import { DEFAULT_PARTS } from '../artwork/avatar-parts';
import { createAvatarAnimation } from '../artwork/avatar-scenes';

/** The collage's width relative to the window's height, which keeps the button in view in landscape. */
const MAX_COLLAGE_RATIO = 0.42;
const MAIN_EXAMPLE = createAvatarAnimation(DEFAULT_PARTS, 'wave', '');
const SIDE_EXAMPLES = [
  createAvatarAnimation(
    { ...DEFAULT_PARTS, skin: '#fccca6', hair: 'wavy', hairColor: '#c9622b' },
    'love',
    '',
  ),
  createAvatarAnimation(
    { ...DEFAULT_PARTS, skin: '#8f5740', hair: 'puffs', clothesColor: '#f6aa25' },
    'laugh',
    '',
  ),
];

/** The studio before the first avatar. */
export function WelcomeCard({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation('avatar');
  const maxCollageWidth = useWindowDimensions().height * MAX_COLLAGE_RATIO;
  const collageWidth = Math.min(useContentLayout().contentWidth - 2 * SPACING.lg, maxCollageWidth);
  const sideSize = Math.floor((collageWidth - 2 * SPACING.xs) / 3);
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.collage}>
        <AnimationPreview animation={MAIN_EXAMPLE} size={2 * sideSize + SPACING.xs} />
        <View style={styles.sideColumn}>
          {SIDE_EXAMPLES.map((animation, index) => (
            <View key={index} style={styles.sideExample}>
              <AnimationView animation={animation} size={sideSize} isPlaying={false} />
            </View>
          ))}
        </View>
      </View>
      <AppText role="heading" variant="title" color="onHero" isCentered>
        {t('welcome.title')}
      </AppText>
      <AppText color="onHeroSecondary" isCentered>
        {t('welcome.message')}
      </AppText>
      <Button variant="highlight" icon="plus" label={t('welcome.action')} onPress={onCreate} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  collage: { flexDirection: 'row', gap: SPACING.xs, justifyContent: 'center' },
  sideColumn: { gap: SPACING.xs },
  sideExample: { borderRadius: RADIUS.medium, overflow: 'hidden' },
});
