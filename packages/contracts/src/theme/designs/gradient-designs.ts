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
import { drawStars } from './scene-designs';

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
    const edge = sampleWave(canvas, height * (0.36 + index * 0.25), 24, canvas.getRandom(280, 420));
    // Stacked translucent strokes stand in for a blur filter. They share a lower edge and fade upwards.
    return createList(16, (layer) => {
      const strokeWidth = 8 + layer * 7;
      const curve = traceCurve(edge.map(([x, y]): Point => [x, y - strokeWidth * 0.36]));
      return strokePath(curve, color, strokeWidth, 0.17 - layer * 0.0095);
    });
  });
  return [...curtains, ...drawStars(canvas, height)];
}

export function drawBokeh(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const lights = getStaggeredGrid(canvas, 64, 50).map((point) => {
    const center = jitterPoint(canvas, point, 26);
    const color = blendColors(colors[2], colors[3], Math.max(0, Math.min(1, center[1] / height)));
    return fillPath(traceCircle(center, canvas.getRandom(8, 36)), color, canvas.getRandom(0.3, 0.8));
  });
  return [
    fillVerticalGradient(canvas, [colors[0], colors[1]]),
    drawGlow(canvas, [width / 2, height], width * 0.7, colors[2], 0.7),
    ...lights,
  ];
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
