import type { SupportReply, SupportThread } from '@keyloom/contracts/support';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getNumberLocale } from '@/i18n/number-locale';
import { AppText } from '@/shared/ui/app-text';
import { TintedIcon } from '@/shared/ui/tinted-icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import { describeTopic } from './topics';

/** At a font scale of 1. With less room, the badge moves to the next line. */
const HEADER_TEXT_MIN_WIDTH = 88;

function formatDateTime(isoDateTime: string, language: string): string {
  const date = new Date(isoDateTime);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleString(getNumberLocale(language), {
    year,
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

type ThreadHeaderProps = { thread: Pick<SupportThread, 'topic' | 'createdAt'>; badge: ReactNode };

export function ThreadHeader({ thread, badge }: ThreadHeaderProps): ReactElement {
  const { t, i18n } = useTranslation('help');
  const { fontScale } = useWindowDimensions();
  const { label, icon, tint } = describeTopic(t, thread.topic);
  return (
    <View style={styles.header}>
      <TintedIcon name={icon} tint={tint} />
      <View style={[styles.headerTexts, { minWidth: HEADER_TEXT_MIN_WIDTH * fontScale }]}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="small" color="secondaryText">
          {formatDateTime(thread.createdAt, i18n.language)}
        </AppText>
      </View>
      <View>{badge}</View>
    </View>
  );
}

export function ReplyList({ replies }: { replies: SupportReply[] }): ReactElement[] {
  const { t, i18n } = useTranslation('help');
  const colors = useColors();
  return replies.map((reply) => (
    <View key={reply.id} style={[styles.reply, { backgroundColor: colors.primarySoft }]}>
      <View style={styles.replyHeader}>
        <AppText variant="smallLabel" color="primary">
          {t('requests.replyAuthor')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDateTime(reply.createdAt, i18n.language)}
        </AppText>
      </View>
      <AppText selectable>{reply.message}</AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  headerTexts: { flex: 1 },
  reply: { borderRadius: RADIUS.small, gap: SPACING.xxs, padding: SPACING.sm },
  replyHeader: { alignItems: 'center', columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
});
