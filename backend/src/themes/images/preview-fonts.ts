import { createRequire } from 'node:module';

import { KEY_FONTS, type KeyFont } from '@keyloom/contracts/theme';
import { GlobalFonts } from '@napi-rs/canvas';

/** The weights that the app loads. Roboto stands for the phone's system font. */
const FONT_FILES: Record<KeyFont, string> = {
  system: 'roboto/400Regular/Roboto_400Regular.ttf',
  inter: 'inter/500Medium/Inter_500Medium.ttf',
  nunito: 'nunito/700Bold/Nunito_700Bold.ttf',
  playfair: 'playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf',
  jetbrainsMono: 'jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf',
  caveat: 'caveat/700Bold/Caveat_700Bold.ttf',
  pacifico: 'pacifico/400Regular/Pacifico_400Regular.ttf',
  orbitron: 'orbitron/500Medium/Orbitron_500Medium.ttf',
};

export function getFontFamily(font: KeyFont): string {
  return `key-${font}`;
}

const require = createRequire(import.meta.url);
for (const font of KEY_FONTS) {
  GlobalFonts.registerFromPath(
    require.resolve(`@expo-google-fonts/${FONT_FILES[font]}`),
    getFontFamily(font),
  );
}
