import type { TouchPoint } from '../touch/touch-types';

export const TRAIL_DURATION_MS = 420;
const STROKE_COUNT = 9;
const TAIL_WIDTH = 1.5;
const HEAD_WIDTH = 8;

export type TrailStroke = { readonly path: string; readonly width: number };

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Each sample is the control point of a curve between the midpoints of its two segments. */
function createCurves(points: readonly TouchPoint[]): { start: string; curve: string }[] {
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const end = formatPoint((point.x + next.x) / 2, (point.y + next.y) / 2);
    return {
      start: formatPoint((previous.x + point.x) / 2, (previous.y + point.y) / 2),
      curve: `Q${formatPoint(point.x, point.y)} ${end}`,
    };
  });
}

/**
 * Translucent strokes that all end at the finger. Each covers a more recent part of the path than the one below
 * it and is wider, so together they taper and fade towards the tail.
 */
export function createTrailStrokes(path: readonly TouchPoint[], nowMs: number): TrailStroke[] {
  const points = path.filter(({ timeMs }) => nowMs - timeMs < TRAIL_DURATION_MS);
  const curves = createCurves(points);
  return Array.from({ length: STROKE_COUNT }, (_, strokeIndex) => {
    const maximumAgeMs = TRAIL_DURATION_MS * (1 - strokeIndex / (STROKE_COUNT + 1));
    const startIndex = points.findIndex(({ timeMs }) => nowMs - timeMs < maximumAgeMs);
    if (startIndex < 0) return [];
    const strokeCurves = curves.slice(startIndex).map(({ curve }) => curve);
    return {
      path: `M${curves[startIndex].start}${strokeCurves.join('')}`,
      width: TAIL_WIDTH + ((HEAD_WIDTH - TAIL_WIDTH) * strokeIndex) / (STROKE_COUNT - 1),
    };
  }).flat();
}
