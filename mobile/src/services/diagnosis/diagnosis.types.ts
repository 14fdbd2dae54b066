import type { BoxAction, DisplayStatus } from '@armrest/shared';
import type { Tv, TvState } from '../tv/tv.types';

/** The problem that the user reports. Each has its own list of checks. */
export type Symptom = 'blackScreen';

export type CheckId = 'box' | 'tvPower' | 'tvInput' | 'connector' | 'session' | 'steam' | 'disk';

export type CauseId =
  | 'box_unreachable'
  | 'tv_off'
  | 'tv_screen_off'
  | 'tv_unreachable'
  | 'wrong_input'
  | 'cable_unplugged'
  | 'no_signal'
  | 'display_manager_crash_loop'
  | 'display_manager_stopped'
  | 'game_mode_crash_loop'
  | 'game_mode_failed'
  | 'no_session'
  | 'steam_crash_loop'
  | 'steam_stopped'
  | 'disk_full';

type UnknownReason =
  | 'offline'
  | 'revoked'
  | 'box_unreachable'
  | 'unreadable'
  | 'no_tv'
  | 'tv_unpaired'
  | 'tv_inaccessible'
  | 'tv_not_on'
  | 'not_reported'
  | 'no_linked_input'
  | 'no_input_selection'
  | 'mixed_connectors'
  | 'unrecognized_session'
  | 'no_game_mode'
  | 'steam_starting'
  | 'agent_outdated';

/** The placeholders of a result's text. `context` selects a variant of that text. */
type TextValues = Record<string, string | number | undefined>;

export interface CheckFailure {
  status: 'failed';
  cause: CauseId;
  /** The scoped unit whose log explains the failure. */
  unit?: string;
  values?: TextValues;
}

/** `unknown`: the check could not be made, which does not count as passed. */
export type CheckResult =
  | { status: 'running' }
  | { status: 'passed'; values?: TextValues }
  | { status: 'unknown'; reason: UnknownReason; values?: TextValues }
  | CheckFailure;

export type CheckResults = Record<CheckId, CheckResult>;

export type BoxReading =
  | { status: 'pending' | 'unreachable' | 'revoked' }
  /** `display` is null when its request failed. */
  | { status: 'online'; latencyMs: number; uptimeS: number | null; display: DisplayStatus | null };

export interface Readings {
  hasNetworkAccess: boolean;
  box: BoxReading;
  /** Undefined for a box without a linked TV. */
  tv: Pick<Tv, 'kind' | 'linkedInputId'> | undefined;
  tvState: TvState;
}

export type Verdict =
  | { status: 'running' | 'recovering' | 'passed' }
  | { status: 'incomplete'; unknownCount: number }
  | CheckFailure;

export type Fix =
  { kind: 'wake_box' | 'turn_on_tv' | 'select_input' } | { kind: 'run_action'; action: BoxAction };
