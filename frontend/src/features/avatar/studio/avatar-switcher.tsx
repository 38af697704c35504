import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tile } from '@/animation/ui/tile-grid';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { Icon } from '@/shared/ui/icon';
import { RADIUS, SPACING } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';
import { usePersistedState, usePersistedStore } from '@/storage/stores/store-hooks';

import { AVATARS_STORE, type Avatar } from '../avatars-store';
import { Portrait } from '../portrait';

const PORTRAIT_SIZE = 116;
const THUMBNAIL_SIZE = 46;

/** The selected avatar with its Edit button, beside the saved avatars and the button that adds one. */
export function AvatarSwitcher({ selectedAvatar }: { selectedAvatar: Avatar }): ReactElement {
  const { t } = useTranslation('avatar');
  const navigation = useNavigation();
  const colors = useColors();
  const store = usePersistedStore(AVATARS_STORE);
  const { avatars } = usePersistedState(AVATARS_STORE);
  return (
    <Card style={styles.card}>
      <View style={styles.portrait}>
        <Portrait {...selectedAvatar.parts} crop="portrait" size={PORTRAIT_SIZE} />
      </View>
      <View style={styles.controls}>
        <View style={styles.avatars}>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('avatars.label')}
            showsHorizontalScrollIndicator={false}
            style={styles.avatarList}
          >
            {avatars.map(({ id, parts }, index) => (
              <Tile
                key={id}
                label={t('avatars.item', { number: index + 1 })}
                size={THUMBNAIL_SIZE}
                isRound
                isSelected={id === selectedAvatar.id}
                onPress={() => void store.update((library) => ({ ...library, selectedId: id }))}
              >
                <Portrait {...parts} crop="head" size={THUMBNAIL_SIZE} />
              </Tile>
            ))}
          </ScrollView>
          <Tile
            label={t('avatars.add')}
            size={THUMBNAIL_SIZE}
            isRound
            onPress={() => navigation.navigate('AvatarEditor', {})}
          >
            <Icon name="plus" color={colors.primary} size={24} />
          </Tile>
        </View>
        <Button
          isCompact
          variant="soft"
          icon="pencil-outline"
          label={t('avatars.edit')}
          onPress={() => navigation.navigate('AvatarEditor', { avatarId: selectedAvatar.id })}
          style={styles.editButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
  portrait: { borderRadius: RADIUS.small, overflow: 'hidden' },
  controls: { flex: 1, gap: SPACING.xs },
  avatars: { flexDirection: 'row' },
  avatarList: { flexGrow: 0 },
  editButton: { alignSelf: 'flex-start' },
});
