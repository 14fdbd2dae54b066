import { CEC_INPUT_ID } from './cec/cecSession';
import type { Tv, TvLink, TvReadings } from './tv.types';
import { TV_PROTOCOLS } from './tvProtocols';

/** False for a TV whose input only the user can choose, in the TV's own list. It has no linked input. */
export function canSelectInput({ kind }: Pick<Tv, 'kind'>): boolean {
  return TV_PROTOCOLS[kind].features.canSelectInput;
}

/** The user chooses the input afterwards, except through HDMI-CEC, which has only one. */
export function createTvLink({ kind }: Pick<Tv, 'kind'>, linkedBoxId: string | null): TvLink {
  return {
    linkedBoxId,
    linkedInputId: kind === 'cec' && linkedBoxId !== null ? CEC_INPUT_ID : null,
  };
}

/** Whether the TV shows the linked box. It is `unknown` when the TV has not reported enough. */
export function checkLinkedInput(
  { linkedInputId }: Pick<Tv, 'linkedInputId'>,
  readings: Pick<TvReadings, 'power' | 'currentInputId' | 'isInputKnown'>,
): 'showing' | 'not_showing' | 'unknown' {
  if (readings.power === 'off') return 'not_showing';
  if (linkedInputId === null || !readings.isInputKnown) return 'unknown';
  return readings.currentInputId === linkedInputId ? 'showing' : 'not_showing';
}
