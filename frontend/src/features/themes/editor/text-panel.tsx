import { KEY_FONTS, type KeyFont } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { useColors } from '@/shared/ui/use-colors';
import { useKeyFont } from '@/theming/key-fonts';

import { ColorField } from './color-field';
import { OptionRow } from './option-row';
import type { PanelProps } from './panel-props';

const SAMPLE_FONT_SIZE = 21;

function FontSample({ font }: { font: KeyFont }): ReactElement {
  const { fontFamily, sizeScale } = useKeyFont(font);
  const { text } = useColors();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.sample, { color: text, fontFamily, fontSize: SAMPLE_FONT_SIZE * sizeScale }]}
    >
      Aa
    </Text>
  );
}

export function TextPanel({ theme, onChange }: PanelProps): ReactElement {
  const { t } = useTranslation('themes');
  return (
    <>
      <ColorField
        label={t('text.color')}
        value={theme.keyTextColor}
        onChange={(keyTextColor) => onChange({ keyTextColor })}
      />
      <OptionRow
        label={t('text.font')}
        options={KEY_FONTS.map((font) => ({
          value: font,
          label: t(`text.fonts.${font}`),
          leading: <FontSample font={font} />,
        }))}
        value={theme.font}
        onChange={(font) => onChange({ font })}
        optionStyle={styles.option}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sample: { lineHeight: 34 },
  option: { flexDirection: 'column', gap: 0, minWidth: '22%' },
});
