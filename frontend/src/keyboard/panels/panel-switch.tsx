import type { ComponentType, ReactElement } from 'react';

import { ExpressionPanel } from '../expressions/expression-panel';
import type { PanelName } from '../runtime/keyboard-state';
import { SearchPanel } from '../search/search-panel';
import { ClipboardPanel } from './clipboard-panel';
import { FontsPanel } from './fonts-panel';
import { LanguagesPanel } from './languages-panel';
import type { PanelProps } from './panel-props';
import { ToolsPanel } from './tools-panel';

type FullPanelName = Exclude<PanelName, 'resize'>;

const PANELS: Record<FullPanelName, ComponentType<PanelProps>> = {
  tools: ToolsPanel,
  expressions: ExpressionPanel,
  search: SearchPanel,
  fonts: FontsPanel,
  clipboard: ClipboardPanel,
  languages: LanguagesPanel,
};

/** Only the open panel is mounted, so closing one releases its views and images. */
export function PanelSwitch({ panel, ...size }: PanelProps & { panel: FullPanelName }): ReactElement {
  const Panel = PANELS[panel];
  return <Panel {...size} />;
}
