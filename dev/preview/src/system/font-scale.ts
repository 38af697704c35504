import type { SimulatedDevice } from '@keyloom/stand-ins/simulated-device';
import { Dimensions } from 'react-native';

import { getNativeProp, TEXT_SELECTOR } from './native-props';

// index.html overrides the font size and line height of the elements with this attribute.
const SCALED_ATTRIBUTE = 'data-scaled-text';

function getTextScale(text: Element, fontScale: number): number {
  if (getNativeProp(text, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, getNativeProp(text, 'maxFontSizeMultiplier') || Infinity);
}

/** Scales `texts` and their nested texts. All reads precede all writes, so that styles are computed once. */
function scaleTexts(texts: HTMLElement[], fontScale: number): void {
  const targets = texts.flatMap((text) => {
    const scale = getTextScale(text, fontScale);
    return [text, ...text.querySelectorAll('span')].map((element) => ({ element, scale }));
  });
  for (const { element } of targets) element.removeAttribute(SCALED_ATTRIBUTE);
  const measuredTargets = targets
    .filter(({ scale }) => scale !== 1)
    .map((target) => {
      const { fontSize, lineHeight } = getComputedStyle(target.element);
      return { ...target, fontSize, lineHeight };
    });
  for (const { element, scale, fontSize, lineHeight } of measuredTargets) {
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

function findTexts(node: Node): HTMLElement[] {
  if (!(node instanceof HTMLElement)) return [];
  const enclosingText = node.closest<HTMLElement>(TEXT_SELECTOR);
  return enclosingText ? [enclosingText] : [...node.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
}

function findChangedTexts({ type, target, addedNodes }: MutationRecord): HTMLElement[] {
  if (type === 'childList') return [...addedNodes].flatMap(findTexts);
  return target instanceof HTMLElement && target.matches(TEXT_SELECTOR) ? [target] : [];
}

/** Applies the phone's text size setting, which react-native-web lacks, to text and to `Dimensions`. */
export function followFontScale(device: SimulatedDevice): void {
  const getFontScale = (): number => device.state.getState().fontScale;
  const observer = new MutationObserver((records) => updateTexts(records.flatMap(findChangedTexts)));

  function updateTexts(texts: HTMLElement[]): void {
    scaleTexts(texts, getFontScale());
    // Discards the records of the changes above.
    observer.takeRecords();
  }

  function applySetting(): void {
    // react-native-web answers a resize by notifying the listeners of `Dimensions`.
    visualViewport?.dispatchEvent(new Event('resize'));
    updateTexts(findTexts(document.body));
    if (getFontScale() === 1) observer.disconnect();
    else
      observer.observe(document.body, {
        childList: true,
        subtree: true,
        attributeFilter: ['class', 'style'],
      });
  }

  // This listener is the first, so the app's listeners receive the changed value.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale: getFontScale() }));
  // The first read measures the window again, which would reset `fontScale`.
  Dimensions.get('window');
  device.state.subscribe(
    (state, previousState) => state.fontScale !== previousState.fontScale && applySetting(),
  );
  applySetting();
}
