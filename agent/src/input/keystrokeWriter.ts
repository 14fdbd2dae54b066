import { EDGE_GAP_MS, KEYSTROKE_INTERVAL_MS, TAP_HOLD_MS, waitForDelay } from '@armrest/shared';
import { EV_KEY } from '../host/evdevCodes';
import type { InputDevice, KeySequence, Keystroke } from '../host/inputHost.types';

/** Writes keystrokes at a rate that their readers can follow. No key stays down after a call. */
export class KeystrokeWriter {
  private heldKeystroke: Keystroke | null = null;

  constructor(private readonly device: InputDevice) {}

  /** Holds the keys for long enough that a game which polls sees them. */
  async tapKeystroke(keystroke: Keystroke): Promise<void> {
    this.pressKeystroke(keystroke);
    await waitForDelay(TAP_HOLD_MS);
    this.releaseKeystroke();
    await waitForDelay(EDGE_GAP_MS);
  }

  /** Writes synchronously, so no interruption can leave a dead key pending. */
  async typeKeySequence(sequence: KeySequence): Promise<void> {
    for (const keystroke of sequence) {
      this.pressKeystroke(keystroke);
      this.releaseKeystroke();
    }
    await waitForDelay(sequence.length * KEYSTROKE_INTERVAL_MS);
  }

  releaseKeystroke(): void {
    if (this.heldKeystroke) this.writeKeys(this.heldKeystroke.toReversed(), 0);
    this.heldKeystroke = null;
  }

  private pressKeystroke(keystroke: Keystroke): void {
    this.heldKeystroke = keystroke;
    this.writeKeys(keystroke, 1);
  }

  private writeKeys(codes: readonly number[], value: number): void {
    this.device.writeEvents(codes.map((code) => ({ type: EV_KEY, code, value })));
  }
}
