import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { applyTone, getTones } from '@/expressions/emoji/skin-tones';
import { PairTonePicker, ToneRow } from '@/expressions/emoji/tone-picker';
import type { EmojiExpression } from '@/expressions/expression';
import { useExpressionLabels } from '@/expressions/use-expression-labels';

import { useKeyboardStyle } from '../runtime/runtime-context';
import { KeyboardIconButton } from '../ui/keyboard-icon-button';
import { KeyboardText } from '../ui/keyboard-text';
import { POPUP_PADDING } from './popup-layout';
import type { PopupState } from './use-expression-popup';

type ExpressionPopupProps = {
  popup: PopupState;
  isFavorite: boolean;
  onToggleFavorite: () => void;
  onSelectTone: (emoji: EmojiExpression) => void;
  onClose: () => void;
};

/** The long-press popup: an emoji's skin tones or the item's name, and its favourite button. */
export function ExpressionPopup(props: ExpressionPopupProps): ReactElement {
  const { popup, isFavorite, onToggleFavorite, onSelectTone, onClose } = props;
  const { t } = useTranslation(['expressions', 'common']);
  const style = useKeyboardStyle();
  const { expression, frame, hoveredTone } = popup;
  const { getName } = useExpressionLabels();
  const favoriteLabel = t(isFavorite ? 'favorites.remove' : 'favorites.add');

  function selectTone(emoji: EmojiExpression): void {
    onClose();
    onSelectTone(emoji);
  }

  function renderContent(): ReactElement {
    if (expression.type !== 'emoji' || expression.personCount === 0) {
      return (
        <KeyboardText numberOfLines={2} style={[styles.name, { color: style.popup.text }]}>
          {getName(expression) ?? favoriteLabel}
        </KeyboardText>
      );
    }
    if (expression.personCount === 2) return <PairTonePicker emoji={expression} onSelect={selectTone} />;
    return (
      <ToneRow
        emoji={expression}
        selectedTone={hoveredTone ?? getTones(expression)[0]}
        onSelect={(tone) => selectTone(applyTone(expression, tone))}
      />
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common:close')}
        onPressIn={onClose}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View testID="expression-popup" style={[styles.popup, frame, { backgroundColor: style.popup.fill }]}>
        {renderContent()}
        <KeyboardIconButton
          icon={isFavorite ? 'star' : 'star-outline'}
          variant={isFavorite ? 'accent' : 'plain'}
          color={style.popup.text}
          label={favoriteLabel}
          onPress={onToggleFavorite}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  popup: {
    alignItems: 'center',
    borderRadius: 16,
    boxShadow: '0px 3px 14px rgba(8, 12, 32, 0.32)',
    flexDirection: 'row',
    padding: POPUP_PADDING,
    position: 'absolute',
  },
  name: { flex: 1, fontSize: 14, fontWeight: '500', lineHeight: 18, paddingLeft: 12 },
});
