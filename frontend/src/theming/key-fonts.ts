import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Orbitron_500Medium } from '@expo-google-fonts/orbitron/500Medium';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { KEY_FONT_SCALES, type KeyFont } from '@keyloom/contracts/theme';
import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useMemo, useReducer } from 'react';

const FONT_ASSETS: Record<Exclude<KeyFont, 'system'>, number> = {
  inter: Inter_500Medium,
  nunito: Nunito_700Bold,
  playfair: PlayfairDisplay_600SemiBold,
  jetbrainsMono: JetBrainsMono_500Medium,
  caveat: Caveat_700Bold,
  pacifico: Pacifico_400Regular,
  orbitron: Orbitron_500Medium,
};

export type KeyFontStyle = {
  /** Undefined selects the system font. Set no `fontWeight` with a family: each has one weight. */
  fontFamily: string | undefined;
  /** Multiplies the label's font size. */
  sizeScale: number;
};

const SYSTEM_FONT_STYLE: KeyFontStyle = { fontFamily: undefined, sizeScale: 1 };

/** Loads one key font on demand. The system font is used until it has loaded, and for glyphs that it lacks. */
export function useKeyFont(font: KeyFont): KeyFontStyle {
  const fontFamily = `key-${font}`;
  const [, notifyLoaded] = useReducer((loadCount: number) => loadCount + 1, 0);
  const isReady = font !== 'system' && isLoaded(fontFamily);

  useEffect(() => {
    if (font === 'system' || isReady) return;
    loadAsync(fontFamily, FONT_ASSETS[font]).then(notifyLoaded, (error: unknown) =>
      console.warn(`Key font "${font}" failed to load`, error),
    );
  }, [font, fontFamily, isReady]);

  return useMemo(
    () => (isReady ? { fontFamily, sizeScale: KEY_FONT_SCALES[font] } : SYSTEM_FONT_STYLE),
    [font, fontFamily, isReady],
  );
}
