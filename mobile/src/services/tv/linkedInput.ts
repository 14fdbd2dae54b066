import type { Tv, TvReadings } from './tv.types';

/** Whether the TV shows the linked box. It is `unknown` when the TV has not reported enough. */
export function checkLinkedInput(
  { linkedInputId }: Pick<Tv, 'linkedInputId'>,
  readings: Pick<TvReadings, 'power' | 'currentInputId' | 'isInputKnown'>,
): 'showing' | 'not_showing' | 'unknown' {
  if (readings.power === 'off') return 'not_showing';
  if (linkedInputId === null || !readings.isInputKnown) return 'unknown';
  return readings.currentInputId === linkedInputId ? 'showing' : 'not_showing';
}
