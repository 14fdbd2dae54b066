import { MAX_INPUT_TEXT_LENGTH } from '@armrest/shared';
import type { Keymap } from '../host/inputHost.types';
import { createMockDevice } from '../testing/createMockDevice';
import { VirtualKeyboard } from './virtualKeyboard';

const KEYMAP: Keymap = new Map([
  ['a', [[30]]],
  ['Ê', [[41], [42, 18]]],
]);
const LONGEST_TEXT = { t: 'text', s: 'a'.repeat(MAX_INPUT_TEXT_LENGTH) } as const;

function createKeyboard(readKeymap = () => Promise.resolve(KEYMAP)) {
  const device = createMockDevice();
  const reportError = jest.fn();
  return {
    keyboard: new VirtualKeyboard(device, readKeymap, reportError),
    reportError,
    formatEvents: () => device.events.map(([, code, value]) => `${code}=${value}`).join(' '),
  };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('types a special key after the text that preceded it', async () => {
  const { keyboard, formatEvents } = createKeyboard();

  keyboard.enqueueMessage({ t: 'text', s: 'aa' });
  keyboard.enqueueMessage({ t: 'key', k: 'Enter' });
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('30=1 30=0 30=1 30=0 28=1 28=0');
});

test('writes one keystroke every 8 ms', async () => {
  const { keyboard, formatEvents } = createKeyboard();

  keyboard.enqueueMessage(LONGEST_TEXT);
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

    keyboard.enqueueMessage({ t: 'key', k: 'Esc' });
    keyboard.enqueueMessage({ t: 'text', s: 'a' });
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(formatEvents()).toBe(expected);
  },
);

test.each([0, 1000])(
  'has released a held key once, %d ms after a cancellation',
  async (elapsedMs) => {
    const { keyboard, formatEvents } = createKeyboard();
    keyboard.enqueueMessage({ t: 'key', k: 'Esc' });
    await jest.advanceTimersByTimeAsync(10);

    keyboard.cancelTyping();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(formatEvents()).toBe('1=1 1=0');
  },
);

test('leaves no modifier down and no dead key pending when typing is cancelled', async () => {
  const { keyboard, formatEvents } = createKeyboard();
  keyboard.enqueueMessage({ t: 'text', s: 'ÊÊÊ' });
  keyboard.enqueueMessage({ t: 'key', k: 'Enter' });
  await jest.advanceTimersByTimeAsync(0);

  keyboard.cancelTyping();
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('41=1 41=0 42=1 18=1 18=0 42=0');
});

test('types a message that follows a cancellation', async () => {
  const { keyboard, formatEvents } = createKeyboard();
  keyboard.enqueueMessage(LONGEST_TEXT);
  keyboard.cancelTyping();

  keyboard.enqueueMessage({ t: 'key', k: 'Esc' });
  await jest.runAllTimersAsync();

  expect(formatEvents()).toBe('1=1 1=0');
});

test('reports untypable characters without quoting them in the message', async () => {
  const { keyboard, reportError } = createKeyboard();

  keyboard.enqueueMessage({ t: 'text', s: 'a語' });
  await jest.runAllTimersAsync();

  expect(reportError).toHaveBeenCalledWith({
    t: 'error',
    errorCode: 'untypable_character',
    message: 'Keyboard layout lacks characters: characterCount=1',
    characters: ['語'],
  });
});

test('refuses a message while the queue is full', () => {
  const { keyboard, reportError } = createKeyboard();
  keyboard.enqueueMessage(LONGEST_TEXT);
  keyboard.enqueueMessage(LONGEST_TEXT);

  keyboard.enqueueMessage({ t: 'text', s: 'a' });

  expect(reportError.mock.calls).toMatchObject([[{ errorCode: 'rate_limited' }]]);
});

test('reports a keymap that fails to load, and still types special keys', async () => {
  const { keyboard, reportError, formatEvents } = createKeyboard(() =>
    Promise.reject(new Error('Unknown XKB layout')),
  );

  keyboard.enqueueMessage({ t: 'text', s: 'a' });
  keyboard.enqueueMessage({ t: 'key', k: 'Tab' });
  await jest.runAllTimersAsync();

  expect(reportError.mock.calls).toMatchObject([[{ errorCode: 'internal_error' }]]);
  expect(formatEvents()).toBe('15=1 15=0');
});
