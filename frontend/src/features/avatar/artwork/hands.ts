import {
  applyTransform,
  createGroup,
  createLine,
  createShape,
  INK_COLOR,
  type SceneNode,
} from '../../../animation/scene/scene';
import type { AvatarParts } from './avatar-parts';

const OUTLINE_WIDTH = 2.4;
const FINGER_WIDTH = 6.2;
const HAND_SCALE = 1.12;

// The wrist is at the origin, the fingers point up and the thumb is on the left.
const PALM_PATH = 'M-12.5-20Q-12.5-26-6-26H6Q12.5-26 12.5-20V-11Q12.5-1 7 1V8H-7V1Q-12.5-1-12.5-11Z';
const SLEEVE_PATH = 'M-11 5H11L16 120H-16Z';

/** `extended` fingers join the palm without a seam, and `folded` ones lie on top of it. */
const HAND_SHAPES = {
  open: {
    extended: ['M9-18 16-34', 'M3.5-20 7-41', 'M-2.5-20-2.5-43', 'M-8.5-19-12-40', 'M-6-8-20-19'],
    folded: [],
  },
  flat: {
    extended: ['M9-18 8.5-34', 'M3-20V-40', 'M-3-20V-43', 'M-9-19V-40'],
    folded: ['M-9-8-7-20'],
  },
  fist: { extended: [], folded: ['M10-24V-17', 'M3.5-26V-17', 'M-3-27V-17', 'M-9.5-26V-18', 'M-11-12-1-12'] },
  thumbsUp: { extended: ['M-6-18Q-9-30-5-42'], folded: ['M3-3H10', 'M2-10H13', 'M1-17H14', 'M0-24H13'] },
  peace: { extended: ['M-1-20 4-44', 'M-8-19-13-43'], folded: ['M11-22 9-15', 'M5-24 4-15', 'M-11-11-1-13'] },
  point: { extended: ['M-8.5-19V-45'], folded: ['M10-23V-17', 'M4-25V-17', 'M-2-26V-17', 'M-11-11-2-12'] },
};

export type HandPose = {
  shape: keyof typeof HAND_SHAPES;
  /** The wrist's position. */
  x: number;
  y: number;
  /** The forearm's angle in degrees, clockwise from upright. */
  angle: number;
  /** The hand's angle relative to the forearm. */
  wristAngle?: number;
  /** Puts the thumb on the right. */
  isMirrored?: boolean;
};

function drawFinger(path: string, skinColor: string): SceneNode[] {
  return [
    createLine(path, INK_COLOR, FINGER_WIDTH + 2 * OUTLINE_WIDTH),
    createLine(path, skinColor, FINGER_WIDTH),
  ];
}

function drawSleeve(color: string): SceneNode {
  return createGroup([
    createShape(SLEEVE_PATH, color, OUTLINE_WIDTH),
    createLine('M-11 12H11', INK_COLOR, 2),
  ]);
}

function drawBareArm(skinColor: string): SceneNode {
  return createGroup([
    createShape('M-8 2H8L15 120H-15Z', skinColor),
    createLine('M-8 2-15 120M8 2 15 120', INK_COLOR, OUTLINE_WIDTH),
  ]);
}

/** The artwork has no arms, so these follow its style: flat colours and an ink outline. */
export function drawHand(pose: HandPose, { skin, clothes, clothesColor }: AvatarParts): SceneNode {
  const { extended, folded } = HAND_SHAPES[pose.shape];
  const hand = createGroup([
    createShape(PALM_PATH, skin, 2 * OUTLINE_WIDTH),
    ...extended.flatMap((path) => drawFinger(path, skin)),
    createShape(PALM_PATH, skin),
    ...folded.flatMap((path) => drawFinger(path, skin)),
  ]);
  return applyTransform(
    { x: pose.x, y: pose.y, angle: pose.angle, scale: HAND_SCALE },
    applyTransform({ angle: pose.wristAngle, scale: pose.isMirrored ? -1 : 1 }, hand),
    clothes === 'tank' ? drawBareArm(skin) : drawSleeve(clothesColor),
  );
}

/** Returns `pose`, which is on the left of the scene, and its mirror image about `axisX`. */
export function mirrorHand(pose: HandPose, axisX = 100): HandPose[] {
  const { x, angle, wristAngle = 0, isMirrored } = pose;
  return [
    pose,
    { ...pose, x: 2 * axisX - x, angle: -angle, wristAngle: -wristAngle, isMirrored: !isMirrored },
  ];
}
