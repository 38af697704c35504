import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { KeyboardText } from '@/keyboard/ui/keyboard-text';
import { LEFT_TO_RIGHT_STYLE } from '@/keyboard/ui/layout-direction';
import { SKIN_TONES, type SkinTone } from '@/storage/models/settings';

import { useExpressionAppearance } from '../appearance';
import type { EmojiExpression } from '../expression';
import { applyTone, getTones } from './skin-tones';

export const TONE_OPTION_SIZE = 44;

const PERSON_TONES = SKIN_TONES.filter((tone) => tone !== 'none');
/** An emoji of one person that stands for each person of a pair. */
const PERSON: EmojiExpression = { type: 'emoji', label: '', text: '🧑', baseText: '🧑', personCount: 1 };

type ToneOptionProps = { text: string; label: string; isSelected: boolean; onPress: () => void };

function ToneOption({ text, label, isSelected, onPress }: ToneOptionProps): ReactElement {
  const { colors } = useExpressionAppearance();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        pressed && { backgroundColor: colors.pressedSurface },
        isSelected && { backgroundColor: colors.accent },
      ]}
    >
      <KeyboardText style={[styles.emoji, { color: colors.text }]}>{text}</KeyboardText>
    </Pressable>
  );
}

type ToneRowProps = {
  emoji: EmojiExpression;
  selectedTone: SkinTone;
  onSelect: (tone: SkinTone) => void;
};

/** `emoji` without a tone and in each of the five. */
export function ToneRow({ emoji, selectedTone, onSelect }: ToneRowProps): ReactElement {
  const { t } = useTranslation('expressions');
  return (
    <View role="radiogroup" aria-label={t('tonePicker.title')} style={[styles.row, LEFT_TO_RIGHT_STYLE]}>
      {SKIN_TONES.map((tone) => (
        <ToneOption
          key={tone}
          text={applyTone(emoji, tone).text}
          label={t(`tones.${tone}`)}
          isSelected={tone === selectedTone}
          onPress={() => onSelect(tone)}
        />
      ))}
    </View>
  );
}

type PairTonePickerProps = { emoji: EmojiExpression; onSelect: (emoji: EmojiExpression) => void };

/** A row of tones for each person. The last column offers the result, and the emoji without tones. */
export function PairTonePicker({ emoji, onSelect }: PairTonePickerProps): ReactElement {
  const { t } = useTranslation('expressions');
  const { colors } = useExpressionAppearance();
  const [tones, setTones] = useState(() =>
    getTones(emoji).map((tone) => (tone === 'none' ? 'medium' : tone)),
  );
  const results = [
    { result: applyTone(emoji, tones[0], tones[1]), label: t('tonePicker.usePair') },
    { result: applyTone(emoji, 'none'), label: t('tones.none') },
  ];
  return (
    <View style={[styles.row, LEFT_TO_RIGHT_STYLE]}>
      <View>
        {(['firstPerson', 'secondPerson'] as const).map((person, personIndex) => (
          <View
            key={person}
            role="radiogroup"
            aria-label={t(`tonePicker.${person}`)}
            style={[styles.row, LEFT_TO_RIGHT_STYLE]}
          >
            {PERSON_TONES.map((tone) => (
              <ToneOption
                key={tone}
                text={applyTone(PERSON, tone).text}
                label={t(`tones.${tone}`)}
                isSelected={tone === tones[personIndex]}
                onPress={() => setTones(tones.map((other, index) => (index === personIndex ? tone : other)))}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={[styles.results, { borderColor: colors.secondaryText }]}>
        {results.map(({ result, label }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => onSelect(result)}
            style={({ pressed }) => [styles.option, pressed && { backgroundColor: colors.accent }]}
          >
            <KeyboardText style={[styles.emoji, { color: colors.text }]}>{result.text}</KeyboardText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    borderRadius: 12,
    height: TONE_OPTION_SIZE,
    justifyContent: 'center',
    width: TONE_OPTION_SIZE,
  },
  emoji: { fontSize: 27, includeFontPadding: false, lineHeight: 34 },
  results: { borderRadius: 14, borderWidth: 1, margin: -1 },
});
