import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tile, TileGrid } from '@/animation/ui/tile-grid';
import { AppText } from '@/shared/ui/app-text';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

import type { AvatarParts } from '../artwork/avatar-parts';
import { PART_COLORS, type ColorPartName } from '../artwork/part-colors';
import { PART_OPTIONS } from '../artwork/part-options';
import { Portrait } from '../portrait';
import { PART_CATEGORIES, type CategoryId } from './part-categories';

/** A short list gets large tiles, which show small differences such as the jaw line. */
const SHORT_LIST_LENGTH = 10;
const MIN_TILE_WIDTHS = { shortList: 92, longList: 84 };
const SWATCH_SIZE = 38;

type PickerProps = { parts: AvatarParts; onChange: (parts: AvatarParts) => void };

/** Names the current choice, because neighbouring options can look alike. */
function ChoiceTitle({ title, choice }: { title: string; choice: string | undefined }): ReactElement {
  return (
    <View style={styles.title}>
      <AppText variant="smallLabel">{title}</AppText>
      <AppText variant="small" color="secondaryText">
        {choice}
      </AppText>
    </View>
  );
}

function ColorPicker({ part, parts, onChange }: PickerProps & { part: ColorPartName }): ReactElement {
  const { t } = useTranslation('avatar');
  const colors = useColors();
  const colorNames: Record<string, string> = t('colorNames', { returnObjects: true });
  const namedColors = Object.entries(PART_COLORS[part]);
  const selectedName = namedColors.find(([, color]) => color === parts[part])?.[0];
  const title = t(`colors.${part}`);
  return (
    <View style={styles.group}>
      <ChoiceTitle title={title} choice={selectedName && colorNames[selectedName]} />
      <ScrollView horizontal role="radiogroup" aria-label={title} showsHorizontalScrollIndicator={false}>
        {namedColors.map(([colorName, color]) => (
          <Tile
            key={color}
            label={colorNames[colorName]}
            size={SWATCH_SIZE}
            isRound
            isSelected={parts[part] === color}
            onPress={() => onChange({ ...parts, [part]: color })}
          >
            <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.secondaryText }]} />
          </Tile>
        ))}
      </ScrollView>
    </View>
  );
}

type PartPickerProps = PickerProps & { categoryId: CategoryId; width: number };

/** A category's colours, and each of its options drawn on the user's own avatar. */
export function PartPicker({ categoryId, width, parts, onChange }: PartPickerProps): ReactElement {
  const { t } = useTranslation('avatar');
  const { part, options = PART_OPTIONS[part], colorPart, crop, thumbnailParts } = PART_CATEGORIES[categoryId];
  const optionNames: Record<string, string> = t(`options.${categoryId}`, { returnObjects: true });
  const getOptionName = (option: string) => optionNames[option] ?? t('editor.none');
  const header = (
    <View style={styles.group}>
      {colorPart && <ColorPicker part={colorPart} parts={parts} onChange={onChange} />}
      <ChoiceTitle title={t(`categories.${categoryId}`)} choice={getOptionName(parts[part])} />
    </View>
  );

  return (
    <TileGrid
      key={categoryId}
      items={options}
      width={width}
      minTileWidth={MIN_TILE_WIDTHS[options.length <= SHORT_LIST_LENGTH ? 'shortList' : 'longList']}
      header={header}
      getKey={(option) => option}
      renderTile={(option, size) => (
        <Tile
          label={getOptionName(option)}
          size={size}
          isSelected={parts[part] === option}
          onPress={() => onChange({ ...parts, [part]: option })}
        >
          <Portrait {...{ ...parts, ...thumbnailParts, [part]: option }} crop={crop} size={size} />
        </Tile>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xxs },
  title: { alignItems: 'baseline', columnGap: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    height: SWATCH_SIZE,
    width: SWATCH_SIZE,
  },
});
