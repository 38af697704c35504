import type { Point } from '../geometry';

export function subtractVectors(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function getCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getDistance(from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** The unit vector from `from` to `to`, or the zero vector if they coincide. */
export function getDirection(from: Point, to: Point): Point {
  const distance = getDistance(from, to) || 1;
  return { x: (to.x - from.x) / distance, y: (to.y - from.y) / distance };
}
