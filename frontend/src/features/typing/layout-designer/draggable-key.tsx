import { findNearestFrame, type KeyFrame } from '@keyloom/engine/layout';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { PreviewKeyProps } from '@/keyboard/keyboard-preview';

import { SelectableKey } from '../selectable-key';

type Translation = { translationX: number; translationY: number };

type DraggableKeyProps = PreviewKeyProps & {
  /** The frames of all draggable keys by key id. Each key keeps its own entry current. */
  frames: Map<string, KeyFrame>;
  isSelected: boolean;
  onPress: () => void;
  onDragOver: (targetKeyId: string | null) => void;
  onDrop: (targetKeyId: string) => void;
};

export function DraggableKey({ frames, onDragOver, onDrop, ...keyProps }: DraggableKeyProps): ReactElement {
  const { frame } = keyProps;
  const [translation, setTranslation] = useState<Translation | null>(null);

  useEffect(() => {
    frames.set(frame.key.id, frame);
    return () => void frames.delete(frame.key.id);
  }, [frames, frame]);

  function findTargetKeyId({ translationX, translationY }: Translation): string {
    const centre = {
      x: frame.x + frame.width / 2 + translationX,
      y: frame.y + frame.height / 2 + translationY,
    };
    return findNearestFrame([...frames.values()], centre).key.id;
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onUpdate((event) => {
      setTranslation(event);
      onDragOver(findTargetKeyId(event));
    })
    .onEnd((event, isCompleted) => isCompleted && onDrop(findTargetKeyId(event)))
    .onFinalize(() => {
      if (translation) onDragOver(null);
      setTranslation(null);
    });

  const draggedStyle = translation && {
    ...styles.dragged,
    transform: [
      { translateX: translation.translationX },
      { translateY: translation.translationY },
      { scale: 1.2 },
    ],
  };
  return (
    <GestureDetector gesture={gesture}>
      <SelectableKey {...keyProps} style={draggedStyle ?? undefined} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragged: { boxShadow: '0 6px 14px rgba(0, 0, 0, 0.35)', zIndex: 1 },
});
