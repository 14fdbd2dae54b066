import type { LaunchTarget } from '../../types/game.types';
import type { AgentClient } from '../agent/agentClient.types';
import type { BoxLiveState } from '../polling/liveState';
import type { Tv, TvClient } from '../tv/tv.types';
import type { WakeContext } from '../wake/wake.service';

export type PlayStepId = 'tvPower' | 'tvInput' | 'box' | 'steam' | 'launch';

/** `unconfirmed`: sent to a TV that reports no input. `skipped`: the user chose Skip. */
export type PlayStepOutcome = 'done' | 'unconfirmed' | 'unnecessary' | 'skipped';

export type PlayStepStatus = PlayStepOutcome | 'pending' | 'running' | 'failed';

export interface PlayStep {
  id: PlayStepId;
  runStep: (signal: AbortSignal) => Promise<PlayStepOutcome>;
}

export interface PlayProgress {
  /** One per finished step, so its length is the index of the current step. */
  outcomes: PlayStepOutcome[];
  /** Why the current step failed, in the user's words. Null while it runs. */
  failureMessage: string | null;
}

export interface PlayTv extends Pick<Tv, 'name' | 'kind' | 'linkedInputId'> {
  client: TvClient;
}

export interface PlayContext {
  target: LaunchTarget;
  agentClient: AgentClient;
  /** Null for a box without a linked TV. */
  tv: PlayTv | null;
  wakeContext: WakeContext;
  getLiveState: () => BoxLiveState | undefined;
}
