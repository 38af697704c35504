import type { KeyboardStyle } from '@keyloom/contracts/theme';
import type { InputSession, SessionState } from '@keyloom/engine/session';
import { createContext, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '@/shared/hooks/use-required-context';

import { selectMetrics, type KeyboardMetrics } from '../keyboard-metrics';
import type { KeyboardRuntime } from './keyboard-runtime';
import type { KeyboardState } from './keyboard-state';

export const KeyboardRuntimeContext = createContext<KeyboardRuntime | null>(null);
export const KeyboardStyleContext = createContext<KeyboardStyle | null>(null);

export function useKeyboardRuntime(): KeyboardRuntime {
  return useRequiredContext(KeyboardRuntimeContext, 'KeyboardRuntimeContext');
}

/** The colours of the current theme. */
export function useKeyboardStyle(): KeyboardStyle {
  return useRequiredContext(KeyboardStyleContext, 'KeyboardStyleContext');
}

export function useKeyboardState<Value>(selector: (state: KeyboardState) => Value): Value {
  return useStore(useKeyboardRuntime().store, selector);
}

export function useSessionState<Value>(
  session: InputSession,
  selector: (state: SessionState) => Value,
): Value {
  const subscribe = useCallback((listener: () => void) => session.subscribe(listener), [session]);
  return useSyncExternalStore(subscribe, () => selector(session.getState()));
}

export function useKeyboardMetrics(): KeyboardMetrics {
  return useKeyboardState(useShallow(selectMetrics));
}
