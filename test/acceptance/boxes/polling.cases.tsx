import * as boxPoller from '@armrest/mobile/src/runtime/boxPoller';
import { screen } from '@testing-library/react-native';
import { setAppState } from '../../support/app/appLifecycle';
import { renderPairedApp } from '../../support/app/renderApp';

const pollBox = jest.fn();

beforeEach(() => {
  // Counts the polls that the app starts, and still runs them.
  const { createBoxPoller } = boxPoller;
  jest
    .spyOn(boxPoller, 'createBoxPoller')
    .mockImplementation((dependencies) =>
      pollBox.mockImplementation(createBoxPoller(dependencies)),
    );
});

function countPollsDuring(durationMs) {
  pollBox.mockClear();
  jest.advanceTimersByTime(durationMs);
  return pollBox.mock.calls.length;
}

test('polls the active box every 2 s', async () => {
  await renderPairedApp();

  expect(countPollsDuring(10_000)).toBe(5);
});

test('polls at a changed interval at once', async () => {
  const { user } = await renderPairedApp();
  await user.press(screen.getByRole('button', { name: 'Settings' }));

  await user.press(await screen.findByRole('button', { name: 'Refresh more often' }));

  await screen.findByText('1 s');
  expect(countPollsDuring(10_000)).toBe(10);
});

test('does not poll in the background', async () => {
  await renderPairedApp();

  setAppState('background');

  expect(countPollsDuring(10_000)).toBe(0);
});

test('polls at once on a return to the foreground', async () => {
  await renderPairedApp();
  setAppState('background');
  pollBox.mockClear();

  setAppState('active');

  expect(pollBox).toHaveBeenCalledTimes(1);
});

test('does not poll while a screen that shows no box is open', async () => {
  const { user } = await renderPairedApp();
  await user.press(screen.getByRole('button', { name: 'Settings' }));

  await user.press(await screen.findByRole('button', { name: /^Armrest 1/ }));

  expect(countPollsDuring(10_000)).toBe(0);
});
