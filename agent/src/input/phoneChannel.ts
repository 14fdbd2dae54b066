import {
  HEARTBEAT_TIMEOUT_MS,
  HOLD_TIMEOUT_MS,
  MAX_INPUT_DELAY_MS,
  type ChannelEvent,
  type InputMessage,
  type TimedInputMessage,
} from '@armrest/shared';
import { createDelayEstimator, isDroppedWhenLate } from './lateInput';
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

/**
 * One WebSocket from a phone. It responds to pings and invalid messages, drops late input, and
 * closes when idle.
 */
export class PhoneChannel {
  private readonly idleTimer = setTimeout(() => this.closeChannel(), HEARTBEAT_TIMEOUT_MS);
  private readonly estimateDelayMs = createDelayEstimator();
  private holdTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly socket: ChannelSocket,
    private readonly getMonotonicTimeMs: () => number,
    private readonly listener: ChannelListener,
  ) {}

  receivePayload(payload: unknown): void {
    if (this.isClosed) return;
    const message = parseInputMessage(payload);
    if (message.t === 'error') this.sendEvent(message);
    else this.handleMessage(message);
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
    clearTimeout(this.holdTimer);
    this.listener.onClose();
    // The peer of a half-open connection never responds to a close frame.
    this.socket.terminate();
  }

  private handleMessage(message: TimedInputMessage): void {
    if (message.sentAtMs !== undefined) this.restartHoldTimer();
    if (this.isLate(message) && isDroppedWhenLate(message)) this.reportDroppedMessage(message);
    else if (message.t === 'ping') this.sendEvent({ t: 'pong', id: message.id });
    else this.listener.onMessage(message);
  }

  private isLate({ sentAtMs }: TimedInputMessage): boolean {
    if (sentAtMs === undefined) return false;
    return this.estimateDelayMs(sentAtMs, this.getMonotonicTimeMs()) > MAX_INPUT_DELAY_MS;
  }

  private reportDroppedMessage(message: InputMessage): void {
    if (message.t !== 'type_text') return;
    const result = { typedLength: 0, errorCode: 'late_input' } as const;
    this.sendEvent({ t: 'text_result', id: message.id, result });
  }

  /** A release cannot arrive during an outage, so the absence of messages counts as one. */
  private restartHoldTimer(): void {
    clearTimeout(this.holdTimer);
    this.holdTimer = setTimeout(
      () => this.listener.onMessage({ t: 'release_inputs' }),
      HOLD_TIMEOUT_MS,
    );
  }
}
