import type { LetterLayout } from './letter-layout';

const RUSSIAN: LetterLayout = {
  rows: ['й ц у к е н г ш щ з х', 'ф ы в а п р о л д ж э', 'я ч с м и т ь б ю'],
  alternates: { е: 'ё', ь: 'ъ' },
  punctuation: '« »',
  label: 'АБВ',
};

export const CYRILLIC_AND_GREEK_LAYOUTS: Readonly<Record<string, LetterLayout>> = {
  bg: {
    rows: ['я в е р т ъ у и о п ч', 'а с д ф г х й к л ш щ', 'з ь ц ж б н м ю'],
    alternates: { и: 'ѝ' },
    punctuation: '„ “',
    label: 'АБВ',
  },
  el: {
    rows: ['; ς ε ρ τ υ θ ι ο π', 'α σ δ φ γ η ξ κ λ', 'ζ χ ψ ω β ν μ'],
    alternates: { α: 'ά', ε: 'έ', η: 'ή', ι: 'ί ϊ ΐ', ο: 'ό', υ: 'ύ ϋ ΰ', ω: 'ώ' },
    punctuation: '« »',
    label: 'ΑΒΓ',
  },
  kk: { ...RUSSIAN, rows: ['ә і ң ғ ү ұ қ ө һ', ...RUSSIAN.rows], label: 'АӘБ' },
  mk: {
    rows: ['љ њ е р т ѕ у и о п ш', 'а с д ф г х ј к л ч ќ', 'з џ ц в б н м ѓ ж'],
    alternates: { е: 'ѐ', и: 'ѝ' },
    punctuation: '„ “',
    label: 'АБВ',
  },
  mn: {
    ...RUSSIAN,
    rows: ['ф ц у ж э н г ш ү з к', 'й ы б ө а х р о л д п', 'я ч ё с м и т ь в'],
    alternates: { э: 'е', ш: 'щ', ь: 'ъ', в: 'ю' },
  },
  ru: RUSSIAN,
  uk: {
    ...RUSSIAN,
    rows: ['й ц у к е н г ш щ з х ї', "ф і в а п р о л д ж є '", 'я ч с м и т ь б ю'],
    alternates: { г: 'ґ', "'": 'ʼ' },
  },
};
