import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ByteSocket, SocketListener } from '../../../platform/network.types';
import { SocketEventBuffer } from '../../../platform/socketEventBuffer';

/** An in-memory socket whose peer is the test. */
export class FakeByteSocket implements ByteSocket {
  readonly writes: Uint8Array[] = [];
  private readonly events = new SocketEventBuffer();

  get isClosed(): boolean {
    return this.events.isClosed;
  }

  get writtenText(): string {
    return new TextDecoder().decode(concatBytes(...this.writes));
  }

  setListener(listener: SocketListener): void {
    this.events.setListener(listener);
  }

  write(bytes: Uint8Array): void {
    if (!this.isClosed) this.writes.push(bytes);
  }

  close(): void {
    this.events.discardEvents();
  }

  /** Emits each of `chunks` as one data event. */
  emitData(...chunks: (string | Uint8Array)[]): void {
    for (const chunk of chunks) {
      this.events.emitData(typeof chunk === 'string' ? utf8ToBytes(chunk) : chunk);
    }
  }

  emitClose(error?: Error): void {
    this.events.emitClose(error);
  }
}
