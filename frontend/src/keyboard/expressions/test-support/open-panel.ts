import { fireEvent, screen } from '@testing-library/react-native';

import type { ExpressionTab } from '@/expressions/browser/tabs';
import { SEARCH_DEBOUNCE_MS } from '@/expressions/catalogue/use-catalogue-search';
import { fetchTestCatalogue } from '@/expressions/test-support/test-catalogue';

import { tapKey, typeText } from '../../test-support/keyboard-touches';
import { renderKeyboard, actAndWait } from '../../test-support/render-keyboard';

export const GRID_SIZE = { width: 382, height: 192 };

export function layOutGrid(size = GRID_SIZE) {
  return actAndWait(() =>
    fireEvent(screen.getByTestId('expression-content'), 'layout', { nativeEvent: { layout: size } }),
  );
}

export async function showPanel() {
  await tapKey('emoji');
  await layOutGrid();
}

/** Shows the keyboard with the Expression Panel open, on a device whose server is the returned `fetch` mock. */
export async function openPanel(options?: Parameters<typeof renderKeyboard>[0]) {
  const keyboard = await renderKeyboard(options);
  const fetch = jest.fn(fetchTestCatalogue);
  keyboard.device.options.fetch = fetch;
  await showPanel();
  return { ...keyboard, fetch };
}

export async function selectTab(tab: ExpressionTab) {
  await actAndWait(() => fireEvent.press(screen.getByTestId(`expression-tab-${tab}`)));
  await actAndWait();
}

export async function waitForServer() {
  await actAndWait(undefined, SEARCH_DEBOUNCE_MS);
  await actAndWait();
}

export async function typeQuery(query: string) {
  await actAndWait(() => fireEvent.press(screen.getByTestId('query-field')));
  await typeText(query);
}

export function pressCell(label: string) {
  return actAndWait(() => fireEvent.press(screen.getAllByLabelText(label)[0]));
}

export function longPressCell(label: string) {
  return actAndWait(() =>
    fireEvent(screen.getAllByLabelText(label)[0], 'longPress', { nativeEvent: { pageX: 0 } }),
  );
}

export function getCellLabels(type: ExpressionTab): string[] {
  return screen.queryAllByTestId(`${type}-cell`).map((cell) => cell.props.accessibilityLabel);
}
