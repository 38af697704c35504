import type { KeyOption, Rectangle } from '@keyloom/engine/layout';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TouchPoint } from '../touch/touch-types';
import type { PopupLayout } from './popup-layout';

export type KeyPopup = {
  readonly options: readonly KeyOption[];
  readonly labels: readonly string[];
  readonly layout: PopupLayout;
  readonly selectedIndex: number;
};

/** What the fingers are doing. Each field has its own subscriber, so a touch renders little. */
export type KeyAreaState = {
  readonly pressedKeyIds: readonly string[];
  readonly preview: { readonly label: string; readonly frame: Rectangle } | null;
  readonly popup: KeyPopup | null;
  /** `path` grows in place while the swipe lasts. */
  readonly swipe: { readonly path: readonly TouchPoint[]; readonly isFinished: boolean } | null;
};

export type KeyAreaStore = StoreApi<KeyAreaState>;

export function createKeyAreaStore(): KeyAreaStore {
  return createStore<KeyAreaState>(() => ({
    pressedKeyIds: [],
    preview: null,
    popup: null,
    swipe: null,
  }));
}
