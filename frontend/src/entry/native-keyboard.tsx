import { type ReactElement, useEffect, useState } from 'react';

import { KeyboardRoot } from '@/keyboard/keyboard-root';
import type { KeyboardServices } from '@/services';
import { createCommonServices } from '@/services/native/common-services';
import { NativeTextInputHost } from '@/services/native/native-text-input-host';

import { keyboardModule } from '../../modules/input-method/src/keyboard-module';

// A fatal error ends the process. An exception in one key's handler must not take the user's keyboard away.
const reportError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error) => reportError(error, false));

const commonServices = createCommonServices();

/** Android mounts this again whenever it recreates the input method service. */
export function NativeKeyboard(): ReactElement | null {
  const [services, setServices] = useState<KeyboardServices | null>(null);
  useEffect(() => {
    const textInputHost = new NativeTextInputHost(keyboardModule);
    return textInputHost.connect(() => setServices({ ...commonServices, textInputHost }));
  }, []);
  return services && <KeyboardRoot services={services} />;
}
