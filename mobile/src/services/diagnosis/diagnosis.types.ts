import type { AudioOutput, BoxAction, DisplayStatus } from '@armrest/shared';
import type { ShutdownStatus } from '../../types/box.types';
import type { Tv, TvState } from '../tv/tv.types';

/** The problem that the user reports. Each has its own list of checks. */
export type Symptom = 'blackScreen' | 'noSound';

type BlackScreenCheckId =
  'box' | 'tvPower' | 'tvInput' | 'connector' | 'session' | 'steam' | 'disk';

export type SoundCheckId = 'box' | 'audioService' | 'audioOutput' | 'boxVolume' | 'tvVolume';

export type CheckId = BlackScreenCheckId | SoundCheckId;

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
  | 'disk_full'
  | 'audio_stopped'
  | 'no_hdmi_output'
  | 'wrong_output'
  | 'box_muted'
  | 'box_volume_zero'
  | 'tv_muted'
  | 'tv_volume_zero';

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
  | 'agent_outdated'
  | 'no_pipewire'
  | 'audio_stopped'
  | 'several_hdmi_outputs'
  | 'relative_volume';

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

export type CheckResults = Record<BlackScreenCheckId, CheckResult>;

export interface DisplayDetails {
  /** Null when its request failed. */
  display: DisplayStatus | null;
}

/** `Details` is what one symptom's checks read from the box. */
export type BoxReading<Details = DisplayDetails> =
  | { status: 'pending' | 'revoked' }
  | { status: 'unreachable'; shutdownStatus?: ShutdownStatus }
  | ({ status: 'online'; latencyMs: number; uptimeS: number | null } & Details);

export interface Readings<Details = DisplayDetails> {
  hasNetworkAccess: boolean;
  box: BoxReading<Details>;
  /** Undefined for a box without a linked TV. */
  tv: Pick<Tv, 'kind' | 'linkedInputId'> | undefined;
  tvState: TvState;
}

export type Verdict =
  | { status: 'running' | 'recovering' | 'passed' }
  | { status: 'incomplete'; unknownCount: number }
  | CheckFailure;

export type BoxSoundFix =
  | { kind: 'change_box_sound'; change: 'unmute' | 'raise_volume' }
  | { kind: 'change_box_sound'; change: 'select_output'; output: AudioOutput };

export interface TvSoundFix {
  kind: 'change_tv_sound';
  change: 'unmute' | 'raise_volume';
}

export type Fix =
  | BoxSoundFix
  | TvSoundFix
  | { kind: 'turn_on_box' | 'turn_on_tv' | 'select_input' | 'free_space' }
  | { kind: 'run_action'; action: BoxAction };
