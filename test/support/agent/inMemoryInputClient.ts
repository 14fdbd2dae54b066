import { parse as parseQuery } from 'node:querystring';
import type { ChannelSocket, PhoneChannel } from '@armrest/agent/src/input/phoneChannel';
import type { PlayerRegistry } from '@armrest/agent/src/input/playerRegistry';
import type { InputClient } from '@armrest/mobile/src/services/input/inputConnection';
import type {
  WebSocketConnection,
  WebSocketListener,
} from '@armrest/mobile/src/services/network/webSocket.types';
import { channelQuerySchema, waitForDelay } from '@armrest/shared';

const ONE_WAY_LATENCY_MS = 5;

class InMemorySocket implements WebSocketConnection {
  isOpenOnPhone = true;
  isOpenOnAgent = true;
  /** When true, nothing more is delivered in either direction, not even the close. */
  isHalfOpen = false;
  /** Frames that are sent before this time are delivered after it, as TCP does after an outage. */
  outageEndTimeMs = 0;

  private listener: WebSocketListener | undefined;
  private readonly agentChannel: PhoneChannel | null;

  constructor(registry: PlayerRegistry, deviceId: string, path: string) {
    const query = channelQuerySchema.parse(parseQuery(path.split('?')[1] ?? ''));
    const socket: ChannelSocket = {
      bufferedAmount: 0,
      send: (text) => this.scheduleDelivery(() => this.listener?.onText(text)),
      terminate: () => {
        this.isOpenOnAgent = false;
        this.scheduleDelivery(() => this.listener?.onClose());
      },
    };
    this.agentChannel = registry.openChannel(deviceId, 'full', socket, query);
  }

  setListener(listener: WebSocketListener): void {
    this.listener = listener;
  }

  sendText(...texts: string[]): void {
    for (const text of texts) this.scheduleDelivery(() => this.agentChannel?.receivePayload(text));
  }

  sendPing(): void {
    throw new Error('The input channel sends no ping frames');
  }

  close(): void {
    this.isOpenOnPhone = false;
    this.scheduleDelivery(() => this.closeOnAgent());
  }

  closeOnAgent(): void {
    this.agentChannel?.closeChannel();
  }

  private scheduleDelivery(deliverFrame: () => void): void {
    const remainingOutageMs = Math.max(this.outageEndTimeMs - performance.now(), 0);
    if (!this.isHalfOpen) setTimeout(deliverFrame, remainingOutageMs + ONE_WAY_LATENCY_MS);
  }
}

/** Joins the app's `InputChannel` to the agent's registry without I/O, so fake timers drive both. */
export class InMemoryInputClient implements InputClient {
  private readonly sockets: InMemorySocket[] = [];

  constructor(
    private readonly registry: PlayerRegistry,
    private readonly deviceId = 'phone',
  ) {}

  async openWebSocket(path: string): Promise<WebSocketConnection> {
    await waitForDelay(ONE_WAY_LATENCY_MS);
    const socket = new InMemorySocket(this.registry, this.deviceId, path);
    this.sockets.push(socket);
    return socket;
  }

  resetConnections(): void {
    // This client opens no HTTP connections.
  }

  resetLatestSocket(): void {
    this.sockets.at(-1)?.closeOnAgent();
  }

  makeLatestSocketHalfOpen(): void {
    const socket = this.sockets.at(-1);
    if (socket) socket.isHalfOpen = true;
  }

  startOutage(durationMs: number): void {
    const socket = this.sockets.at(-1);
    if (socket) socket.outageEndTimeMs = performance.now() + durationMs;
  }

  countOpenSockets(): number {
    return this.sockets.filter((socket) => socket.isOpenOnPhone || socket.isOpenOnAgent).length;
  }
}
