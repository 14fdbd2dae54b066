import { EDGE_GAP_MS, TAP_HOLD_MS } from '@armrest/shared';
import type { PadMessage, VirtualGamepad } from './virtualGamepad';

const MAX_STEP_COUNT = 1000;
// Longer intervals are shortened to these, so that the replay catches up with live input.
const MAX_PRESS_DELAY_MS = EDGE_GAP_MS;
const MAX_RELEASE_DELAY_MS = 2 * TAP_HOLD_MS;

/** The input that arrives while a pad is being created, which the kernel would otherwise lose. */
export class PadBacklog {
  /** A number is a delay in milliseconds. */
  private steps: (PadMessage | number)[] = [];
  private lastEdgeAtMs = performance.now();
  private replayTimer: ReturnType<typeof setTimeout> | undefined;

  addMessage(message: PadMessage): void {
    if (this.steps.length >= MAX_STEP_COUNT) this.steps = [{ t: 'release_inputs' }];
    if (message.t === 'btn') {
      const maxDelayMs = message.d === 1 ? MAX_PRESS_DELAY_MS : MAX_RELEASE_DELAY_MS;
      this.steps.push(Math.min(performance.now() - this.lastEdgeAtMs, maxDelayMs));
      this.lastEdgeAtMs = performance.now();
    }
    this.steps.push(message);
  }

  hasButtonEdge(): boolean {
    return this.steps.some((step) => typeof step !== 'number' && step.t === 'btn');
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
}
