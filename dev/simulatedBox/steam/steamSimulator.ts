import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { parseAssignments } from '@armrest/agent/src/processes/parseAssignments';
import { parseGameId } from '@armrest/agent/src/steam/gameId';
import type { DisplaySession } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';
import { renderCover } from './covers/renderCover';
import {
  ALL_GAMES,
  REMOTE_GAMES,
  REMOTE_HOSTS,
  SHORTCUT_GAME,
  type CoverLayout,
  type SimulatedGame,
} from './simulatedGames';
import { installLauncherPrograms } from './simulatedLaunchers';
import { SteamTree } from './steamTree';

const CACHE_LAYOUTS: CoverLayout[] = ['hashed', 'directory', 'flat'];
const FIRST_GENERATED_APP_ID = 9_200_000;
const ADD_SHORTCUT_MARKER_PATH = '/tmp/addnonsteamgamefile';
// The agent reports a younger Steam as still starting.
const INITIAL_STEAM_AGE_MS = 90_000;
const GAME_MODE_ENVIRONMENT = { DISPLAY: ':0', GAMESCOPE_WAYLAND_DISPLAY: 'gamescope-0' };
const DESKTOP_ENVIRONMENT = { DISPLAY: ':1', WAYLAND_DISPLAY: 'wayland-0' };

interface RunningGame {
  reaperProcessId: number;
  descendantIds: Set<number>;
}

/** The Steam client of a box. Initially Steam is running and no game is. */
export class SteamSimulator {
  /** The app whose uninstall dialog is on the TV. */
  pendingUninstallAppId: number | null = null;

  private readonly tree: SteamTree;
  /** By app id, oldest first. */
  private readonly runningGames = new Map<number, RunningGame>();
  private steamProcessId: number | null = null;
  private session: DisplaySession = 'game';
  private nextGeneratedAppId = FIRST_GENERATED_APP_ID;

  constructor(private readonly machine: SimulatedMachine) {
    this.tree = new SteamTree(machine);
    machine.installProgram('steam', (steamArguments) => this.runSteam(steamArguments));
    if (machine.profile.kind === 'desktop-pc') {
      // On Bazzite's GNOME image, this program exits 0 in Game Mode and adds no shortcut.
      machine.installProgram('steamos-add-to-steam', () => ({}));
      machine.installProgram('bazzite-steam', (steamArguments) =>
        machine.runProgram({ argv: ['steam', '-steamdeck', ...steamArguments], timeoutMs: 5000 }),
      );
    }
    mkdirSync(machine.resolvePath('/tmp'), { recursive: true });
    installLauncherPrograms(machine);
    machine.on('processEnded', (processId) => this.reapProcess(processId));
    machine.on('sessionChanged', (session) => {
      this.stopSteam();
      this.session = session;
      if (session !== 'unknown') this.startSteam();
    });
    machine.backdateProcesses(INITIAL_STEAM_AGE_MS, () => this.startSteam());
  }

  /** Until this resolves, no game has a cover. The first call in a process takes about a second. */
  async writeCovers(): Promise<void> {
    await Promise.all(
      ALL_GAMES.map(async ({ appId, name, art }, index) => {
        if (!art) return;
        const layout = appId === SHORTCUT_GAME.appId ? 'custom' : getCacheLayout(index);
        this.tree.writeCover(appId, layout, await renderCover(name, art));
      }),
    );
  }

  startSteam(): void {
    if (this.steamProcessId !== null) return;
    const environment = this.session === 'game' ? GAME_MODE_ENVIRONMENT : DESKTOP_ENVIRONMENT;
    this.steamProcessId = this.machine.startProcess({ argv: ['steam'], environment });
    for (const remoteHost of REMOTE_HOSTS) this.tree.logConnection(remoteHost, remoteHost.isOnline);
  }

  /** Ends the running games too. */
  stopSteam(): void {
    for (const appId of [...this.runningGames.keys()]) this.stopGame(appId);
    if (this.steamProcessId !== null) this.machine.endProcess(this.steamProcessId);
  }

  /** Starts Steam first if it is not running. */
  startGame(appId: number, startedAtMs = Date.now()): void {
    if (this.runningGames.has(appId)) return;
    this.startSteam();
    const shortcut = this.tree.shortcuts.find((candidate) => candidate.appId === appId);
    const argv = shortcut?.argv ?? [`game-${appId}.exe`];
    const startChild = (childArgv: string[], parentProcessId: number) =>
      this.machine.startProcess({ argv: childArgv, parentProcessId, startedAtMs });
    const reaperArgv = ['reaper', 'SteamLaunch', `AppId=${appId}`, '--', ...argv];
    const reaperProcessId = startChild(reaperArgv, this.steamProcessId ?? 1);
    const containerProcessId = startChild(['pv-adverb'], reaperProcessId);
    const descendantIds = new Set([containerProcessId, startChild(argv, containerProcessId)]);
    this.runningGames.set(appId, { reaperProcessId, descendantIds });
  }

