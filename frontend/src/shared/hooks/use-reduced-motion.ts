import { createContext, useContext } from 'react';

import { useAccessibilitySetting } from './use-accessibility-setting';

/** The app root provides the setting, so that a component has it on its first render. */
export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

export function useSystemReducedMotion(): boolean {
  return useAccessibilitySetting('reduceMotion');
}
