import { blendColors } from '../color';
import {
  createList,
  fillAlternately,
  fillCanvas,
  fillPath,
  formatPoint,
  getPolarPoint,
  getStaggeredGrid,
  jitterPoint,
  strokePath,
  traceCircle,
  traceCurve,
  tracePolygon,
  traceRectangle,
  type Canvas,
  type Point,
} from './canvas';

const FULL_TURN = 2 * Math.PI;

/** Returns a diagonal gradient through the design's three colours. */
function addDiagonalPaint(canvas: Canvas): string {
  const { width, height, colors } = canvas;
  return canvas.addLinearGradient(
    [0, 0],
    [width, height],
    colors.slice(1).map((color, index) => [index / 2, color]),
  );
}

function tracePetals(center: Point, radius: number, rotation: number): string {
  const petals = createList(5, (index) => getPolarPoint(center, radius, rotation + (index * FULL_TURN) / 5));
  return petals.map((petal) => traceCircle(petal, radius * 0.68)).join('');
}

function traceHeart(center: Point, size: number, rotation: number): string {
  const locate = (x: number, y: number) =>
    formatPoint(getPolarPoint(center, Math.hypot(x, y) * size, Math.atan2(y, x) + rotation));
  return `M${locate(0, 1)}C${locate(-1.9, -0.3)} ${locate(-0.7, -1.5)} ${locate(0, -0.5)}C${locate(0.7, -1.5)} ${locate(1.9, -0.3)} ${locate(0, 1)}z`;
}

export function drawStripes(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const stripeWidth = canvas.getRandom(13, 24);
  const slant = height * (canvas.getRandom(0, 1) < 0.5 ? -0.8 : 0.8);
  const stripes = createList((width + 2 * height) / (stripeWidth * 2), (index) => {
    const left = index * stripeWidth * 2 - height;
    return tracePolygon([
      [left, 0],
      [left + stripeWidth, 0],
      [left + stripeWidth + slant, height],
      [left + slant, height],
    ]);
  });
  return fillAlternately(stripes, colors.slice(1));
}

export function drawDots(canvas: Canvas): string[] {
  const spacing = canvas.getRandom(20, 30);
  const dots = getStaggeredGrid(canvas, spacing, spacing / 2).map((point) =>
    traceCircle(point, spacing * (0.07 + (0.25 * point[1]) / canvas.height)),
  );
  return [fillPath(dots.join(''), addDiagonalPaint(canvas))];
}

export function drawGingham(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const band = canvas.getRandom(13, 22);
  const columns = createList(width / band / 2, (index) =>
    traceRectangle([index * band * 2, 0], band, height),
  );
  const rows = createList(height / band / 2, (index) => traceRectangle([0, index * band * 2], width, band));
  return [fillPath(columns.join(''), colors[1], 0.6), fillPath(rows.join(''), colors[2], 0.5)];
}

export function drawScallops(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const radius = canvas.getRandom(26, 38);
  const paint = addDiagonalPaint(canvas);
  return createList((height * 2) / radius + 3, (row) => {
    const centers = createList(width / radius / 2 + 2, (column): Point => [
      (column * 2 - (row % 2)) * radius,
      (row * radius) / 2,
    ]);
    const traceRings = (scale: number) =>
      centers.map((center) => traceCircle(center, radius * scale)).join('');
    return [
      fillPath(traceRings(1), colors[0]),
      strokePath([0.95, 0.7, 0.45, 0.2].map(traceRings).join(''), paint, radius * 0.08),
    ];
  }).flat();
}

export function drawHoneycomb(canvas: Canvas): string[] {
  const radius = canvas.getRandom(17, 26);
  const paint = addDiagonalPaint(canvas);
  const cells = getStaggeredGrid(canvas, radius * Math.sqrt(3), radius * 1.5).map((center) => ({
    level: Math.floor(canvas.getRandom(0, 4)),
    path: tracePolygon(
      createList(6, (side) => getPolarPoint(center, radius - 1.5, ((side + 0.5) * Math.PI) / 3)),
    ),
  }));
  return [0.2, 0.4, 0.65, 1].map((opacity, level) => {
    const paths = cells.filter((cell) => cell.level === level).map((cell) => cell.path);
    return fillPath(paths.join(''), paint, opacity);
  });
}

