// `numeric` puts "Rally 2" before "Rally 10".
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export function sortByName<Item extends { name: string }>(games: readonly Item[]): Item[] {
  return [...games].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}
