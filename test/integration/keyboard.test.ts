import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { createKeyboardDraftStore } from '@armrest/mobile/src/services/input/keyboard/keyboardDraft';
import { RemoteKeyboard } from '@armrest/mobile/src/services/input/keyboard/remoteKeyboard';
import type { DisplaySession, Shortcut } from '@armrest/shared';
import { createInMemoryBox, DEVICE_CREATION_MS } from '../support/agent/createInMemoryBox';
import { InMemoryInputClient } from '../support/agent/inMemoryInputClient';
import { registerCleanup } from '../support/cleanup';

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);
const LONG_TEXT = 'Ember Ridge 2, again. '.repeat(30).slice(0, 630);

/** Covers a heartbeat timeout, a reconnect and the typing of `LONG_TEXT`. */
const finishTyping = () => jest.advanceTimersByTimeAsync(15_000);

async function connectKeyboard(session: DisplaySession = 'game') {
  const box = createInMemoryBox();
  box.systemd.setSession(session);
  const registry = box.createRegistry();
  registerCleanup(() => box.machine.removePath('/'));

  async function connectPhone(deviceId: string) {
    const client = new InMemoryInputClient(registry, deviceId);
    const channel = new InputChannel(client);
    const keyboard = new RemoteKeyboard(channel, createKeyboardDraftStore());
    channel.openChannel();
    await jest.advanceTimersByTimeAsync(DEVICE_CREATION_MS + 100);

    function sendText(text: string) {
      keyboard.changeText(text);
      keyboard.sendDraft();
    }

    /** Also waits for a real file read, which no amount of fake time completes. */
    async function waitForResult() {
      while (keyboard.draftStore.getState().isSending) await jest.advanceTimersByTimeAsync(100);
    }

    return {
      client,
      channel,
      keyboard,
      sendText,
      waitForResult,
      getDraft: keyboard.draftStore.getState,
    };
  }

  return { ...box, ...(await connectPhone('first')), connectPhone };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each(['game', 'desktop'] as const)('in the %s session', (session) => {
  test.each([
    ['us', PRINTABLE_ASCII],
    ['de', `${PRINTABLE_ASCII}äÖüß€éê`],
    ['fr', `${PRINTABLE_ASCII}éèçàù€êÏ`],
  ] as const)('text arrives as typed on the active layout %s', async (layoutName, text) => {
    const { sendText, waitForResult, input } = await connectKeyboard(session);
    input.setKeyboardLayout(layoutName);

    sendText(text);
    await waitForResult();

    expect(input.getTypedText()).toBe(text);
  });
});

test.each([
  { isHidden: false, expectedText: 'pass-word', expectedDraft: '' },
  { isHidden: true, expectedText: '', expectedDraft: 'pass–word' },
])(
  'with isHidden=$isHidden, a text with an en dash types $expectedText',
  async ({ isHidden, expectedText, expectedDraft }) => {
    const { keyboard, sendText, waitForResult, getDraft, input } = await connectKeyboard();
    keyboard.draftStore.setState({ isHidden });

    sendText('pass–word');
    await waitForResult();

    expect(input.getTypedText()).toBe(expectedText);
    expect(getDraft().text).toBe(expectedDraft);
  },
);

test('Backspace edits the draft, not the text that was sent before it', async () => {
  const { keyboard, sendText, getDraft, input } = await connectKeyboard();

  sendText('Dear Sam, ');
  keyboard.changeText('Hellp');
  keyboard.pressKey('Backspace');
  keyboard.changeText(`${getDraft().text}o!`);
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('Dear Sam, Hello!\n');
});

test('Backspace removes a whole emoji from the draft, and then reaches the box', async () => {
  const { keyboard, sendText, input } = await connectKeyboard();
  sendText('abc');
  keyboard.changeText('👍🏽');

  keyboard.pressKey('Backspace');
  keyboard.pressKey('Backspace');
  await finishTyping();

  expect(input.getTypedText()).toBe('ab');
});

test.each<[Shortcut, string]>([
  [{ k: 'Tab', m: [] }, ''],
  [{ k: 'ArrowLeft', m: ['Shift'] }, ''],
  [{ k: 'Enter', m: ['Ctrl'] }, ''],
  [{ k: 'Esc', m: [] }, 'ember'],
  [{ k: 'F11', m: [] }, 'ember'],
  [{ k: 'Tab', m: ['Alt'] }, 'ember'],
  [{ m: ['Super'] }, 'ember'],
])('after the shortcut %j, the draft is %j', async (shortcut, expectedText) => {
  const { keyboard, getDraft } = await connectKeyboard();
  keyboard.changeText('ember');

  keyboard.pressShortcut(shortcut);
  await finishTyping();

  expect(getDraft().text).toBe(expectedText);
});

test('an untypable character keeps the draft, and types neither it nor its Enter', async () => {
  const { keyboard, getDraft, input } = await connectKeyboard();

  keyboard.changeText('Pässwort1');
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft()).toMatchObject({ text: 'Pässwort1', failure: { characters: ['ä'] } });
});

