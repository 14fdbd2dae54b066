import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Download, Game, GameList } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { findLauncherId } from './launcherId';
import type { AccountScan } from './accountScanner';
import {
  findCover,
  formatCoverUrl,
  type Cover,
  type CoverDirectories,
  type ImageDirectory,
} from './covers';
import type { Shortcut } from './formats/shortcuts';
import type { LibraryScan } from './libraryScanner';
import { mapInBatches } from './timeSlicing';
import type { SteamPackaging, SteamRoot } from './steamRoots';

const MS_PER_SECOND = 1000;

/** What was read from one Steam installation. */
export interface RootScan {
  root: SteamRoot;
  libraries: LibraryScan[];
  accounts: AccountScan[];
  libraryCache: ImageDirectory;
}

interface CatalogGame {
  appId: number;
  name: string;
  packaging: SteamPackaging;
  lastPlayedS: number;
  cover: Cover | null;
}

export interface GameCatalog {
  roots: SteamRoot[];
  /** By app id, most recently played first. */
  games: ReadonlyMap<number, CatalogGame>;
  /** Includes the hidden shortcuts and the agent's own, which `games` omits. */
  shortcuts: Shortcut[];
  downloads: Download[];
  coverDirectories: CoverDirectories;
  /** The response to `GET /v1/games`, serialized once per scan. */
  listing: { body: Uint8Array<ArrayBuffer>; etag: string };
}

export async function buildGameCatalog(host: LinuxHost, scans: RootScan[]): Promise<GameCatalog> {
  const accounts = scans.flatMap((scan) => scan.accounts);
  const downloads = scans.flatMap((scan) => scan.libraries).flatMap((library) => library.downloads);
  const coverDirectories = {
    customArt: accounts.map((account) => account.customArt),
    libraryCaches: scans.map((scan) => scan.libraryCache),
  };
  const candidates = scans.flatMap(listGames);
  await setImmediate();
  candidates.sort((first, second) => second.lastPlayedS - first.lastPlayedS);
  await setImmediate();
  const games = indexByAppId(candidates);
  const listedGames = await mapInBatches([...games.values()], async (game) => {
    game.cover = await findCover(host, coverDirectories, game.appId);
    return formatGame(game);
  });
  return {
    roots: scans.map((scan) => scan.root),
    games,
    shortcuts: accounts.flatMap((account) => account.shortcuts),
    downloads: [...indexByAppId(downloads).values()],
    coverDirectories,
    listing: await serializeListing({ games: listedGames }),
  };
}

function listGames({ root, libraries, accounts }: RootScan): CatalogGame[] {
  const installedGames = libraries.flatMap((library) => library.installedGames);
  const shortcuts = accounts
    .flatMap((account) => account.shortcuts)
    .filter(({ isHidden, commandLine }) => !isHidden && findLauncherId(commandLine) === null);
  return [...installedGames, ...shortcuts].map(({ appId, name, lastPlayedS }) => {
    const accountTimes = accounts.map((account) => account.lastPlayedTimes.get(appId) ?? 0);
    return {
      appId,
      name,
      packaging: root.packaging,
      lastPlayedS: Math.max(lastPlayedS, ...accountTimes),
      cover: null,
    };
  });
}

/** Removes duplicates: two libraries can hold one game, and two installations one library. */
function indexByAppId<T extends { appId: number }>(items: T[]): Map<number, T> {
  return new Map(items.map((item) => [item.appId, item]));
}

function formatGame({ appId, name, cover, lastPlayedS }: CatalogGame): Game {
  const lastPlayedAt = lastPlayedS > 0 ? new Date(lastPlayedS * MS_PER_SECOND).toISOString() : null;
  return { appId, name, coverUrl: formatCoverUrl(appId, cover), lastPlayedAt };
}

async function serializeListing(gameList: GameList): Promise<GameCatalog['listing']> {
  const json = JSON.stringify(gameList);
  await setImmediate();
  const body = Buffer.from(json);
  return { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
}
