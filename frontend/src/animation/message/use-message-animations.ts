import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneAnimation } from '../scene/scene';
import {
  createMessageAnimation,
  layOutMessage,
  MESSAGE_EFFECT_IDS,
  type MessageEffectId,
} from './message-effects';

export type MessageAnimations = Record<MessageEffectId, SceneAnimation>;

/** Every effect applied to `text`, or to a sample while `text` is empty. */
export function useMessageAnimations(text: string): MessageAnimations {
  const { t } = useTranslation('animation');
  const shownText = text || t('sampleMessage');
  return useMemo(() => {
    const layout = layOutMessage(shownText);
    const entries = MESSAGE_EFFECT_IDS.map((effectId) => [
      effectId,
      createMessageAnimation(layout, effectId),
    ]);
    return Object.fromEntries(entries) as MessageAnimations;
  }, [shownText]);
}
