import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { Icon } from '@/shared/ui/icon';
import { SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';

import type { Article } from './articles';

export function ArticleRow({ article }: { article: Article }): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <AppText variant="label" color={isExpanded ? 'primary' : 'text'} style={styles.question}>
          {article.question}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.control} />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          {article.answer.split('\n').map((paragraph) => (
            <AppText key={paragraph} color="secondaryText">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  question: { flex: 1 },
  answer: {
    gap: SPACING.xs,
    marginTop: -SPACING.xxs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
});
