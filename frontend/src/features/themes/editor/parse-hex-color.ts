import { hexColorSchema } from '@keyloom/contracts/theme';

/** Returns `#rrggbb` for six hex digits as people type or paste them: in any case, with or without `#`. */
export function parseHexColor(text: string): string | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s#;'"\u200b-\u200f]/g, '')
    .replace(/^0x/i, '');
  return hexColorSchema.safeParse(`#${digits}`).data ?? null;
}
