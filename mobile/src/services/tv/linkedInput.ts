import { CEC_INPUT_ID } from './cec/cecSession';
import type { Tv, TvLink, TvReadings } from './tv.types';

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
