import type { InputSession } from '@keyloom/engine/session';
import type { TFunction } from 'i18next';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { useSessionState } from '../runtime/runtime-context';
import type { KeyAppearance } from './key-appearance';
import { getKeyCapStyle } from './key-cap-style';
import type { KeyController } from './key-controller';
import { describeKey } from './key-description';
import { KeyLabel } from './key-label';
import type { TouchKey } from './key-layers';

const NEXT_PAGE_ACTION = 'nextPage';

type KeyViewProps = {
  frame: TouchKey;
  appearance: KeyAppearance;
  controller: KeyController;
  session: InputSession;
  /** Passed in, because a `useTranslation` in each of about 35 keys slows every mount. */
  t: TFunction<'keyboard'>;
};

const MemoizedKeyLabel = memo(KeyLabel);

/** Draws one key. The key area handles touches; screen readers act on the key itself. */
export const KeyView = memo(function KeyView({
  frame,
  appearance,
  controller,
  session,
  t,
}: KeyViewProps): ReactElement {
  const { key, touchRole } = frame;
  const isPressed = useStore(controller.store, (state) => state.pressedKeyIds.includes(key.id));
  const shift = useSessionState(session, (state) => {
    if (key.action.type === 'shift') return state.shift;
    return state.shift !== 'off' && key.label !== key.shiftedLabel ? 'manual' : 'off';
  });

  const { enterAction } = appearance;
  // Memoized, so that a press changes nothing but the fill.
  const accessibilityProps = useMemo(
    () => ({
      'aria-label': describeKey(t, key, shift, enterAction),
      accessibilityActions: [
        { name: 'activate' },
        ...key.alternates.map((option, index) => ({
          name: `${index}`,
          label: describeKey(t, option, shift, enterAction),
        })),
        ...(key.hasLanguageMenu ? [{ name: 'longpress', label: t('languages.title') }] : []),
        ...(touchRole === 'paged' ? [{ name: NEXT_PAGE_ACTION, label: t('keys.nextPage') }] : []),
      ],
    }),
    [t, key, touchRole, shift, enterAction],
  );

  function performAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') controller.performAction(key.action);
    else if (actionName === 'longpress') controller.onLongPress(frame);
    else if (actionName === NEXT_PAGE_ACTION) controller.onPageDrag(1);
    else controller.performAction(key.alternates[Number(actionName)].action);
  }

  return (
    <View
      accessible
      accessibilityRole="keyboardkey"
      {...accessibilityProps}
      onAccessibilityAction={performAccessibilityAction}
      testID={`key-${key.id}`}
      style={[styles.key, getKeyCapStyle(frame, appearance, isPressed)]}
    >
      <MemoizedKeyLabel frame={frame} appearance={appearance} shift={shift} />
    </View>
  );
});

const styles = StyleSheet.create({
  // A label is replaced when the layer changes, and a touch that began on it would be lost.
  key: { pointerEvents: 'box-only' },
});
