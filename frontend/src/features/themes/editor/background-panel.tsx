import { resolveKeyboardStyle, type ImageBackground, type ThemeAppearance } from '@keyloom/contracts/theme';
import { suggestKeyColors } from '@keyloom/contracts/theme-palettes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedImage } from '@/services/images';
import { useAppServices } from '@/services/services-context';
import { Icon, type IconName } from '@/shared/ui/icon';
import { useShowToast } from '@/shared/ui/toast';
import { useColors } from '@/shared/ui/use-colors';

import { CropSheet } from '../photo/crop-sheet';
import { ColorField } from './color-field';
import { createStarterAppearance } from './design-choices';
import { DesignControls } from './design-controls';
import { OptionRow } from './option-row';
import type { PanelProps } from './panel-props';
import { PhotoControls } from './photo-controls';

const MODES = ['color', 'design', 'photo'] as const;
type Mode = (typeof MODES)[number];
type Background = Pick<ThemeAppearance, 'background' | 'design'>;

const MODE_ICONS: Record<Mode, IconName> = {
  color: 'format-color-fill',
  design: 'shape-outline',
  photo: 'image-outline',
};

function getMode({ background, design }: Background): Mode {
  if (background.type === 'image') return 'photo';
  return design ? 'design' : 'color';
}

type BackgroundPanelProps = PanelProps & {
  /** A new photo recolours the keys only while the user has not chosen their colours. */
  hasCustomKeys: boolean;
};

export function BackgroundPanel({ theme, onChange, hasCustomKeys }: BackgroundPanelProps): ReactElement {
  const { t } = useTranslation('themes');
  const { imagePicker } = useAppServices();
  const colors = useColors();
  const showToast = useShowToast();
  const [pickedImage, setPickedImage] = useState<PickedImage | null>(null);
  // Returning to a mode restores its background.
  const [earlierBackgrounds, setEarlierBackgrounds] = useState<Partial<Record<Mode, Background>>>({});
  const { background, design } = theme;
  const mode = getMode(theme);

  async function pickPhoto(): Promise<void> {
    try {
      setPickedImage(await imagePicker.pickImage());
    } catch {
      showToast({ message: t('photo.openFailed'), isError: true });
    }
  }

  function applyPhoto(photo: ImageBackground): void {
    const changes = { background: photo, design: undefined };
    setPickedImage(null);
    onChange(hasCustomKeys ? changes : { ...changes, ...suggestKeyColors({ ...theme, ...changes })[0] });
  }

  function changeMode(newMode: Mode): void {
    if (newMode === mode) return;
    setEarlierBackgrounds({ ...earlierBackgrounds, [mode]: { background, design } });
    const earlierBackground = earlierBackgrounds[newMode];
    if (earlierBackground) return onChange(earlierBackground);
    if (newMode === 'photo') return void pickPhoto();
    const { backgroundColor, isDark } = resolveKeyboardStyle(theme);
    if (newMode === 'color')
      return onChange({ background: { type: 'color', value: backgroundColor }, design: undefined });
    const starter = createStarterAppearance(isDark);
    onChange({ background: starter.background, design: starter.design });
  }

  return (
    <>
      <OptionRow
        options={MODES.map((value) => ({
          value,
          label: t(`background.modes.${value}`),
          leading: <Icon name={MODE_ICONS[value]} color={colors.text} size={18} />,
        }))}
        value={mode}
        onChange={changeMode}
      />
      {background.type === 'image' && (
        <PhotoControls theme={theme} background={background} onChange={onChange} onPickPhoto={pickPhoto} />
      )}
      {mode === 'design' && design && <DesignControls theme={{ ...theme, design }} onChange={onChange} />}
      {mode === 'color' && (
        <ColorField
          label={t('background.color')}
          value={background.value}
          onChange={(value) => onChange({ background: { type: 'color', value } })}
        />
      )}
      {pickedImage && (
        <CropSheet image={pickedImage} onImport={applyPhoto} onClose={() => setPickedImage(null)} />
      )}
    </>
  );
}
