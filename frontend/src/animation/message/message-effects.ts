import { countGraphemes, splitGraphemes } from '@keyloom/engine/text';

import { drawRays, drawRings, drawSolidBackdrop } from '../scene/backdrops';
import { getBounce, getEnvelope, getProgress, getPulse, getSine } from '../scene/motion';
import { drawConfetti, drawDrift, drawParticles, drawSparkles } from '../scene/particles';
import {
  applyTransform,
  createGroup,
  createLine,
  createShape,
  INK_COLOR,
  SCENE_CENTER,
  type SceneAnimation,
  type SceneNode,
} from '../scene/scene';
import { drawBurst, drawFlame, drawHeart, drawSnowflake, HEART_PATH } from '../scene/symbols';
import { layOutText, type TextLayout } from '../scene/text-layout';
import { drawMessageText } from './message-text';

export const MAX_MESSAGE_LENGTH = 60;

const TEXT_BOX = { width: 164, height: 132, maxFontSize: 84 };
const WHITE = '#ffffff';
const CENTER_PIVOT = { pivotX: SCENE_CENTER, pivotY: SCENE_CENTER };
const CENTER_POSITION = { x: SCENE_CENTER, y: SCENE_CENTER };
const RAINBOW_COLORS = ['#e5304f', '#e8650e', '#d99100', '#12a150', '#1482e6', '#7d45e8'];
const NEON_FRAME = 'M28 10H172Q190 10 190 28V172Q190 190 172 190H28Q10 190 10 172V28Q10 10 28 10Z';
const WAVE_LENGTH = 100;
const WAVE_SHAPE = `M-100 0q25-14 50 0${'t50 0'.repeat(7)}V80H-100Z`;

/** Returns the layers of one frame, from back to front. */
type MessageEffect = (phase: number, layout: TextLayout) => SceneNode[];

/** Keeps the first `progress` of the graphemes, in reading order. */
function truncateLayout({ lines, ...style }: TextLayout, progress: number): TextLayout {
  let remainingCount = Math.ceil(progress * countGraphemes(lines.join('')));
  const visibleLines = lines.map((line) => {
    const graphemes = splitGraphemes(line).slice(0, remainingCount);
    remainingCount -= graphemes.length;
    return graphemes.join('');
  });
  return { ...style, lines: visibleLines };
}

