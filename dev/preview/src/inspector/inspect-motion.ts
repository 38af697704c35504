import { describeElement, isProgressVisible } from './elements';
import { waitForIdleFrames } from './wait-for-idle';

// At 60 frames a second, longer than a frame of the slowest animation.
const IDLE_FRAME_COUNT = 10;

function findEndlessCssAnimation(): Element | undefined {
  return document
    .getAnimations()
    .map(({ effect }) => effect as KeyframeEffect)
    .filter((effect) => effect.getTiming().iterations === Infinity)
    .flatMap(({ target }) => target ?? [])
    .find((element) => !element.closest('[role="progressbar"]'));
}

/** Lists what keeps moving, for a phone with reduced motion. Spinners and progress bars may move. */
export async function inspectMotion(): Promise<string[]> {
  if (isProgressVisible()) return [];
  const element = findEndlessCssAnimation() ?? (await waitForIdleFrames(IDLE_FRAME_COUNT));
  return element ? [`motion: ${describeElement(element.closest('[aria-label]') ?? element)}`] : [];
}
