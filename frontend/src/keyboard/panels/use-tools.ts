import { useTranslation } from 'react-i18next';

import type { KeyboardPreferences } from '@/storage/database/preference-repository';

import { supportsSplitLayout } from '../keyboard-metrics';
import type { PanelName } from '../runtime/keyboard-state';
import { useKeyboardMetrics, useKeyboardRuntime, useKeyboardState } from '../runtime/runtime-context';
import type { KeyboardIconName } from '../ui/keyboard-icon';

export type ToolId =
  | 'search'
  | 'expressions'
  | 'fonts'
  | 'clipboard'
  | 'languages'
  | 'resize'
  | 'oneHanded'
  | 'split'
  | 'incognito'
  | 'themes'
  | 'settings';

export type Tool = {
  id: ToolId;
  icon: KeyboardIconName;
  label: string;
  onPress: () => void;
  /** Defined for the tools that switch a mode on and off. */
  isOn?: boolean;
};

/** The tools of the toolbar and the tools panel, most used first. */
export function useTools(): Tool[] {
  const { t } = useTranslation('keyboard');
  const runtime = useKeyboardRuntime();
  const metrics = useKeyboardMetrics();
  const { oneHandedSide, splitLayout, incognito } = useKeyboardState((state) => state.preferences);

  function createPanelTool(id: ToolId & PanelName, icon: KeyboardIconName): Tool {
    return { id, icon, label: t(`tools.${id}`), onPress: () => runtime.openPanel(id) };
  }

  function createAppTool(id: ToolId, icon: KeyboardIconName, path: string): Tool {
    return { id, icon, label: t(`tools.${id}`), onPress: () => void runtime.openApp(path) };
  }

  function createModeTool(
    id: ToolId,
    icon: KeyboardIconName,
    isOn: boolean,
    changes: Partial<KeyboardPreferences>,
  ): Tool {
    const onPress = () => {
      runtime.updatePreferences(changes);
      runtime.closePanel();
    };
    return { id, icon, label: t(`tools.${id}`), isOn, onPress };
  }

  const splitTool = createModeTool('split', 'arrow-split-vertical', splitLayout, {
    splitLayout: !splitLayout,
    oneHandedSide: null,
  });
  return [
    createPanelTool('search', 'magnify'),
    createPanelTool('expressions', 'sticker-emoji'),
    createPanelTool('fonts', 'format-font'),
    createPanelTool('clipboard', 'clipboard-text-outline'),
    createPanelTool('languages', 'web'),
    createPanelTool('resize', 'arrow-expand-vertical'),
    createModeTool('oneHanded', 'hand-back-right-outline', oneHandedSide !== null, {
      oneHandedSide: oneHandedSide ? null : 'right',
      splitLayout: false,
    }),
    ...(supportsSplitLayout(metrics) ? [splitTool] : []),
    createModeTool('incognito', 'incognito', incognito, { incognito: !incognito }),
    createAppTool('themes', 'palette-outline', 'themes'),
    createAppTool('settings', 'cog-outline', 'typing'),
  ];
}
