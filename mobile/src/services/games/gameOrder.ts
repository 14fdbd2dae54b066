import type { Game } from '@armrest/shared';

// `numeric` puts "Rally 2" before "Rally 10".
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function sortByName<Item extends { name: string }>(games: readonly Item[]): Item[] {
  return [...games].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

/** Games that were never played come first. Equal times keep their order. */
export function sortByLeastRecent<Item extends Game>(games: readonly Item[]): Item[] {
  const getTimeMs = ({ lastPlayedAt }: Game) => (lastPlayedAt ? Date.parse(lastPlayedAt) : 0);
  return [...games].sort((first, second) => getTimeMs(first) - getTimeMs(second));
}
