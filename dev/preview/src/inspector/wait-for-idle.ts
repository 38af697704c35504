const IDLE_TIMEOUT_MS = 4000;

/**
 * Resolves with undefined once the document has not changed for `frameCount` frames, or after `IDLE_TIMEOUT_MS`
 * with the element that changed last.
 */
export async function waitForIdleFrames(frameCount: number): Promise<Element | undefined> {
  const deadline = performance.now() + IDLE_TIMEOUT_MS;
  let idleFrameCount = 0;
  let changedElement: Element | undefined;
  const observer = new MutationObserver(([{ target }]) => {
    idleFrameCount = 0;
    changedElement = target as Element;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (idleFrameCount < frameCount && (idleFrameCount > 0 || performance.now() < deadline)) {
    idleFrameCount++;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
  return idleFrameCount < frameCount ? changedElement : undefined;
}
