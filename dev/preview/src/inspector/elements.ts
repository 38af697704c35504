export const CONTROL_SELECTOR = [
  'input[dir]',
  'textarea[dir]',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

const MAX_DESCRIPTION_LENGTH = 50;

/** Finds the matches in the keyboard and in the top dialog or screen, except decorative and hidden ones. */
export function findVisibleElements(selector: string): HTMLElement[] {
  const appWindow = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(-1);
  return [appWindow, document.querySelector('#keyboard')]
    .flatMap((root) => [...(root?.querySelectorAll<HTMLElement>(selector) ?? [])])
    .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden="true"]'));
}

/** A progress bar keeps changing until its task ends. */
export function isProgressVisible(): boolean {
  return findVisibleElements('[role="progressbar"][aria-valuenow]').length > 0;
}

/** From the parent outwards. */
export function getAncestors({ parentElement }: HTMLElement): HTMLElement[] {
  return parentElement ? [parentElement, ...getAncestors(parentElement)] : [];
}

export function describeElement(element: Element): string {
  return JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, MAX_DESCRIPTION_LENGTH));
}
