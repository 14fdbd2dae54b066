export interface WebSocketListener {
  onText: (text: string) => void;
  /** Called for each pong frame, which is the reply to `sendPing`. */
  onPong?: () => void;
  /** Called once, when the peer closes or the connection fails. Not called after `close()`. */
  onClose: (error?: Error) => void;
}

export interface WebSocketConnection {
  /** Messages that precede the first listener are delivered to it in order. */
  setListener: (listener: WebSocketListener) => void;
  /** Sends each of `texts` as one message, in one socket write. Does nothing once closed. */
  sendText: (...texts: string[]) => void;
  sendPing: () => void;
  close: () => void;
}

export interface WebSocketHandshake {
  /** The value of the `Host` header. */
  host: string;
  path: string;
  headers?: Record<string, string>;
  timeoutMs: number;
}
