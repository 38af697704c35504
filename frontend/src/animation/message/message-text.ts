import { applyTransform, createGroup, SCENE_CENTER, type SceneNode, type Transform } from '../scene/scene';
import { BASELINE_OFFSET, LINE_HEIGHT, type TextLayout } from '../scene/text-layout';

/** iOS draws no outline around shaped text, so `fill` must also be readable directly on the backdrop. */
type TextPaint = { fill: string; outline?: string; outlineWidth?: number };

const DEFAULT_OUTLINE_WIDTH = 0.2;

function drawLine(text: string, { fontSize, isRightToLeft }: TextLayout, paint: TextPaint): SceneNode[] {
  const { fill, outline, outlineWidth = DEFAULT_OUTLINE_WIDTH } = paint;
  const fillNode: SceneNode = { type: 'text', text, isRightToLeft, attributes: { fontSize, fill } };
  if (!outline) return [fillNode];
  const stroke = { stroke: outline, strokeWidth: outlineWidth * fontSize, strokeLinejoin: 'round' };
  return [
    { type: 'text', text, isRightToLeft, attributes: { fontSize, fill: outline, ...stroke } },
    fillNode,
  ];
}

/**
 * Draws the lines around the scene's centre. Effects move whole lines and never single letters, which would
 * break joined scripts such as Arabic.
 */
export function drawMessageText(
  layout: TextLayout,
  paint: TextPaint,
  getLineTransform: (lineIndex: number) => Transform = () => ({}),
): SceneNode {
  const { lines, fontSize } = layout;
  return createGroup(
    lines.map((text, lineIndex) => {
      if (text === '') return createGroup([]);
      const { x = 0, y = 0, ...transform } = getLineTransform(lineIndex);
      const baseline = ((lineIndex - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize;
      const position = { x: SCENE_CENTER + x, y: SCENE_CENTER + baseline + y };
      const pivotY = -BASELINE_OFFSET * fontSize;
      return applyTransform({ ...transform, ...position, pivotY }, ...drawLine(text, layout, paint));
    }),
  );
}
