import { getDefaultTheme, type Theme } from '@keyloom/contracts/theme';

import { useAppServices } from '@/services/services-context';
import { useIsDarkMode } from '@/shared/ui/use-colors';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { getImageUri } from './theme-images';
import { selectActiveTheme, THEME_STORE } from './theme-store';

/** The `KeyboardPreview` props that draw the keyboard as it looks now. */
export function useActiveAppearance(): { theme: Theme; imageUri: string | undefined } {
  const { files } = useAppServices();
  const defaultTheme = getDefaultTheme(useIsDarkMode());
  const theme = selectActiveTheme(usePersistedState(THEME_STORE)) ?? defaultTheme;
  return { theme, imageUri: getImageUri(files, theme) };
}
