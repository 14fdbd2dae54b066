import type { StoredGame } from '@armrest/shared';
import { formatGame, type GameCatalog } from '../steam/gameCatalog';
import { mapInBatches } from '../steam/mapInBatches';

/** The games in `libraryDirectories`, largest first. The sizes are those that Steam recorded. */
export async function listStoredGames(
  catalog: GameCatalog,
  libraryDirectories: string[],
): Promise<StoredGame[]> {
  const games = [...catalog.games.values()].filter(
    ({ installation }) =>
      installation && libraryDirectories.includes(installation.libraryDirectory),
  );
  const storedGames = await mapInBatches(games, (game) =>
    Promise.resolve({ ...formatGame(game), sizeBytes: game.installation?.sizeBytes ?? 0 }),
  );
  return storedGames.sort((first, second) => second.sizeBytes - first.sizeBytes);
}
