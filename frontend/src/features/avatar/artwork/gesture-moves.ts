import { drawRays, drawRings, drawSpotlight } from '../../../animation/scene/backdrops';
import { getBounce, getEnvelope, getPulse, getSine } from '../../../animation/scene/motion';
import { drawConfetti, drawDrift, drawSparkles, drawStream } from '../../../animation/scene/particles';
import { applyTransform, createLine } from '../../../animation/scene/scene';
import { drawDrop, drawMusicNote, drawQuestionMark } from '../../../animation/scene/symbols';
import { drawBlush, PARTY_HAT } from './face-effects';
import { mirrorHand } from './hands';
import { getBlinkingEyes, type Move } from './move';

const CLAP_LINES = createLine('M-20-8-30-16M20-8 30-16M-24 6-36 5M24 6 36 5', '#ffffff', 3.5);

export const GESTURE_MOVES = {
  wave: {
    drawBackdrop: drawRays,
    colors: ['#ffc233', '#ffd35c'],
    getPose: (phase) => ({
      body: { x: 14, angle: 1.5 * getSine(phase) },
      head: { angle: 5 + 4 * getSine(phase) },
      eyes: getBlinkingEyes(phase),
      eyebrowLift: 2,
      mouth: 'laugh',
      mouthScale: 1.1,
      hands: [
        {
          shape: 'open',
          x: 26 + 5 * getSine(phase, 3),
          y: 122,
          angle: -6 + 5 * getSine(phase, 3),
          wristAngle: 22 * getSine(phase - 0.02, 3),
          isMirrored: true,
        },
      ],
    }),
  },
  thumbsUp: {
    drawBackdrop: drawRays,
    colors: ['#1fc48a', '#45d6a2'],
    drawBackground: drawSparkles,
    getPose: (phase) => ({
      body: { x: 8 },
      head: { y: 3 * getPulse(phase, 2), angle: 4 },
      gaze: { y: 2.5 * getPulse(phase, 2) },
      eyes: phase > 0.4 && phase < 0.75 ? undefined : 'wink',
      mouth: 'grin',
      mouthScale: 1.15,
      hands: [
        {
          shape: 'thumbsUp',
          x: 30,
          y: 128 + 12 * getPulse(phase, 2),
          angle: 6,
          wristAngle: -12 + 14 * getPulse(phase, 2),
        },
      ],
    }),
  },
  party: {
    drawBackdrop: drawRays,
    colors: ['#7d4dff', '#9269ff'],
    drawBackground: drawConfetti,
    getPose: (phase) => {
      const height = getBounce(phase + 0.25, 2);
      return {
        body: { y: 10 - 11 * height },
        head: { angle: -4 + 5 * getSine(phase) },
        eyes: 'happy',
        mouth: 'laugh',
        mouthScale: 1 + 0.3 * height,
        hat: PARTY_HAT,
        hands: mirrorHand(
          { shape: 'fist', x: 32 - 6 * height, y: 126 - 28 * height, angle: -12, isMirrored: true },
          103,
        ),
      };
    },
  },
  clap: {
    drawBackdrop: drawRays,
    colors: ['#ff7a45', '#ff9263'],
    drawBackground: (phase) => drawSparkles(phase, '#fff0a8'),
    drawForeground: (phase) =>
      applyTransform({ x: 152, y: 122, scale: getPulse(phase, 4) < 0.2 ? 1.15 : 0 }, CLAP_LINES),
    getPose: (phase) => {
      const gap = getPulse(phase, 4);
      return {
        body: { x: -22, y: 1.5 * gap },
        head: { angle: -5 + 3 * getSine(phase) },
        eyes: phase < 0.5 ? 'happy' : undefined,
        mouth: 'cheer',
        mouthScale: 1.15,
        hands: mirrorHand(
          { shape: 'flat', x: 162 - 7 * gap, y: 144, angle: 24, wristAngle: -12 - 26 * gap },
          175,
        ),
      };
    },
  },
  thanks: {
    drawBackdrop: drawRings,
    colors: ['#22bfd6', '#4bcfe2'],
    drawBackground: drawSparkles,
    getPose: (phase) => {
      const bow = getPulse(phase);
      return {
        body: { x: 16, y: -4 + 4 * bow },
        head: { y: -2 + 5 * bow, angle: -4 * bow },
        gaze: { y: 3.5 * bow },
        eyes: bow > 0.4 ? 'asleep' : 'happy',
        mouth: 'beam',
        cheeks: drawBlush(),
        hands: mirrorHand({ shape: 'flat', x: 20, y: 148 - 6 * bow, angle: 20, wristAngle: -13 }, 32),
      };
    },
  },
  dance: {
    drawBackdrop: drawRings,
    colors: ['#d63fd0', '#e462de'],
    drawBackground: (phase) =>
      drawDrift(phase, { symbols: [drawMusicNote(), drawMusicNote('#ffe680')], count: 9, direction: 'up' }),
    getPose: (phase) => {
      const sway = getSine(phase + 0.125, 2);
      return {
        body: { angle: 4 * sway, y: 2 + 4 * getPulse(phase, 4) },
        head: { angle: -9 * sway, x: 2 * sway },
        eyes: 'happy',
        mouth: 'cheer',
        hands: [
          { shape: 'peace', x: 30, y: 130 - 14 * sway, angle: -8, wristAngle: -10 * sway, isMirrored: true },
          { shape: 'peace', x: 172, y: 130 + 14 * sway, angle: 8, wristAngle: -10 * sway },
        ],
      };
    },
  },
  refuse: {
    drawBackdrop: drawRays,
    colors: ['#ff6161', '#ff7f7a'],
    getPose: (phase) => ({
      body: { x: 10 },
      head: { x: 3 * getSine(phase, 2), angle: 4 * getSine(phase, 2) },
      gaze: { x: 1 + 4 * getSine(phase, 2) },
      eyes: 'asleep',
      eyebrows: 'raised',
      mouth: 'frown',
      hands: [
        { shape: 'point', x: 26, y: 132, angle: 0, wristAngle: -22 * getSine(phase, 2), isMirrored: true },
      ],
    }),
  },
  shrug: {
    drawBackdrop: drawSpotlight,
    colors: ['#7c8cf8', '#9aa7ff'],
    getPose: (phase) => {
      const lift = 1 - getEnvelope(phase, 0.35, 0.9);
      return {
        body: { y: 3 - 8 * lift },
        head: { y: 8 * lift, angle: 9 * lift },
        eyes: lift > 0.5 ? 'aside' : undefined,
        eyebrows: 'worried',
        eyebrowLift: 3 * lift,
        mouth: lift > 0.5 ? 'aside' : 'flat',
        hands: mirrorHand(
          {
            shape: 'open',
            x: 46,
            y: 152 - 14 * lift,
            angle: -12,
            wristAngle: -20 - 38 * lift,
            isMirrored: true,
          },
          102,
        ),
      };
    },
  },
  think: {
    drawBackdrop: drawSpotlight,
    colors: ['#16b3a5', '#3fcabd'],
    drawBackground: (phase) =>
      drawStream(phase + 0.25, {
        symbol: drawQuestionMark(),
        count: 2,
        start: [42, 84],
        end: [22, 20],
        scale: 1.3,
        angle: -12,
      }),
    getPose: (phase) => ({
      head: { angle: 6 + 3 * getSine(phase) },
      gaze: { y: -1.5 },
      eyes: phase < 0.6 ? 'upward' : 'aside',
      eyebrows: 'lifted',
      eyebrowLift: 2 * getPulse(phase),
      mouth: 'aside',
      hands: [
        {
          shape: 'point',
          x: 46,
          y: 152,
          angle: 32,
          wristAngle: 14 + 7 * getSine(phase, 3),
          isMirrored: true,
        },
      ],
    }),
  },
  facepalm: {
    drawBackdrop: drawRings,
    colors: ['#8a9bbd', '#9dadcc'],
    getPose: (phase) => {
      const drop = getEnvelope(phase, 0.55, 1);
      return {
        head: { angle: (1 - drop) * (-7 + 3 * getSine(phase, 4)), y: 4 * (1 - drop) },
        eyes: drop > 0.5 ? 'upward' : 'asleep',
        eyebrows: 'worried',
        mouth: drop > 0.5 ? 'flat' : 'frown',
        headOverlay: drawStream(phase + 0.5, {
          symbol: drawDrop(),
          count: 1,
          start: [144, 52],
          end: [150, 84],
        }),
        hands: [
          { shape: 'open', x: 62 - 32 * drop, y: 110 + 34 * drop, angle: 26 - 22 * drop, wristAngle: 6 },
        ],
      };
    },
  },
} satisfies Record<string, Move>;
