/** Scenes are square, with coordinates from 0 to `SCENE_SIZE`. */
export const SCENE_SIZE = 200;
export const SCENE_CENTER = SCENE_SIZE / 2;
export const INK_COLOR = '#1c171d';

/** SVG attributes under their react-native-svg names, such as `strokeWidth`. */
export type Attributes = Readonly<Record<string, string | number>>;

export type ShapeNode = {
  type: 'g' | 'path' | 'circle' | 'ellipse' | 'rect' | 'defs' | 'clipPath';
  attributes: Attributes;
  children?: readonly SceneNode[];
};

/** One line in the system's bold font, centred on x = 0 with its baseline at y = 0. */
export type TextNode = { type: 'text'; text: string; isRightToLeft: boolean; attributes: Attributes };

/** A drawing as plain data, so that it can be built and tested without React. */
export type SceneNode = ShapeNode | TextNode;

/** Draws one moment of a loop. `phase` runs from 0 to 1, where the loop starts again. */
export type SceneAnimation = (phase: number) => SceneNode;

/** Scales and rotates (in degrees) about the pivot, then moves by `x` and `y`. */
export type Transform = {
  x?: number;
  y?: number;
  angle?: number;
  scale?: number;
  scaleY?: number;
  pivotX?: number;
  pivotY?: number;
};

/** Smaller scales round to a matrix that has no inverse. */
const MIN_SCALE = 0.02;

export function createGroup(children: readonly SceneNode[], attributes: Attributes = {}): SceneNode {
  return { type: 'g', attributes, children };
}

export function applyTransform(transform: Transform, ...children: SceneNode[]): SceneNode {
  const { x = 0, y = 0, angle = 0, scale = 1, scaleY = Math.abs(scale), pivotX = 0, pivotY = 0 } = transform;
  if (Math.abs(scale) < MIN_SCALE || Math.abs(scaleY) < MIN_SCALE) return createGroup([]);
  const cosine = Math.cos((angle * Math.PI) / 180);
  const sine = Math.sin((angle * Math.PI) / 180);
  const [a, b, c, d] = [cosine * scale, sine * scale, -sine * scaleY, cosine * scaleY];
  const matrix = [a, b, c, d, x + pivotX - a * pivotX - c * pivotY, y + pivotY - b * pivotX - d * pivotY];
  const values = matrix.map((value) => Math.round(value * 1000) / 1000);
  return createGroup(children, { transform: `matrix(${values.join(' ')})` });
}

export function createLine(d: string, stroke = INK_COLOR, strokeWidth = 3): ShapeNode {
  return {
    type: 'path',
    attributes: { d, fill: 'none', stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round' },
  };
}

/** A filled path, with an ink outline when `outlineWidth` is above 0. */
export function createShape(d: string, fill: string, outlineWidth = 0): SceneNode {
  const outline = outlineWidth > 0 ? createLine(d, INK_COLOR, outlineWidth).attributes : {};
  return { type: 'path', attributes: { ...outline, d, fill } };
}

export function createCircle(cx: number, cy: number, r: number, fill: string): SceneNode {
  return { type: 'circle', attributes: { cx, cy, r, fill } };
}
