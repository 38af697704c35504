import type { Point, SwipePoint } from '@keyloom/engine/geometry';
import {
  findNearestFrame,
  getDistanceToRectangle,
  toLetterPoint,
  type KeyAction,
  type Rectangle,
} from '@keyloom/engine/layout';

import type { KeySound } from '@/services/text-input-host';

import type { KeyboardRuntime } from '../runtime/keyboard-runtime';
import { selectCurrentModel, selectLanguage } from '../runtime/keyboard-state';
import type { SessionDriver } from '../runtime/session-driver';
import type { TouchListener, TouchPoint, TouchSurface } from '../touch/touch-types';
import type { KeyAreaStore } from './key-area-state';
import { getOptionLabel } from './key-face';
import type { GetKeyLayer, KeyLayer, TouchKey } from './key-layers';
import { computePopupLayout, computePreviewFrame, findNearestCellIndex } from './popup-layout';

/** A quick tap lasts two or three frames, which is too short to read its preview. */
const PREVIEW_LINGER_MS = 70;
const LIVE_CANDIDATE_INTERVAL_MS = 100;

const KEY_SOUNDS: Partial<Record<KeyAction['type'], KeySound>> = {
  space: 'space',
  backspace: 'delete',
  enter: 'enter',
};

export type KeyAreaGeometry = {
  readonly getKeyLayer: GetKeyLayer;
  /** The whole keyboard in the key area's coordinates, so `y` is negative. Popups stay inside it. */
  readonly bounds: Rectangle;
  readonly scale: number;
  /** The pages of the fifth row. */
  readonly pageIndex: number;
  readonly pageCount: number;
};