  stopGame(appId: number): void {
    for (const processId of [...(this.runningGames.get(appId)?.descendantIds ?? [])]) {
      this.machine.endProcess(processId);
    }
  }

  /** The most recently started game that still runs. */
  getRunningAppId(): number | null {
    return [...this.runningGames.keys()].at(-1) ?? null;
  }

  /** Installing `DOWNLOADING_GAME` completes its download. */
  installGame(game: SimulatedGame, libraryDirectory?: string): void {
    this.tree.installGames([game], libraryDirectory);
  }

  /** Rewrites the manifest of `DOWNLOADING_GAME`, as Steam does during a download. */
  setDownloadedBytes(downloadedBytes: number): void {
    this.tree.setDownloadedBytes(downloadedBytes);
  }

  /** Steam logs the rate once a minute. At the default, `DOWNLOADING_GAME` needs 25 minutes. */
  logDownloadRate(megabitsPerSecond = 99): void {
    this.tree.logDownloadRate(megabitsPerSecond);
  }

  setDownloadPaused(isPaused: boolean): void {
    this.tree.logDownloadPause(isPaused);
  }

  queueDownloads(downloadCount: number): void {
    for (const game of REMOTE_GAMES.slice(0, downloadCount)) this.tree.queueDownload(game);
  }

  removeGame(appId: number): void {
    this.tree.removeGame(appId);
  }

  closeUninstallDialog(isConfirmed: boolean): void {
    if (isConfirmed && this.pendingUninstallAppId !== null)
      this.removeGame(this.pendingUninstallAppId);
    this.pendingUninstallAppId = null;
  }

  addLibrary(directory: string): void {
    this.tree.addLibrary(directory);
  }

  /** Installs `gameCount` more games, with undecodable covers, or none when `coverBytes` is 0. */
  generateGames(gameCount: number, coverBytes = 1): void {
    const cover = Buffer.alloc(coverBytes);
    const games = Array.from({ length: gameCount }, (_value, index) => ({
      appId: this.nextGeneratedAppId++,
      name: `${ALL_GAMES[index % ALL_GAMES.length]?.name ?? ''} ${index + 1}`,
      hoursSincePlayed: 24 + index,
    }));
    this.tree.installGames(games);
    this.tree.addAppInfo(games);
    if (coverBytes === 0) return;
    games.forEach(({ appId }, index) => this.tree.writeCover(appId, getCacheLayout(index), cover));
  }

  /** The setting applies until Steam restarts. */
  setRemoteHostOnline(name: string, isOnline: boolean): void {
    const remoteHost = REMOTE_HOSTS.find((candidate) => candidate.name === name);
    if (!remoteHost) throw new Error(`No Remote Play host has that name: name=${name}`);
    this.tree.logConnection(remoteHost, isOnline);
  }

  private runSteam(steamArguments: string[]): Partial<ProgramResult> {
    if (this.steamProcessId === null && steamArguments.includes('-ifrunning')) return {};
    this.startSteam();
    const url = steamArguments.at(-1) ?? '';
    const gameId = /^steam:\/\/rungameid\/(\d+)$/.exec(url)?.[1];
    if (gameId) this.startGame(parseGameId(gameId));
    const uninstallId = /^steam:\/\/uninstall\/(\d+)$/.exec(url)?.[1];
    if (uninstallId) this.pendingUninstallAppId = Number(uninstallId);
    const entryPath = /^steam:\/\/addnonsteamgame\/(.+)$/.exec(url)?.[1];
    if (entryPath) this.addDesktopEntry(decodeURIComponent(entryPath));
    return {};
  }

  /** Steam ignores the URL without the marker file. Deleting it makes each addition need its own. */
  private addDesktopEntry(path: string): void {
    if (!existsSync(this.machine.resolvePath(ADD_SHORTCUT_MARKER_PATH))) return;
    this.machine.removePath(ADD_SHORTCUT_MARKER_PATH);
    const desktopEntry = readFileSync(this.machine.resolvePath(path), 'utf8');
    const { Name: name = '', Exec: commandLine = '' } = parseAssignments(desktopEntry, '\n');
    const appId = SHORTCUT_GAME.appId + this.tree.shortcuts.length;
    this.tree.addShortcut({ appId, name, argv: commandLine.replaceAll('"', '').split(' ') });
  }

  /** As on a real box, a reaper exits after its last descendant, and killing it stops no game. */
  private reapProcess(processId: number): void {
    if (processId === this.steamProcessId) this.steamProcessId = null;
    for (const [appId, { reaperProcessId, descendantIds }] of this.runningGames) {
      if (!descendantIds.delete(processId) || descendantIds.size > 0) continue;
      this.runningGames.delete(appId);
      this.machine.endProcess(reaperProcessId);
    }
  }
}

function getCacheLayout(index: number): CoverLayout {
  return CACHE_LAYOUTS[index % CACHE_LAYOUTS.length] ?? 'flat';
}
