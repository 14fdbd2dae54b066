import { connectKeyboard, finishTyping } from '../support/agent/connectKeyboard';

const LONG_TEXT = 'Ember Ridge 2, again. '.repeat(30).slice(0, 630);

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a text that is sent on a half-open connection stays in the draft', async () => {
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

test('no modifier survives a disconnect', async () => {
  const { client, keyboard, getDraft } = await connectKeyboard();
  keyboard.toggleModifier('Alt');

  client.resetLatestSocket();
  await finishTyping();

  expect(getDraft().modifiers).toEqual([]);
});
