import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { useTextStyle } from './app-fonts';
import type { Colors, TextVariant } from './tokens';
import { useColors } from './use-colors';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const textStyle = useTextStyle(variant);
  const { i18n } = useTranslation();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        textStyle,
        { color: colors[color], writingDirection: i18n.dir() },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
