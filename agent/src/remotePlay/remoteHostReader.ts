import type { RemotePlayGame, RemotePlayHost } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { ParsedFileCache } from '../steam/fileVersions';
import { readSteamStartTimeMs } from '../steam/steamClient';
import { findSteamRoots, type SteamRoot } from '../steam/steamRoots';
import { parseConnectionLog, type ConnectionEvent } from './connectionLog';
import { parseRemoteClients, type RemoteClient } from './remoteClients';

/** Steam rotates its log. The older file comes first, so that later events replace its events. */
const CONNECTION_LOG_NAMES = ['remote_connections.previous.txt', 'remote_connections.txt'];
/** The log and the boot time are both truncated to seconds. */
const TIMESTAMP_TOLERANCE_MS = 2000;

type ClientStatus = RemoteClient & { online: boolean };

/** Reads the computers that the box can stream from. */
export class RemoteHostReader {
  private readonly remoteClients: ParsedFileCache<RemoteClient[]>;
  private readonly connectionLogs: ParsedFileCache<Map<string, ConnectionEvent>>;

  constructor(private readonly context: AgentContext) {
    this.remoteClients = new ParsedFileCache(context.host, parseRemoteClients);
    this.connectionLogs = new ParsedFileCache(context.host, parseConnectionLog);
  }

  /** Online hosts first, then the most recently seen. */
  async listHosts(): Promise<RemotePlayHost[]> {
    const roots = await findSteamRoots(this.context.host);
    const clients = (await Promise.all(roots.map((root) => this.readClients(root))))
      .flat()
      .sort((a, b) => Number(b.online) - Number(a.online) || b.updatedAtS - a.updatedAtS)
      .filter((client, index, all) => all.findIndex(({ id }) => id === client.id) === index);
    const games = await this.describeGames(clients.flatMap((client) => client.appIds));
    return clients.map(({ id, name, online, appIds }) => ({
      id,
      name,
      online,
      games: appIds.flatMap((appId) => games.get(appId) ?? []),
    }));
  }

  private async readClients({ directory }: SteamRoot): Promise<ClientStatus[]> {
    const clients = await this.remoteClients.readContent(`${directory}/config/remoteclients.vdf`);
    const logs = await Promise.all(
      CONNECTION_LOG_NAMES.map((name) =>
        this.connectionLogs.readContent(`${directory}/logs/${name}`),
      ),
    );
    const lastEvents = new Map(logs.flatMap((events) => [...(events ?? [])]));
    const steamStartTimeMs = readSteamStartTimeMs(this.context);
    return (clients ?? []).map((client) => ({
      ...client,
      online: isConnectionOpen(lastEvents.get(client.id), steamStartTimeMs),
    }));
  }

  private async describeGames(appIds: number[]): Promise<Map<number, RemotePlayGame>> {
    const apps = await this.context.steamLibrary.describeApps([...new Set(appIds)]);
    return new Map(
      apps
        .filter(({ isListed }) => isListed)
        .map(({ appId, name, coverUrl, isInstalled }) => [
          appId,
          { appId, name, coverUrl, isInstalledOnBox: isInstalled },
        ]),
    );
  }
}

/** A killed Steam process logs no disconnection, so events from before its restart are ignored. */
function isConnectionOpen(
  lastEvent: ConnectionEvent | undefined,
  steamStartTimeMs: number | null,
): boolean {
  if (!lastEvent?.isConnected || steamStartTimeMs === null) return false;
  return lastEvent.timeMs >= steamStartTimeMs - TIMESTAMP_TOLERANCE_MS;
}
