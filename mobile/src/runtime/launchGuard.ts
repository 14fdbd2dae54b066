import type { NowPlaying } from '@armrest/shared';
import { t } from 'i18next';
import type { StoreApi } from 'zustand';
import { listRunningPrograms, quitProgram } from '../services/games/runningPrograms';
import type { PlayRequest, QuitChoice, StartingLaunch } from '../services/play/play.types';
import { isTargetPlaying } from '../services/play/playRules';
import { hasLastPollSucceeded, type BoxLiveState } from '../services/polling/liveState';
import type { PlayState } from '../store/playStore';
import type { LaunchTarget } from '../types/game.types';
import { getPairedBox } from './boxLookup';
import type { DeviceRuntime } from './deviceRuntime';

// A launch counts as starting until a poll reports its program, or for this long. A launcher's
// timeout is shorter because a script can finish between two polls.
const START_TIMEOUTS_MS = { game: 20_000, stream: 20_000, launcher: 5000 };

/**
 * Prevents a second launch of one program, asks before a launch beside another, and reports a
 * launch that fails after the box has accepted it.
 */
export class LaunchGuard {
  /** The targets for which the user has answered the prompt, so that Retry does not repeat it. */
  private readonly approvedTargets = new WeakSet<LaunchTarget>();
  private resolveChoice: ((choice: QuitChoice) => void) | null = null;

  constructor(
    private readonly runtime: DeviceRuntime,
    private readonly store: StoreApi<PlayState>,
  ) {
    runtime.telemetryStore.subscribe(({ liveStates }, previous) => {
      for (const [boxId, liveState] of Object.entries(liveStates)) {
        const previousState = previous.liveStates[boxId];
        const isSamePoll = previousState?.polledAtMs === liveState.polledAtMs;
        if (isSamePoll && previousState.telemetry === liveState.telemetry) continue;
        this.checkStartingLaunch(boxId, liveState);
        this.reportLauncherFailure(liveState);
      }
    });
  }

  /** Resolves to whether the launch may be sent. Rejects when a program could not be quit. */
  async approveLaunch(request: PlayRequest, signal?: AbortSignal): Promise<boolean> {
    const { boxId, target } = request;
    const isIdle = !this.getTelemetry(boxId)?.nowPlaying && !this.findStartingLaunch(boxId);
    // A box that does not respond is woken first, and its launch step calls this method again.
    if (isIdle || !hasLastPollSucceeded(await this.runtime.pollBox(boxId))) return true;
    if (signal?.aborted) return false;

    const { showToast } = this.runtime.toastStore.getState();
    const telemetry = this.getTelemetry(boxId);
    if (isTargetPlaying(target, telemetry)) {
      showToast('info', t('games.launch.alreadyPlaying', { name: target.name }));
      return false;
    }
    const startingLaunch = this.findStartingLaunch(boxId);
    if (startingLaunch) {
      showToast('info', t('games.launch.stillStarting', { name: startingLaunch.target.name }));
      return false;
    }
    const programs = listRunningPrograms(telemetry);
    if (programs.length === 0 || this.approvedTargets.has(target)) return true;
    return this.promptToQuit(request, programs);
  }

  /** Counts `request` as starting until `response` settles, which takes seconds for a launcher. */
  trackPendingLaunch<T>(request: PlayRequest, response: Promise<T>): Promise<T> {
    const launch = { ...request, deadlineMs: Infinity };
    this.addLaunch(launch);
    return response.finally(() => this.removeLaunch(launch));
  }

  recordLaunch(request: PlayRequest): void {
    if (isTargetPlaying(request.target, this.getTelemetry(request.boxId))) return;
    const deadlineMs = performance.now() + START_TIMEOUTS_MS[request.target.kind];
    this.addLaunch({ ...request, deadlineMs });
  }

  /** `cancel` also applies while the programs are quitting, and then prevents only the launch. */
  submitChoice(choice: QuitChoice): void {
    this.resolveChoice?.(choice);
    if (choice === 'cancel') this.store.setState({ quitPrompt: null });
  }

  private async promptToQuit(request: PlayRequest, programs: NowPlaying[]): Promise<boolean> {
    const { boxId, target } = request;
    const isPromptOpen = () => this.store.getState().quitPrompt?.target === target;
    this.submitChoice('cancel');
    try {
      const choice = await new Promise<QuitChoice>((resolve) => {
        this.resolveChoice = resolve;
        this.store.setState({ quitPrompt: { boxId, target, programs, isQuitting: false } });
      });
      if (choice === 'cancel') return false;
      if (choice === 'quit') {
        this.store.setState({ quitPrompt: { boxId, target, programs, isQuitting: true } });
        const { client } = getPairedBox(this.runtime, boxId);
        await Promise.all(programs.map((program) => quitProgram(client, program)));
      }
      if (isPromptOpen()) this.approvedTargets.add(target);
      return isPromptOpen();
    } finally {
      if (isPromptOpen()) this.store.setState({ quitPrompt: null });
    }
  }

  private addLaunch(launch: StartingLaunch): void {
    this.store.setState((state) => ({ startingLaunches: [...state.startingLaunches, launch] }));
  }

  private removeLaunch(launch: StartingLaunch): void {
    this.store.setState((state) => ({
      startingLaunches: state.startingLaunches.filter((other) => other !== launch),
    }));
  }

  private checkStartingLaunch(boxId: string, liveState: BoxLiveState): void {
    const launch = this.findStartingLaunch(boxId);
    if (!launch) return;
    const { target, deadlineMs } = launch;
    if (!liveState.telemetry || isTargetPlaying(target, liveState.telemetry)) {
      this.removeLaunch(launch);
    } else if (performance.now() >= deadlineMs && hasLastPollSucceeded(liveState)) {
      this.removeLaunch(launch);
      // Steam accepts a launch also when it first updates the game or opens a dialog.
      const { showToast } = this.runtime.toastStore.getState();
      if (target.kind === 'game')
        showToast('error', t('games.launch.notRunning', { name: target.name }));
    }
  }

  /** The agent repeats a failure for 2 minutes, which can outlast this run of the app. */
  private reportLauncherFailure({ telemetry }: BoxLiveState): void {
    const failure = telemetry?.launcherFailure;
    if (!failure) return;
    const { dismissedNoticeIds, dismissNotice } = this.runtime.preferencesStore.getState();
    const noticeId = `launcher-failure/${failure.at}`;
    if (dismissedNoticeIds.includes(noticeId)) return;
    dismissNotice(noticeId);
    this.runtime.toastStore.getState().showToast('error', t('games.launch.stopped', failure));
  }

  private findStartingLaunch(boxId: string): StartingLaunch | undefined {
    return this.store.getState().startingLaunches.find((launch) => launch.boxId === boxId);
  }

  private getTelemetry(boxId: string) {
    return this.runtime.telemetryStore.getState().liveStates[boxId]?.telemetry ?? null;
  }
}
