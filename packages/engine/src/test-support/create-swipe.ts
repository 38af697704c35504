import { LetterMap } from '../correction';
import type { LetterGeometry, Point, SwipePoint } from '../geometry';
import type { LanguagePack } from '../pack';

const POINTS_PER_KEY = 4;
const POINT_INTERVAL_MS = 20;

export type SwipeStyle = {
  /** The time that the finger rests on a letter, by the letter's index. */
  readonly pausesMs?: Readonly<Record<number, number>>;
  /** In key sizes, by the letter's index. */
  readonly offsets?: Readonly<Record<number, Point>>;
};

/** Straight lines at a constant speed through the keys of `letters`. Characters without a key are skipped. */
export function createSwipe(
  letters: string,
  pack: LanguagePack,
  geometry: LetterGeometry,
  { pausesMs = {}, offsets = {} }: SwipeStyle = {},
): SwipePoint[] {
  const { keyWidth, keyHeight } = geometry;
  const letterMap = new LetterMap(geometry, pack.spelling);
  const keys = [...letters].flatMap((letter) => letterMap.getInfo(letter).key ?? []);
  const points: SwipePoint[] = [];
  keys.forEach((key, index) => {
    const x = key.x + (offsets[index]?.x ?? 0) * keyWidth;
    const y = key.y + (offsets[index]?.y ?? 0) * keyHeight;
    const from = points[points.length - 1] ?? { x, y, timeMs: 0 };
    const stepCount = Math.ceil(
      POINTS_PER_KEY * Math.hypot((x - from.x) / keyWidth, (y - from.y) / keyHeight),
    );
    for (let step = 1; step < stepCount; step += 1) {
      points.push({
        x: from.x + ((x - from.x) * step) / stepCount,
        y: from.y + ((y - from.y) * step) / stepCount,
        timeMs: from.timeMs + step * POINT_INTERVAL_MS,
      });
    }
    const timeMs = from.timeMs + stepCount * POINT_INTERVAL_MS;
    points.push({ x, y, timeMs }, { x, y, timeMs: timeMs + (pausesMs[index] ?? 0) });
  });
  return points;
}
