const findControl = ({ target }: Event) => (target as Element).closest('#keyboard [tabindex]');

/**
 * A browser follows a touch with a click on whatever is at that point by then, such as an emoji in the panel that the
 * touch opened. A phone presses only the control on which the touch began.
 */
export function blockStrayClicks(): void {
  let touchedControl: Element | null = null;
  addEventListener('pointerdown', (event) => (touchedControl = findControl(event)), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const control = findControl(event);
      if (event.pointerType === 'touch' && control && control !== touchedControl) event.stopPropagation();
    },
    { capture: true },
  );
}
