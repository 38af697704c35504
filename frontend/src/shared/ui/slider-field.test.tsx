import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { SliderField } from './slider-field';

async function renderSlider() {
  const onChangeEnd = jest.fn();
  const props = { label: 'Rate', valueLabel: '1', value: 1, minimum: 0, maximum: 5, step: 1 };
  await renderScreen(
    () => <SliderField {...props} onChange={jest.fn()} onChangeEnd={onChangeEnd} />,
    createTestAppServices(await createTestDevice()),
  );
  return { slider: screen.getByLabelText('Rate'), onChangeEnd };
}

test('a slide ends once, with its last value', async () => {
  const { slider, onChangeEnd } = await renderSlider();

  fireEvent(slider, 'slidingStart', 1);
  fireEvent(slider, 'valueChange', 2);
  fireEvent(slider, 'slidingComplete', 3);

  expect(onChangeEnd.mock.calls).toEqual([[3]]);
});

test('an adjustment by a screen reader ends at once', async () => {
  const { slider, onChangeEnd } = await renderSlider();

  fireEvent(slider, 'valueChange', 2);

  expect(onChangeEnd.mock.calls).toEqual([[2]]);
});
