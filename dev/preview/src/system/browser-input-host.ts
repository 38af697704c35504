import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { SimulatedTextInputHost } from '@keyloom/stand-ins/simulated-text-input-host';

import { createDomField, isTextElement, type TextElement } from './dom-field';

const darkModeQuery = matchMedia('(prefers-color-scheme: dark)');

function readDisplay(): { screenWidth: number; screenHeight: number; isDarkMode: boolean } {
  return { screenWidth: innerWidth, screenHeight: innerHeight, isDarkMode: darkModeQuery.matches };
}

function followFocus(host: SimulatedTextInputHost, device: SimulatedDevice): void {
  let focusedElement: TextElement | null = null;

  function updateFocus(): void {
    const { activeElement } = document;
    const { isKeyboardEnabled, isKeyboardSelected } = device.state.getState();
    const isEditing = isTextElement(activeElement) && !activeElement.readOnly;
    const element = isEditing && isKeyboardEnabled && isKeyboardSelected ? activeElement : null;
    if (element === focusedElement) return;
    focusedElement = element;
    host.setFocusedField(element && createDomField(element));
    requestAnimationFrame(() => element?.scrollIntoView({ block: 'nearest' }));
  }

  document.addEventListener('focusin', updateFocus);
  // The next element has focus only after this event's task.
  document.addEventListener('focusout', () => setTimeout(updateFocus));
  // Removing a focused element fires no event.
  new MutationObserver(updateFocus).observe(document.body, { childList: true, subtree: true });
  document.addEventListener('selectionchange', () => host.reportTextChange());
  document.addEventListener('input', (event) => event.isTrusted && host.reportTextChange());
}

/** Shows `container` under whichever text field has focus, and shrinks the app's window to make room. */
export function createBrowserInputHost(
  device: SimulatedDevice,
  container: HTMLElement,
): SimulatedTextInputHost {
  const host = new SimulatedTextInputHost(device, readDisplay());

  function layOutWindow(): void {
    const { isVisible, height } = host.window.getState();
    container.style.height = `${height}px`;
    container.style.visibility = isVisible ? 'visible' : 'hidden';
    document.body.style.setProperty('--keyboard-height', `${isVisible ? height : 0}px`);
  }

  layOutWindow();
  host.window.subscribe(layOutWindow);
  addEventListener('resize', () => host.setDisplay(readDisplay()));
  darkModeQuery.addEventListener('change', () => host.setDisplay(readDisplay()));
  // As on a phone, touching the keyboard or a button leaves the focus in the field.
  document.addEventListener('mousedown', (event) => {
    const target = event.target as Element;
    if (container.contains(target) || target.closest('button, [tabindex="0"]')) event.preventDefault();
  });
  container.addEventListener('contextmenu', (event) => event.preventDefault());
  followFocus(host, device);
  return host;
}
