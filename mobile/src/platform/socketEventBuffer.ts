import type { SocketListener } from './network.types';

/**
 * The listener half of the `ByteSocket` contract, for every socket adapter: it holds events until a
 * listener is set, reports the close once, and drops events that arrive after the close.
 */
export class SocketEventBuffer {
  private listener: SocketListener | null = null;
  private pendingEvents: ((listener: SocketListener) => void)[] = [];
  private hasClosed = false;

  get isClosed(): boolean {
    return this.hasClosed;
  }

  setListener(listener: SocketListener): void {
    this.listener = listener;
    this.deliverPendingEvents();
  }

  emitData(bytes: Uint8Array): void {
    if (this.hasClosed) return;
    this.pendingEvents.push((listener) => listener.onData(bytes));
    this.deliverPendingEvents();
  }

  emitClose(error?: Error): void {
    if (this.hasClosed) return;
    this.hasClosed = true;
    this.pendingEvents.push((listener) => listener.onClose(error));
    this.deliverPendingEvents();
  }

  /** Records a local close: the listener receives nothing more. */
  discardEvents(): void {
    this.hasClosed = true;
    this.pendingEvents = [];
  }

  private deliverPendingEvents(): void {
    // A listener can replace itself or close the socket, so both fields are read on each iteration.
    while (this.listener && this.pendingEvents.length > 0) {
      this.pendingEvents.shift()?.(this.listener);
    }
  }
}
