import { useTranslation } from 'react-i18next';

import type { KeyboardPreferences } from '@/storage/database/preference-repository';

import { useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import type { KeyboardIconName } from '../ui/keyboard-icon';

const TOOL_ICONS = {
  search: 'magnify',
  expressions: 'sticker-emoji',
  fonts: 'format-font',
  clipboard: 'clipboard-text-outline',
  languages: 'web',
  resize: 'arrow-expand-vertical',
  oneHanded: 'hand-back-right-outline',
  split: 'arrow-split-vertical',
  incognito: 'incognito',
  themes: 'palette-outline',
  settings: 'cog-outline',
} satisfies Record<string, KeyboardIconName>;

export type ToolId = keyof typeof TOOL_ICONS;

type Tool = {
  icon: KeyboardIconName;
  label: string;
  onPress: () => void;
  /** Defined for the tools that switch a mode on and off. */
  isOn?: boolean;
};

/** A tool switches a mode, opens a screen of the app, or opens the panel of its name. */
export function useTool(toolId: ToolId): Tool {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const { oneHandedSide, splitLayout, incognito } = useKeyboardState((state) => state.preferences);
  const face = { icon: TOOL_ICONS[toolId], label: t(`tools.${toolId}`) };

  function createModeTool(isOn: boolean, changes: Partial<KeyboardPreferences>): Tool {
    const onPress = () => {
      runtime.updatePreferences(changes);
      runtime.closePanel();
    };
    return { ...face, isOn, onPress };
  }

  switch (toolId) {
    case 'oneHanded':
      return createModeTool(oneHandedSide !== null, {
        oneHandedSide: oneHandedSide ? null : 'right',
        splitLayout: false,
      });
    case 'split':
      return createModeTool(splitLayout, { splitLayout: !splitLayout, oneHandedSide: null });
    case 'incognito':
      return createModeTool(incognito, { incognito: !incognito });
    case 'themes':
      return { ...face, onPress: () => void runtime.openApp('themes') };
    case 'settings':
      return { ...face, onPress: () => void runtime.openApp('typing') };
    default:
      return { ...face, onPress: () => runtime.openPanel(toolId) };
  }
}
