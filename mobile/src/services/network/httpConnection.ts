import type { ByteSocket } from '../../platform/network.types';
import { SocketEventBuffer } from '../../platform/socketEventBuffer';
import type { HttpRequest, HttpResponse } from './http.types';
import { HttpError } from './httpError';
import { encodeHttpRequest } from './httpRequestEncoder';
import {
  HttpResponseParser,
  STATUS_SWITCHING_PROTOCOLS,
  type ParsedResponse,
} from './httpResponseParser';

interface Exchange {
  parser: HttpResponseParser;
  timer: ReturnType<typeof setTimeout>;
  resolve: (response: HttpResponse) => void;
  reject: (error: unknown) => void;
}

/**
 * An HTTP/1.1 keep-alive connection that carries one request at a time. A failed exchange closes
 * the socket, so a late response is never matched with a later request.
 */
export class HttpConnection {
  private readonly upgradedEvents = new SocketEventBuffer();
  private exchange: Exchange | null = null;
  private hasClosed = false;

  /** `host` is the value of the `Host` header. */
  constructor(
    private readonly socket: ByteSocket,
    readonly host: string,
  ) {
    socket.setListener({
      onData: (bytes) => this.handleData(bytes),
      onClose: (error) => this.handleClose(error),
    });
  }

  get isClosed(): boolean {
    return this.hasClosed;
  }

  /** Resolves for every status. Rejects with an `HttpError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      const { method, path, timeoutMs } = request;
      const details = `method=${method} path=${path}`;
      if (this.hasClosed) throw new HttpError('no_response', `Connection is closed: ${details}`);
      if (this.exchange) throw new HttpError('invalid_request', `Connection is busy: ${details}`);

      const requestBytes = encodeHttpRequest(this.host, request);
      const timer = setTimeout(() => {
        const message = `Request timed out: ${details} timeoutMs=${timeoutMs}`;
        this.closeWithError(new HttpError('no_response', message));
      }, timeoutMs);
      this.exchange = { parser: new HttpResponseParser(), timer, resolve, reject };
      this.socket.write(requestBytes);
    });
  }

  /** After status 101: the socket, starting at the first byte that follows the response. */
  getUpgradedSocket(): ByteSocket {
    return {
      setListener: (listener) => this.upgradedEvents.setListener(listener),
      write: (bytes) => this.socket.write(bytes),
      close: () => this.close(),
    };
  }

  /** Rejects the request in flight. Idempotent. */
  close(): void {
    this.closeWithError(new HttpError('cancelled', `Request was cancelled: host=${this.host}`));
  }

  private handleData(bytes: Uint8Array): void {
    if (!this.exchange) {
      // Unsolicited bytes would be read as the response to the next request.
      this.close();
      return;
    }
    try {
      const parsedResponse = this.exchange.parser.parseBytes(bytes);
      if (parsedResponse) this.completeExchange(parsedResponse);
    } catch (error) {
      this.closeWithError(error);
    }
  }

  private handleClose(error?: Error): void {
    const parsedResponse = error ? null : this.exchange?.parser.parseEndOfStream();
    if (parsedResponse) this.completeExchange(parsedResponse);
    const details = `host=${this.host} cause=${error?.message ?? 'closed by peer'}`;
    this.closeWithError(new HttpError('no_response', `Response is incomplete: ${details}`));
  }

  private completeExchange({ response, isKeepAlive, upgradeBytes }: ParsedResponse): void {
    this.takeExchange()?.resolve(response);
    if (response.statusCode === STATUS_SWITCHING_PROTOCOLS) {
      this.upgradedEvents.emitData(upgradeBytes);
      this.socket.setListener({
        onData: (bytes) => this.upgradedEvents.emitData(bytes),
        onClose: (error) => this.upgradedEvents.emitClose(error),
      });
    } else if (!isKeepAlive) {
      this.close();
    }
  }

  private closeWithError(error: unknown): void {
    this.hasClosed = true;
    this.upgradedEvents.discardEvents();
    this.socket.close();
    this.takeExchange()?.reject(error);
  }

  private takeExchange(): Exchange | null {
    const { exchange } = this;
    this.exchange = null;
    clearTimeout(exchange?.timer);
    return exchange;
  }
}
