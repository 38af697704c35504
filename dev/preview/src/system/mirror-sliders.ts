const POINTER_EVENT_NAMES = [
  'mousedown',
  'mousemove',
  'mouseup',
  'touchstart',
  'touchmove',
  'touchend',
] as const;

/**
 * In a right-to-left layout, a phone's slider mirrors its track and its touches. The web slider mirrors only its
 * track, so this mirrors the touches that start on it.
 */
export function mirrorSliderTouches(): void {
  let sliderBounds: DOMRect | undefined;

  function mirrorEvent(event: MouseEvent | TouchEvent): void {
    if (event.type === 'mousedown' || event.type === 'touchstart') {
      sliderBounds = (event.target as Element).closest('[role="slider"]')?.getBoundingClientRect();
    }
    if (!sliderBounds) return;
    for (const point of event instanceof MouseEvent ? [event] : event.changedTouches) {
      Object.defineProperty(point, 'pageX', {
        value: sliderBounds.left + sliderBounds.right - point.clientX,
      });
    }
  }

  for (const name of POINTER_EVENT_NAMES) addEventListener(name, mirrorEvent, { capture: true });
}
