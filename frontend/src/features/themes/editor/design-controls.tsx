import {
  DESIGN_KINDS,
  getBackdropColors,
  type DesignKind,
  type ThemeAppearance,
} from '@keyloom/contracts/theme';
import { createBackground, PALETTES, type Palette } from '@keyloom/contracts/theme-palettes';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/app-text';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { Touchable } from '@/shared/ui/touchable';
import { useColors } from '@/shared/ui/use-colors';
import { ThemeBackground } from '@/theming/theme-background';

import { applyDesign, applyPalette, getDesignBackground, type DesignedBackground } from './design-choices';
import { DesignColors } from './design-colors';
import type { PanelProps } from './panel-props';
import { Swatch } from './swatch';

const THUMBNAIL_WIDTH = 76;
const THUMBNAIL_HEIGHT = 50;

/** Scenes, gradients and patterns take turns, as do dark, vivid and light palettes. */
function interleaveThirds<Item>(items: readonly Item[]): Item[] {
  const thirdLength = Math.ceil(items.length / 3);
  return Array.from({ length: thirdLength }, (_, column) =>
    items.filter((_item, index) => index % thirdLength === column),
  ).flat();
}

const KIND_CHOICES = interleaveThirds(DESIGN_KINDS);
const PALETTE_CHOICES = interleaveThirds(PALETTES);

function moveToFront<Item>(items: readonly Item[], isFirst: (item: Item) => boolean): Item[] {
  return [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];
}

type ThumbnailProps = {
  current: DesignedBackground;
  kind: DesignKind;
  palette: Palette | undefined;
  onPress: () => void;
};

function DesignThumbnail({
  current: { background, design },
  kind,
  palette,
  onPress,
}: ThumbnailProps): ReactElement {
  const { t } = useTranslation('themes');
  const { primary } = useColors();
  const isSelected = kind === design.kind;
  const thumbnail = useMemo(
    () => getDesignBackground({ background, design }, kind, palette),
    [background, design, kind, palette],
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} aria-label={t(`designs.${kind}`)} onPress={onPress}>
      <View style={[styles.ring, { borderColor: isSelected ? primary : 'transparent' }]}>
        <View style={styles.thumbnail}>
          <ThemeBackground theme={thumbnail} width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT} />
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'primary' : 'secondaryText'}
        isCentered
        style={styles.name}
      >
        {t(`designs.${kind}`)}
      </AppText>
    </Touchable>
  );
}

type DesignControlsProps = Pick<PanelProps, 'onChange'> & { theme: ThemeAppearance & DesignedBackground };

const DesignAndPaletteRows = memo(function DesignAndPaletteRows({
  theme,
  onChange,
}: DesignControlsProps): ReactElement {
  const { t } = useTranslation('themes');
  const { kind } = theme.design;
  const paletteSwatches = useMemo(
    () =>
      PALETTE_CHOICES.map((palette) => ({
        palette,
        colors: getBackdropColors(createBackground(palette, kind, 0)),
      })),
    [kind],
  );
  const currentColors = getBackdropColors(theme).join();
  const currentPalette = paletteSwatches.find(({ colors }) => colors.join() === currentColors)?.palette;
  // The choices that were selected on opening come first, where they are in view.
  const [initial] = useState({ kind, palette: currentPalette });

  return (
    <>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        initialNumToRender={5}
        windowSize={3}
        data={moveToFront(KIND_CHOICES, (choice) => choice === initial.kind)}
        keyExtractor={(choice) => choice}
        renderItem={({ item }) => (
          <DesignThumbnail
            current={theme}
            kind={item}
            palette={currentPalette}
            onPress={() => onChange(applyDesign(theme, item, currentPalette))}
          />
        )}
      />
      <View style={styles.field}>
        <AppText variant="label">{t('background.palette')}</AppText>
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          windowSize={5}
          data={moveToFront(paletteSwatches, ({ palette }) => palette === initial.palette)}
          keyExtractor={({ palette }) => palette.name}
          renderItem={({ item: { palette, colors } }) => (
            <Swatch
              label={palette.name}
              colors={colors}
              isSelected={palette === currentPalette}
              onPress={() => onChange(applyPalette(theme, palette, theme.design))}
            />
          )}
        />
      </View>
    </>
  );
});

export function DesignControls({ theme, onChange }: DesignControlsProps): ReactElement {
  // Each thumbnail is an SVG, so the rows lag behind a dragged colour instead of delaying the preview.
  const deferredTheme = useDeferredValue(theme);
  return (
    <>
      <DesignAndPaletteRows theme={deferredTheme} onChange={onChange} />
      <DesignColors theme={theme} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  ring: { alignSelf: 'center', borderRadius: RADIUS.small + 2, borderWidth: 2, padding: 2 },
  name: { paddingHorizontal: SPACING.xxs },
  thumbnail: {
    borderRadius: RADIUS.small - 2,
    height: THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    width: THUMBNAIL_WIDTH,
  },
});
