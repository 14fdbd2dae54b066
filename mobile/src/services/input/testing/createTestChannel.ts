import {
  FULL_KEYBOARD_FEATURE,
  inputMessageSchema,
  type ChannelEvent,
  type InputMessage,
} from '@armrest/shared';
import type { WebSocketConnection, WebSocketListener } from '../../network/webSocket.types';
import { InputChannel } from '../inputChannel';
import { UNMEASURED_PING } from '../inputSocket';

class MockWebSocket implements WebSocketConnection {
  /** The sent messages, without `sentAtMs` and without follow-up pings. */
  messages: InputMessage[] = [];
  listener: WebSocketListener | undefined;
  readonly close = jest.fn();
  readonly sendPing = jest.fn();

  setListener(listener: WebSocketListener): void {
    this.listener = listener;
  }

  sendText(...texts: string[]): void {
    for (const text of texts) {
      const message = inputMessageSchema.parse(JSON.parse(text));
      const isFollowUp = message.t === 'ping' && message.id === UNMEASURED_PING.id;
      if (!isFollowUp) this.messages.push(message);
    }
  }

  receiveEvent(event: ChannelEvent): void {
    this.listener?.onText(JSON.stringify(event));
  }
}

/** An `InputChannel` over mock sockets. Needs fake timers. */
export function createTestChannel() {
  const sockets: MockWebSocket[] = [];
  const client = {
    resetConnections: jest.fn(),
    openWebSocket: jest.fn(() => {
      const socket = new MockWebSocket();
      sockets.push(socket);
      return Promise.resolve(socket);
    }),
  };
  const channel = new InputChannel(client);

  /** Completes the pending connection attempt and delivers `ready` on its socket. */
  async function acceptSocket(): Promise<MockWebSocket> {
    await jest.advanceTimersByTimeAsync(0);
    const socket = sockets.at(-1);
    if (!socket) throw new Error('No connection was attempted: socketCount=0');
    socket.receiveEvent({ t: 'ready', playerNumber: 2, features: [FULL_KEYBOARD_FEATURE] });
    return socket;
  }

  return { channel, client, sockets, acceptSocket, getStatus: channel.statusStore.getState };
}

/** A connected channel. The messages that opened `socket` are cleared. */
export async function connectTestChannel() {
  const fixture = createTestChannel();
  fixture.channel.openChannel();
  const socket = await fixture.acceptSocket();
  socket.messages = [];
  return { ...fixture, socket };
}
