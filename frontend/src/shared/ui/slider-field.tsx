import Slider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';
import { useColors } from './use-colors';

type SliderFieldProps = {
  label: string;
  /** The value as the user reads it, such as "80%". */
  valueLabel: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  onChangeEnd?: (value: number) => void;
};

export function SliderField({
  label,
  valueLabel,
  value,
  minimum,
  maximum,
  step,
  onChange,
  onChangeEnd,
}: SliderFieldProps): ReactElement {
  const colors = useColors();
  const isSlidingRef = useRef(false);

  function changeValue(newValue: number): void {
    onChange(newValue);
    // A screen reader changes the value without starting or completing a slide.
    if (!isSlidingRef.current) onChangeEnd?.(newValue);
  }

  function completeSlide(finalValue: number): void {
    isSlidingRef.current = false;
    onChangeEnd?.(finalValue);
  }

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText color="secondaryText">{valueLabel}</AppText>
      </View>
      {/* The native slider is not a `View`, so React Native does not convert its `aria-` props. */}
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueLabel }}
        aria-valuenow={Math.round((100 * (value - minimum)) / (maximum - minimum))}
        aria-valuetext={valueLabel}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        onSlidingStart={() => (isSlidingRef.current = true)}
        onValueChange={changeValue}
        onSlidingComplete={completeSlide}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
