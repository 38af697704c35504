/** The drawing context that every design receives. */
export type Canvas = {
  readonly width: number;
  readonly height: number;
  /** The background colour followed by the design's three colours. */
  readonly colors: readonly [string, string, string, string];
  /** Returns the next seeded number from `minimum` up to `maximum`. */
  getRandom(minimum: number, maximum: number): number;
  /** Defines a gradient in canvas coordinates and returns its paint reference. */
  addLinearGradient(from: Point, to: Point, stops: readonly GradientStop[]): string;
  addRadialGradient(center: Point, radius: number, stops: readonly GradientStop[]): string;
};

export type Point = readonly [x: number, y: number];
export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Returns SVG elements, back to front. */
export type DrawDesign = (canvas: Canvas) => string[];

/** Returns a Mulberry32 generator of numbers from 0 up to 1. It gives the same sequence on every runtime. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function formatPoint([x, y]: Point): string {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function createList<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: Math.ceil(length) }, (_, index) => createItem(index));
}

export function fillPath(path: string, paint: string, opacity = 1): string {
  return `<path d="${path}" fill="${paint}" fill-opacity="${formatNumber(opacity)}"/>`;
}

export function strokePath(path: string, paint: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${formatNumber(width)}" stroke-opacity="${formatNumber(opacity)}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillCanvas({ width, height }: Canvas, paint: string): string {
  return fillPath(traceRectangle([0, 0], width, height), paint);
}

/** Fills the canvas with evenly spaced `colors`, from top to bottom. */
export function fillVerticalGradient(
  canvas: Canvas,
  colors: readonly string[],
  bottom = canvas.height,
): string {
  const stops = colors.map((color, index): GradientStop => [index / (colors.length - 1), color]);
  return fillCanvas(canvas, canvas.addLinearGradient([0, 0], [0, bottom], stops));
}

/** Draws a spot of light that fades to nothing at `radius`, along an eased curve. */
export function drawGlow(canvas: Canvas, center: Point, radius: number, color: string, opacity = 1): string {
  const falloff = [1, 0.87, 0.6, 0.3, 0.08, 0];
  const stops = falloff.map((level, index): GradientStop => [index / 5, color, level * opacity]);
  return fillCanvas(canvas, canvas.addRadialGradient(center, radius, stops));
}

export function traceRectangle(corner: Point, width: number, height: number): string {
  return `M${formatPoint(corner)}h${formatNumber(width)}v${formatNumber(height)}h${formatNumber(-width)}z`;
}

export function traceCircle([x, y]: Point, radius: number): string {
  const arc = `A${formatPoint([radius, radius])} 0 1 1 `;
  const start = formatPoint([x - radius, y]);
  return `M${start}${arc}${formatPoint([x + radius, y])}${arc}${start}z`;
}

export function tracePolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: readonly Point[]): string {
  return `${tracePolyline(points)}z`;
}

/** Traces a smooth curve that uses the inner `points` as quadratic control points. */
export function traceCurve(points: readonly Point[]): string {
  const segments = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${formatPoint([x, y])} ${formatPoint([(x + nextX) / 2, (y + nextY) / 2])}`;
  });
  return `M${formatPoint(points[0])}${segments.join('')}L${formatPoint(points[points.length - 1])}`;
}

/** Closes a left-to-right `path` along the bottom edge of the canvas. */
export function closeAtBottom({ width, height }: Canvas, path: string): string {
  return `${path}L${formatPoint([width + 40, height + 1])}L${formatPoint([-40, height + 1])}z`;
}

export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Returns points that cover the canvas and a margin, with every second row shifted by half a cell. */
export function getStaggeredGrid({ width, height }: Canvas, cellWidth: number, cellHeight: number): Point[] {
  return createList(height / cellHeight + 2, (row) =>
    createList(width / cellWidth + 2, (column): Point => [
      (column - (row % 2) / 2) * cellWidth,
      row * cellHeight,
    ]),
  ).flat();
}

export function jitterPoint(canvas: Canvas, [x, y]: Point, distance: number): Point {
  return [x + canvas.getRandom(-distance, distance), y + canvas.getRandom(-distance, distance)];
}

/** Samples a sum of two sine waves with seeded phases across the canvas. */
export function sampleWave(canvas: Canvas, baseline: number, amplitude: number, wavelength: number): Point[] {
  const phase = canvas.getRandom(0, 2 * Math.PI);
  const overtonePhase = canvas.getRandom(0, 2 * Math.PI);
  const step = wavelength / 8;
  return createList(canvas.width / step + 3, (index): Point => {
    const angle = (index / 8) * 2 * Math.PI;
    const offset = Math.sin(angle + phase) + 0.35 * Math.sin(angle * 1.7 + overtonePhase);
    return [(index - 1) * step, baseline + amplitude * offset];
  });
}

/** Deals `paths` out to `paints` in turn, as one element per paint. */
export function fillAlternately(paths: readonly string[], paints: readonly string[]): string[] {
  return paints.map((paint, paintIndex) =>
    fillPath(paths.filter((_, index) => index % paints.length === paintIndex).join(''), paint),
  );
}
