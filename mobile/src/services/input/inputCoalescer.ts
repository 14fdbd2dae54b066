import { gamepadAxisSchema, type GamepadAxis, type InputMessage } from '@armrest/shared';

const FRAME_INTERVAL_MS = 1000 / 60;
const DECIMAL_DIGIT_COUNT = 4;

export type AxisPositions = Partial<Record<GamepadAxis, number>>;

interface PendingFrame {
  axisPositions: AxisPositions;
  deltaX: number;
  deltaY: number;
  scrollDetents: number;
}

/** Limits axes and motion to 60 Hz: an axis keeps its latest position, and motion is summed. */
export class InputCoalescer {
  private frame = createEmptyFrame();
  private frameSentAtMs = -Infinity;
  private frameTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendMessages: (messages: InputMessage[]) => void) {}

  setAxes(positions: AxisPositions): void {
    Object.assign(this.frame.axisPositions, positions);
    this.scheduleFrame();
  }

  addPointerMotion(deltaX: number, deltaY: number): void {
    this.frame.deltaX += deltaX;
    this.frame.deltaY += deltaY;
    this.scheduleFrame();
  }

  addScroll(detents: number): void {
    this.frame.scrollDetents += detents;
    this.scheduleFrame();
  }

  /** Sends the pending frame first, so that a click follows the motion that preceded it. */
  sendImmediately(message: InputMessage): void {
    const isFramePending = this.frameTimer !== undefined;
    this.sendMessages(isFramePending ? [...this.takeFrameMessages(), message] : [message]);
  }

  discardFrame(): void {
    clearTimeout(this.frameTimer);
    this.frameTimer = undefined;
    this.frame = createEmptyFrame();
  }

  // The clock is checked at each event, because React Native can fire a timer a frame late.
  private scheduleFrame(): void {
    const remainingMs = this.frameSentAtMs + FRAME_INTERVAL_MS - performance.now();
    if (remainingMs <= 0) this.sendFrame();
    else this.frameTimer ??= setTimeout(() => this.sendFrame(), Math.ceil(remainingMs));
  }

  private sendFrame(): void {
    const messages = this.takeFrameMessages();
    if (messages.length > 0) this.sendMessages(messages);
  }

  private takeFrameMessages(): InputMessage[] {
    const messages = encodeFrame(this.frame);
    this.discardFrame();
    if (messages.length > 0) this.frameSentAtMs = performance.now();
    return messages;
  }
}

function createEmptyFrame(): PendingFrame {
  return { axisPositions: {}, deltaX: 0, deltaY: 0, scrollDetents: 0 };
}

function encodeFrame({
  axisPositions,
  deltaX,
  deltaY,
  scrollDetents,
}: PendingFrame): InputMessage[] {
  const messages: InputMessage[] = [];
  for (const axis of gamepadAxisSchema.options) {
    const position = axisPositions[axis];
    if (position !== undefined) messages.push({ t: 'axis', a: axis, v: roundValue(position) });
  }
  if (deltaX !== 0 || deltaY !== 0) {
    messages.push({ t: 'rel', dx: roundValue(deltaX), dy: roundValue(deltaY) });
  }
  if (scrollDetents !== 0) messages.push({ t: 'scroll', dy: roundValue(scrollDetents) });
  return messages;
}

/** Shortens the message, and keeps a normalized stick's 1.0000000000000002 within range. */
function roundValue(value: number): number {
  return Number(value.toFixed(DECIMAL_DIGIT_COUNT));
}
