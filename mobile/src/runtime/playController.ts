import { t } from 'i18next';
import type { StoreApi } from 'zustand';
import { hasErrorCode, isResponseLost } from '../services/agent/agentError';
import { requestLaunch } from '../services/games/launch.service';
import type {
  PlayRequest,
  PlaySequence,
  PlayStepId,
  PlayStepOutcome,
  PreparationStepId,
} from '../services/play/play.types';
import { createPlayFailure } from '../services/play/playErrors';
import { listPlayStepIds } from '../services/play/playRules';
import { isShowingBox, readTvState } from '../services/play/tvSteps';
import { hasLastPollSucceeded } from '../services/polling/liveState';
import { isShowingPicture } from '../services/tv/tvStatus';
import { canResumeWake, WakeError } from '../services/wake/wake.service';
import { canPhoneConnect } from '../store/phoneStore';
import type { PlayState } from '../store/playStore';
import type { LaunchTarget } from '../types/game.types';
import { getPairedBox } from './boxLookup';
import type { DeviceRuntime } from './deviceRuntime';
import { launchIfReady, needsPreparation } from './directLaunch';
import type { LaunchGuard } from './launchGuard';
import { confirmLaunch, findPlayTv, runPreparationStep } from './playSteps';

type PlayResult = 'launched' | 'cancelled';

/** Runs the steps of one-tap play in order, and stops at one that fails. */
export class PlayController {
  private abortController = new AbortController();
  private settleSequence: ((result: PlayResult | Promise<PlayResult>) => void) | null = null;
  /** The launch request of the open sequence, while it awaits its response. */
  private pendingLaunch: Promise<void> | null = null;
  /** Set when the current step failed because the phone or the box was not connected. */
  private outage: { device: 'phone' | 'box'; failedAtMs: number } | null = null;
  private skippedStepIds: PlayStepId[] = [];

  constructor(
    private readonly runtime: DeviceRuntime,
    private readonly store: StoreApi<PlayState>,
    private readonly launchGuard: LaunchGuard,
  ) {
    runtime.phoneStore.subscribe((phoneState) => {
      if (canPhoneConnect(phoneState)) this.resumeAfterOutage('phone');
      else this.interruptStep();
    });
    runtime.telemetryStore.subscribe(({ liveStates }) => {
      const boxId = this.sequence?.boxId;
      if (boxId && hasLastPollSucceeded(liveStates[boxId])) this.resumeAfterOutage('box');
    });
  }

  /**
   * Launches at once when everything is on, and else opens a sequence and settles when that closes.
   * Rejects with a launch error that the sheet does not show.
   */
  async playTarget(request: PlayRequest): Promise<PlayResult> {
    // The second tap of a double tap can arrive before the sheet covers the grid.
    if (this.sequence) return 'cancelled';
    const result = await this.launchOrPrepare(request);
    if (result === 'launched') this.launchGuard.recordLaunch(request);
    return result;
  }

  /** Opens a sequence that turns on the TV and the box, and launches nothing. */
  turnOnBox(boxId: string, { keepsTvInput = false } = {}): void {
    if (!this.sequence) void this.openSequence({ boxId, target: null, keepsTvInput });
  }

  /** Starts again at the first step, because a device can have turned off since its step ended. */
  retrySequence(): void {
    if (!this.sequence?.failure) return;
    this.skippedStepIds = [];
    void this.runSteps([]);
  }

  /** As `retrySequence`, and repeats a launch request whose response was lost. */
  launchAgain(): void {
    if (this.sequence?.failure) this.updateSequence({ isLaunchSent: false });
    this.retrySequence();
  }

  /** Does nothing unless `stepIndex` is the current step, which can finish during the tap. */
  skipStep(stepIndex: number): void {
    if (this.sequence?.outcomes.length !== stepIndex) return;
    const { stepIds } = this.sequence;
    const outcomes: PlayStepOutcome[] = [...this.sequence.outcomes, 'skipped'];
    // A TV that is not on cannot change its input.
    if (stepIds[stepIndex + 1] === 'tvInput') outcomes.push('skipped');
    this.skippedStepIds = stepIds.filter((_stepId, index) => outcomes[index] === 'skipped');
    void this.runSteps(outcomes);
  }

  /** A launch request cannot be recalled, so a pending one goes on and reports its result. */
  closeSequence(): void {
    const { sequence, pendingLaunch } = this;
    this.launchGuard.submitChoice('cancel');
    if (sequence?.target && pendingLaunch) this.showLaunchToast(sequence.target);
    this.endSequence(pendingLaunch ? pendingLaunch.then(() => 'launched') : 'cancelled');
  }

  private get sequence(): PlaySequence | null {
    return this.store.getState().sequence;
  }

  private async launchOrPrepare(request: PlayRequest): Promise<PlayResult> {
    if (!needsPreparation(this.runtime, request.boxId)) {
      if (!(await this.launchGuard.approveLaunch(request))) return 'cancelled';
      this.showLaunchToast(request.target);
      const launch = launchIfReady(this.runtime, request);
      if (await this.launchGuard.trackPendingLaunch(request, launch)) return 'launched';
    }
    return this.openSequence(request);
  }

  private openSequence(
    request: Pick<PlaySequence, 'boxId' | 'target' | 'keepsTvInput'>,
  ): Promise<PlayResult> {
    this.closeSequence();
    this.runtime.toastStore.getState().hideToast();
    const stepIds = listPlayStepIds(findPlayTv(this.runtime, request.boxId)).filter(
      (stepId) => stepId !== 'launch' || request.target !== null,
    );
    this.store.setState({
      sequence: { ...request, stepIds, outcomes: [], failure: null, isLaunchSent: false },
    });
    return new Promise((resolve) => {
      this.settleSequence = resolve;
      void this.runSteps([]);
    });
  }

