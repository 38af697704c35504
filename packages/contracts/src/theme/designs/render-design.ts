import type { DesignKind, ThemeDesign } from '../theme-schema';
import {
  createSeededRandom,
  fillCanvas,
  formatNumber,
  type Canvas,
  type DrawDesign,
  type GradientStop,
} from './canvas';
import * as gradients from './gradient-designs';
import * as patterns from './pattern-designs';
import * as scenes from './scene-designs';

export { createSeededRandom };

/** Designs are drawn at this height and the target's aspect ratio, then scaled. */
const CANVAS_HEIGHT = 240;

const DESIGNS: Record<DesignKind, DrawDesign> = {
  linear: gradients.drawLinear,
  halo: gradients.drawHalo,
  mesh: gradients.drawMesh,
  aurora: gradients.drawAurora,
  bokeh: gradients.drawBokeh,
  ribbons: gradients.drawRibbons,
  stripes: patterns.drawStripes,
  dots: patterns.drawDots,
  gingham: patterns.drawGingham,
  scallops: patterns.drawScallops,
  honeycomb: patterns.drawHoneycomb,
  terrazzo: patterns.drawTerrazzo,
  contours: patterns.drawContours,
  facets: patterns.drawFacets,
  hearts: patterns.drawHearts,
  blossoms: patterns.drawBlossoms,
  arches: patterns.drawArches,
  mountains: scenes.drawMountains,
  dunes: scenes.drawDunes,
  ocean: scenes.drawOcean,
  forest: scenes.drawForest,
  skyline: scenes.drawSkyline,
  galaxy: scenes.drawGalaxy,
  synthwave: scenes.drawSynthwave,
  clouds: scenes.drawClouds,
};

export type DesignRenderOptions = {
  backgroundColor: string;
  design: ThemeDesign;
  width: number;
  height: number;
  /** Makes gradient ids unique where several designs share one document. */
  idPrefix?: string;
};

function formatAttributes(attributes: Record<string, number>): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${formatNumber(value)}"`)
    .join(' ');
}

function formatStop([offset, color, opacity = 1]: GradientStop): string {
  return `<stop stop-color="${color}" ${formatAttributes({ offset, 'stop-opacity': opacity })}/>`;
}

/** Returns an SVG document of paths and gradients only, which the app and the backend both draw. */
export function renderDesignSvg(options: DesignRenderOptions): string {
  const { backgroundColor, design, width, height, idPrefix = 'design' } = options;
  const getUnitRandom = createSeededRandom(design.seed);
  const definitions: string[] = [];

  function addGradient(
    tag: string,
    geometry: Record<string, number>,
    stops: readonly GradientStop[],
  ): string {
    const id = `${idPrefix}-${definitions.length}`;
    const attributes = `id="${id}" gradientUnits="userSpaceOnUse" ${formatAttributes(geometry)}`;
    definitions.push(`<${tag} ${attributes}>${stops.map(formatStop).join('')}</${tag}>`);
    return `url(#${id})`;
  }

  const canvas: Canvas = {
    width: (CANVAS_HEIGHT * width) / height,
    height: CANVAS_HEIGHT,
    colors: [backgroundColor, ...design.colors],
    getRandom: (minimum, maximum) => minimum + getUnitRandom() * (maximum - minimum),
    addLinearGradient: ([x1, y1], [x2, y2], stops) =>
      addGradient('linearGradient', { x1, y1, x2, y2 }, stops),
    addRadialGradient: ([cx, cy], r, stops) => addGradient('radialGradient', { cx, cy, r }, stops),
  };
  const elements = [fillCanvas(canvas, backgroundColor), ...DESIGNS[design.kind](canvas)];
  const viewBox = `0 0 ${formatNumber(canvas.width)} ${CANVAS_HEIGHT}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${formatAttributes({ width, height })} viewBox="${viewBox}" preserveAspectRatio="none"><defs>${definitions.join('')}</defs>${elements.join('')}</svg>`;
}
