import { getBackdropColors } from '@keyloom/contracts/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorPicker } from './color-picker';
import { advanceSeed, type DesignedBackground } from './design-choices';
import type { PanelProps } from './panel-props';
import { Swatch } from './swatch';
import { SwatchField } from './swatch-field';

type DesignColorsProps = Pick<PanelProps, 'onChange'> & { theme: DesignedBackground };

/** Edits a design's four colours one at a time, and its composition. */
export function DesignColors({ theme, onChange }: DesignColorsProps): ReactElement {
  const { t } = useTranslation('themes');
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const colors = getBackdropColors(theme);

  function changeColor(newColor: string): void {
    const [value, first, second, third] = colors.map((color, index) =>
      index === selectedIndex ? newColor : color,
    );
    onChange({
      background: { type: 'color', value },
      design: { ...theme.design, colors: [first, second, third] },
    });
  }

  return (
    <>
      <SwatchField
        label={t('background.designColors')}
        action={{
          label: t('background.shuffle'),
          icon: 'shuffle-variant',
          onPress: () => onChange({ design: advanceSeed(theme.design) }),
        }}
      >
        {colors.map((color, index) => (
          <Swatch
            key={index}
            label={t('background.designColor', { number: index + 1 })}
            colors={[color]}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        ))}
      </SwatchField>
      {selectedIndex !== null && (
        <ColorPicker key={selectedIndex} value={colors[selectedIndex]} onChange={changeColor} />
      )}
    </>
  );
}