  /** Runs the steps that follow `initialOutcomes`. Never rejects. */
  private async runSteps(initialOutcomes: PlayStepOutcome[]): Promise<void> {
    const { sequence, runtime } = this;
    if (!sequence) return;
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    let outcomes = initialOutcomes;
    this.outage = null;
    this.updateSequence({ outcomes, failure: null });
    if (!canPhoneConnect(runtime.phoneStore.getState())) {
      this.interruptStep();
      return;
    }

    try {
      for (const stepId of sequence.stepIds.slice(outcomes.length)) {
        const isSkipped = this.skippedStepIds.includes(stepId);
        outcomes = [
          ...outcomes,
          isSkipped ? 'skipped' : await this.runStep(sequence, stepId, signal),
        ];
        if (signal.aborted) return;
        this.updateSequence({ outcomes });
      }
      this.showResultToast(sequence);
      this.endSequence('launched');
    } catch (error) {
      if (!signal.aborted) this.failStep(error);
    }
  }

  private async runStep(
    sequence: PlaySequence,
    stepId: PlayStepId,
    signal: AbortSignal,
  ): Promise<PlayStepOutcome> {
    const { runtime } = this;
    const { boxId, target, isLaunchSent } = sequence;
    if (stepId !== 'launch') return this.prepareDevice(boxId, stepId, signal);
    if (!target) return 'unnecessary';
    if (isLaunchSent) await confirmLaunch(runtime, { boxId, target }, signal);
    else await this.launchIfApproved({ boxId, target }, signal);
    return 'done';
  }

  private async prepareDevice(
    boxId: string,
    stepId: PreparationStepId,
    signal: AbortSignal,
  ): Promise<PlayStepOutcome> {
    const tv = findPlayTv(this.runtime, boxId);
    if (tv && this.sequence?.keepsTvInput) {
      if (stepId === 'tvInput') return isShowingBox(tv) ? 'done' : 'tvInUse';
      if (stepId === 'tvPower' && !isShowingPicture(await readTvState(tv, signal))) {
        this.updateSequence({ keepsTvInput: false });
      }
    }
    return runPreparationStep(this.runtime, boxId, stepId, signal);
  }

  private async launchIfApproved(
    { boxId, target }: PlayRequest,
    signal: AbortSignal,
  ): Promise<void> {
    // A box that was asleep can have resumed a game.
    const isApproved = await this.launchGuard.approveLaunch({ boxId, target }, signal);
    if (signal.aborted) return;
    if (isApproved) await this.sendLaunch({ boxId, target }, signal);
    else this.endSequence('cancelled');
  }

  private async sendLaunch({ boxId, target }: PlayRequest, signal: AbortSignal): Promise<void> {
    const launch = requestLaunch(getPairedBox(this.runtime, boxId).client, target);
    this.pendingLaunch = launch;
    this.updateSequence({ isLaunchSent: true });
    try {
      await launch;
    } catch (error) {
      if (!signal.aborted) this.updateSequence({ isLaunchSent: isResponseLost(error) });
      throw error;
    } finally {
      if (this.pendingLaunch === launch) this.pendingLaunch = null;
    }
  }

  private failStep(error: unknown): void {
    const { sequence } = this;
    // A retry cannot change the allowlist, so the caller explains how to.
    if (sequence?.target && hasErrorCode(error, 'not_allowed')) {
      this.endSequence(Promise.reject(error));
    } else if (sequence) {
      if (error instanceof WakeError) this.recordOutage('box');
      const tv = findPlayTv(this.runtime, sequence.boxId);
      this.updateSequence({ failure: createPlayFailure(error, sequence, tv) });
    }
  }

  private interruptStep(): void {
    this.abortController.abort();
    this.launchGuard.submitChoice('cancel');
    if (this.sequence?.failure !== null) return;
    this.recordOutage('phone');
    this.updateSequence({ failure: { message: t('wake.errors.interrupted'), recovery: 'retry' } });
  }

  private recordOutage(device: 'phone' | 'box'): void {
    this.outage = { device, failedAtMs: this.runtime.platform.getTimeMs() };
  }

  /** As `retrySequence`, but the user has not asked for it, so a skipped step stays skipped. */
  private resumeAfterOutage(device: 'phone' | 'box'): void {
    const { outage, runtime } = this;
    if (outage?.device !== device) return;
    if (canResumeWake(outage.failedAtMs, runtime.platform.getTimeMs())) void this.runSteps([]);
  }

  private updateSequence(changes: Partial<PlaySequence>): void {
    if (this.sequence) this.store.setState({ sequence: { ...this.sequence, ...changes } });
  }

  private endSequence(result: PlayResult | Promise<PlayResult>): void {
    this.abortController.abort();
    this.settleSequence?.(result);
    this.settleSequence = null;
    this.pendingLaunch = null;
    this.skippedStepIds = [];
    this.store.setState({ sequence: null });
  }

  private showResultToast({ boxId, target }: PlaySequence): void {
    if (target) {
      this.showLaunchToast(target);
    } else {
      const { name } = getPairedBox(this.runtime, boxId).box;
      this.runtime.toastStore.getState().showToast('success', t('power.ready', { name }));
    }
  }

  private showLaunchToast({ kind, name }: LaunchTarget): void {
    const { showToast } = this.runtime.toastStore.getState();
    showToast('launch', t(`games.launch.started.${kind}`, { name }));
  }
}
