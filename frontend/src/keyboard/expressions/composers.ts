import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageComposer } from '../animated-message/message-composer';
import type { PanelProps } from '../panels/panel-props';
import type { KeyboardIconName } from '../ui/keyboard-icon';

/** A view that makes a new image inside the panel. It sends the image with `useSendImage`. */
export type Composer = {
  icon: KeyboardIconName;
  /** Names the composer's button in the Avatar and GIF tabs. */
  useLabel: () => string;
  /** Replaces the whole panel until it calls `onClose`. */
  View: ComponentType<PanelProps & { onClose: () => void }>;
};

export const COMPOSERS: readonly Composer[] = [
  { icon: 'creation', useLabel: () => useTranslation('animation').t('title'), View: MessageComposer },
];
