import { act, fireEvent, screen } from '@testing-library/react-native';
import { type ComponentType, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { Banner } from './banner';
import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { TextField } from './text-field';
import { useShowToast } from './toast';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

async function renderComponent(Component: ComponentType) {
  announce.mockClear();
  await renderScreen(Component, createTestAppServices(await createTestDevice()));
}

function getAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

test('the error of a field is announced', async () => {
  await renderComponent(() => <TextField label="Name" error="Enter a name." />);

  expect(getAnnouncements()).toEqual(['Enter a name.']);
});

test('a warning banner is announced', async () => {
  await renderComponent(() => <Banner tone="warning" message="The photo is missing." />);

  expect(getAnnouncements()).toEqual(['The photo is missing.']);
});

test('a hint banner is not announced', async () => {
  await renderComponent(() => <Banner message="Drag a key." />);

  expect(getAnnouncements()).toEqual([]);
});

test('progress is announced once per quarter', async () => {
  await renderComponent(function Download() {
    const [progress, setProgress] = useState(0);
    return (
      <>
        <ProgressBar label="Downloading" progress={progress} />
        <Button label="Advance" onPress={() => setProgress(progress + 0.1)} />
      </>
    );
  });

  for (let step = 0; step < 6; step++) fireEvent.press(screen.getByText('Advance'));

  expect(getAnnouncements()).toEqual(['Downloading', '25%', '50%']);
});

function DeleteButton() {
  const showToast = useShowToast();
  const toast = { message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } };
  return <Button label="Delete" onPress={() => showToast(toast)} />;
}

test('a toast is announced with its action', async () => {
  await renderComponent(DeleteButton);

  fireEvent.press(screen.getByText('Delete'));

  expect(getAnnouncements()).toEqual(['Deleted, Undo']);
});

test('with a screen reader, the action of a toast is still there after 20 seconds', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await renderComponent(DeleteButton);
  jest.useFakeTimers();

  fireEvent.press(screen.getByText('Delete'));
  act(() => jest.advanceTimersByTime(20_000));
  jest.useRealTimers();

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
