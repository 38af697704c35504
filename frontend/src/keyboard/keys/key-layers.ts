import {
  createLayout,
  isLetterKey,
  type KeyFrame,
  type LayerName,
  type Layout,
  type LayoutOptions,
} from '@keyloom/engine/layout';

import type { TouchRole } from '../touch/touch-types';
import { computeKeyGrid, type KeyAreaSize, type KeyGrid } from './key-grid';

const KEYPAD_MAX_WIDTH = 560;

export type TouchKey = KeyFrame & { readonly touchRole: TouchRole };

export type KeyLayer = Omit<KeyGrid, 'frames'> & {
  readonly layout: Layout;
  readonly keys: readonly TouchKey[];
};

export type GetKeyLayer = (layer: LayerName) => KeyLayer;

function getTouchRole({ key, rowKind }: KeyFrame): TouchRole {
  const { type } = key.action;
  if (type === 'shift' || type === 'layer') return 'modifier';
  if (type === 'space' || type === 'backspace') return type;
  if (rowKind === 'fifth') return 'paged';
  return rowKind === 'letters' && isLetterKey(key) ? 'letter' : 'plain';
}

/** Lays out each layer on first use. Touch handling and drawing share the result. */
export function createKeyLayers(options: Omit<LayoutOptions, 'layer'>, size: KeyAreaSize): GetKeyLayer {
  const layers = new Map<LayerName, KeyLayer>();

  function computeLayer(layer: LayerName): KeyLayer {
    const layout = createLayout({ ...options, layer });
    const isKeypad = layout.rows.every((row) => row.kind === 'symbols');
    const { frames, ...grid } = computeKeyGrid(
      layout,
      isKeypad ? { ...size, splitGap: 0, maxWidth: KEYPAD_MAX_WIDTH } : size,
    );
    return { ...grid, layout, keys: frames.map((frame) => ({ ...frame, touchRole: getTouchRole(frame) })) };
  }

  return (layer) => {
    const keyLayer = layers.get(layer) ?? computeLayer(layer);
    layers.set(layer, keyLayer);
    return keyLayer;
  };
}