test('what was queued behind a refused text returns to the draft with it', async () => {
  const { keyboard, getDraft, input } = await connectKeyboard();

  keyboard.changeText('Zoë');
  keyboard.pressKey('Tab');
  keyboard.changeText('hunter2');
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft().text).toBe('Zoë\thunter2');
});

test('a text that is sent on a dead link stays in the draft', async () => {
  const { client, sendText, getDraft, input } = await connectKeyboard();
  client.makeLatestSocketHalfOpen();

  sendText('ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft()).toMatchObject({ text: 'ember', failure: { errorCode: 'not_found' } });
});

test('a text whose result is lost leaves the draft after the reconnect', async () => {
  const { client, sendText, getDraft, input } = await connectKeyboard();

  sendText('ember');
  client.makeLatestSocketHalfOpen();
  await finishTyping();

  expect(input.getTypedText()).toBe('ember');
  expect(getDraft()).toMatchObject({ text: '', failure: null });
});

test('a text that an outage delays stays in the draft', async () => {
  const { client, sendText, getDraft, input } = await connectKeyboard();
  client.startOutage(1000);

  sendText('ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft()).toMatchObject({ text: 'ember', failure: { errorCode: 'late_input' } });
});

test.each([1000, 60_000])(
  'a long text is typed once when the channel closes for %d ms',
  async (durationMs) => {
    const { channel, sendText, getDraft, input } = await connectKeyboard();
    sendText(LONG_TEXT);

    channel.closeChannel();
    await jest.advanceTimersByTimeAsync(durationMs);
    channel.openChannel();
    await finishTyping();

    expect(input.getTypedText()).toBe(LONG_TEXT);
    expect(getDraft().text).toBe('');
  },
);

test('a session change returns exactly the untyped rest to the draft', async () => {
  const { sendText, getDraft, input, systemd } = await connectKeyboard();
  sendText(LONG_TEXT);
  await jest.advanceTimersByTimeAsync(1000);

  systemd.setSession('desktop');
  await finishTyping();

  expect(getDraft().failure?.errorCode).toBe('interrupted');
  expect(input.getTypedText() + getDraft().text).toBe(LONG_TEXT);
});

test('the texts of two phones are typed one after the other, each with its Enter', async () => {
  const { keyboard, connectPhone, input } = await connectKeyboard();
  const { keyboard: secondKeyboard } = await connectPhone('second');
  keyboard.changeText('first text');
  secondKeyboard.changeText('second text');

  keyboard.pressKey('Enter');
  secondKeyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('first text\nsecond text\n');
});

test('a text waits until gamescope has adopted the new keyboard', async () => {
  const { connectPhone, input } = await connectKeyboard();
  input.hasAdoptionDelay = true;

  (await connectPhone('second')).sendText('ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('ember');
});

test.each(['us', 'fr', 'de'] as const)(
  'a modifier applies to the next character only, on the layout %s',
  async (layoutName) => {
    const { keyboard, sendText, input } = await connectKeyboard();
    input.setKeyboardLayout(layoutName);

    keyboard.toggleModifier('Ctrl');
    keyboard.changeText('a');
    keyboard.toggleModifier('Ctrl');
    keyboard.toggleModifier('Shift');
    keyboard.changeText('z');
    sendText('az');
    await finishTyping();

    expect(input.getShortcuts()).toEqual(['Ctrl+a', 'Ctrl+Shift+z']);
    expect(input.getTypedText()).toBe('az');
  },
);

test('a text keeps its case while Caps Lock is on at the box', async () => {
  const { sendText, input } = await connectKeyboard();
  input.setCapsLock(true);

  sendText('Ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('Ember');
});

test('no modifier survives a disconnect', async () => {
  const { client, keyboard, getDraft } = await connectKeyboard();
  keyboard.toggleModifier('Alt');

  client.resetLatestSocket();
  await finishTyping();

  expect(getDraft().modifiers).toEqual([]);
});
