import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '@/shared/hooks/use-debounced-value';

import type { SceneAnimation } from '../scene/scene';
import {
  createMessageAnimation,
  layOutMessage,
  MESSAGE_EFFECT_IDS,
  type MessageEffectId,
} from './message-effects';

const THUMBNAIL_DEBOUNCE_MS = 250;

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

/** Follows `animations` when typing pauses, so that redrawing the thumbnails does not delay a key. */
export function useThumbnailAnimations(animations: MessageAnimations): MessageAnimations {
  return useDebouncedValue(animations, THUMBNAIL_DEBOUNCE_MS);
}
