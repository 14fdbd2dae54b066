import { concatBytes } from '@noble/hashes/utils.js';
import type { ByteSocket } from '../../platform/network.types';
import type { WebSocketConnection, WebSocketListener } from './webSocket.types';
import { encodeFrame, FrameDecoder, OPCODES, type WebSocketMessage } from './webSocketFrames';

const NORMAL_CLOSE_CODE = 1000;
const CLOSE_CODE_BYTES = 2;
const NORMAL_CLOSE_PAYLOAD = Uint8Array.of(NORMAL_CLOSE_CODE >> 8, NORMAL_CLOSE_CODE & 0xff);

function parseCloseError(payload: Uint8Array): Error | undefined {
  if (payload.length < CLOSE_CODE_BYTES) return undefined;
  const closeCode = new DataView(payload.buffer, payload.byteOffset).getUint16(0);
  if (closeCode === NORMAL_CLOSE_CODE) return undefined;
  const reason = new TextDecoder().decode(payload.subarray(CLOSE_CODE_BYTES));
  return new Error(`WebSocket closed by peer: closeCode=${closeCode} reason=${reason}`);
}

/** The client side of a WebSocket whose handshake is complete. Binary messages are ignored. */
export class WebSocketClient implements WebSocketConnection {
  private readonly decoder = new FrameDecoder();
  private readonly textEncoder = new TextEncoder();
  private listener: WebSocketListener | null = null;
  private isClosed = false;

  constructor(private readonly socket: ByteSocket) {}

  setListener(listener: WebSocketListener): void {
    this.listener = listener;
    // The socket holds its events until this call, so no early message is lost.
    this.socket.setListener({
      onData: (bytes) => this.handleData(bytes),
      onClose: (error) => this.handleClose(error),
    });
  }

  sendText(...texts: string[]): void {
    if (texts.length === 0) return;
    const frames = texts.map((text) => encodeFrame(OPCODES.text, this.textEncoder.encode(text)));
    this.socket.write(concatBytes(...frames));
  }

  sendPing(): void {
    this.socket.write(encodeFrame(OPCODES.ping, new Uint8Array()));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    // The peer's close frame is not awaited: a half-open connection would never deliver it.
    this.socket.write(encodeFrame(OPCODES.close, NORMAL_CLOSE_PAYLOAD));
    this.socket.close();
  }

  private handleData(bytes: Uint8Array): void {
    this.decoder.appendBytes(bytes);
    for (let message = this.readMessage(); message; message = this.readMessage()) {
      this.handleMessage(message);
    }
  }

  private readMessage(): WebSocketMessage | null {
    if (this.isClosed) return null;
    try {
      return this.decoder.readMessage();
    } catch (error) {
      this.handleClose(new Error(`WebSocket protocol violation: cause=${String(error)}`));
      return null;
    }
  }

  private handleMessage({ opcode, payload }: WebSocketMessage): void {
    switch (opcode) {
      case OPCODES.text:
        this.listener?.onText(new TextDecoder().decode(payload));
        break;
      case OPCODES.ping:
        this.socket.write(encodeFrame(OPCODES.pong, payload));
        break;
      case OPCODES.pong:
        this.listener?.onPong?.();
        break;
      case OPCODES.close:
        this.handleClose(parseCloseError(payload));
        break;
    }
  }

  private handleClose(error?: Error): void {
    this.close();
    this.listener?.onClose(error);
  }
}
