import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/ui/icon-button';
import { RADIUS, SPACING } from '@/shared/ui/tokens';

import type { AvatarParts } from '../artwork/avatar-parts';
import { PORTRAIT_COLOR } from '../artwork/avatar-scenes';
import { Portrait } from '../portrait';

type EditorPreviewProps = {
  parts: AvatarParts;
  size: number;
  canUndo: boolean;
  onUndo: () => void;
  onShuffle: () => void;
};

export function EditorPreview({ parts, size, canUndo, onUndo, onShuffle }: EditorPreviewProps): ReactElement {
  const { t } = useTranslation(['avatar', 'common']);
  return (
    <View style={styles.stage}>
      <View accessible role="img" aria-label={t('editor.preview')} testID="avatar-preview">
        <Portrait {...parts} crop="portrait" size={size} />
      </View>
      <View style={styles.controls}>
        <IconButton icon="undo" label={t('common:undo')} isDisabled={!canUndo} onPress={onUndo} />
        <IconButton icon="dice-5-outline" label={t('editor.shuffle')} onPress={onShuffle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    backgroundColor: PORTRAIT_COLOR,
    borderRadius: RADIUS.large,
    overflow: 'hidden',
  },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: SPACING.sm,
    position: 'absolute',
    right: SPACING.sm,
    top: SPACING.sm,
  },
});
