import { connectTestChannel } from '../testing/createTestChannel';
import { createKeyboardDraftStore } from './keyboardDraft';
import { RemoteKeyboard } from './remoteKeyboard';
import type { TextRequest } from './textSender';

const REQUEST: TextRequest = { id: 'first', text: 'ember', shortcut: { k: 'Enter', m: [] } };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('resolves to the result that has the id of the text', async () => {
  const { channel, socket } = await connectTestChannel();
  const outcome = channel.typeText(REQUEST);

  socket.receiveEvent({ t: 'text_result', id: 'other', result: { typedLength: 1 } });
  socket.receiveEvent({ t: 'text_result', id: 'first', result: { typedLength: 5 } });

  expect(await outcome).toEqual({ typedLength: 5 });
});

test('refuses a text of 2,001 characters without sending it', async () => {
  const { channel, socket } = await connectTestChannel();

  const outcome = await channel.typeText({ ...REQUEST, text: 'a'.repeat(2001) });

  expect(outcome.errorCode).toBe('payload_too_large');
  expect(socket.messages).toEqual([]);
});

test('refuses a text while disconnected', async () => {
  const { channel, socket } = await connectTestChannel();
  socket.listener?.onClose();

  expect(await channel.typeText(REQUEST)).toEqual({ typedLength: 0, errorCode: 'disconnected' });
});

describe('with an agent of version 1.1.0', () => {
  async function connectLegacyChannel() {
    const fixture = await connectTestChannel();
    fixture.socket.receiveEvent({ t: 'ready', playerNumber: 1 });
    return fixture;
  }

  test('sends only messages that it accepts', async () => {
    const { channel, socket } = await connectLegacyChannel();

    const outcome = channel.typeText(REQUEST);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await outcome).toEqual({ typedLength: 5 });
    expect(socket.messages).toEqual([
      { t: 'text', s: 'ember' },
      { t: 'key', k: 'Enter' },
    ]);
  });

  test('an untypable character keeps the whole draft', async () => {
    const { channel, socket } = await connectLegacyChannel();
    const keyboard = new RemoteKeyboard(channel, createKeyboardDraftStore());
    keyboard.changeText('café noir');

    keyboard.pressKey('Enter');
    socket.receiveEvent({ t: 'error', errorCode: 'untypable_character', message: 'Typing failed' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(keyboard.draftStore.getState()).toMatchObject({
      text: 'café noir',
      failure: { errorCode: 'untypable_character', typedLength: 9 },
    });
  });

  test.each([
    ['untypable_character', 5],
    ['internal_error', 0],
  ] as const)('presses no Enter after the error %s', async (errorCode, typedLength) => {
    const { channel, socket } = await connectLegacyChannel();
    const outcome = channel.typeText(REQUEST);

    socket.receiveEvent({ t: 'error', errorCode, message: 'Typing failed' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(await outcome).toEqual({ typedLength, errorCode });
    expect(socket.messages).toEqual([{ t: 'text', s: 'ember' }]);
  });
});
