import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { useTextStyle } from './app-fonts';
import { isolateLeftToRightText } from './text-direction';
import type { Colors, TextVariant } from './tokens';
import { useColors } from './use-colors';

// Like the system's own titles, large styles grow less than body text, which doubles.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.5, section: 1.7, heading: 1.8 };

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
  ref?: Ref<Text>;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  const direction = useTranslation().i18n.dir();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        textStyle,
        { color: colors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {direction === 'rtl' && typeof children === 'string' ? isolateLeftToRightText(children) : children}
    </Text>
  );
}
