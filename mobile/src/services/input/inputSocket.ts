import {
  channelEventSchema,
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  type ChannelEvent,
  type InputMessage,
} from '@armrest/shared';
import { AgentError } from '../agent/agentError';
import { parseJsonText } from '../network/jsonText';
import type { WebSocketConnection } from '../network/webSocket.types';

/** A ping whose pong is not recorded as a latency sample. */
export const UNMEASURED_PING = { t: 'ping', id: -1 } as const;

export type AgentEvent = Exclude<ChannelEvent, { t: 'pong' }>;

interface InputSocketListener {
  onEvent: (event: AgentEvent) => void;
  onLatency: (latencyMs: number) => void;
  /** The listener must close the socket. */
  onFailure: (error: AgentError) => void;
}

/** One WebSocket to the agent, with its message encoding and its heartbeat. */
export class InputSocket {
  private pingTimer: ReturnType<typeof setInterval> | undefined;
  private pongTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly webSocket: WebSocketConnection,
    private readonly listener: InputSocketListener,
  ) {}

  startListening(): void {
    // An immediate ping would measure the screen's first render rather than the network.
    this.pingTimer = setInterval(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    this.restartPongTimer();
    this.webSocket.setListener({
      onText: (text) => this.handleText(text),
      onClose: (error) =>
        this.reportFailure(`Input channel closed: cause=${error?.message ?? 'peer'}`),
    });
  }

  sendMessages(messages: InputMessage[]): void {
    const sentAtMs = Math.floor(performance.now());
    this.webSocket.sendText(...messages.map((message) => JSON.stringify({ ...message, sentAtMs })));
  }

  closeSocket(): void {
    this.isClosed = true;
    clearInterval(this.pingTimer);
    clearTimeout(this.pongTimer);
    this.webSocket.close();
  }

  /** The id is the send time, so a pong yields the latency without a table of pending pings. */
  private sendPing(): void {
    this.sendMessages([{ t: 'ping', id: Math.floor(performance.now()) }]);
  }

  private restartPongTimer(): void {
    clearTimeout(this.pongTimer);
    this.pongTimer = setTimeout(() => {
      this.reportFailure(`No pong received: timeoutMs=${HEARTBEAT_TIMEOUT_MS}`);
    }, HEARTBEAT_TIMEOUT_MS);
  }

  private handleText(text: string): void {
    const { data: event } = channelEventSchema.safeParse(parseJsonText(text));
    // A newer agent can send a message that this version does not define.
    if (!event || this.isClosed) return;
    if (event.t !== 'pong') {
      this.listener.onEvent(event);
      return;
    }
    this.restartPongTimer();
    if (event.id === UNMEASURED_PING.id) return;
    this.listener.onLatency(Math.floor(performance.now()) - event.id);
  }

  private reportFailure(message: string): void {
    if (!this.isClosed) this.listener.onFailure(new AgentError('no_response', message));
  }
}
