import { readFile } from 'node:fs/promises';
import { appIdSchema, type DownloadList, type SteamStatus } from '@armrest/shared';
import { Hono } from 'hono';
import { getMimeType } from 'hono/utils/mime';
import * as z from 'zod';
import type { AgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import { ApiError } from '../http/apiError';
import type { RouteEnvironment } from '../http/http.types';
import { parseRequestValue } from '../http/parseRequest';
import type { CatalogGame } from './gameCatalog';
import { quitGame } from './quitGame';
import { isSteamInstalled, isSteamRunning, launchSteamApp } from './steamClient';

const appIdParameterSchema = z.string().regex(/^\d+$/).transform(Number).pipe(appIdSchema);

export function createGamesRoutes(context: AgentContext): Hono<RouteEnvironment> {
  const { host, steamLibrary } = context;
  const routes = new Hono<RouteEnvironment>();

  routes.get('/steam', (c) => {
    const status = { isInstalled: isSteamInstalled(host), isRunning: isSteamRunning(context) };
    return c.json(status satisfies SteamStatus);
  });

  routes.get('/games', async (c) => {
    const { body, etag } = (await steamLibrary.readCatalog()).listing;
    if (c.req.header('If-None-Match')?.includes(etag)) return c.body(null, 304, { ETag: etag });
    return c.body(body, 200, { 'Content-Type': 'application/json', ETag: etag });
  });

  routes.get('/downloads', async (c) => {
    const downloads = await steamLibrary.readDownloads();
    return c.json({ downloads } satisfies DownloadList);
  });

  routes.get('/games/:appId/cover', async (c) => {
    const appId = parseAppId(c.req.param('appId'));
    const cover = await steamLibrary.findCover(appId);
    if (!cover) throw new ApiError('not_found', `Game has no cover: appId=${appId}`);

    const image = await readFile(resolveHostPath(host, cover.path));
    c.header('Content-Type', getMimeType(cover.path));
    return c.body(image);
  });

  routes.post('/games/:appId/launch', async (c) => {
    // For a game that is not installed, Steam would open an install dialog on the TV.
    const game = await findInstalledGame(context, c.req.param('appId'));
    await launchSteamApp(context, game, c.var.device);
    return c.body(null, 204);
  });

  routes.post('/games/:appId/quit', async (c) => {
    await quitGame(context, parseAppId(c.req.param('appId')), c.var.device);
    return c.body(null, 204);
  });

  return routes;
}

/** Throws `not_found` unless the library lists the game. */
export async function findInstalledGame(
  { steamLibrary }: AgentContext,
  appIdParameter: string,
): Promise<CatalogGame> {
  const appId = parseAppId(appIdParameter);
  const game = (await steamLibrary.readCatalog()).games.get(appId);
  if (!game) throw new ApiError('not_found', `Game is not installed: appId=${appId}`);
  return game;
}

function parseAppId(parameter: string): number {
  return parseRequestValue('appId', parameter, appIdParameterSchema);
}
