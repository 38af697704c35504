import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';

import { ListRow, type ListRowProps } from './list-row';
import { RADIUS } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

type ToggleRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint' | 'testID'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

/** A row that is one switch from edge to edge, for touch and for screen readers. */
export function ToggleRow({
  value,
  onChange,
  isDisabled,
  testID,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      testID={testID}
    >
      <ListRow {...rowProps} trailing={<ToggleIndicator isOn={value} />} />
    </Touchable>
  );
}

function ToggleIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const { i18n } = useTranslation();
  const duration = useReducedMotion() ? 0 : THUMB_DURATION_MS;
  const offset = isOn ? THUMB_TRAVEL * (i18n.dir() === 'rtl' ? -1 : 1) : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const animation = Animated.timing(translateX, { toValue: offset, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [translateX, offset, duration]);

  const thumbColor = isOn ? colors.onPrimary : colors.surface;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.control }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor, transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, height: 30, padding: 3, width: 50 },
  thumb: { borderRadius: RADIUS.pill, height: 24, width: 24 },
});
