import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/services/services-context';
import { useKeyboardStatus } from '@/shared/hooks/use-keyboard-status';

type SystemAction = { label: string; onPress: () => void };

/** What the user must still do in the system for a step, or undefined when the app can open nothing for it. */
export function useSystemActions(): { enable?: SystemAction; switch?: SystemAction } {
  const { t } = useTranslation('onboarding');
  const { device, keyboardSetup } = useAppServices();
  const status = useKeyboardStatus();
  const openSettings = { label: t('openSettings'), onPress: () => void keyboardSetup.openKeyboardSettings() };
  const showPicker = { label: t('switch.action'), onPress: () => void keyboardSetup.showKeyboardPicker() };

  if (!status?.isEnabled) return { enable: openSettings, switch: openSettings };
  return status.isSelected || device.platform === 'ios' ? {} : { switch: showPicker };
}
