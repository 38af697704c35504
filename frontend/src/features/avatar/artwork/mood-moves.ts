import { drawRays, drawRings, drawSpotlight } from '../../../animation/scene/backdrops';
import { getBounce, getEnvelope, getPulse, getSine } from '../../../animation/scene/motion';
import { drawDrift, drawSparkles, drawStream } from '../../../animation/scene/particles';
import { applyTransform, createGroup, createLine } from '../../../animation/scene/scene';
import { drawBurst, drawHeart, drawLetterZ, drawPuff } from '../../../animation/scene/symbols';
import {
  ANGRY_EYEBROWS,
  CLENCHED_MOUTH,
  drawBlush,
  drawFlyingTears,
  drawHeartEyes,
  drawTearStreams,
  drawWideEyes,
  PUCKERED_MOUTH,
  SQUEEZED_EYES,
  WAILING_MOUTH,
} from './face-effects';
import { NO_PART } from './avatar-parts';
import { mirrorHand } from './hands';
import type { Move } from './move';

const RAINDROP = createLine('M0-7V7', '#cfeaff', 3);

export const MOOD_MOVES = {
  laugh: {
    drawBackdrop: drawRays,
    colors: ['#22bfee', '#52d0f5'],
    getPose: (phase) => {
      const shake = getBounce(phase + 0.1, 5);
      return {
        body: { y: 4 - 4 * shake, angle: 2.5 * getSine(phase) },
        head: { angle: 6 + 7 * getSine(phase), y: -2 * shake },
        gaze: { y: -2 },
        eyes: SQUEEZED_EYES,
        eyebrows: 'raised',
        mouth: 'laugh',
        mouthScale: 1.15 + 0.3 * shake,
        cheeks: drawBlush(0.4),
        headOverlay: drawFlyingTears(phase + 0.1),
      };
    },
  },
  love: {
    drawBackdrop: drawRays,
    colors: ['#ff5c93', '#ff7aa8'],
    drawBackground: (phase) =>
      drawDrift(phase, { symbols: [drawHeart('#ffffff'), drawHeart('#e0164a')], count: 12, direction: 'up' }),
    getPose: (phase) => ({
      body: { angle: 2 * getSine(phase) },
      head: { angle: 6 * getSine(phase) },
      eyes: drawHeartEyes(1.15 - 0.3 * getPulse(phase, 3)),
      glasses: NO_PART,
      eyebrowLift: 4,
      mouth: 'laugh',
      cheeks: drawBlush(),
    }),
  },
  kiss: {
    drawBackdrop: drawRings,
    colors: ['#ff9ab8', '#ffb3ca'],
    drawForeground: (phase) =>
      drawStream(phase + 0.2, {
        symbol: drawHeart('#ff2d55', 1.4),
        count: 3,
        start: [96, 126],
        end: [14, 52],
        arcHeight: -22,
        scale: 1.5,
        angle: -14,
      }),
    getPose: (phase) => {
      const lean = 1 - getEnvelope(phase, 0.45, 0.95);
      return {
        body: { x: 14 },
        head: { angle: -7 * lean, scale: 1 + 0.04 * lean },
        eyes: lean > 0.5 ? 'wink' : 'happy',
        mouth: lean > 0.5 ? PUCKERED_MOUTH : 'beam',
        mouthScale: 1 + 0.2 * lean,
        cheeks: drawBlush(),
      };
    },
  },
  cool: {
    drawBackdrop: drawRays,
    colors: ['#ffb01f', '#ffc54d'],
    drawBackground: drawSparkles,
    getPose: (phase) => {
      const peek = getEnvelope(phase, 0.3, 0.9);
      return {
        head: { angle: -5 * peek + 2 * getSine(phase, 2), y: 3 * getPulse(phase, 2) },
        eyes: phase > 0.55 && phase < 0.75 ? 'wink' : undefined,
        glasses: 'shades',
        glassesLift: -12 * peek,
        eyebrowLift: 1 + 3 * peek,
        mouth: peek > 0.5 ? 'grin' : 'smirk',
        hands: [
          {
            shape: 'peace',
            x: 30,
            y: 136 + 4 * getPulse(phase, 2),
            angle: 4,
            wristAngle: -14,
            isMirrored: true,
          },
        ],
      };
    },
  },
  shock: {
    drawBackdrop: drawRays,
    colors: ['#8f5cff', '#a47bff'],
    drawBackground: (phase) =>
      applyTransform(
        { x: 100, y: 90, scale: 1 - getEnvelope(phase, 0.5, 0.95), angle: 30 * phase },
        drawBurst(12, 104, 72, '#ffdd40'),
      ),
    getPose: (phase) => {
      const alarm = 1 - getEnvelope(phase, 0.5, 0.95);
      const isAlarmed = alarm > 0.5;
      return {
        head: { scale: 1 + 0.07 * alarm, x: 1.2 * alarm * getSine(phase, 7) },
        eyes: isAlarmed ? drawWideEyes(1 + 0.12 * getPulse(phase, 5)) : undefined,
        eyebrows: 'raised',
        eyebrowLift: 6 * alarm,
        mouth: 'oh',
        mouthScale: 0.8 + 0.9 * alarm,
        hands: mirrorHand(
          { shape: 'open', x: 58, y: 176 - 36 * alarm, angle: 10, wristAngle: -24, isMirrored: true },
          100,
        ),
      };
    },
  },
  cry: {
    drawBackdrop: drawSpotlight,
    colors: ['#4a86f0', '#6a9ef7'],
    drawBackground: (phase) => drawDrift(phase * 2, { symbols: [RAINDROP], count: 16, direction: 'down' }),
    getPose: (phase) => {
      const sob = getBounce(phase, 4);
      return {
        body: { y: 4 - 3 * sob },
        head: { angle: 4 * getSine(phase), y: 2 * sob },
        eyes: 'asleep',
        eyebrows: 'worried',
        mouth: WAILING_MOUTH,
        mouthScale: 0.85 + 0.2 * sob,
        headOverlay: createGroup([drawTearStreams(phase), drawFlyingTears(phase + 0.1)]),
      };
    },
  },
  angry: {
    drawBackdrop: drawRings,
    colors: ['#e8362f', '#f5573f'],
    drawBackground: (phase) => {
      const steam = { symbol: drawPuff(), count: 2, scale: 1.6 };
      return createGroup([
        drawStream(phase * 2 + 0.2, { ...steam, start: [62, 84], end: [14, 40] }),
        drawStream(phase * 2 + 0.2, { ...steam, start: [142, 84], end: [188, 40] }),
      ]);
    },
    getPose: (phase) => ({
      head: { x: 1.6 * getSine(phase, 7), y: 3, scale: 1 + 0.05 * getPulse(phase, 2) },
      eyebrows: ANGRY_EYEBROWS,
      eyes: 'tapered',
      mouth: CLENCHED_MOUTH,
      cheeks: drawBlush(0.75),
      hands: mirrorHand(
        { shape: 'fist', x: 34, y: 146 + 4 * getSine(phase, 5), angle: -4, isMirrored: true },
        102,
      ),
    }),
  },
  sleep: {
    drawBackdrop: drawSpotlight,
    colors: ['#2c3585', '#5561c2'],
    drawBackground: (phase) => drawSparkles(phase, '#ffe680'),
    drawForeground: (phase) =>
      drawStream(phase + 0.2, {
        symbol: drawLetterZ(),
        count: 3,
        start: [56, 104],
        end: [20, 26],
        scale: 1.15,
        angle: -12,
      }),
    getPose: (phase) => {
      const breath = getPulse(phase);
      return {
        body: { x: 6, y: 4 - 3 * breath },
        head: { angle: 12 - 5 * breath, y: 3 },
        gaze: { y: 2 },
        eyes: 'asleep',
        mouth: 'oh',
        mouthScale: 0.7 + 0.55 * breath,
        cheeks: drawBlush(0.3),
      };
    },
  },
} satisfies Record<string, Move>;
