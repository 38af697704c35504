import type { SyllableRules } from './language';

/** Telex, the usual input method for Vietnamese: "Vieetj" gives "Việt". */
export const TELEX_RULES: SyllableRules = {
  pattern:
    /^(qu|gi(?=[aăâeêoôơuư])|ngh?|[cgknpt]h|tr|[bcdđghklmnprstvx]?)([aăâeêioôơuưy]{0,3})(ch|n[gh]|[cmnpt]?)$/,
  toneKeys: { s: '\u0301', f: '\u0300', r: '\u0309', x: '\u0303', j: '\u0323', z: '' },
  modifiers: [
    { key: 'd', plain: 'd', modified: 'đ' },
    { key: 'a', plain: 'a', modified: 'â' },
    { key: 'e', plain: 'e', modified: 'ê' },
    { key: 'o', plain: 'o', modified: 'ô' },
    { key: 'w', plain: 'uo', modified: 'ươ' },
    { key: 'w', plain: 'ua', modified: 'ưa' },
    { key: 'w', plain: 'a', modified: 'ă' },
    { key: 'w', plain: 'o', modified: 'ơ' },
    { key: 'w', plain: 'u', modified: 'ư' },
  ],
  vowelPair: { plain: 'ưo', modified: 'ươ' },
  toneVowels: 'ăâêôơư',
};
