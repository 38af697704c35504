import { MAX_IMAGE_DIMMING, type ImageBackground } from '@keyloom/contracts/theme';
import { suggestKeyColors } from '@keyloom/contracts/theme-palettes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/app-text';
import { SliderField } from '@/shared/ui/slider-field';

import type { PanelProps } from './panel-props';
import { Swatch } from './swatch';
import { SwatchField } from './swatch-field';

type PhotoControlsProps = PanelProps & { background: ImageBackground; onPickPhoto: () => void };

export function PhotoControls({
  theme,
  background,
  onChange,
  onPickPhoto,
}: PhotoControlsProps): ReactElement {
  const { t } = useTranslation('themes');
  return (
    <>
      <SwatchField
        label={t('photo.suggestions')}
        action={{ label: t('photo.change'), icon: 'image-outline', onPress: onPickPhoto }}
      >
        {suggestKeyColors(theme).map((suggestion, index) => (
          <Swatch
            key={index}
            label={t('photo.suggestion', { number: index + 1 })}
            colors={[suggestion.keyColor, suggestion.accentColor]}
            isSelected={
              suggestion.keyColor === theme.keyColor && suggestion.accentColor === theme.accentColor
            }
            onPress={() => onChange(suggestion)}
          />
        ))}
      </SwatchField>
      <SliderField
        label={t('photo.dimming')}
        valueLabel={t('percent', { value: background.dimming })}
        value={background.dimming}
        minimum={0}
        maximum={MAX_IMAGE_DIMMING}
        step={1}
        onChange={(dimming) => onChange({ background: { ...background, dimming: Math.round(dimming) } })}
      />
      <AppText variant="small" color="secondaryText">
        {t('photo.privacy')}
      </AppText>
    </>
  );
}
