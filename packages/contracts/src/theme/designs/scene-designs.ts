import { blendColors, isDarkColor, WHITE } from '../color';
import {
  closeAtBottom,
  createList,
  drawGlow,
  fillPath,
  fillVerticalGradient,
  getStaggeredGrid,
  jitterPoint,
  sampleWave,
  strokePath,
  traceCircle,
  traceCurve,
  tracePolygon,
  tracePolyline,
  traceRectangle,
  type Canvas,
  type Point,
} from './canvas';

// In a scene the four colours are the upper sky, the horizon, the foreground and the light source.

/** Stars are at most 2 points wide, so they are not counted as a backdrop colour. */
export function drawStars(canvas: Canvas, bottom: number): string[] {
  if (!isDarkColor(canvas.colors[0])) return [];
  return [0.3, 0.7].map((opacity) => {
    const stars = createList((canvas.width * bottom) / 1900, () =>
      traceCircle(
        [canvas.getRandom(0, canvas.width), canvas.getRandom(0, bottom)],
        canvas.getRandom(0.4, 0.9),
      ),
    );
    return fillPath(stars.join(''), WHITE, opacity);
  });
}

function drawSky(
  canvas: Canvas,
  horizon: number,
  sunRadius: number,
  sunX = canvas.getRandom(0.2, 0.8),
): string[] {
  const { width, colors } = canvas;
  const sun: Point = [width * sunX, horizon - sunRadius * 1.1];
  return [
    fillVerticalGradient(canvas, [colors[0], colors[1]], horizon),
    ...drawStars(canvas, horizon * 0.7),
    drawGlow(canvas, sun, sunRadius * 3.4, colors[3], 0.5),
    fillPath(traceCircle(sun, sunRadius), colors[3]),
  ];
}

/** Distant layers fade into the horizon colour; `depth` is 1 for the foreground. */
function getLayerColor({ colors }: Canvas, depth: number): string {
  return blendColors(colors[1], colors[2], depth);
}

/** Fills the area below `path`, with haze towards the valley. */
function drawLandLayer(canvas: Canvas, path: string, top: number, depth: number): string {
  const paint = canvas.addLinearGradient(
    [0, top],
    [0, top + 90],
    [
      [0, getLayerColor(canvas, depth)],
      [1, getLayerColor(canvas, depth === 1 ? 1 : depth * 0.6)],
    ],
  );
  return fillPath(closeAtBottom(canvas, path), paint);
}

function tracePine([x, y]: Point, height: number): string {
  const tiers = createList(4, (tier) => {
    const top = y - height * (1 - tier * 0.2);
    const halfWidth = height * (0.11 + tier * 0.05);
    return tracePolygon([
      [x, top],
      [x + halfWidth, top + height * 0.36],
      [x - halfWidth, top + height * 0.36],
    ]);
  });
  return tiers.join('');
}

export function drawMountains(canvas: Canvas): string[] {
  const ranges = createList(4, (layer) => {
    const baseline = canvas.height * (0.44 + layer * 0.15);
    const ridge = sampleWave(canvas, baseline, 22 - layer * 3, canvas.getRandom(130, 190)).map(
      ([x, y]): Point => [x, y + canvas.getRandom(-7, 7)],
    );
    return drawLandLayer(canvas, tracePolyline(ridge), baseline - 25, (layer + 1.4) / 4.4);
  });
  return [...drawSky(canvas, canvas.height * 0.42, 30), ...ranges];
}

export function drawDunes(canvas: Canvas): string[] {
  const dunes = createList(4, (layer) => {
    const baseline = canvas.height * (0.46 + layer * 0.14);
    const crest = traceCurve(sampleWave(canvas, baseline, 15, canvas.getRandom(300, 440)));
    return drawLandLayer(canvas, crest, baseline - 20, (layer + 1.4) / 4.4);
  });
  return [...drawSky(canvas, canvas.height * 0.52, 42), ...dunes];
}

export function drawOcean(canvas: Canvas): string[] {
  const swells = createList(6, (layer) => {
    const baseline = canvas.height * (0.42 + layer * 0.1);
    const crest = traceCurve(sampleWave(canvas, baseline, 2 + layer * 1.3, 60 + layer * 18));
    return [
      drawLandLayer(canvas, crest, baseline, (layer + 3) / 8),
      strokePath(crest, canvas.colors[3], 1.2, 0.55),
    ];
  });
  return [...drawSky(canvas, canvas.height * 0.52, 38), ...swells.flat()];
}

export function drawForest(canvas: Canvas): string[] {
  const ridges = createList(3, (layer) => {
    const ground = sampleWave(canvas, canvas.height * (0.56 + layer * 0.2), 9, 130 + layer * 60);
    const pines = ground.map(([x, y]) =>
      tracePine([x + canvas.getRandom(-5, 5), y + 8], canvas.getRandom(34, 58) * (1 + layer * 0.4)),
    );
    const color = getLayerColor(canvas, (layer + 1.2) / 3.2);
    return [fillPath(pines.join(''), color), fillPath(closeAtBottom(canvas, traceCurve(ground)), color)];
  });
  return [...drawSky(canvas, canvas.height * 0.42, 28), ...ridges.flat()];
}

