import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode, type AgentError } from '../agent/agentError';
import type { PlayContext, PlayProgress, PlayStep, PlayStepOutcome } from './play.types';
import { createPlaySteps, describeStepError } from './playSteps';

/** `allowlistError` is null after a launch, else the allowlist's error, which a retry cannot change. */
type EndListener = (allowlistError: AgentError | null) => void;

/** Runs the steps of one-tap play in order, and stops at a failed one until it is retried or skipped. */
export class PlaySequence {
  readonly steps: PlayStep[];
  readonly progressStore = createStore<PlayProgress>(() => ({
    outcomes: [],
    failureMessage: null,
  }));
  /** Null unless a step is running. */
  private abortController: AbortController | null = null;
  private hasEnded = false;

  constructor(
    readonly context: PlayContext,
    private readonly onEnd: EndListener,
  ) {
    this.steps = createPlaySteps(context);
  }

  /** Starts at the current step. Never rejects, and does nothing while a step is running. */
  async runRemainingSteps(): Promise<void> {
    if (this.hasEnded || this.abortController) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.progressStore.setState({ failureMessage: null });

    for (const step of this.steps.slice(this.getStepIndex())) {
      try {
        const outcome = await step.runStep(signal);
        if (signal.aborted) return;
        this.recordOutcome(outcome);
      } catch (error) {
        if (signal.aborted) return;
        if (hasErrorCode(error, 'not_allowed')) this.endSequence(error);
        else this.failStep(describeStepError(this.context, step.id, error));
        return;
      }
    }
    this.endSequence(null);
  }

  /** Does nothing unless `stepIndex` is the current step, which can finish during the tap. */
  skipStep(stepIndex: number): void {
    if (stepIndex !== this.getStepIndex()) return;
    this.abortStep();
    this.recordOutcome('skipped');
    // A TV that is not on cannot change its input.
    if (this.steps[stepIndex + 1]?.id === 'tvInput') this.recordOutcome('skipped');
    void this.runRemainingSteps();
  }

  /** Fails the current step, so that no game starts by itself when the app is opened again. */
  interruptStep(): void {
    this.failStep(this.progressStore.getState().failureMessage ?? t('play.errors.interrupted'));
  }

  cancelSequence(): void {
    this.hasEnded = true;
    this.abortStep();
  }

  private getStepIndex(): number {
    return this.progressStore.getState().outcomes.length;
  }

  private recordOutcome(outcome: PlayStepOutcome): void {
    this.progressStore.setState(({ outcomes }) => ({ outcomes: [...outcomes, outcome] }));
  }

  private failStep(failureMessage: string): void {
    this.abortStep();
    this.progressStore.setState({ failureMessage });
  }

  private abortStep(): void {
    this.abortController?.abort();
    this.abortController = null;
  }

  private endSequence(allowlistError: AgentError | null): void {
    this.cancelSequence();
    this.onEnd(allowlistError);
  }
}
