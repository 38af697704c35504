import { FRAME_COUNT } from '../gif/gif-format';
import type { SceneAnimation, SceneNode } from '../scene/scene';

export function listTexts(node: SceneNode): string[] {
  return node.type === 'text' ? [node.text] : (node.children ?? []).flatMap(listTexts);
}

export function listFrames(animation: SceneAnimation): SceneNode[] {
  return Array.from({ length: FRAME_COUNT }, (_, frameIndex) => animation(frameIndex / FRAME_COUNT));
}

export function countDistinct(values: readonly unknown[]): number {
  return new Set(values.map((value) => JSON.stringify(value))).size;
}
