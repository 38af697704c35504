import type { ThemeAppearance } from '@keyloom/contracts/theme';

export type PanelProps = { theme: ThemeAppearance; onChange: (changes: Partial<ThemeAppearance>) => void };
