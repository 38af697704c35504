import { KEY_SHAPES, MAX_BORDER_WIDTH, type KeyShape } from '@keyloom/contracts/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/shared/ui/icon';
import { SliderField } from '@/shared/ui/slider-field';
import { useColors } from '@/shared/ui/use-colors';

import { ColorField } from './color-field';
import { OptionRow } from './option-row';
import type { PanelProps } from './panel-props';

const SHAPE_ICONS: Record<KeyShape, IconName> = {
  square: 'square-outline',
  rounded: 'square-rounded-outline',
  circle: 'circle-outline',
};

export function KeysPanel({ theme, onChange }: PanelProps): ReactElement {
  const { t } = useTranslation('themes');
  const colors = useColors();
  const { border } = theme;
  return (
    <>
      <ColorField
        label={t('keys.color')}
        value={theme.keyColor}
        onChange={(keyColor) => onChange({ keyColor })}
      />
      <OptionRow
        label={t('keys.shape')}
        options={KEY_SHAPES.map((shape) => ({
          value: shape,
          label: t(`keys.shapes.${shape}`),
          leading: <Icon name={SHAPE_ICONS[shape]} color={colors.text} size={18} />,
        }))}
        value={theme.keyShape}
        onChange={(keyShape) => onChange({ keyShape })}
      />
      <SliderField
        label={t('keys.opacity')}
        valueLabel={t('percent', { value: theme.keyOpacity })}
        value={theme.keyOpacity}
        minimum={0}
        maximum={100}
        step={1}
        onChange={(opacity) => onChange({ keyOpacity: Math.round(opacity) })}
      />
      <SliderField
        label={t('keys.border')}
        valueLabel={border.width === 0 ? t('keys.noBorder') : String(border.width)}
        value={border.width}
        minimum={0}
        maximum={MAX_BORDER_WIDTH}
        step={0.5}
        onChange={(width) => onChange({ border: { ...border, width } })}
      />
      {border.width > 0 && (
        <ColorField
          label={t('keys.borderColor')}
          value={border.color}
          onChange={(color) => onChange({ border: { ...border, color } })}
        />
      )}
    </>
  );
}
