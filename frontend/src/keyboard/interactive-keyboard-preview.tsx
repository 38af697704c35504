import type { KeyAction, LayerName } from '@keyloom/engine/layout';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { KeyboardPreview, type PreviewKeyProps } from './keyboard-preview';
import { getKeyCapStyle } from './keys/key-cap-style';
import { describeKey } from './keys/key-description';
import { KeyLabel } from './keys/key-label';

type InteractiveKeyboardPreviewProps = Omit<ComponentProps<typeof KeyboardPreview>, 'shift' | 'renderKey'> & {
  /** Shift and layer keys are handled here. A character's `text` has the shift state applied. */
  onKeyPress: (action: KeyAction) => void;
};

/** A preview that can be typed on, for trying a theme. */
export function InteractiveKeyboardPreview({
  onKeyPress,
  layoutOptions,
  ...previewProps
}: InteractiveKeyboardPreviewProps): ReactElement {
  const { t } = useTranslation('keyboard');
  const [isShifted, setIsShifted] = useState(false);
  const [layer, setLayer] = useState<LayerName>('letters');
  const layerOptions = useMemo(() => ({ ...layoutOptions, layer }), [layoutOptions, layer]);

  function pressKey(action: KeyAction): void {
    setIsShifted(action.type === 'shift' && !isShifted);
    if (action.type === 'layer') setLayer(action.layer);
    else if (action.type === 'character' && isShifted) onKeyPress({ ...action, text: action.shiftedText });
    else if (action.type !== 'shift') onKeyPress(action);
  }

  function renderKey({ frame, appearance, shift }: PreviewKeyProps): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={describeKey(t, frame.key, shift, appearance.enterAction)}
        testID={`preview-key-${frame.key.id}`}
        hitSlop={3}
        onPress={() => pressKey(frame.key.action)}
        style={({ pressed }) => getKeyCapStyle(frame, appearance, pressed)}
      >
        <KeyLabel frame={frame} appearance={appearance} shift={shift} />
      </Pressable>
    );
  }

  return (
    <KeyboardPreview
      {...previewProps}
      layoutOptions={layerOptions}
      shift={isShifted ? 'manual' : 'off'}
      renderKey={renderKey}
    />
  );
}
