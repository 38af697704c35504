import { createRequire } from 'node:module';

import { createCanvas, GlobalFonts, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';

const FONT_FAMILY = 'Lilita One';
const LINE_HEIGHT = 0.98;
const OUTLINE_WIDTH = 0.26;
const WORD_SPACING = 0.08;
/** A caption that would shrink below this share of its font size is set on two lines. */
const MINIMUM_SINGLE_LINE_SCALE = 0.7;
const TWO_LINE_SCALE = 0.78;

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf'),
  FONT_FAMILY,
);

export interface CaptionStyle {
  /** In pixels, like `fontSize`. */
  width: number;
  fontSize: number;
  outlineColor: string;
}

function setFont(context: SKRSContext2D, fontSize: number): void {
  context.font = `${fontSize}px "${FONT_FAMILY}"`;
  context.wordSpacing = `${fontSize * WORD_SPACING}px`;
}

function measureLines(context: SKRSContext2D, lines: readonly string[]): number {
  return Math.max(...lines.map((line) => context.measureText(line).width));
}

/** Returns the division of `text` into at most two lines whose longer line is shortest. */
function balanceLines(context: SKRSContext2D, text: string): string[] {
  const words = text.split(' ');
  let bestLines = [text];
  for (let index = 1; index < words.length; index += 1) {
    const lines = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
    if (measureLines(context, lines) < measureLines(context, bestLines)) bestLines = lines;
  }
  return bestLines;
}

/** Draws `caption` in outlined white capitals on a canvas that is `style.width` wide and as tall as the text. */
export function renderCaption(caption: string, style: CaptionStyle): Canvas {
  const text = caption.toUpperCase();
  const measuringContext = createCanvas(1, 1).getContext('2d');
  setFont(measuringContext, style.fontSize);
  const getFittingScale = (lines: string[]) =>
    style.width / (measureLines(measuringContext, lines) + 2 * OUTLINE_WIDTH * style.fontSize);
  const lines =
    getFittingScale([text]) >= MINIMUM_SINGLE_LINE_SCALE ? [text] : balanceLines(measuringContext, text);
  const fontSize = style.fontSize * Math.min(lines.length === 1 ? 1 : TWO_LINE_SCALE, getFittingScale(lines));

  const canvas = createCanvas(
    style.width,
    Math.ceil(fontSize * (lines.length * LINE_HEIGHT + OUTLINE_WIDTH)),
  );
  const context = canvas.getContext('2d');
  setFont(context, fontSize);
  context.textAlign = 'center';
  context.lineJoin = 'round';
  context.lineWidth = fontSize * OUTLINE_WIDTH;
  context.strokeStyle = style.outlineColor;
  context.fillStyle = '#ffffff';
  const getBaseline = (lineIndex: number) => fontSize * (0.92 + lineIndex * LINE_HEIGHT);
  lines.forEach((line, index) => {
    context.strokeText(line, style.width / 2, getBaseline(index));
    context.strokeText(line, style.width / 2, getBaseline(index) + fontSize * 0.05);
  });
  lines.forEach((line, index) => context.fillText(line, style.width / 2, getBaseline(index)));
  return canvas;
}
