import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Game, GameList } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import type { AccountScan } from './accountScanner';
import { isPlayableApp } from './appTypes';
import {
  findCover,
  formatCoverUrl,
  type Cover,
  type CoverDirectories,
  type ImageDirectory,
} from './covers';
import type { AppInfo } from './formats/appInfo';
import type { Shortcut } from './formats/shortcuts';
import { findLauncherId } from './launcherId';
import type { LibraryScan } from './libraryScanner';
import { mapInBatches } from './mapInBatches';
import type { SteamPackaging, SteamRoot } from './steamRoots';

const MS_PER_SECOND = 1000;

/** What was read from one Steam installation. */
export interface RootScan {
  root: SteamRoot;
  libraries: LibraryScan[];
  accounts: AccountScan[];
  libraryCache: ImageDirectory;
}

export interface CatalogGame {
  appId: number;
  name: string;
  packaging: SteamPackaging;
  lastPlayedS: number;
  playTimeS: number;
  /** Null for a shortcut. */
  installation: { libraryDirectory: string; sizeBytes: number } | null;
  cover: Cover | null;
}

export interface GameCatalog {
  roots: SteamRoot[];
  /** By app id, most recently played first. */
  games: ReadonlyMap<number, CatalogGame>;
  /** Includes the hidden shortcuts and the agent's own, which `games` omits. */
  shortcuts: Shortcut[];
  /** The name of every installed app and shortcut, including those that `games` omits. */
  appNames: ReadonlyMap<number, string>;
  /** The apps in Steam's Hidden collection. */
  hiddenAppIds: ReadonlySet<number>;
  coverDirectories: CoverDirectories;
  /** The response to `GET /v1/games`, serialized once per scan. */
  listing: { body: Uint8Array<ArrayBuffer>; etag: string };
}

export async function buildGameCatalog(
  host: LinuxHost,
  scans: RootScan[],
  appInfos: ReadonlyMap<number, AppInfo>,
): Promise<GameCatalog> {
  const accounts = scans.flatMap((scan) => scan.accounts);
  const shortcuts = accounts.flatMap((account) => account.shortcuts);
  const hiddenAppIds = new Set(accounts.flatMap((account) => account.hiddenAppIds));
  const apps = [...scans.flatMap(listInstalledApps), ...shortcuts];
  const coverDirectories = {
    customArt: accounts.map((account) => account.customArt),
    libraryCaches: scans.map((scan) => scan.libraryCache),
  };
  const candidates = scans
    .flatMap(listGames)
    .filter(({ appId }) => isPlayableApp(appId, appInfos.get(appId)) && !hiddenAppIds.has(appId));
  await setImmediate();
  candidates.sort(
    (first, second) => second.lastPlayedS - first.lastPlayedS || first.appId - second.appId,
  );
  await setImmediate();
  const games = indexByAppId(candidates);
  const listedGames = await mapInBatches([...games.values()], async (game) => {
    game.cover = await findCover(host, coverDirectories, game.appId);
    return formatGame(game);
  });
  return {
    roots: scans.map((scan) => scan.root),
    games,
    shortcuts,
    appNames: new Map(apps.map(({ appId, name }) => [appId, name])),
    hiddenAppIds,
    coverDirectories,
    listing: await serializeListing({ games: listedGames }),
  };
}

function listInstalledApps({ libraries }: RootScan): LibraryScan['installedApps'] {
  return libraries.flatMap((library) => library.installedApps);
}

function listGames({ root, libraries, accounts }: RootScan): CatalogGame[] {
  const shortcuts = accounts
    .flatMap((account) => account.shortcuts)
    .filter(({ isHidden, commandLine }) => !isHidden && findLauncherId(commandLine) === null);

  function createGame(
    { appId, name, lastPlayedS }: Pick<CatalogGame, 'appId' | 'name' | 'lastPlayedS'>,
    installation: CatalogGame['installation'],
  ): CatalogGame {
    const records = accounts.flatMap((account) => account.playRecords.get(appId) ?? []);
    return {
      appId,
      name,
      packaging: root.packaging,
      lastPlayedS: Math.max(lastPlayedS, ...records.map((record) => record.lastPlayedS)),
      playTimeS: Math.max(0, ...records.map((record) => record.playTimeS)),
      installation,
      cover: null,
    };
  }

  const installedGames = libraries.flatMap(({ directory, installedApps }) =>
    installedApps.map((app) =>
      createGame(app, { libraryDirectory: directory, sizeBytes: app.sizeBytes }),
    ),
  );
  return [...installedGames, ...shortcuts.map((shortcut) => createGame(shortcut, null))];
}

/** Removes duplicates: two libraries can hold one game, and two installations can share a library. */
export function indexByAppId<T extends { appId: number }>(items: T[]): Map<number, T> {
  return new Map(items.map((item) => [item.appId, item]));
}

export function formatGame({ appId, name, cover, lastPlayedS }: CatalogGame): Game {
  const lastPlayedAt = lastPlayedS > 0 ? new Date(lastPlayedS * MS_PER_SECOND).toISOString() : null;
  return { appId, name, coverUrl: formatCoverUrl(appId, cover), lastPlayedAt };
}

async function serializeListing(gameList: GameList): Promise<GameCatalog['listing']> {
  const json = JSON.stringify(gameList);
  await setImmediate();
  const body = Buffer.from(json);
  return { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
}
