import { getSine } from '../../../animation/scene/motion';
import { drawStream } from '../../../animation/scene/particles';
import {
  applyTransform,
  createCircle,
  createGroup,
  createLine,
  createShape,
  INK_COLOR,
  type SceneNode,
} from '../../../animation/scene/scene';
import { drawDrop, drawHeart } from '../../../animation/scene/symbols';

// Expressions that the artwork lacks, in head coordinates.

const EYE_XS = [80, 107];
const EYE_Y = 89;

function drawAtEyes(node: SceneNode, scale = 1): SceneNode {
  return createGroup(EYE_XS.map((x) => applyTransform({ x, y: EYE_Y, scale }, node)));
}

export const SQUEEZED_EYES = createLine('M75 84 85 89 75 93M113 84 102 89 113 93');
export const ANGRY_EYEBROWS = createLine('M73 76 87 83M114 76 100 83', INK_COLOR, 4.4);
export const PUCKERED_MOUTH = createLine('M92 110q9 1 2 5.5 7 4-2 5.5', '#c81e45', 3.2);
export const WAILING_MOUTH = createGroup([
  createShape('M84 124Q84 110 96 110T108 124Q96 128 84 124Z', INK_COLOR),
  createShape('M89 124Q96 117 103 124 96 126 89 124Z', '#f0705f'),
]);
export const CLENCHED_MOUTH = createGroup([
  createShape('M88 112H104Q108 112 108 117T104 122H88Q84 122 84 117T88 112Z', '#ffffff', 2.4),
  createLine('M85 117H107M92 112V122M100 112V122', INK_COLOR, 1.4),
]);
export const PARTY_HAT = applyTransform(
  { x: 122, y: 50, angle: 26 },
  createShape('M-15 0 0-34 15 0Q0 6-15 0Z', '#ffdd40', 2.4),
  createLine('M-9-9 5-18M-6 0 9-9', '#ff5c93', 3.4),
  createCircle(0, -35, 4.5, '#ff5c93'),
);

export function drawBlush(opacity = 0.5): SceneNode {
  return createGroup(
    [77, 114].map((cx) => ({
      type: 'ellipse',
      attributes: { cx, cy: 104, rx: 7, ry: 4.6, fill: '#ff4d5e', fillOpacity: opacity },
    })),
  );
}

export function drawHeartEyes(scale: number): SceneNode {
  return drawAtEyes(drawHeart('#ff2d55', 1.8), scale);
}

export function drawWideEyes(scale: number): SceneNode {
  const eye = [
    createCircle(0, 0, 9.5, INK_COLOR),
    createCircle(0, 0, 7.3, '#ffffff'),
    createCircle(0, 0, 3, INK_COLOR),
  ];
  return drawAtEyes(createGroup(eye), scale);
}

export function drawTearStreams(phase: number): SceneNode {
  const sway = (2 * getSine(phase, 4)).toFixed(1);
  return drawAtEyes(
    createGroup([
      createLine(`M0 7q${sway} 14 0 30`, '#5ccbff', 7),
      createLine(`M-1 10q${sway} 8 0 16`, '#ffffff', 1.6),
    ]),
  );
}

/** Tears that fly sideways from both eyes. */
export function drawFlyingTears(phase: number): SceneNode {
  const options = { symbol: drawDrop(), count: 2, arcHeight: 12, scale: 0.85 };
  return createGroup([
    drawStream(phase * 2, { ...options, start: [71, 91], end: [36, 108], angle: 65 }),
    drawStream(phase * 2, { ...options, start: [117, 91], end: [158, 108], angle: -65 }),
  ]);
}