export function drawSkyline(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const blocks = createList(3, (layer) => {
    const buildingWidth = 20 + layer * 7;
    const roofs = createList(width / buildingWidth + 1, (index): Point => [
      index * buildingWidth - layer * 9,
      height * (0.42 + layer * 0.17) + canvas.getRandom(-38, 26),
    ]);
    const buildings = roofs.map((roof) => traceRectangle(roof, buildingWidth - 2, height));
    const windows = roofs.flatMap(([x, y]) =>
      createList(layer * 12, (index) =>
        traceRectangle([x + 5 + (index % 3) * 7, y + 7 + Math.floor(index / 3) * 10], 3, 4.5),
      ),
    );
    const litWindows = windows.filter(() => canvas.getRandom(0, 1) < 0.5);
    return [
      fillPath(buildings.join(''), getLayerColor(canvas, (layer + 1.2) / 3.2)),
      ...(litWindows.length > 0 ? [fillPath(litWindows.join(''), colors[3], 0.55)] : []),
    ];
  });
  return [...drawSky(canvas, height * 0.42, 28), ...blocks.flat()];
}

export function drawGalaxy(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const isRising = canvas.getRandom(0, 1) < 0.5;
  const nebulae = createList(5, (index) => {
    const center: Point = [(width * index) / 4, (height * (isRising ? 4 - index : index)) / 4];
    const color = colors[index % 2 === 0 ? 1 : 3];
    return drawGlow(
      canvas,
      jitterPoint(canvas, center, 30),
      width * canvas.getRandom(0.25, 0.42),
      color,
      0.9,
    );
  });
  return [
    fillVerticalGradient(canvas, [colors[0], colors[2]]),
    ...nebulae,
    ...drawStars(canvas, height),
    ...drawStars(canvas, height),
  ];
}

export function drawSynthwave(canvas: Canvas): string[] {
  const { width, height, colors } = canvas;
  const horizon = height * canvas.getRandom(0.5, 0.56);
  const sunRadius = 64;
  const sky = canvas.addLinearGradient(
    [0, 0],
    [0, horizon],
    [
      [0, colors[0]],
      [1, colors[1]],
    ],
  );
  const sun: Point = [width / 2, horizon - 36];
  const slits = createList(5, (index) =>
    traceRectangle([sun[0] - sunRadius, horizon - 52 + index * 11], sunRadius * 2, 1.5 + index),
  );
  const rows = createList(8, (index) => {
    const y = horizon + (height - horizon) * (index / 7) ** 2;
    return tracePolyline([
      [0, y],
      [width, y],
    ]);
  });
  const rays = createList(31, (index) =>
    tracePolyline([
      [width / 2 + ((index - 15) * width) / 28, horizon],
      [width / 2 + ((index - 15) * width) / 6, height],
    ]),
  );
  return [
    fillPath(traceRectangle([0, 0], width, horizon), sky),
    ...drawStars(canvas, horizon * 0.7),
    fillPath(traceCircle(sun, sunRadius), colors[3]),
    fillPath(slits.join(''), sky),
    fillPath(traceRectangle([0, horizon], width, height), colors[2]),
    strokePath([...rows, ...rays].join(''), colors[3], 1, 0.6),
  ];
}

export function drawClouds(canvas: Canvas): string[] {
  const { height, colors } = canvas;
  const banks = createList(3, (layer) => {
    const baseline = height * (0.52 + layer * 0.21);
    const line = sampleWave(canvas, baseline, 14, 260);
    const puffs = line.map((point) => traceCircle(jitterPoint(canvas, point, 5), canvas.getRandom(20, 34)));
    const color = blendColors(colors[1], layer === 1 ? colors[2] : colors[3], 0.6 + layer * 0.2);
    return [fillPath(puffs.join(''), color), fillPath(closeAtBottom(canvas, traceCurve(line)), color)];
  });
  const wisps = getStaggeredGrid({ ...canvas, height: 0 }, 150, 44).map((point) => {
    const [x, y] = jitterPoint(canvas, [point[0], point[1] + 22], 12);
    return (
      tracePolyline([
        [x, y],
        [x + 38, y],
      ]) +
      tracePolyline([
        [x + 14, y + 7],
        [x + 58, y + 7],
      ])
    );
  });
  return [
    fillVerticalGradient(canvas, [colors[0], colors[1]], height * 0.55),
    ...drawStars(canvas, height * 0.45),
    strokePath(wisps.join(''), colors[3], 9, 0.55),
    ...banks.flat(),
  ];
}
