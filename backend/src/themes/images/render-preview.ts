import {
  applyOpacity,
  BLACK,
  KEY_FONT_SCALES,
  renderDesignSvg,
  resolveKeyboardStyle,
  type KeyboardStyle,
  type KeyColors,
  type ThemeAppearance,
} from '@keyloom/contracts/theme';
import {
  computeKeyFrames,
  createLayout,
  type KeyAction,
  type KeyFrame,
  type KeyRole,
} from '@keyloom/engine/layout';
import {
  mdiAppleKeyboardShift,
  mdiBackspaceOutline,
  mdiEmoticonOutline,
  mdiKeyboardReturn,
  mdiWeb,
} from '@mdi/js';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';

import { getFontFamily } from './preview-fonts';

export type PreviewSource = { name: string; appearance: ThemeAppearance; image: Uint8Array | null };

// Sizes are in points, as on a phone.
const WIDTH = 360;
const HEIGHT = 216;
const PADDING = 4;
const PIXEL_RATIO = 2;
const LETTER_SIZE = 22;
const LABEL_SIZE = 14;
const ICON_SIZE = 21;
const ICON_VIEWBOX_SIZE = 24;

export const PREVIEW_WIDTH = WIDTH * PIXEL_RATIO;
export const PREVIEW_HEIGHT = HEIGHT * PIXEL_RATIO;

const KEY_FRAMES = computeKeyFrames(createLayout(), {
  width: WIDTH - 2 * PADDING,
  height: HEIGHT - 2 * PADDING,
  horizontalGap: 5,
  verticalGap: 9,
});

const ICON_PATHS: Partial<Record<KeyAction['type'], string>> = {
  shift: mdiAppleKeyboardShift,
  backspace: mdiBackspaceOutline,
  emoji: mdiEmoticonOutline,
  globe: mdiWeb,
  enter: mdiKeyboardReturn,
};

/** The characters that the bundled fallback font covers. */
const DRAWABLE_NAME = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\x20-\x7e’]+$/u;

function getKeyColors(style: KeyboardStyle, role: KeyRole): KeyColors {
  if (role === 'enter') return style.actionKey;
  return role === 'function' ? style.functionKey : style.letterKey;
}

function traceKey({ x, y, width, height }: KeyFrame, radius: number, offsetY: number, inset: number): Path2D {
  const path = new Path2D();
  const clampedRadius = Math.max(0, Math.min(radius, width / 2, height / 2) - inset);
  path.roundRect(x + inset, y + offsetY + inset, width - 2 * inset, height - 2 * inset, clampedRadius);
  return path;
}

function drawKeyFace(context: SKRSContext2D, frame: KeyFrame, style: KeyboardStyle): void {
  if (style.keyShadowColor) {
    context.fillStyle = style.keyShadowColor;
    context.fill(traceKey(frame, style.keyRadius, 1, 0));
  }
  context.fillStyle = getKeyColors(style, frame.key.role).fill;
  context.fill(traceKey(frame, style.keyRadius, 0, 0));
  if (style.keyBorder.width > 0) {
    context.strokeStyle = style.keyBorder.color;
    context.lineWidth = style.keyBorder.width;
    context.stroke(traceKey(frame, style.keyRadius, 0, style.keyBorder.width / 2));
  }
}

function drawKeyLabel(
  context: SKRSContext2D,
  frame: KeyFrame,
  style: KeyboardStyle,
  spaceLabel: string,
): void {
  const { key } = frame;
  const colors = getKeyColors(style, key.role);
  const iconPath = ICON_PATHS[key.action.type];
  context.save();
  context.translate(frame.x + frame.width / 2, frame.y + frame.height / 2);
  context.fillStyle = key.role === 'space' ? colors.hint : colors.text;
  if (iconPath) {
    context.translate(-ICON_SIZE / 2, -ICON_SIZE / 2);
    context.scale(ICON_SIZE / ICON_VIEWBOX_SIZE, ICON_SIZE / ICON_VIEWBOX_SIZE);
    context.fill(new Path2D(iconPath));
  } else {
    const size = key.action.type === 'character' ? LETTER_SIZE : LABEL_SIZE;
    context.font = `${size * KEY_FONT_SCALES[style.font]}px ${getFontFamily(style.font)}, ${getFontFamily('inter')}`;
    context.textAlign = 'center';
    context.fillText(key.role === 'space' ? spaceLabel : key.label, 0, size * 0.3, frame.width - 8);
  }
  context.restore();
}

function drawKeys({ name, appearance }: PreviewSource): Buffer {
  const canvas = createCanvas(PREVIEW_WIDTH, PREVIEW_HEIGHT);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  if (appearance.background.type === 'image') {
    context.fillStyle = applyOpacity(BLACK, appearance.background.dimming / 100);
    context.fillRect(0, 0, WIDTH, HEIGHT);
  }
  context.translate(PADDING, PADDING);
  const style = resolveKeyboardStyle(appearance);
  const spaceLabel = DRAWABLE_NAME.test(name) ? name : 'Keyloom';
  for (const frame of KEY_FRAMES) {
    drawKeyFace(context, frame, style);
    drawKeyLabel(context, frame, style, spaceLabel);
  }
  return Buffer.from(context.getImageData(0, 0, PREVIEW_WIDTH, PREVIEW_HEIGHT).data.buffer);
}

function createBackground({ appearance: { background, design }, image }: PreviewSource): Sharp {
  const size = { width: PREVIEW_WIDTH, height: PREVIEW_HEIGHT };
  if (background.type === 'image') {
    if (!image) throw new TypeError('image is required when appearance.background.type is "image"');
    return sharp(image).resize(size);
  }
  if (design)
    return sharp(Buffer.from(renderDesignSvg({ backgroundColor: background.value, design, ...size })));
  return sharp({ create: { ...size, channels: 3, background: background.value } });
}

/** Draws the English letter layout as a PNG. The name goes on the space bar as canvas text, never as markup. */
export function renderPreview(source: PreviewSource): Promise<Buffer> {
  const raw = { width: PREVIEW_WIDTH, height: PREVIEW_HEIGHT, channels: 4 } as const;
  return createBackground(source)
    .composite([{ input: drawKeys(source), raw }])
    .removeAlpha()
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
