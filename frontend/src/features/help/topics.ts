import type { TFunction } from 'i18next';

import type { IconName } from '@/shared/ui/icon';
import type { Tint } from '@/shared/ui/tokens';

const OTHER_TOPIC = { id: 'other', icon: 'help-circle-outline', tint: 'blue' } as const;

export const TOPICS = [
  { id: 'typing', icon: 'keyboard-outline', tint: 'green' },
  { id: 'languages', icon: 'translate', tint: 'blue' },
  { id: 'themes', icon: 'palette-outline', tint: 'violet' },
  { id: 'expressions', icon: 'emoticon-outline', tint: 'orange' },
  { id: 'account', icon: 'shield-lock-outline', tint: 'teal' },
  { id: 'idea', icon: 'lightbulb-on-outline', tint: 'amber' },
  OTHER_TOPIC,
] as const;

/** A topic from another app release is shown as it was sent. */
export function describeTopic(
  t: TFunction<'help'>,
  topicId: string,
): { label: string; icon: IconName; tint: Tint } {
  const topic = TOPICS.find(({ id }) => id === topicId);
  return topic ? { ...topic, label: t(`topics.${topic.id}`) } : { ...OTHER_TOPIC, label: topicId };
}
