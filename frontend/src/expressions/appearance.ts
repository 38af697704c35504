import { createContext, type ComponentType } from 'react';

import type { KeyboardIconName } from '@/keyboard/ui/keyboard-icon';
import { useRequiredContext } from '@/shared/hooks/use-required-context';

export type ExpressionColors = {
  surface: string;
  pressedSurface: string;
  text: string;
  secondaryText: string;
  highlightText: string;
  accent: string;
  accentText: string;
};

export type LabelProps = { color: string; role?: 'heading'; children: string };

export type StateMessageProps = {
  icon: KeyboardIconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  isOffline?: boolean;
};

/** What the shared components take from their host: the keyboard's theme, or the app's design tokens. */
export type ExpressionAppearance = {
  colors: ExpressionColors;
  /** The app mirrors its layout for Arabic and Pashto. The keyboard never does. */
  isMirrored?: boolean;
  /** One line of small, bold text. */
  Label: ComponentType<LabelProps>;
  /** An empty, offline or error state that fills its parent. */
  StateMessage: ComponentType<StateMessageProps>;
};

export const ExpressionAppearanceContext = createContext<ExpressionAppearance | null>(null);

export function useExpressionAppearance(): ExpressionAppearance {
  return useRequiredContext(ExpressionAppearanceContext, 'ExpressionAppearanceContext');
}
