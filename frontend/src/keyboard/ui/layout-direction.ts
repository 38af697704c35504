import type { ViewStyle } from 'react-native';

/** Keys keep their physical positions when the device's language is written right to left. */
export const LEFT_TO_RIGHT_STYLE: ViewStyle = { direction: 'ltr' };
