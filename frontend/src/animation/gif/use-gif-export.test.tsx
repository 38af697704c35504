import { act, render } from '@testing-library/react-native';
import { GifReader } from 'omggif';
import { PixelRatio, Platform } from 'react-native';

import { createCircle } from '../scene/scene';
import { resetCapture, toDataURL } from '../test-support/fake-svg';
import { CAPTURE_TIMEOUT_MS, FrameCapture } from './frame-capture';
import { FRAME_COUNT, GIF_SIZE } from './gif-format';
import { useGifExport, type GifExport } from './use-gif-export';

jest.mock('react-native-svg', () => jest.requireActual('../test-support/fake-svg').createSvgModule());

const animation = (phase: number) => createCircle(100, 100, 50 * phase, '#ff0000');

function renderExport() {
  const onRender = jest.fn<void, [GifExport]>();
  const writeOutput = jest.fn(async (_bytes: Uint8Array) => undefined);
  function Exporter() {
    const gifExport = useGifExport(animation);
    onRender(gifExport);
    return gifExport.captureRequest && <FrameCapture request={gifExport.captureRequest} />;
  }
  const { unmount } = render(<Exporter />);
  const getState = () => onRender.mock.lastCall![0];
  const startExport = () => act(async () => void getState().exportGif(writeOutput));
  return { getState, startExport, writeOutput, unmount };
}

async function advanceFrames(frameCount = FRAME_COUNT + 5) {
  for (let index = 0; index < frameCount; index += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetCapture();
});

test('an export hands over a GIF with every frame', async () => {
  const { startExport, writeOutput } = renderExport();

  await startExport();
  await advanceFrames();

  expect(new GifReader(writeOutput.mock.calls[0][0]).numFrames()).toBe(FRAME_COUNT);
});

test('frames are requested in points on iOS and in pixels on Android', async () => {
  await renderExport().startExport();
  await advanceFrames(1);

  const size = Platform.OS === 'ios' ? GIF_SIZE / PixelRatio.get() : GIF_SIZE;
  expect(toDataURL).toHaveBeenCalledWith(expect.any(Function), { width: size, height: size });
});

test('a second tap during an export is ignored', async () => {
  const { startExport, writeOutput } = renderExport();

  await startExport();
  await startExport();
  await advanceFrames();

  expect(writeOutput).toHaveBeenCalledTimes(1);
});

test('an export can start again after a cancellation', async () => {
  const { getState, startExport, writeOutput } = renderExport();
  await startExport();
  await advanceFrames(3);
  act(() => getState().cancelExport());

  await startExport();
  await advanceFrames();

  expect(writeOutput).toHaveBeenCalledTimes(1);
});

test('leaving the screen ends the export', async () => {
  const { startExport, writeOutput, unmount } = renderExport();
  await startExport();
  await advanceFrames(3);

  unmount();
  await advanceFrames();

  expect(writeOutput).not.toHaveBeenCalled();
});

test('a capture that never answers fails after its timeout', async () => {
  const { getState, startExport } = renderExport();
  toDataURL.mockImplementation(() => undefined);

  await startExport();
  await act(() => jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS));

  expect(getState()).toMatchObject({ failure: 'render', captureRequest: null });
});

test('a capture without an image fails', async () => {
  const { getState, startExport } = renderExport();
  toDataURL.mockImplementation((callback) => callback());

  await startExport();
  await advanceFrames(1);

  expect(getState().failure).toBe('render');
});

test('a retry after a failed output does not render again', async () => {
  const { startExport, writeOutput } = renderExport();
  writeOutput.mockRejectedValueOnce(new Error('no space left on device'));
  await startExport();
  await advanceFrames();

  await startExport();

  expect(writeOutput).toHaveBeenCalledTimes(2);
  expect(toDataURL).toHaveBeenCalledTimes(FRAME_COUNT);
});
