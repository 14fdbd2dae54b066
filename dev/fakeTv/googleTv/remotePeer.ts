import { MAX_VOLUME, type FakeTv } from '../fakeTv';
import { encodeMessage, findField, type FrameWriter, type WriteFields } from './frameStream';

// Field numbers of the remote protocol's outer message. Nested numbers are named where used.
const CONFIGURE = 1;
const SET_ACTIVE = 2;
const PING_REQUEST = 8;
const PING_RESPONSE = 9;
const KEY_INJECT = 10;
const START = 40;
const SET_VOLUME_LEVEL = 50;

const SUPPORTED_FEATURES = 639;
const FEATURE_KEY = 2;
const DIRECTION_SHORT = 3;
const PING_INTERVAL_MS = 5000;
const MAX_UNACKNOWLEDGED_PINGS = 3;

interface RemotePeerOptions {
  tv: FakeTv;
  frameWriter: FrameWriter;
  onKeyCode: (keyCode: number) => void;
  onPingResponse: () => void;
  onPingTimeout: () => void;
}

/** The TV's side of one client's remote channel. */
export class RemotePeer {
  private activeFeatures: number | null = null;
  private pingTimer: NodeJS.Timeout | undefined;
  private lastSentPing = 0;
  private lastAcknowledgedPing = 0;

  constructor(private readonly options: RemotePeerOptions) {}

  /** Resolves when `frames` ends. */
  async serveClient(frames: AsyncIterable<Buffer>): Promise<void> {
    this.restartPingTimer();
    this.sendMessage(CONFIGURE, (writer) => writer.writeVarintField(1, SUPPORTED_FEATURES));
    try {
      for await (const message of frames) {
        this.restartPingTimer();
        this.handleMessage(message);
      }
    } finally {
      clearInterval(this.pingTimer);
    }
  }

  sendPower(): void {
    if (this.activeFeatures === null) return;
    const isOn = this.options.tv.getState().power === 'on';
    this.sendMessage(START, (writer) => {
      if (isOn) writer.writeBooleanField(1, true); // started
    });
  }

  sendVolume(): void {
    if (this.activeFeatures === null) return;
    const { volume, isMuted } = this.options.tv.getState();
    this.sendMessage(SET_VOLUME_LEVEL, (writer) => {
      writer.writeVarintField(6, MAX_VOLUME); // volume_max
      if (volume > 0) writer.writeVarintField(7, volume); // volume_level
      if (isMuted) writer.writeBooleanField(8, true); // volume_muted
    });
  }

  private handleMessage(message: Buffer): void {
    const readVarint = (...fieldPath: number[]) => findField(message, ...fieldPath)?.readVarint();
    if (findField(message, CONFIGURE)) {
      this.sendMessage(SET_ACTIVE);
    } else if (findField(message, SET_ACTIVE)) {
      this.activeFeatures = readVarint(SET_ACTIVE, 1) ?? 0;
      this.sendPower();
      this.sendVolume();
      this.sendPing();
    } else if (findField(message, PING_RESPONSE)) {
      this.lastAcknowledgedPing = readVarint(PING_RESPONSE, 1) ?? 0;
      if (this.lastAcknowledgedPing === this.lastSentPing) this.options.onPingResponse();
    } else if (findField(message, KEY_INJECT)) {
      const keyCode = readVarint(KEY_INJECT, 1) ?? 0;
      const direction = readVarint(KEY_INJECT, 2);
      const acceptsKeys = ((this.activeFeatures ?? 0) & FEATURE_KEY) !== 0;
      if (acceptsKeys && direction === DIRECTION_SHORT) this.options.onKeyCode(keyCode);
    }
  }

  /** A real TV pings only while the client sends nothing. */
  private restartPingTimer(): void {
    clearInterval(this.pingTimer);
    this.pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
  }

  private sendPing(): void {
    if (this.lastSentPing - this.lastAcknowledgedPing >= MAX_UNACKNOWLEDGED_PINGS) {
      this.options.onPingTimeout();
      return;
    }
    this.lastSentPing += 1;
    this.sendMessage(PING_REQUEST, (writer) => writer.writeVarintField(1, this.lastSentPing));
  }

  private sendMessage(fieldNumber: number, writeBody?: WriteFields): void {
    const body = encodeMessage(writeBody);
    void this.options.frameWriter.writeFrame((writer) => writer.writeBytesField(fieldNumber, body));
  }
}
