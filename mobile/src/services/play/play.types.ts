import type { NowPlaying } from '@armrest/shared';
import type { LaunchTarget } from '../../types/game.types';
import type { Tv, TvClient } from '../tv/tv.types';

/** The steps that make the TV, the box and Steam ready. None of them depends on what is launched. */
export type PreparationStepId = 'tvPower' | 'tvInput' | 'box' | 'steam';

export type PlayStepId = PreparationStepId | 'launch';

/**
 * `unconfirmed`: sent to a TV that reports no input. `manual`: the TV has no input selection.
 * `skipped`: the user chose Skip. `tvInUse`: see `PlaySequence.keepsTvInput`.
 */
export type PlayStepOutcome =
  'done' | 'unconfirmed' | 'manual' | 'unnecessary' | 'skipped' | 'tvInUse';

export type PlayStepStatus = PlayStepOutcome | 'pending' | 'running' | 'failed';

export interface PlayRequest {
  boxId: string;
  target: LaunchTarget;
}

/** A launch that the box has accepted, and whose program no poll has reported yet. */
export interface StartingLaunch extends PlayRequest {
  /** By `performance.now`. */
  deadlineMs: number;
}

/** Asks whether to quit `programs` before `target` starts. */
export interface QuitPrompt extends PlayRequest {
  programs: NowPlaying[];
  isQuitting: boolean;
}

export type QuitChoice = 'quit' | 'keep' | 'cancel';

export interface PlayFailure {
  /** In the user's words. */
  message: string;
  /** What the sheet's primary button does. */
  recovery: 'retry' | 'launchAgain' | 'checkScreen' | 'reviewTv' | 'pairBox';
}

export interface PlaySequence {
  boxId: string;
  /** Null for Turn on, which has no launch step. */
  target: LaunchTarget | null;
  /** Prevents the input switch. Cleared when the TV is found off, because nobody is watching it. */
  keepsTvInput?: boolean;
  stepIds: PlayStepId[];
  /** One per finished step, so its length is the index of the current step. */
  outcomes: PlayStepOutcome[];
  /** Null while the current step runs. */
  failure: PlayFailure | null;
  /** True from the moment the box can have received the launch request, unless it rejected it. */
  isLaunchSent: boolean;
}

export interface PlayTv extends Tv {
  client: TvClient;
}
