import { EDGE_GAP_MS, MAX_INPUT_DELAY_MS, TAP_HOLD_MS, type GamepadButton } from '@armrest/shared';
import type { PadMessage, VirtualGamepad } from './virtualGamepad';

const MAX_STEP_COUNT = 1000;
// Longer intervals are shortened to these, so that the replay catches up with live input.
const MAX_PRESS_DELAY_MS = EDGE_GAP_MS;
const MAX_RELEASE_DELAY_MS = 2 * TAP_HOLD_MS;

type ButtonMessage = Extract<PadMessage, { t: 'btn' }>;

/** The input that arrives before a new pad has a reader, which the kernel would otherwise lose. */
export class PadBacklog {
  /** A number is a delay in milliseconds. */
  private steps: (PadMessage | number)[] = [];
  private readonly pressedButtons = new Set<GamepadButton>();
  private firstPressAtMs: number | undefined;
  private lastEdgeAtMs = performance.now();
  private replayTimer: ReturnType<typeof setTimeout> | undefined;

  addMessage(message: PadMessage): void {
    if (this.steps.length >= MAX_STEP_COUNT) this.steps = [{ t: 'release_inputs' }];
    if (message.t !== 'btn') this.steps.push(message);
    else if (message.d === 1) this.addPress(message);
    else if (this.pressedButtons.delete(message.b)) this.addEdge(message, MAX_RELEASE_DELAY_MS);
  }

  /** Keeps the intervals between button edges, so that a game that polls sees each press. */
  replayMessages(gamepad: VirtualGamepad, onComplete: () => void): void {
    for (let step = this.steps.shift(); step !== undefined; step = this.steps.shift()) {
      if (typeof step === 'number') {
        this.replayTimer = setTimeout(() => this.replayMessages(gamepad, onComplete), step);
        return;
      }
      gamepad.applyMessage(step);
    }
    onComplete();
  }

  cancelReplay(): void {
    clearTimeout(this.replayTimer);
  }

  /** A user who sees no effect presses again. Replayed, those presses could confirm a dialog. */
  private addPress(message: ButtonMessage): void {
    this.firstPressAtMs ??= performance.now();
    const hasReplayStarted = this.replayTimer !== undefined;
    if (!hasReplayStarted && performance.now() - this.firstPressAtMs > MAX_INPUT_DELAY_MS) return;
    this.pressedButtons.add(message.b);
    this.addEdge(message, MAX_PRESS_DELAY_MS);
  }

  private addEdge(message: ButtonMessage, maxDelayMs: number): void {
    this.steps.push(Math.min(performance.now() - this.lastEdgeAtMs, maxDelayMs), message);
    this.lastEdgeAtMs = performance.now();
  }
}
