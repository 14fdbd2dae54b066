import { HEARTBEAT_TIMEOUT_MS, type ChannelEvent, type InputMessage } from '@armrest/shared';
import { parseInputMessage } from './parseInputMessage';

const MAX_UNSENT_BYTES = 256 * 1024;

/** The part of a `ws` WebSocket that a channel uses. */
export interface ChannelSocket {
  readonly bufferedAmount: number;
  send: (text: string) => void;
  terminate: () => void;
}

export type PlayerMessage = Exclude<InputMessage, { t: 'ping' }>;

interface ChannelListener {
  onMessage: (message: PlayerMessage) => void;
  onClose: () => void;
}

/** One WebSocket from a phone. It answers pings and invalid messages, and closes when idle. */
export class PhoneChannel {
  private readonly idleTimer = setTimeout(() => this.closeChannel(), HEARTBEAT_TIMEOUT_MS);
  private isClosed = false;

  constructor(
    private readonly socket: ChannelSocket,
    private readonly listener: ChannelListener,
  ) {}

  receivePayload(payload: unknown): void {
    if (this.isClosed) return;
    const message = parseInputMessage(payload);
    if (message.t === 'error') this.sendEvent(message);
    else if (message.t === 'ping') this.sendEvent({ t: 'pong', id: message.id });
    else this.listener.onMessage(message);
    this.idleTimer.refresh();
  }

  sendEvent(event: ChannelEvent): void {
    // A client that sends without reading would otherwise grow the buffer without limit.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return;
    this.socket.send(JSON.stringify(event));
  }

  closeChannel(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.idleTimer);
    this.listener.onClose();
    // The peer of a half-open connection never answers a close frame.
    this.socket.terminate();
  }
}
