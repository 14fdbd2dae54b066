import {
  createCallDeduplicator,
  diskSelectorSchema,
  type CacheClearResult,
  type GameDetails,
  type ShaderCacheUsage,
  type StorageListing,
  type StoredGame,
} from '@armrest/shared';
import { Hono } from 'hono';
import type { AgentContext } from '../agentContext';
import { logRequest } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestBody } from '../http/parseRequest';
import { formatGame, type GameCatalog } from '../steam/gameCatalog';
import { findInstalledGame } from '../steam/games.routes';
import { mapInBatches } from '../steam/mapInBatches';
import { isGameRunning } from '../steam/runningGames';
import { runSteam } from '../steam/steamClient';
import { createDiskLocator } from '../telemetry/disks';
import { clearShaderCaches, measureShaderCaches } from './shaderCaches';

export function createStorageRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host, processScanner, steamLibrary } = context;
  const locateDisks = createDiskLocator(host);
  const startOrJoinMeasurement = createCallDeduplicator<string, number>();
  const startOrJoinDeletion = createCallDeduplicator<string, CacheClearResult>();
  const listDisks = async () => locateDisks(await steamLibrary.listLibraryDirectories());
  const routes = new Hono<RouteEnvironment>();

  /** `mount` only selects a known disk, and never becomes part of a path. */
  async function selectDisk(mount: string | undefined) {
    const match = (await listDisks()).find(({ disk }) =>
      mount === undefined ? disk.role === 'home' : disk.mount === mount,
    );
    if (!match) throw new ApiError('not_found', `Unknown disk: mount=${mount ?? 'home'}`);

    const { disk, usage, libraryDirectories } = match;
    if (!usage) throw new ApiError('command_failed', `Disk does not respond: mount=${disk.mount}`);
    return { disk: { ...disk, ...usage }, libraryDirectories };
  }

  routes.get('/storage', async (c) => {
    const { disk, libraryDirectories } = await selectDisk(c.req.query('mount'));
    const games = await listStoredGames(await steamLibrary.readCatalog(), libraryDirectories);
    return c.json({ disk, games } satisfies StorageListing);
  });

  routes.get('/storage/shader-caches', async (c) => {
    const { disk, libraryDirectories } = await selectDisk(c.req.query('mount'));
    const sizeBytes = await startOrJoinMeasurement(disk.mount, () =>
      measureShaderCaches(host, libraryDirectories),
    );
    return c.json({ sizeBytes } satisfies ShaderCacheUsage);
  });

  routes.post('/storage/shader-caches/clear', async (c) => {
    const { mount } = await parseRequestBody(c.req, diskSelectorSchema);
    const { disk, libraryDirectories } = await selectDisk(mount);
    logRequest(host, c.var.device, 'Clearing shader caches', { mount: disk.mount });
    return c.json(
      await startOrJoinDeletion(disk.mount, () => clearShaderCaches(context, libraryDirectories)),
    );
  });

  routes.get('/games/:appId/details', async (c) => {
    const { playTimeS, installation } = await findInstalledGame(context, c.req.param('appId'));
    const match =
      installation &&
      (await listDisks()).find(({ libraryDirectories }) =>
        libraryDirectories.includes(installation.libraryDirectory),
      );
    return c.json({
      playTimeS: playTimeS || null,
      sizeBytes: installation?.sizeBytes ?? null,
      disk: match?.disk ?? null,
    } satisfies GameDetails);
  });

  routes.post('/games/:appId/uninstall', async (c) => {
    const { appId, installation, packaging } = await findInstalledGame(
      context,
      c.req.param('appId'),
    );
    if (!installation) {
      throw new ApiError('unsupported', `Steam cannot uninstall a shortcut: appId=${appId}`);
    }
    if (isGameRunning(processScanner, appId)) {
      throw new ApiError('not_allowed', `Game is running: appId=${appId}`);
    }
    await runSteam(context, `steam://uninstall/${appId}`, { requester: c.var.device, packaging });
    return c.body(null, 204);
  });

  return routes;
}

/** The games in `libraryDirectories`, largest first. The sizes are those that Steam recorded. */
async function listStoredGames(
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
