import { blendColors } from '../color';
import {
  closeAtBottom,
  createList,
  drawGlow,
  fillCanvas,
  fillPath,
  fillVerticalGradient,
  getPolarPoint,
  getStaggeredGrid,
  jitterPoint,
  sampleWave,
  strokePath,
  traceCircle,
  traceCurve,
  type Canvas,
  type GradientStop,
  type Point,
} from './canvas';

function getEvenStops(colors: readonly string[]): GradientStop[] {
  return colors.map((color, index) => [index / (colors.length - 1), color]);
}

export function drawLinear(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const angle = canvas.getRandom(0.15, 0.85) * Math.PI;
  const center: Point = [width / 2, height / 2];
  const radius = (Math.abs(Math.cos(angle)) * width + Math.sin(angle) * height) / 2;
  const from = getPolarPoint(center, -radius, angle);
  const to = getPolarPoint(center, radius, angle);
  return [fillCanvas(canvas, canvas.addLinearGradient(from, to, getEvenStops(colors)))];
}

export function drawHalo(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const center: Point = [width * canvas.getRandom(0.2, 0.8), height * 1.1];
  const radius = Math.hypot(width * 0.55, height);
  return [fillCanvas(canvas, canvas.addRadialGradient(center, radius, getEvenStops([...colors].reverse())))];
}

export function drawMesh(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const [left, right] = canvas.getRandom(0, 1) < 0.5 ? [0, width] : [width, 0];
  const centers: Point[] = [
    [right, height],
    [right * 0.85 + left * 0.15, 0],
    [left * 0.85 + right * 0.15, height],
  ];
  return centers.map((center, index) =>
    drawGlow(canvas, jitterPoint(canvas, center, 30), width * canvas.getRandom(0.6, 0.8), colors[index + 1]),
  );
}

export function drawAurora(canvas: Canvas): string[] {
  const { height, colors } = canvas;
  const curtains = colors.slice(1).flatMap((color, index) => {
    const baseline = height * (0.3 + index * 0.27);
    const edge = sampleWave(canvas, baseline, canvas.getRandom(18, 30), canvas.getRandom(300, 460));
    const curve = traceCurve(edge);
    // Stacked translucent strokes stand in for a blur filter, which is too slow for the keyboard.
    return createList(14, (layer) => strokePath(curve, color, 112 - layer * 8, 0.05 + layer * 0.009));
  });
  return curtains;
}

export function drawBokeh(canvas: Canvas): string[] {
  const { colors } = canvas;
  const lights = getStaggeredGrid(canvas, 74, 58).map((point, index) => {
    const center = jitterPoint(canvas, point, 30);
    const radius = canvas.getRandom(10, 42);
    return fillPath(traceCircle(center, radius), colors[2 + (index % 2)], canvas.getRandom(0.2, 0.7));
  });
  return [fillVerticalGradient(canvas, [colors[0], colors[1]]), ...lights];
}

export function drawRibbons(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const slope = canvas.getRandom(0.2, 0.4) * (canvas.getRandom(0, 1) < 0.5 ? -1 : 1) * (360 / width);
  return createList(5, (index) => {
    const wave = sampleWave(canvas, height * (0.1 + index * 0.2), 20, canvas.getRandom(320, 440));
    const edge = wave.map(([x, y]): Point => [x, y + (x - width / 2) * slope]);
    const position = (index + 1) * 0.6;
    const lower = Math.min(2, Math.floor(position));
    const color = blendColors(colors[lower], colors[lower + 1], position - lower);
    const paint = canvas.addLinearGradient(
      [index % 2 === 0 ? 0 : width, 0],
      [index % 2 === 0 ? width : 0, 0],
      getEvenStops([color, blendColors(color, colors[0], 0.45)]),
    );
    return fillPath(closeAtBottom(canvas, traceCurve(edge)), paint);
  });
}
