import type { SKRSContext2D } from '@napi-rs/canvas';
import { colord } from 'colord';

import type { ParticleEffectName } from './particles';

export interface Palette {
  ground: string;
  pattern: string;
  outline: string;
}

const TURN = 2 * Math.PI;
const MINIMUM_HUE_DISTANCE = 45;

const BRIGHT_PALETTES: readonly Palette[] = [
  { ground: '#3d82f6', pattern: '#5c9aff', outline: '#12306b' },
  { ground: '#ff6b3d', pattern: '#ff8758', outline: '#6b1f0a' },
  { ground: '#ff5c93', pattern: '#ff7eab', outline: '#6e1037' },
  { ground: '#00b4d4', pattern: '#2cc7e2', outline: '#06424f' },
  { ground: '#1cbf83', pattern: '#43d29c', outline: '#094630' },
  { ground: '#7a4dfb', pattern: '#916bff', outline: '#2a1270' },
  { ground: '#c653ea', pattern: '#d477f2', outline: '#4d1261' },
  { ground: '#ffbe2e', pattern: '#ffd05c', outline: '#6b3d00' },
];

/** Effects that set a mood also set the colours. */
const MOOD_PALETTES: Partial<Record<ParticleEffectName, Palette>> = {
  sleep: { ground: '#232463', pattern: '#303280', outline: '#0e0e33' },
  rain: { ground: '#3b4f7d', pattern: '#485e91', outline: '#141e38' },
  snow: { ground: '#1b4f9e', pattern: '#2861b8', outline: '#0a2148' },
  flames: { ground: '#4a1440', pattern: '#651b52', outline: '#1e0519' },
  anger: { ground: '#3a2140', pattern: '#52294f', outline: '#170a1a' },
  hearts: { ground: '#ff93ba', pattern: '#ffaccb', outline: '#7a1140' },
};

/** Picks, by `seed`, a palette on which artwork of `artworkColor` stands out. */
export function choosePalette(effect: ParticleEffectName, artworkColor: string, seed: number): Palette {
  const candidates = BRIGHT_PALETTES.filter(({ ground }) => {
    const distance = Math.abs(colord(ground).hue() - colord(artworkColor).hue());
    return Math.min(distance, 360 - distance) >= MINIMUM_HUE_DISTANCE;
  });
  return MOOD_PALETTES[effect] ?? candidates[seed % candidates.length];
}

// Each pattern adds a path that moves by exactly one period as `progress` goes from 0 to 1.

function traceRays(context: SKRSContext2D, progress: number): void {
  const period = TURN / 12;
  for (let index = 0; index < 12; index += 1) {
    const angle = period * (index + progress);
    context.moveTo(0.5, 0.42);
    context.arc(0.5, 0.42, 1, angle, angle + period / 2);
  }
}

function traceRings(context: SKRSContext2D, progress: number): void {
  const period = 0.18;
  for (let index = 0; index < 6; index += 1) {
    const radius = period * (index + progress);
    context.moveTo(0.5 + radius, 0.4);
    context.arc(0.5, 0.4, radius, 0, TURN);
    context.arc(0.5, 0.4, Math.max(0, radius - period / 2), TURN, 0, true);
  }
}

function traceDots(context: SKRSContext2D, progress: number): void {
  const period = 0.125;
  for (let row = -2; row < 10; row += 1) {
    for (let column = -2 + (row & 1); column < 10; column += 2) {
      const x = period * (column + progress);
      const y = period * (row + progress);
      context.moveTo(x, y);
      context.arc(x, y, 0.045, 0, TURN);
    }
  }
}

function traceStripes(context: SKRSContext2D, progress: number): void {
  const period = 0.25;
  for (let index = -1; index < 7; index += 1) {
    const x = period * (index + progress);
    context.moveTo(x, 0);
    context.lineTo(x + period / 2, 0);
    context.lineTo(x + period / 2 - 0.5, 1);
    context.lineTo(x - 0.5, 1);
  }
}

const PATTERNS = [traceRays, traceRings, traceRays, traceDots, traceStripes];

/** Fills a context whose unit is the image size with the pattern that `seed` picks. */
export function drawBackdrop(context: SKRSContext2D, palette: Palette, seed: number, progress: number): void {
  context.fillStyle = palette.ground;
  context.fillRect(0, 0, 1, 1);
  context.fillStyle = palette.pattern;
  context.beginPath();
  PATTERNS[(seed >>> 8) % PATTERNS.length](context, progress);
  context.fill();
}
