import { getNativeProp } from '../system/native-props';
import { CONTROL_SELECTOR, getAncestors } from './elements';
import { WORD_PATTERN } from './interface-text';

const TOLERANCE = 1.5;
// The part of the font size that glyphs cover. A line's box is taller, and may overlap its neighbours.
const GLYPH_HEIGHT_RATIO = 0.8;
const AXES = [
  { start: 'left', end: 'right', overflow: 'overflowX' },
  { start: 'top', end: 'bottom', overflow: 'overflowY' },
] as const;

type Box = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

function hasArea({ left, top, right, bottom }: Box): boolean {
  return right - left > TOLERANCE && bottom - top > TOLERANCE;
}

function isClipping(element: Element): boolean {
  return getComputedStyle(element).overflow !== 'visible';
}

function isScrollView(element: Element, overflow: 'overflowX' | 'overflowY'): boolean {
  const isScrollable = ['auto', 'scroll'].includes(getComputedStyle(element)[overflow]);
  return isScrollable || getNativeProp(element, 'scrollEnabled') === false;
}

function isOutOfFlow(element: Element): boolean {
  return ['absolute', 'fixed', 'sticky'].includes(getComputedStyle(element).position);
}

function hasVisibleBounds(element: Element): boolean {
  return (
    element.matches(CONTROL_SELECTOR) || getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)'
  );
}

/** The boxes of the runs of `text` that match `pattern`. A run has one box per line. */
function measureRuns(text: HTMLElement, pattern: RegExp): { run: string; boxes: DOMRect[] }[] {
  const nodes = [text, ...text.querySelectorAll('span')].flatMap(({ childNodes }) => [...childNodes]);
  return nodes.flatMap((node) =>
    [...(node.nodeValue ?? '').matchAll(pattern)].map(({ 0: run, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + run.length);
      return { run, boxes: [...range.getClientRects()] };
    }),
  );
}

/** The boxes that the glyphs of `text` cover, without spaces and without what `numberOfLines` removes. */
export function measureGlyphs(text: HTMLElement): Box[] {
  const halfHeight = (GLYPH_HEIGHT_RATIO * parseFloat(getComputedStyle(text).fontSize)) / 2;
  const boxes = measureRuns(text, /\S+/g)
    .flatMap((run) => run.boxes)
    .map(({ left, right, top, height }) => {
      const center = top + height / 2;
      return { left, right, top: center - halfHeight, bottom: center + halfHeight };
    });
  return isClipping(text) ? clipBoxes(boxes, [text]) : boxes;
}

function clipBoxes(boxes: Box[], containers: Element[]): Box[] {
  const bounds = containers.map((container): Box => container.getBoundingClientRect());
  return boxes.map((box) => bounds.reduce(intersectBoxes, box)).filter(hasArea);
}

export function isTruncated(text: HTMLElement): boolean {
  const hiddenLineHeight = parseFloat(getComputedStyle(text).fontSize) * GLYPH_HEIGHT_RATIO;
  return (
    isClipping(text) &&
    (text.scrollWidth > text.clientWidth || text.scrollHeight - text.clientHeight > hiddenLineHeight)
  );
}

/** The words that wrap in their middle, because their line is narrower than they are. */
export function findBrokenWords(text: HTMLElement): string[] {
  return measureRuns(text, WORD_PATTERN)
    .filter(({ boxes }) => boxes.some(({ top, height }) => top - boxes[0].top > height / 2))
    .map(({ run }) => run);
}

/** Whether `text` crosses the edge of a control, a filled view or the screen, where no scrolling reveals it. */
export function isOverflowing(text: HTMLElement): boolean {
  const glyphBoxes = measureGlyphs(text);
  return AXES.some(({ start, end, overflow }) => {
    // A popup may leave the views around it, unless they clip it.
    let isPopup = isOutOfFlow(text);
    for (const ancestor of getAncestors(text)) {
      if (isScrollView(ancestor, overflow)) return false;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = glyphBoxes.some(
        (box) => box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE,
      );
      if (isOutside && (isClipping(ancestor) || (!isPopup && hasVisibleBounds(ancestor)))) return true;
      isPopup ||= isOutOfFlow(ancestor);
    }
    return false;
  });
}

/** Texts in different layers, such as a toast and the screen below it, may overlap. */
export function findOverlappingPairs(texts: HTMLElement[]): [HTMLElement, HTMLElement][] {
  const items = texts.map((text) => {
    const ancestors = getAncestors(text);
    const boxes = clipBoxes(measureGlyphs(text), ancestors.filter(isClipping));
    return { text, boxes, layer: ancestors.find(isOutOfFlow) };
  });
  return items.flatMap((first, index) =>
    items
      .slice(index + 1)
      .filter(({ layer }) => layer === first.layer)
      .filter(({ boxes }) =>
        boxes.some((box) => first.boxes.some((other) => hasArea(intersectBoxes(box, other)))),
      )
      .map((second): [HTMLElement, HTMLElement] => [first.text, second.text]),
  );
}
