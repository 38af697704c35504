import type { ResourceLanguage } from 'i18next';

import { MIN_TOUCH_SIZE } from '@/shared/ui/tokens';

import { getNativeProp, TEXT_SELECTOR } from '../system/native-props';
import { CONTROL_SELECTOR, describeElement, findVisibleElements, isProgressVisible } from './elements';
import { InterfaceText } from './interface-text';
import { findBrokenWords, findOverlappingPairs, isOverflowing, isTruncated } from './text-geometry';
import { waitForIdleFrames } from './wait-for-idle';

// A size that depends on `onLayout` arrives two frames after the render.
const LAYOUT_FRAME_COUNT = 3;
// Ten keys share the screen's width.
const KEY_SELECTOR = '[data-testid^="key-"], [data-testid^="preview-key-"]';
// A keyboard in landscape, or one that the user has lowered, shrinks its controls with its keys.
const SHORT_KEYBOARD_MAX_HEIGHT = 260;
const SHORT_KEYBOARD_MIN_TOUCH_SIZE = 32;

function getMinTouchSize(control: HTMLElement): number {
  const keyboardHeight = control.closest('#keyboard')?.clientHeight ?? Infinity;
  return keyboardHeight <= SHORT_KEYBOARD_MAX_HEIGHT ? SHORT_KEYBOARD_MIN_TOUCH_SIZE : MIN_TOUCH_SIZE;
}

function measureTouchTarget(control: HTMLElement): { width: number; height: number } {
  const { width, height } = control.getBoundingClientRect();
  const hitSlop = getNativeProp(control, 'hitSlop') ?? 0;
  const {
    left = 0,
    right = 0,
    top = 0,
    bottom = 0,
  } = typeof hitSlop === 'number'
    ? { left: hitSlop, right: hitSlop, top: hitSlop, bottom: hitSlop }
    : hitSlop;
  return { width: Math.round(width + left + right), height: Math.round(height + top + bottom) };
}

function inspectTouchTargets(): string[] {
  return findVisibleElements(CONTROL_SELECTOR)
    .filter((control) => !control.matches(KEY_SELECTOR))
    .map((control) => ({ control, ...measureTouchTarget(control) }))
    .filter(({ control, width, height }) => Math.min(width, height) < getMinTouchSize(control))
    .map(({ control, width, height }) => `small target: ${describeElement(control)} is ${width}x${height}`);
}

function inspectTextLayout(interfaceText: InterfaceText): string[] {
  const texts = findVisibleElements(`${TEXT_SELECTOR}:not(input, textarea)`);
  return [
    ...texts
      .filter((text) => interfaceText.hasMessage(text.textContent) && isTruncated(text))
      .map((text) => `truncated: ${describeElement(text)}`),
    ...texts
      .flatMap(findBrokenWords)
      .filter((word) => interfaceText.hasWord(word))
      .map((word) => `broken word: "${word}"`),
    ...texts.filter(isOverflowing).map((text) => `overflow: ${describeElement(text)}`),
    ...findOverlappingPairs(texts).map((pair) => `overlap: ${pair.map(describeElement).join(' and ')}`),
  ];
}

function inspectTranslations(interfaceText: InterfaceText): string[] {
  return findVisibleElements(`${TEXT_SELECTOR}, [aria-label]`)
    .flatMap((element) => [element.textContent, element.ariaLabel, element.getAttribute('placeholder')])
    .filter((text) => text !== null && interfaceText.isUnresolved(text))
    .map((text) => `unresolved text: "${text}"`);
}

/** Lists the layout defects of the current screen, whose translations are `namespaces`. */
export async function inspectLayout(namespaces: ResourceLanguage): Promise<string[]> {
  if (!isProgressVisible()) await waitForIdleFrames(LAYOUT_FRAME_COUNT);
  const interfaceText = new InterfaceText(namespaces);
  const problems = [
    ...inspectTextLayout(interfaceText),
    ...inspectTouchTargets(),
    ...inspectTranslations(interfaceText),
  ];
  return [...new Set(problems)];
}