/** Connects the pointer tracker to an input session and to the key area's visual state. */
export class KeyController implements TouchSurface<TouchKey>, TouchListener<TouchKey> {
  private previewTimer: ReturnType<typeof setTimeout> | undefined;
  private liveCandidateTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runtime: KeyboardRuntime,
    private readonly driver: SessionDriver,
    readonly store: KeyAreaStore,
    private geometry: KeyAreaGeometry,
  ) {}

  setGeometry(geometry: KeyAreaGeometry): void {
    this.geometry = geometry;
  }

  /** Performs a key's action, or one of its alternates, without a touch position. */
  performAction(action: KeyAction): void {
    if (action.type === 'emoji') return this.runtime.openPanel('expressions');
    if (action.type === 'globe') return this.runtime.cycleLanguage();
    this.driver.dispatch(action);
    if (action.type === 'shift' || action.type === 'layer') this.releaseModifier(action);
  }

  findKey(point: TouchPoint): TouchKey | undefined {
    const { keys } = this.getCurrentLayer();
    const nearestFrame = findNearestFrame(keys, point);
    // A gap between keys belongs to the nearest key, but the middle of a split layout belongs to none.
    if (getDistanceToRectangle(nearestFrame, point) > keys[0].width) return undefined;
    return keys.find((key) => key === nearestFrame);
  }

  getLetterKeyWidth(): number {
    const { keys, layoutSize } = this.getCurrentLayer();
    const { horizontalGap = 0, verticalGap = 0 } = layoutSize;
    const { width, height } = keys.find(({ rowKind }) => rowKind !== 'fifth') ?? keys[0];
    // Keys are wider than tall in landscape, where a swipe between two rows would otherwise be too short.
    return Math.min(width + horizontalGap, height + verticalGap);
  }

  isSwipeEnabled(): boolean {
    const state = this.runtime.store.getState();
    const hasPack = Boolean(selectCurrentModel(state)?.pack);
    return hasPack && state.configuration.settings.swipe && this.driver.session.getState().policy.allowsSwipe;
  }

  onKeyDown({ key }: TouchKey): void {
    this.runtime.playFeedback(KEY_SOUNDS[key.action.type] ?? 'standard');
  }

  onKeyHighlight(touchKey: TouchKey, isPressed: boolean): void {
    const { key } = touchKey;
    const otherKeyIds = this.store.getState().pressedKeyIds.filter((id) => id !== key.id);
    this.store.setState({ pressedKeyIds: isPressed ? [...otherKeyIds, key.id] : otherKeyIds });
    const { shift, layer, policy } = this.driver.session.getState();
    const isKeypad = layer === policy.defaultLayer && layer !== 'letters';
    if (!key.label || key.action.type === 'layer' || isKeypad || !policy.allowsKeyPreview) return;

    clearTimeout(this.previewTimer);
    if (isPressed) {
      const frame = computePreviewFrame(touchKey, this.geometry.bounds, this.geometry.scale);
      this.store.setState({ preview: { label: getOptionLabel(key, shift), frame } });
    } else {
      this.previewTimer = setTimeout(() => this.store.setState({ preview: null }), PREVIEW_LINGER_MS);
    }
  }

  onKeyTap({ key: { action }, touchRole }: TouchKey, point: TouchPoint): void {
    if (action.type === 'character' && touchRole === 'letter') {
      this.driver.dispatch({ ...action, point: this.toLetterPoint(point) });
    } else {
      this.performAction(action);
    }
  }

  onModifierDown({ key: { action } }: TouchKey): void {
    if (action.type === 'shift' || action.type === 'layer') this.driver.dispatch(action);
  }

  onModifierUp({ key }: TouchKey): void {
    this.releaseModifier(key.action);
  }

  onLongPress(touchKey: TouchKey): boolean {
    const { hasLanguageMenu, alternates } = touchKey.key;
    if (!hasLanguageMenu && alternates.length === 0) return false;
    this.runtime.playFeedback(null);
    if (alternates.length === 0) {
      this.runtime.openPanel('languages');
      return true;
    }
    const { shift } = this.driver.session.getState();
    const labels = alternates.map((option) => getOptionLabel(option, shift));
    const layout = computePopupLayout(touchKey, labels, this.geometry.bounds, this.geometry.scale);
    this.store.setState({ preview: null, popup: { options: alternates, labels, layout, selectedIndex: 0 } });
    return true;
  }

  onLongPressMove(point: TouchPoint): void {
    const { popup } = this.store.getState();
    if (!popup) return;
    const selectedIndex = findNearestCellIndex(popup.layout, point);
    if (selectedIndex !== popup.selectedIndex) this.store.setState({ popup: { ...popup, selectedIndex } });
  }

  onLongPressEnd(isCommitted: boolean): void {
    const { popup } = this.store.getState();
    this.store.setState({ popup: null });
    if (popup && isCommitted) this.performAction(popup.options[popup.selectedIndex].action);
  }

  onBackspaceRepeat(unit: 'character' | 'word'): void {
    this.driver.dispatch(unit === 'word' ? { type: 'deleteWords', wordCount: 1 } : { type: 'backspace' });
  }

  onWordDeletionChange(wordCount: number): void {
    const pendingDeletion = wordCount > 0 ? this.driver.session.previewWordDeletion(wordCount) : '';
    if (pendingDeletion !== this.runtime.store.getState().pendingDeletion) this.runtime.playFeedback(null);
    this.runtime.store.setState({ pendingDeletion });
  }

  onWordDeletionEnd(wordCount: number): void {
    if (wordCount > 0) this.driver.dispatch({ type: 'deleteWords', wordCount });
    this.runtime.store.setState({ pendingDeletion: null });
  }

  onCursorDrag(stepCount: number): void {
    const isRightToLeft = selectLanguage(this.runtime.store.getState()).direction === 'rtl';
    this.driver.dispatch({ type: 'moveCursor', characterCount: isRightToLeft ? -stepCount : stepCount });
    this.runtime.playFeedback(null);
  }

  onPageDrag(direction: 1 | -1): void {
    this.store.setState({ preview: null });
    const { pageIndex, pageCount } = this.geometry;
    this.runtime.updatePreferences({ fifthRowPageIndex: (pageIndex + direction + pageCount) % pageCount });
  }

  onSwipeMove(path: readonly TouchPoint[]): void {
    if (this.store.getState().swipe?.path !== path) {
      this.store.setState({ swipe: { path, isFinished: false }, preview: null });
    }
    // `path` grows in place, so the timer decodes the latest points even if the finger has stopped.
    this.liveCandidateTimer ??= setTimeout(() => {
      this.liveCandidateTimer = undefined;
      this.driver.dispatch({ type: 'swipeProgress', points: this.toSwipePoints(path) });
    }, LIVE_CANDIDATE_INTERVAL_MS);
  }

  onSwipeEnd(path: readonly TouchPoint[] | undefined): void {
    clearTimeout(this.liveCandidateTimer);
    this.liveCandidateTimer = undefined;
    this.driver.dispatch(
      path ? { type: 'swipe', points: this.toSwipePoints(path) } : { type: 'swipeCancel' },
    );
    this.store.setState({ swipe: path ? { path, isFinished: true } : null });
  }

  private releaseModifier(action: KeyAction): void {
    this.driver.dispatch({ type: action.type === 'shift' ? 'shiftRelease' : 'layerRelease' });
  }

  /** Reads the layer from the session, because a second finger can land before React has drawn a new layer. */
  private getCurrentLayer(): KeyLayer {
    return this.geometry.getKeyLayer(this.driver.session.getState().layer);
  }

  private toLetterPoint({ x, y }: Point): Point {
    const { layout, layoutSize, offsetX } = this.geometry.getKeyLayer('letters');
    return toLetterPoint(layout, layoutSize, { x: x - offsetX, y });
  }

  private toSwipePoints(path: readonly TouchPoint[]): SwipePoint[] {
    return path.map((point) => ({ ...this.toLetterPoint(point), timeMs: point.timeMs }));
  }
}
