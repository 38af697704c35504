import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createI18n } from '@/i18n/create-i18n';
import { KEYBOARD_RESOURCES } from '@/i18n/keyboard-resources';
import type { KeyboardServices } from '@/services';
import { CommonServicesContext } from '@/services/services-context';

import { KeyboardErrorBoundary } from './keyboard-error-boundary';
import { KeyboardSurface } from './keyboard-surface';
import { KeyboardRuntime } from './runtime/keyboard-runtime';
import { KeyboardRuntimeContext } from './runtime/runtime-context';

type KeyboardRootProps = { services: KeyboardServices };

/** Lives inside the error boundary, so that a restart begins with a new runtime. */
function RunningKeyboard({ services }: KeyboardRootProps): ReactElement {
  const [runtime] = useState(() => new KeyboardRuntime(services));
  useEffect(() => runtime.start(), [runtime]);
  return (
    <KeyboardRuntimeContext value={runtime}>
      <KeyboardSurface />
    </KeyboardRuntimeContext>
  );
}

/** The root that each input method host mounts. It fills its parent, and asks the host for the height it needs. */
export function KeyboardRoot({ services }: KeyboardRootProps): ReactElement {
  const i18n = useMemo(() => createI18n(KEYBOARD_RESOURCES, services.device.locales), [services]);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <CommonServicesContext value={services}>
          <KeyboardErrorBoundary host={services.textInputHost}>
            <RunningKeyboard services={services} />
          </KeyboardErrorBoundary>
        </CommonServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
