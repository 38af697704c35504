import type { ThemeDetail } from '@keyloom/contracts/market';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOfflineQueue, useQueuedPayloads, useUser } from '@/api/api-hooks';
import { useAppServices } from '@/services/services-context';
import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { AppText } from '@/shared/ui/app-text';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

import { RATING_HANDLER } from '../rating-handler';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function RatingCard({ theme: { remoteId, ownStars } }: { theme: ThemeDetail }): ReactElement {
  const { t } = useTranslation('market');
  const { haptics } = useAppServices();
  const colors = useColors();
  const user = useUser();
  const queue = useOfflineQueue();
  const queuedRating = useQueuedPayloads(RATING_HANDLER).find((rating) => rating.remoteId === remoteId);
  const shownStars = queuedRating?.stars ?? ownStars ?? 0;
  const [hasRated, setHasRated] = useState(false);

  function getHint(): string {
    if (queuedRating) return t(user ? 'rating.queued' : 'rating.queuedSignedOut');
    if (ownStars !== null) return t('rating.saved');
    return t(user ? 'rating.prompt' : 'rating.signedOut');
  }
  useAnnouncement(hasRated ? getHint() : undefined);

  function rateTheme(stars: number): void {
    haptics.playSelection();
    void queue.enqueue(RATING_HANDLER, { remoteId, stars }).then(setHasRated);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label">{t('rating.title')}</AppText>
      <View role="radiogroup" aria-label={t('rating.title')} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === shownStars}
            aria-label={t('rating.stars', { count: stars })}
            onPress={() => rateTheme(stars)}
            style={styles.star}
          >
            <Icon
              name={stars <= shownStars ? 'star' : 'star-outline'}
              color={stars <= shownStars ? colors.star : colors.control}
              size={36}
            />
          </Touchable>
        ))}
      </View>
      <AppText variant="small" color="secondaryText" isCentered>
        {getHint()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xxs },
  stars: { flexDirection: 'row', gap: SPACING.xxs },
  star: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
