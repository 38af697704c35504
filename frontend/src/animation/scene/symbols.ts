import { createCircle, createGroup, createLine, createShape, type SceneNode } from './scene';

// Each symbol is about 20 units across and centred on the origin.

export const HEART_PATH = 'M0 10C-15 1-12-10-5-10-2.5-10-.8-8.5 0-6.5.8-8.5 2.5-10 5-10 12-10 15 1 0 10Z';

export function drawHeart(color = '#ff2d55', outlineWidth = 0): SceneNode {
  return createGroup([
    createShape(HEART_PATH, color, outlineWidth),
    createLine('M-7.5-3.5Q-7.5-6.5-5-6.5', '#ffffff', 1.5),
  ]);
}

export function drawSparkle(color = '#ffffff'): SceneNode {
  return createShape('M0-11Q1.5-1.5 11 0 1.5 1.5 0 11-1.5 1.5-11 0-1.5-1.5 0-11Z', color);
}

export function drawDrop(): SceneNode {
  return createShape('M0-11C3-5 7-2 7 3A7 7 0 0 1-7 3C-7-2-3-5 0-11Z', '#7fdcff', 2);
}

export function drawPuff(color = '#ffffff'): SceneNode {
  return createGroup([
    createCircle(-6, 2, 6, color),
    createCircle(0, -3, 7.5, color),
    createCircle(6, 3, 6, color),
  ]);
}

export function drawFlame(): SceneNode {
  return createGroup([
    createShape('M1-15C2-7 10-4 10 4A10 10 0 0 1-10 4C-10 0-8-3-6-5L-4-1C-4-7-3-11 1-15Z', '#ff7a1a'),
    createShape('M0-2C2 2 5 4 5 8A5 5 0 0 1-5 8C-5 4-2 2 0-2Z', '#ffdd40'),
  ]);
}

export function drawSnowflake(): SceneNode {
  return createLine('M0-9V9M-8-4.5 8 4.5M-8 4.5 8-4.5M-2.5-8 0-5.5 2.5-8M-2.5 8 0 5.5 2.5 8', '#ffffff', 1.8);
}

export function drawMusicNote(color = '#ffffff'): SceneNode {
  return createGroup([
    createLine('M-3 7V-7L8-10V4', color, 2.6),
    createCircle(-6, 7, 4, color),
    createCircle(5, 4, 4, color),
  ]);
}

export function drawQuestionMark(): SceneNode {
  return createGroup([
    createLine('M-6-6C-6-14 7-14 7-6 7-1 0-2 0 4', '#ffffff', 4.5),
    createCircle(0, 12, 2.8, '#ffffff'),
  ]);
}

export function drawLetterZ(): SceneNode {
  return createLine('M-7-8H7L-7 8H7', '#ffffff', 4);
}

/** A star with `pointCount` points, whose valleys lie at `innerRadius`. */
export function drawBurst(pointCount: number, radius: number, innerRadius: number, color: string): SceneNode {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (Math.PI * index) / pointCount;
    const distance = index % 2 === 0 ? radius : innerRadius;
    return `${(distance * Math.sin(angle)).toFixed(1)} ${(-distance * Math.cos(angle)).toFixed(1)}`;
  });
  return createShape(`M${vertices.join('L')}Z`, color);
}
