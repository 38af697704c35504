import { hexColorSchema } from '@keyloom/contracts/theme';

/** Arabic and Pashto keyboards type these. The low four bits of each code point are the digit's value. */
const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

/** Returns `#rrggbb` for six or three hex digits as people type or paste them: in any case, with or without `#`. */
export function parseHexColor(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s#;'"\u200b-\u200f]/g, '')
    .replace(/^0x/i, '')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/^(.)(.)(.)$/, '$1$1$2$2$3$3');
  return hexColorSchema.safeParse(`#${digits}`).data ?? null;
}
