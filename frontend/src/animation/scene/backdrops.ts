import { getFraction } from './motion';
import {
  applyTransform,
  createCircle,
  createGroup,
  createShape,
  SCENE_CENTER,
  SCENE_SIZE,
  type SceneNode,
} from './scene';

export type BackdropColors = readonly [base: string, pattern: string];

const RAY_COUNT = 10;
/** Reaches past the scene's corners. */
const PATTERN_RADIUS = 160;
const RING_WIDTH = 22;

const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const [start, end] = [index, index + 0.5].map((position) => {
    const angle = (2 * Math.PI * position) / RAY_COUNT;
    return `${(PATTERN_RADIUS * Math.cos(angle)).toFixed(1)} ${(PATTERN_RADIUS * Math.sin(angle)).toFixed(1)}`;
  });
  return `M0 0L${start}L${end}Z`;
}).join('');

export function drawSolidBackdrop(fill: string): SceneNode {
  // The overlap keeps the edge pixels opaque when the view's size is not a whole number of pixels.
  return { type: 'rect', attributes: { x: -4, y: -4, width: SCENE_SIZE + 8, height: SCENE_SIZE + 8, fill } };
}

/** Rays that turn by one ray a loop. */
export function drawRays(phase: number, [baseColor, rayColor]: BackdropColors): SceneNode {
  const rotation = { x: SCENE_CENTER, y: SCENE_CENTER, angle: (360 * phase) / RAY_COUNT };
  return createGroup([
    drawSolidBackdrop(baseColor),
    applyTransform(rotation, createShape(RAYS_PATH, rayColor)),
  ]);
}

/** Rings that spread from the centre. Each loop moves them by one full sequence of `colors`. */
export function drawRings(phase: number, colors: readonly string[]): SceneNode {
  const ringCount = Math.ceil(PATTERN_RADIUS / RING_WIDTH) + 1;
  const offset = phase * colors.length;
  const rings = Array.from({ length: ringCount }, (_, index) => {
    const color = colors[(index + Math.floor(offset)) % colors.length];
    const radius = (ringCount - 1 - index + getFraction(offset)) * RING_WIDTH;
    return createCircle(SCENE_CENTER, SCENE_CENTER, radius, color);
  });
  return createGroup(rings);
}

/** A still disc behind the subject. */
export function drawSpotlight(_phase: number, [baseColor, discColor]: BackdropColors): SceneNode {
  return createGroup([drawSolidBackdrop(baseColor), createCircle(SCENE_CENTER, 92, 82, discColor)]);
}
