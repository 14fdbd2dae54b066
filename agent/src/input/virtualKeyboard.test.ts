import { MAX_INPUT_TEXT_LENGTH } from '@armrest/shared';
import pLimit from 'p-limit';
import type { Keymap } from '../host/inputHost.types';
import { createMockDevice } from '../testing/createMockDevice';
import type { KeyboardSession } from './keyboardSession';
import type { TypingJob } from './typingPlan';
import { VirtualKeyboard } from './virtualKeyboard';

const KEYMAP: Keymap = new Map([
  ['a', [[30]]],
  ['Ê', [[41], [42, 18]]],
]);
const LONGEST_TEXT: TypingJob = { text: 'a'.repeat(MAX_INPUT_TEXT_LENGTH) };
const ESCAPE: TypingJob = { text: '', shortcut: { k: 'Esc', m: [] } };

function createKeyboard(overrides: Partial<KeyboardSession> = {}) {
  const device = createMockDevice();
  const reportError = jest.fn();
  const session: KeyboardSession = {
    readKeymap: () => Promise.resolve(KEYMAP),
    runExclusively: pLimit(1),
    readAdoptionDelayMs: () => 0,
    isCapsLockOn: () => false,
    logFailure: jest.fn(),
    ...overrides,
  };
  return {
    keyboard: new VirtualKeyboard(device, session, reportError),
    session,
    reportError,
    formatEvents: () => device.events.map(([, code, value]) => `${code}=${value}`).join(' '),
  };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('presses the shortcut after the text, and then confirms the length', async () => {
  const { keyboard, formatEvents } = createKeyboard();

  const result = keyboard.runConfirmedJob({ ...ESCAPE, text: 'aa' });
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('30=1 30=0 30=1 30=0 1=1 1=0');
  expect(await result).toEqual({ typedLength: 2 });
});

test('writes one keystroke every 8 ms', async () => {
  const { keyboard, formatEvents } = createKeyboard();

  void keyboard.runConfirmedJob(LONGEST_TEXT);
  await jest.advanceTimersByTimeAsync(15);

  expect(formatEvents()).toBe('30=1 30=0 30=1 30=0');
});

test.each([
  [59, '1=1'],
  [99, '1=1 1=0'],
  [159, '1=1 1=0 30=1'],
])(
  'holds and separates single keys: after %d ms it has written %s',
  async (elapsedMs, expected) => {
    const { keyboard, formatEvents } = createKeyboard();

    void keyboard.runUnconfirmedJob(ESCAPE);
    void keyboard.runUnconfirmedJob({ text: 'a' });
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(formatEvents()).toBe(expected);
  },
);

test.each([0, 1000])(
  'has released a held shortcut once, %d ms after a cancellation',
  async (elapsedMs) => {
    const { keyboard, formatEvents } = createKeyboard();
    void keyboard.runUnconfirmedJob({ text: '', shortcut: { k: 'a', m: ['Ctrl'] } });
    await jest.advanceTimersByTimeAsync(10);

    keyboard.cancelUnconfirmedJobs();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(formatEvents()).toBe('29=1 30=1 30=0 29=0');
  },
);

test('stops after a whole character when cancelled, and reports the typed length', async () => {
  const { keyboard, formatEvents } = createKeyboard();
  const result = keyboard.runConfirmedJob({ ...ESCAPE, text: 'E\u0302ÊÊ' });
  await jest.advanceTimersByTimeAsync(0);

  keyboard.cancelAllJobs();
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('41=1 41=0 42=1 18=1 18=0 42=0');
  expect(await result).toEqual({ typedLength: 2, errorCode: 'interrupted' });
});

test('runs a job that follows a cancellation', async () => {
  const { keyboard, formatEvents } = createKeyboard();
  void keyboard.runUnconfirmedJob(LONGEST_TEXT);
  keyboard.cancelUnconfirmedJobs();

  void keyboard.runUnconfirmedJob(ESCAPE);
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('1=1 1=0');
});

test('types neither the text nor its shortcut when a character is untypable', async () => {
  const { keyboard, formatEvents } = createKeyboard();

  const result = await keyboard.runConfirmedJob({ ...ESCAPE, text: 'a語' });

  expect(result).toEqual({ typedLength: 0, errorCode: 'untypable_character', characters: ['語'] });
  expect(formatEvents()).toBe('');
});

test('can skip untypable characters, and reports them outside the message', async () => {
  const { keyboard, reportError, formatEvents } = createKeyboard();

  void keyboard.runUnconfirmedJob({ text: 'a語', skipsUntypableCharacters: true });
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('30=1 30=0');
  expect(reportError).toHaveBeenCalledWith({
    t: 'error',
    errorCode: 'untypable_character',
    message: expect.not.stringContaining('語'),
    characters: ['語'],
  });
});

test('reverts its Caps Lock press when that does not change the LED', async () => {
  const { keyboard, formatEvents } = createKeyboard({ isCapsLockOn: () => true });

  void keyboard.runConfirmedJob({ text: 'a' });
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('58=1 58=0 58=1 58=0 30=1 30=0');
});

test('refuses a job while the queue is full', async () => {
  const { keyboard } = createKeyboard();
  void keyboard.runConfirmedJob(LONGEST_TEXT);
  void keyboard.runConfirmedJob(LONGEST_TEXT);

  expect(await keyboard.runConfirmedJob(ESCAPE)).toMatchObject({ errorCode: 'rate_limited' });
});

describe('with an unreadable keymap', () => {
  const error = new Error('XKB keymap does not compile');
  const readKeymap = () => Promise.reject(error);

  test('reports the failure of a text job', async () => {
    const { keyboard, session, reportError } = createKeyboard({ readKeymap });

    void keyboard.runUnconfirmedJob({ text: 'a' });
    await jest.runAllTimersAsync();

    expect(reportError.mock.calls).toMatchObject([[{ errorCode: 'internal_error' }]]);
    expect(session.logFailure).toHaveBeenCalledWith(error);
  });

  test('presses a special key after a failed text job', async () => {
    const { keyboard, formatEvents } = createKeyboard({ readKeymap });

    void keyboard.runUnconfirmedJob({ text: 'a' });
    void keyboard.runUnconfirmedJob(ESCAPE);
    await jest.runAllTimersAsync();

    expect(formatEvents()).toBe('1=1 1=0');
  });
});
