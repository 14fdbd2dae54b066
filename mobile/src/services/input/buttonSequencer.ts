import { EDGE_GAP_MS, TAP_HOLD_MS, type GamepadButton } from '@armrest/shared';

const QUICK_ACCESS_HOLD_MS = 120;

interface ButtonStep {
  button: GamepadButton;
  isPressed: boolean;
  /** The delay before the next step. */
  durationMs: number;
}

export const QUICK_ACCESS_STEPS: readonly ButtonStep[] = [
  { button: 'GUIDE', isPressed: true, durationMs: EDGE_GAP_MS },
  { button: 'A', isPressed: true, durationMs: QUICK_ACCESS_HOLD_MS },
  { button: 'A', isPressed: false, durationMs: EDGE_GAP_MS },
  { button: 'GUIDE', isPressed: false, durationMs: EDGE_GAP_MS },
];

export function createTapSteps(button: GamepadButton): ButtonStep[] {
  return [
    { button, isPressed: true, durationMs: TAP_HOLD_MS },
    { button, isPressed: false, durationMs: EDGE_GAP_MS },
  ];
}

/** Runs timed button edges one after another, so two quick taps never merge into one press. */
export class ButtonSequencer {
  private steps: ButtonStep[] = [];
  private stepTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly setButton: (button: GamepadButton, isPressed: boolean) => void) {}

  enqueueSteps(steps: readonly ButtonStep[]): void {
    this.steps.push(...steps);
    if (this.stepTimer === undefined) this.runNextStep();
  }

  /** Does not release a pressed button; the caller releases all inputs afterwards. */
  discardSteps(): void {
    clearTimeout(this.stepTimer);
    this.stepTimer = undefined;
    this.steps = [];
  }

  private runNextStep(): void {
    const step = this.steps.shift();
    if (!step) {
      this.stepTimer = undefined;
      return;
    }
    this.stepTimer = setTimeout(() => this.runNextStep(), step.durationMs);
    this.setButton(step.button, step.isPressed);
  }
}
