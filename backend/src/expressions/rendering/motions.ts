/** Where the artwork is drawn. Offsets are shares of the image size and `rotation` is in radians. */
export interface Pose {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
  rotation: number;
  /** Height of the point that the artwork turns and scales about: 0 is its top and 1 its bottom. */
  pivotY: number;
}

const TURN = 2 * Math.PI;
const REST_POSE: Pose = { offsetX: 0, offsetY: 0, scaleX: 1, scaleY: 1, rotation: 0, pivotY: 0.5 };

function getSine(progress: number, cycleCount = 1): number {
  return Math.sin(TURN * cycleCount * progress);
}

/** Eases from 0 at `start` to 1 at `end`. */
function getRamp(progress: number, start: number, end: number): number {
  const position = Math.min(1, Math.max(0, (progress - start) / (end - start)));
  return position * position * (3 - 2 * position);
}

/** Rises from 0 at `start` to 1, and returns to 0 at `end`. */
function getPulse(progress: number, start: number, end: number): number {
  return progress <= start || progress >= end ? 0 : Math.sin((Math.PI * (progress - start)) / (end - start));
}

function scaleUniformly(scale: number): Partial<Pose> {
  return { scaleX: scale, scaleY: scale };
}

/** Flattens (positive `amount`) or stretches the artwork over its base, keeping its area. */
function squashOnBase(amount: number): Partial<Pose> {
  return { scaleX: 1 + amount, scaleY: 1 / (1 + amount), pivotY: 1 };
}

/** Each motion maps loop progress in [0, 1] to a pose, and ends where it starts. */
const MOTIONS = {
  bounce: (progress) => {
    const height = Math.abs(getSine(progress + 0.1));
    return { offsetY: 0.025 - 0.085 * height, ...squashOnBase(0.16 * (1 - height) ** 2 - 0.03 * height) };
  },
  wave: (progress) => ({ rotation: 0.32 * getSine(progress, 2), pivotY: 0.9 }),
  heartbeat: (progress) =>
    scaleUniformly(0.92 + 0.2 * getPulse(progress, 0.05, 0.3) + 0.16 * getPulse(progress, 0.3, 0.6)),
  shake: (progress) => ({ offsetX: 0.06 * getSine(progress, 3), rotation: 0.12 * getSine(progress, 3) }),
  nod: (progress) => {
    const depth = (1 - Math.cos(2 * TURN * progress)) / 2;
    return { offsetY: 0.04 * depth - 0.02, scaleY: 1 - 0.13 * depth, rotation: 0.07 * depth, pivotY: 0.9 };
  },
  spin: (progress) => ({
    rotation: TURN * getRamp(progress, 0.35, 0.95) - 0.3 * getPulse(progress, 0.1, 0.5),
    ...scaleUniformly(1 - 0.14 * getPulse(progress, 0.3, 1)),
  }),
  float: (progress) => ({ offsetY: 0.035 * getSine(progress), rotation: 0.09 * getSine(progress + 0.25) }),
  dance: (progress) => ({
    offsetX: 0.1 * getSine(progress),
    offsetY: 0.015 - 0.06 * Math.abs(getSine(progress + 0.25)),
    rotation: 0.2 * getSine(progress),
    ...squashOnBase(0.1 * getSine(progress) ** 4),
  }),
  zoom: (progress) => {
    const closeness = getRamp(progress, 0.35, 0.5) - getRamp(progress, 0.85, 1);
    return { ...scaleUniformly(0.85 + 0.42 * closeness), rotation: 0.05 * closeness * getSine(progress, 5) };
  },
  peek: (progress) => {
    const distance = getRamp(progress, 0.5, 0.68) - getRamp(progress, 0.78, 1);
    return { offsetX: 0.48 * distance, rotation: -0.5 * distance + 0.1 * getSine(progress, 2), pivotY: 0.9 };
  },
  dash: (progress) => ({
    offsetX: 0.07 * getSine(progress),
    offsetY: -0.022 * Math.abs(getSine(progress, 2)),
    rotation: 0.07 * getSine(progress, 2),
    scaleX: 1 + 0.06 * getSine(progress + 0.25),
  }),
  roll: (progress) => ({ offsetX: 0.14 * getSine(progress), rotation: 0.6 * getSine(progress) }),
  jelly: (progress) => squashOnBase(0.16 * getSine(progress, 3) * (1 - progress)),
  flip: (progress) => ({
    scaleX: Math.cos(TURN * getRamp(progress, 0.35, 1)),
    offsetY: -0.05 * getPulse(progress, 0.35, 1),
  }),
  tremble: (progress) => ({
    offsetX: 0.016 * getSine(progress, 7),
    offsetY: 0.012 * getSine(progress, 9),
    ...scaleUniformly(0.96 + 0.12 * getPulse(progress, 0, 1)),
  }),
  breathe: (progress) => ({
    ...squashOnBase(0.06 * getSine(progress)),
    rotation: 0.05 * getSine(progress + 0.25),
  }),
  swing: (progress) => ({ rotation: 0.3 * getSine(progress), pivotY: 0 }),
  tada: (progress) => {
    const excitement = getPulse(progress, 0.25, 0.95);
    return {
      ...scaleUniformly(0.96 - 0.14 * getPulse(progress, 0, 0.3) + 0.16 * excitement),
      rotation: 0.17 * excitement * getSine(progress, 4),
    };
  },
} satisfies Record<string, (progress: number) => Partial<Pose>>;

export type MotionName = keyof typeof MOTIONS;
export const MOTION_NAMES = Object.keys(MOTIONS) as MotionName[];

export function getPose(motion: MotionName, progress: number): Pose {
  return { ...REST_POSE, ...MOTIONS[motion](progress) };
}

/**
 * Returns which of `expressionCount` artworks shows at `progress`, and a squash that hides each change.
 * The last expression, which the caption describes, opens the loop, because apps show frame 0 as a thumbnail.
 */
export function getExpressionChange(
  expressionCount: number,
  progress: number,
): { expressionIndex: number; squash: number } {
  if (expressionCount === 1) return { expressionIndex: 0, squash: 0 };
  const changeTimes = Array.from(
    { length: expressionCount },
    (_, index) => 0.1 + (0.4 * index) / (expressionCount - 1),
  );
  const changeCount = changeTimes.filter((time) => time <= progress).length;
  return {
    expressionIndex: (changeCount + expressionCount - 1) % expressionCount,
    squash: 0.09 * Math.max(...changeTimes.map((time) => getPulse(progress, time - 0.1, time + 0.1))),
  };
}
