import type { Duplex } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { PbfReader, PbfWriter } from 'pbf';

/** How frames map to TLS records: one each, one record per byte, or all pending ones in one. */
export type FrameMode = 'separate' | 'split' | 'joined';

export type WriteFields = (writer: PbfWriter) => void;

interface FrameSwitches {
  frameMode: FrameMode;
  isUnresponsive: boolean;
}

/** Returns a reader at the value of the field that `fieldPath` names, through nested messages. */
export function findField(message: Uint8Array, ...fieldPath: number[]): PbfReader | null {
  const [expectedNumber, ...nestedPath] = fieldPath;
  const reader = new PbfReader(message);
  for (let fieldNumber = reader.nextField(); fieldNumber; fieldNumber = reader.nextField()) {
    if (fieldNumber !== expectedNumber) continue;
    return nestedPath.length === 0 ? reader : findField(reader.readBytes(), ...nestedPath);
  }
  return null;
}

export function encodeMessage(writeFields?: WriteFields): Uint8Array {
  const writer = new PbfWriter();
  writeFields?.(writer);
  return writer.finish();
}

/** Yields each length-prefixed message until `socket` ends. */
export async function* readFrames(socket: Duplex): AsyncGenerator<Buffer, void> {
  let received = Buffer.alloc(0);
  for await (const chunk of socket) {
    received = Buffer.concat([received, chunk as Buffer]);
    while (received.some((byte) => byte < 0x80)) {
      const reader = new PbfReader(received);
      const message = reader.readBytes();
      if (reader.pos > received.length) break;
      received = received.subarray(reader.pos);
      yield Buffer.from(message);
    }
  }
}

export class FrameWriter {
  private readonly pendingFrames: Uint8Array[] = [];
  private lastFlush = Promise.resolve();

  constructor(
    private readonly socket: Duplex,
    private readonly switches: FrameSwitches,
  ) {}

  /** Resolves once the frame is written or the socket has closed. */
  writeFrame(writeFields: WriteFields): Promise<void> {
    const message = encodeMessage(writeFields);
    this.pendingFrames.push(encodeMessage((writer) => writer.writeBytes(message)));
    this.lastFlush = this.lastFlush.then(() => this.flushFrames());
    return this.lastFlush;
  }

  private takeChunks(): Uint8Array[] {
    const frames = this.pendingFrames.splice(0);
    if (frames.length === 0 || this.switches.isUnresponsive) return [];
    if (this.switches.frameMode === 'separate') return frames;
    const bytes = Buffer.concat(frames);
    return this.switches.frameMode === 'joined'
      ? [bytes]
      : [...bytes].map((byte) => Buffer.of(byte));
  }

  private async flushFrames(): Promise<void> {
    for (const chunk of this.takeChunks()) {
      // Node puts writes that overlap into one TLS record.
      await new Promise((resolve) => this.socket.write(chunk, resolve));
      await setImmediate();
    }
  }
}