export function drawTerrazzo(canvas: Canvas): string[] {
  const chips = getStaggeredGrid(canvas, 31, 25).map((point) => {
    const center = jitterPoint(canvas, point, 8);
    const size = canvas.getRandom(3, 13);
    return tracePolygon(
      createList(5, (corner) =>
        getPolarPoint(
          center,
          size * canvas.getRandom(0.7, 1.2),
          ((corner + canvas.getRandom(0, 0.7)) * FULL_TURN) / 5,
        ),
      ),
    );
  });
  return fillAlternately(chips, canvas.colors.slice(1));
}

export function drawContours(canvas: Canvas): string[] {
  const { width, height } = canvas;
  const center: Point = [width * canvas.getRandom(0.2, 0.8), height * canvas.getRandom(0.3, 0.7)];
  const phases = createList(3, () => canvas.getRandom(0, FULL_TURN));
  const rings = createList(width / 11, (ring) =>
    traceCurve(
      createList(38, (index) => {
        const angle = (index * FULL_TURN) / 36;
        const ripple = phases.reduce(
          (sum, phase, order) => sum + Math.sin(angle * (order + 2) + phase + ring * 0.11 * order),
          0,
        );
        return getPolarPoint(center, (ring + 0.7) * 12 * (1 + ripple * 0.09), angle);
      }),
    ),
  );
  return [strokePath(rings.join(''), addDiagonalPaint(canvas), 2)];
}

export function drawFacets(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const size = canvas.getRandom(52, 70);
  const vertices = createList(height / size + 3, (row) =>
    createList(width / size + 3, (column) =>
      jitterPoint(canvas, [(column - 0.5) * size, (row - 0.5) * size], size * 0.3),
    ),
  );
  const triangles = vertices.slice(1).flatMap((row, rowIndex) =>
    row.slice(1).flatMap((corner, column) => [
      [vertices[rowIndex][column], vertices[rowIndex][column + 1], corner],
      [vertices[rowIndex][column], row[column], corner],
    ]),
  );
  const shade = blendColors(colors[0], colors[1], 0.1);
  return [
    fillCanvas(canvas, addDiagonalPaint(canvas)),
    ...triangles.map((triangle) => fillPath(tracePolygon(triangle), shade, canvas.getRandom(0, 0.7))),
  ];
}

export function drawHearts(canvas: Canvas): string[] {
  const hearts = getStaggeredGrid(canvas, 44, 31).map((point) =>
    traceHeart(jitterPoint(canvas, point, 5), canvas.getRandom(8, 14), canvas.getRandom(-0.5, 0.5)),
  );
  return fillAlternately(hearts, canvas.colors.slice(1));
}

export function drawBlossoms(canvas: Canvas): string[] {
  const flowers = getStaggeredGrid(canvas, 58, 44).map((point) => ({
    center: jitterPoint(canvas, point, 8),
    radius: canvas.getRandom(7, 14),
    rotation: canvas.getRandom(0, FULL_TURN),
  }));
  const petals = flowers.map(({ center, radius, rotation }) => tracePetals(center, radius, rotation));
  const discs = flowers.map(({ center, radius }) => traceCircle(center, radius * 0.5));
  return [...fillAlternately(petals, canvas.colors.slice(1)), fillPath(discs.join(''), canvas.colors[0])];
}

export function drawArches(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const band = canvas.getRandom(18, 26);
  const [first, second] = canvas.getRandom(0, 1) < 0.5 ? [0.08, 0.95] : [0.92, 0.05];
  const centers: Point[] = [
    [width * second, 0],
    [width * first, height],
  ];
  return centers.flatMap((center) =>
    createList(8, (ring) => fillPath(traceCircle(center, band * (9 - ring)), colors[(ring + 1) % 4])),
  );
}
