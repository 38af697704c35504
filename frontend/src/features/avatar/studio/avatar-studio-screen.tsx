import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimationView } from '@/animation/scene/scene-view';
import { Tile, TileGrid } from '@/animation/ui/tile-grid';
import { useAppServices } from '@/services/services-context';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { useReducedMotion } from '@/shared/hooks/use-reduced-motion';
import { EmptyState } from '@/shared/ui/empty-state';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { SPACING } from '@/shared/ui/tokens';
import type { AvatarGif } from '@/storage/models/avatar-gif';
import { usePersistedState } from '@/storage/stores/store-hooks';

import type { AvatarParts } from '../artwork/avatar-parts';
import { createAvatarAnimation, MOVE_IDS, type MoveId } from '../artwork/avatar-scenes';
import { AVATAR_GIFS_STORE } from '../avatar-gifs-store';
import { AVATARS_STORE, getSelectedAvatar } from '../avatars-store';
import { AvatarSwitcher } from './avatar-switcher';
import { SavedGifSheet } from './saved-gif-sheet';
import { WelcomeCard } from './welcome-card';

const MIN_TILE_WIDTH = 112;
const TABS = ['moves', 'gifs'] as const;

function MoveTile({
  parts,
  moveId,
  size,
}: {
  parts: AvatarParts;
  moveId: MoveId;
  size: number;
}): ReactElement {
  const { t } = useTranslation('avatar');
  const navigation = useNavigation();
  const caption = t(`moves.${moveId}.caption`);
  const animation = useMemo(() => createAvatarAnimation(parts, moveId, caption), [parts, moveId, caption]);
  return (
    <Tile
      label={t(`moves.${moveId}.name`)}
      size={size}
      onPress={() => navigation.navigate('AvatarGif', { moveId })}
    >
      <AnimationView animation={animation} size={size} isPlaying={false} />
    </Tile>
  );
}

function GifTile({
  gif,
  size,
  onPress,
}: {
  gif: AvatarGif;
  size: number;
  onPress: () => void;
}): ReactElement {
  const uri = useAppServices().files.getUri(gif.filePath);
  const isMotionReduced = useReducedMotion();
  return (
    <Tile label={gif.description} size={size} onPress={onPress}>
      <Image
        source={{ uri }}
        accessibilityLabel={gif.description}
        autoplay={!isMotionReduced}
        style={{ width: size, height: size }}
      />
    </Tile>
  );
}

export function AvatarStudioScreen(): ReactElement {
  const { t } = useTranslation('avatar');
  const navigation = useNavigation();
  const screenWidth = useContentLayout().isShort ? 'wide' : 'reading';
  const { contentWidth } = useContentLayout(screenWidth);
  const avatar = getSelectedAvatar(usePersistedState(AVATARS_STORE));
  const gifs = usePersistedState(AVATAR_GIFS_STORE);
  const [tab, setTab] = useState<(typeof TABS)[number]>('moves');
  const [openGif, setOpenGif] = useState<AvatarGif | null>(null);

  const controls = avatar && (
    <View style={styles.controls}>
      <AvatarSwitcher selectedAvatar={avatar} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );
  const header = avatar ? undefined : (
    <WelcomeCard onCreate={() => navigation.navigate('AvatarEditor', {})} />
  );
  const emptyState = avatar && (
    <EmptyState
      icon="file-gif-box"
      tint="pink"
      title={t('gifs.emptyTitle')}
      message={t('gifs.emptyMessage')}
      action={{ label: t('gifs.emptyAction'), onPress: () => setTab('moves') }}
    />
  );
  const gridProps = { width: contentWidth, minTileWidth: MIN_TILE_WIDTH, controls, header };
  return (
    <Screen width={screenWidth} isScrollable={false} header={<StackHeader title={t('title')} />}>
      {avatar && tab === 'moves' ? (
        <TileGrid
          {...gridProps}
          items={MOVE_IDS}
          getKey={(moveId) => moveId}
          renderTile={(moveId, size) => <MoveTile parts={avatar.parts} moveId={moveId} size={size} />}
        />
      ) : (
        <TileGrid
          {...gridProps}
          items={gifs}
          emptyState={emptyState}
          getKey={({ id }) => id}
          renderTile={(gif, size) => <GifTile gif={gif} size={size} onPress={() => setOpenGif(gif)} />}
        />
      )}
      {openGif && <SavedGifSheet gif={openGif} onClose={() => setOpenGif(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
