import { describeElement, findVisibleElements } from './elements';

// Longer than a frame of the slowest animation.
const STILL_DURATION_MS = 200;
const MOTION_TIMEOUT_MS = 10_000;

function findEndlessCssAnimation(): Element | undefined {
  return document
    .getAnimations()
    .map(({ effect }) => effect as KeyframeEffect)
    .filter((effect) => effect.getTiming().iterations === Infinity)
    .flatMap(({ target }) => target ?? [])
    .find((element) => !element.closest('[role="progressbar"]'));
}

/** Resolves once no attribute has changed for `STILL_DURATION_MS`, or at the timeout with the changing element. */
function findChangingElement(): Promise<Element | undefined> {
  return new Promise((resolve) => {
    const deadline = performance.now() + MOTION_TIMEOUT_MS;
    let stillTimer = setTimeout(finishObserving, STILL_DURATION_MS);
    const observer = new MutationObserver(([{ target }]) => {
      clearTimeout(stillTimer);
      if (performance.now() > deadline) finishObserving(target as Element);
      else stillTimer = setTimeout(finishObserving, STILL_DURATION_MS);
    });
    observer.observe(document.body, { attributes: true, subtree: true });

    function finishObserving(element?: Element): void {
      observer.disconnect();
      resolve(element);
    }
  });
}

/** Lists what keeps moving, for a phone with reduced motion. Spinners and progress bars may move. */
export async function inspectMotion(): Promise<string[]> {
  if (findVisibleElements('[role="progressbar"][aria-valuenow]').length > 0) return [];
  const element = findEndlessCssAnimation() ?? (await findChangingElement());
  return element ? [`motion: ${describeElement(element.closest('[aria-label]') ?? element)}`] : [];
}