// Apps that do not play a GIF show its first frame, so every effect shows the whole text at phase 0.
const MESSAGE_EFFECTS = {
  bounce: (phase, layout) => [
    drawRays(phase, ['#f2541b', '#f86f33']),
    drawMessageText(layout, { fill: WHITE, outline: '#6b1d05' }, (lineIndex) => {
      const height = getBounce(phase - lineIndex * 0.04, 2);
      const squash = (1 - height) ** 3;
      return { y: 10 - 22 * height, scale: 1 + 0.08 * squash, scaleY: 1 - 0.18 * squash };
    }),
  ],
  hearts: (phase, layout) => {
    const beat = getPulse(phase, 2) ** 2;
    const symbols = [drawHeart('#ffb3cd'), drawHeart(WHITE)];
    return [
      drawSolidBackdrop('#f0508a'),
      drawDrift(phase, { symbols, count: 12, direction: 'up' }),
      applyTransform(
        { x: SCENE_CENTER, y: 108, scale: 7.6 + 0.8 * beat },
        createShape(HEART_PATH, '#cf1450'),
      ),
      applyTransform(
        { ...CENTER_PIVOT, scale: 0.92 + 0.1 * beat },
        drawMessageText(layout, { fill: WHITE, outline: '#7a0a30' }),
      ),
    ];
  },
  confetti: (phase, layout) => [
    drawRays(phase, ['#6d3df0', '#8055f7']),
    drawConfetti(phase),
    drawMessageText(layout, { fill: WHITE, outline: '#27106b' }, (lineIndex) => ({
      angle: 5 * getSine(phase - lineIndex * 0.05, 2),
      scale: 0.97 + 0.06 * getPulse(phase, 4),
    })),
  ],
  neon: (phase, layout) => {
    const glow = getPulse(phase + 0.5);
    const lights = createLine(NEON_FRAME, '#8ff8ff', 3.5);
    // The frame is 690 units long: 10 dashes of 69.
    const dashes = { strokeDasharray: '40 29', strokeDashoffset: 138 * (1 - phase) };
    return [
      drawSolidBackdrop('#140b2e'),
      createLine(NEON_FRAME, '#1b3f73', 9),
      { ...lights, attributes: { ...lights.attributes, ...dashes } },
      drawMessageText(layout, { fill: '#ff2fb3', outline: '#4d1260', outlineWidth: 0.14 + 0.3 * glow }),
      drawMessageText(layout, {
        fill: glow > 0.15 ? WHITE : '#ff9bdc',
        outline: '#ff2fb3',
        outlineWidth: 0.12,
      }),
    ];
  },
  boom: (phase, layout) => {
    const scale = 1 - 0.75 * getEnvelope(phase, 0.45, 0.8) + 0.14 * getBounce(getProgress(phase, 0.8, 1));
    return [
      drawRays(phase, ['#e5304f', '#f04d66']),
      applyTransform(
        { ...CENTER_POSITION, scale, angle: 30 * phase },
        drawBurst(12, 118, 90, INK_COLOR),
        drawBurst(12, 109, 85, '#ffdd40'),
      ),
      applyTransform(
        { ...CENTER_PIVOT, scale: 0.92 * scale, angle: -6 },
        drawMessageText(layout, { fill: INK_COLOR }),
      ),
    ];
  },
  typewriter: (phase, layout) => [
    drawSolidBackdrop('#12b886'),
    createShape(
      'M30 18H170Q192 18 192 40V152Q192 174 170 174H66L36 194 42 174H30Q8 174 8 152V40Q8 18 30 18Z',
      WHITE,
      3,
    ),
    applyTransform(
      { y: -4 },
      drawMessageText(phase < 0.25 ? layout : truncateLayout(layout, getProgress(phase, 0.25, 0.85)), {
        fill: INK_COLOR,
      }),
    ),
  ],
  rainbow: (phase, layout) => [
    drawRings(phase, RAINBOW_COLORS),
    drawMessageText(layout, { fill: WHITE, outline: INK_COLOR }, () => ({ angle: 4 * getSine(phase) })),
  ],
  sparkle: (phase, layout) => [
    drawRays(phase, ['#171c4d', '#212863']),
    drawSparkles(phase, '#ffe680'),
    applyTransform({ ...CENTER_PIVOT, angle: 90, scale: 0.9 }, drawSparkles(phase + 0.5)),
    drawMessageText(layout, { fill: '#ffd84d', outline: '#0c0f2e' }, (lineIndex) => ({
      scale: 0.95 + 0.09 * getPulse(phase - lineIndex * 0.12),
    })),
  ],
  fire: (phase, layout) => [
    drawRings(phase, ['#5c0d12', '#701318']),
    drawDrift(phase, { symbols: [drawBurst(4, 4, 2, '#ffb52e')], count: 14, direction: 'up', spin: 200 }),
    drawParticles(phase * 3, 7, (age, index) => {
      const flicker = {
        angle: 7 * getSine(age),
        scale: 2.5,
        scaleY: 2.3 + 1.1 * getPulse(age + index * 0.3),
      };
      return applyTransform({ x: index * 33, y: 190, pivotY: 10, ...flicker }, drawFlame());
    }),
    drawMessageText(layout, { fill: '#fff3c4', outline: '#33060a' }, (lineIndex) => ({
      x: 2 * getSine(phase + lineIndex * 0.1, 7),
      y: -8 + 1.5 * getSine(phase, 6),
    })),
  ],
  waves: (phase, layout) => [
    drawSolidBackdrop('#1478e0'),
    applyTransform({ x: 176, y: 22, angle: 36 * phase }, drawBurst(10, 34, 24, '#ffdd40')),
    applyTransform({ x: -WAVE_LENGTH * phase, y: 160 }, createShape(WAVE_SHAPE, '#35b5f5')),
    drawMessageText(layout, { fill: WHITE, outline: '#083a73' }, (lineIndex) => ({
      y: -6 + 6 * getSine(phase - lineIndex * 0.08),
      angle: 6 * getSine(phase + 0.25 - lineIndex * 0.08),
    })),
    applyTransform({ x: WAVE_LENGTH * phase, y: 180 }, createShape(WAVE_SHAPE, '#a5ecff')),
  ],
  snow: (phase, layout) => [
    drawSolidBackdrop('#2657a8'),
    drawDrift(phase, { symbols: [drawSnowflake()], count: 16, direction: 'down', spin: 120 }),
    createShape('M-4 182Q40 164 96 182T204 176V204H-4Z', WHITE),
    drawMessageText(layout, { fill: WHITE, outline: '#122c5c' }, () => ({
      y: -6,
      x: 1.2 * getSine(phase, 5),
    })),
  ],
  flip: (phase, layout) => [
    drawRings(phase, ['#0b8f7a', '#14a38c']),
    drawMessageText(layout, { fill: WHITE, outline: '#04382f' }, (lineIndex) => {
      const startPhase = 0.2 + (0.4 * lineIndex) / layout.lines.length;
      return { scaleY: 1 - 2 * getPulse(getProgress(phase, startPhase, startPhase + 0.45)) };
    }),
  ],
} satisfies Record<string, MessageEffect>;

export type MessageEffectId = keyof typeof MESSAGE_EFFECTS;

export const MESSAGE_EFFECT_IDS = Object.keys(MESSAGE_EFFECTS) as MessageEffectId[];

export function layOutMessage(text: string): TextLayout {
  return layOutText(text, TEXT_BOX);
}

export function createMessageAnimation(layout: TextLayout, effectId: MessageEffectId): SceneAnimation {
  return (phase) => createGroup(MESSAGE_EFFECTS[effectId](phase, layout));
}
