import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** The keyboard's only text component: the font multiplier is 0 in an iOS extension, so scaling hides text. */
export function KeyboardText(props: TextProps): ReactElement {
  return <Text selectable={false} {...props} allowFontScaling={false} />;
}
