import { drawSolidBackdrop } from '../../../animation/scene/backdrops';
import { getSine } from '../../../animation/scene/motion';
import {
  applyTransform,
  createGroup,
  INK_COLOR,
  SCENE_CENTER,
  SCENE_SIZE,
  type SceneAnimation,
  type SceneNode,
} from '../../../animation/scene/scene';
import { BASELINE_OFFSET, estimateTextWidth, isRightToLeftText } from '../../../animation/scene/text-layout';
import { NO_PART, type AvatarParts } from './avatar-parts';
import { createFigure } from './figure';
import { GESTURE_MOVES } from './gesture-moves';
import { MOOD_MOVES } from './mood-moves';
import type { Move } from './move';

export const MAX_CAPTION_LENGTH = 24;

const MOVES = { ...GESTURE_MOVES, ...MOOD_MOVES };

export type MoveId = keyof typeof MOVES;

/** In the order of the picker: everyday replies first, and neighbours differ in colour. */
export const MOVE_IDS: readonly MoveId[] = [
  'wave',
  'laugh',
  'love',
  'thumbsUp',
  'party',
  'clap',
  'thanks',
  'kiss',
  'cool',
  'shock',
  'cry',
  'angry',
  'think',
  'dance',
  'shrug',
  'refuse',
  'facepalm',
  'sleep',
];

const CAPTION = { centerY: 179, maxTextWidth: 166, maxFontSize: 22, padding: 11, height: 31 };
export const PORTRAIT_COLOR = '#cdeee6';
const SUNGLASSES = ['shades', 'pantoShades'];

/** The square that each kind of thumbnail shows, in scene coordinates. */
const CROPS = {
  portrait: { centerX: 100, centerY: 100, size: 200 },
  head: { centerX: 101, centerY: 88, size: 172 },
  face: { centerX: 101, centerY: 104, size: 112 },
  eyes: { centerX: 92, centerY: 96, size: 70 },
  ear: { centerX: 122, centerY: 98, size: 92 },
  clothes: { centerX: 106, centerY: 156, size: 104 },
};

export type Crop = keyof typeof CROPS;

/** A label centred on the origin. It needs no text outline, which iOS cannot draw. */
function drawCaption(text: string): SceneNode {
  const textWidth = estimateTextWidth(text);
  const fontSize = Math.min(CAPTION.maxFontSize, CAPTION.maxTextWidth / textWidth);
  const { height, padding } = CAPTION;
  const width = textWidth * fontSize + 2 * padding;
  const frame = { x: -width / 2, y: -height / 2, width, height, rx: 12 };
  return createGroup([
    { type: 'rect', attributes: { ...frame, fill: '#ffffff', stroke: INK_COLOR, strokeWidth: 3 } },
    applyTransform(
      { y: BASELINE_OFFSET * fontSize },
      {
        type: 'text',
        text,
        isRightToLeft: isRightToLeftText(text),
        attributes: { fontSize, fill: INK_COLOR },
      },
    ),
  ]);
}

/** `caption` is normalized text, or empty for none. */
export function createAvatarAnimation(parts: AvatarParts, moveId: MoveId, caption: string): SceneAnimation {
  const move: Move = MOVES[moveId];
  // A mood shows in the eyes, so sunglasses come off for it.
  const removesSunglasses = moveId in MOOD_MOVES && SUNGLASSES.includes(parts.accessory);
  const drawFigure = createFigure(removesSunglasses ? { ...parts, accessory: NO_PART } : parts);
  const captionNode = caption === '' ? undefined : drawCaption(caption);
  return (phase) => {
    const layers = [
      move.drawBackdrop(phase, move.colors),
      move.drawBackground?.(phase),
      drawFigure(move.getPose(phase)),
      move.drawForeground?.(phase),
      captionNode &&
        applyTransform(
          { x: SCENE_CENTER, y: CAPTION.centerY, angle: -1.5 + 1.5 * getSine(phase) },
          captionNode,
        ),
    ];
    return createGroup(layers.filter((layer) => layer !== undefined));
  };
}

/** The avatar at rest. */
export function drawPortrait(parts: AvatarParts, crop: Crop): SceneNode {
  const { centerX, centerY, size } = CROPS[crop];
  const position = { x: SCENE_CENTER - centerX, y: SCENE_CENTER - centerY };
  return createGroup([
    drawSolidBackdrop(PORTRAIT_COLOR),
    applyTransform(
      { ...position, scale: SCENE_SIZE / size, pivotX: centerX, pivotY: centerY },
      createFigure(parts)({}),
    ),
  ]);
}
