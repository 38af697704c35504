import type { LetterLayout } from './letter-layout';

const ZERO_WIDTH_NON_JOINER = '\u200c';
/** Fatha, damma, kasra, shadda and sukun. */
const VOWEL_MARKS = '\u064e \u064f \u0650 \u0651 \u0652';
/** The three nunation marks, superscript alef and hamza above. */
const ALEF_MARKS = '\u064b \u064c \u064d \u0670 \u0654';

const ARABIC_SCRIPT = { punctuation: VOWEL_MARKS, label: 'ا ب پ' };

// An editor that applies the bidirectional algorithm shows each list reversed: its first entry is the leftmost key.
export const RIGHT_TO_LEFT_LAYOUTS: Readonly<Record<string, LetterLayout>> = {
  ar: {
    ...ARABIC_SCRIPT,
    rows: ['ض ص ث ق ف غ ع ه خ ح ج', 'ش س ي ب ل ا ت ن م ك ط', 'ذ ء ؤ ر ى ة و ز ظ د'],
    alternates: { ا: `أ إ آ ${ALEF_MARKS}`, ي: 'ئ', ى: 'ئ', ل: 'لا لأ لإ لآ' },
    foreignAlternates: { ب: 'پ', ج: 'چ', ف: 'ڤ', ك: 'گ' },
    shift: 'none',
    label: 'أ ب ج',
  },
  fa: {
    ...ARABIC_SCRIPT,
    rows: ['ض ص ث ق ف غ ع ه خ ح ج', 'ش س ی ب ل ا ت ن م ک گ', 'ظ ط ژ ز ر ذ د پ و چ'],
    alternates: { ا: `آ أ ء ${ALEF_MARKS}`, ی: 'ئ', و: 'ؤ' },
    foreignAlternates: { ه: 'ۀ ة' },
    shift: 'none',
    bottomRowKey: ZERO_WIDTH_NON_JOINER,
  },
  he: {
    rows: ["' - ק ר א ט ו ן ם פ", 'ש ד ג כ ע י ח ל ך ף', 'ז ס ב ה נ מ צ ת ץ'],
    alternates: {},
    shift: 'none',
    punctuation: '׳ ״',
    label: 'אבג',
  },
  ps: {
    ...ARABIC_SCRIPT,
    rows: ['ض ص ث ق ف غ ع ه خ ح ج چ', 'ش س ی ب ل ا ت ن م ک ګ', 'ئ ې ز ر ذ د ړ و ږ'],
    alternates: {
      ض: 'ظ',
      ص: 'ط',
      ع: 'ء',
      ه: 'ة',
      ج: 'ځ',
      چ: 'څ',
      ش: 'ښ',
      ی: 'ي ۍ',
      ب: 'پ',
      ا: `آ أ ${ALEF_MARKS}`,
      ت: 'ټ',
      ن: 'ڼ',
      ګ: 'گ',
      ئ: 'ۍ',
      ز: 'ژ',
      د: 'ډ',
      و: 'ؤ',
    },
    shift: 'firstAlternate',
    punctuation: `${ZERO_WIDTH_NON_JOINER} ${VOWEL_MARKS}`,
  },
  ur: {
    ...ARABIC_SCRIPT,
    rows: ['ق و ع ر ت ے ء ی ہ پ', 'ا س د ف گ ح ج ک ل', 'ز ش چ ط ب ن م'],
    alternates: {
      و: 'ؤ',
      ر: 'ڑ',
      ت: 'ٹ',
      ے: 'ۓ',
      ء: 'ئ',
      ہ: 'ھ ۂ ۃ',
      ا: `آ أ ${ALEF_MARKS}`,
      س: 'ص',
      د: 'ڈ',
      گ: 'غ',
      ح: 'ھ',
      ج: 'ض',
      ک: 'خ',
      ز: 'ذ',
      ش: 'ژ',
      چ: 'ث',
      ط: 'ظ',
      ن: 'ں',
    },
    shift: 'firstAlternate',
  },
};
