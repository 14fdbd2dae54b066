import { raceWithTimeout } from '@armrest/shared';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { createCancelledError, watchAbort } from '../cancellation';
import { TvError, wrapTransportError } from '../tvError';
import type { TvContext } from '../tvProtocol.types';
import { openTvWebSocket, type TvSocketTarget, type TvWebSocket } from '../tvSockets';
import { REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { HELLO_ID, parseSsapReply, type SsapReply } from './ssapMessages';

const TLS_PORT = 3001;
const PLAINTEXT_PORT = 3000;
const PING_INTERVAL_MS = 10_000;
const PONG_TIMEOUT_MS = 5000;

interface SsapMessage {
  type: 'hello' | 'register' | 'request' | 'subscribe';
  uri?: string;
  payload: object;
}

interface ReplyListener {
  onReply: (reply: SsapReply) => void;
  onClose: (error: TvError) => void;
}

/** Requests and subscriptions over the TV's main WebSocket. */
export class SsapConnection {
  private readonly replyListeners = new Map<string, ReplyListener>();
  private messageCount = 0;
  private closeError: TvError | null = null;
  private onClose: ((error: TvError) => void) | null = null;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: WebSocketConnection,
    /** Null without TLS. */
    readonly certFingerprint: string | null,
    readonly context: TvContext,
  ) {
    watchAbort(context.signal, () => this.close(createCancelledError('SsapConnection')));
    socket.setListener({
      onText: (text) => {
        const reply = parseSsapReply(text);
        if (reply) this.replyListeners.get(reply.id)?.onReply(reply);
      },
      onPong: () => this.schedulePing(),
      onClose: (error) => this.close(error),
    });
  }

  /** Also starts the heartbeat, because a TV that enters standby can leave the socket half-open. */
  watchClose(onClose: (error: TvError) => void): void {
    if (this.closeError) throw this.closeError;
    this.onClose = onClose;
    this.schedulePing();
  }

  /** Returns the message's id. `listener` receives every reply with that id. */
  sendMessage(message: SsapMessage, listener?: ReplyListener): string {
    if (this.closeError) throw this.closeError;
    this.messageCount += 1;
    const id = message.type === 'hello' ? HELLO_ID : `${message.type}_${this.messageCount}`;
    if (listener) this.replyListeners.set(id, listener);
    this.socket.sendText(JSON.stringify({ id, ...message }));
    return id;
  }

  /** Needs no registration, and shows nothing on the TV. */
  sendHello(): Promise<unknown> {
    return this.waitForFirstReply({ type: 'hello', payload: {} });
  }

  sendRequest(uri: string, payload: object = {}): Promise<unknown> {
    return this.waitForFirstReply({ type: 'request', uri, payload });
  }

  /** Resolves after `onPayload` has received the current value. */
  async subscribe(uri: string, onPayload: (payload: unknown) => void): Promise<void> {
    await this.waitForFirstReply({ type: 'subscribe', uri, payload: {} }, onPayload);
  }

  private async waitForFirstReply(
    message: SsapMessage,
    onPayload?: (payload: unknown) => void,
  ): Promise<unknown> {
    const { uri = message.type } = message;
    let id = '';
    const firstPayload = new Promise((resolve, reject) => {
      const onReply = ({ payload, errorText }: SsapReply) => {
        if (errorText !== null) {
          reject(new TvError('rejected', `Request failed: uri=${uri} error=${errorText}`));
          return;
        }
        onPayload?.(payload);
        resolve(payload);
      };
      id = this.sendMessage(message, { onReply, onClose: reject });
    });
    try {
      return await raceWithTimeout(firstPayload, REPLY_TIMEOUT_MS, uri);
    } catch (error) {
      throw wrapTransportError(error, this.context.endpoint.ip);
    } finally {
      if (message.type !== 'subscribe') this.replyListeners.delete(id);
    }
  }

  private schedulePing(): void {
    const handlePongTimeout = () => this.close(new Error(`No pong: timeoutMs=${PONG_TIMEOUT_MS}`));
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(() => {
      this.heartbeatTimer = setTimeout(handlePongTimeout, PONG_TIMEOUT_MS);
      this.socket.sendPing();
    }, PING_INTERVAL_MS);
  }

  close(cause?: Error): void {
    if (this.closeError) return;
    const error = wrapTransportError(cause, this.context.endpoint.ip);
    this.closeError = error;
    clearTimeout(this.heartbeatTimer);
    this.socket.close();
    for (const listener of this.replyListeners.values()) listener.onClose(error);
    this.onClose?.(error);
  }
}

export async function openSsapConnection(context: TvContext): Promise<SsapConnection> {
  const { socket, certFingerprint } = await openMainSocket(context);
  return new SsapConnection(socket, certFingerprint, context);
}

export function openWebOsSocket(
  context: TvContext,
  target: Omit<TvSocketTarget, 'port'>,
): Promise<TvWebSocket> {
  return openTvWebSocket(context, { ...target, port: target.usesTls ? TLS_PORT : PLAINTEXT_PORT });
}

/**
 * Models before 2018 have only the plaintext port, and firmware since 2023 only the TLS port. The
 * caller checks the certificate, after it has read the identifier over this socket.
 */
async function openMainSocket(context: TvContext): Promise<TvWebSocket> {
  const target = { path: '/', expectedFingerprint: null };
  try {
    return await openWebOsSocket(context, { ...target, usesTls: true });
  } catch (error) {
    if (context.endpoint.requiresTls) throw error;
    return openWebOsSocket(context, { ...target, usesTls: false });
  }
}
