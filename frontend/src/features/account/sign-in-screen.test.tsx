import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJsonResponse } from '@/api/test-support/test-connection';
import { renderScreen } from '@/test-support/render-screen';
import { createTestAppServices, createTestDevice } from '@/test-support/test-device';

import { SignInScreen } from './sign-in-screen';

const createCodeResponse = () => createJsonResponse(200, { expiresAt: '2026-01-01T12:10:00Z' });

/** Submits an email to a server that gives `responses` in order. */
async function submitEmail(...responses: Response[]) {
  const device = await createTestDevice({ fetch: async () => responses.shift()! });
  await renderScreen(SignInScreen, createTestAppServices(device));
  fireEvent.changeText(await screen.findByLabelText('Email'), 'writer@example.com');
  fireEvent.press(screen.getByText('Send code'));
  return device;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test.each([
  ['code_expired', 'That code has expired. Ask for a new one.'],
  ['code_attempts_exceeded', 'Too many wrong tries. Ask for a new code.'],
])('error %s is explained beside the code', async (code, expectedMessage) => {
  await submitEmail(createCodeResponse(), createJsonResponse(400, { code, message: '' }));

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  expect(await screen.findByText(expectedMessage)).toBeTruthy();
});

test('a new code can be requested at once after an expired one', async () => {
  const expiredResponse = createJsonResponse(400, { code: 'code_expired', message: '' });
  await submitEmail(createCodeResponse(), expiredResponse, createCodeResponse());
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  fireEvent.press(await screen.findByText('Send a new code'));

  expect(await screen.findByText('A new code is on its way.')).toBeTruthy();
});

test('a rate limit names the waiting time', async () => {
  await submitEmail(createJsonResponse(429, { code: 'rate_limited', message: '' }, { 'retry-after': '610' }));

  expect(await screen.findByText('Too many tries. Try again in 11 minutes.')).toBeTruthy();
});

test('a new code can be requested when the countdown ends', async () => {
  await submitEmail(createCodeResponse(), createCodeResponse());
  await screen.findByText('New code in 30 s');
  expect(screen.queryByText('Send a new code')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByText('Send a new code'));

  expect(await screen.findByText('A new code is on its way.')).toBeTruthy();
  expect(screen.getByText('New code in 30 s')).toBeTruthy();
});
