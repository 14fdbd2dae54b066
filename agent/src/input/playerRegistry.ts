import { pollUntil, type ChannelQuery, type PhoneAccess } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { findCompositor, readDisplaySession } from '../session/displaySession';
import { createKeyboardSession, type KeyboardSession } from './keyboardSession';
import { LatestText } from './latestText';
import type { ChannelSocket, PhoneChannel } from './phoneChannel';
import { Player } from './player';
import { MAX_PLAYER_COUNT } from './playerNumbers';
import { waitForSteamToOpenPad } from './waitForSteamToOpenPad';

// After a restart of the agent, each phone reconnects within its longest backoff of 4 s.
const RECONNECT_PERIOD_MS = 6000;
const SESSION_POLL_INTERVAL_MS = 1000;

/** Assigns player numbers to paired phones, and watches the display session while any has one. */
export class PlayerRegistry {
  private readonly playersByDeviceId = new Map<string, Player>();
  /** An entry remains after its player is disposed, because the phone can return much later. */
  private readonly latestTextsByDeviceId = new Map<string, LatestText>();
  private readonly keyboardSession: KeyboardSession;
  private readonly reconnectDeadlineMs = performance.now() + RECONNECT_PERIOD_MS;
  private sessionTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly context: AgentContext) {
    this.keyboardSession = createKeyboardSession(context);
    context.events.on('deviceRevoked', (deviceId) => {
      this.playersByDeviceId.get(deviceId)?.disposePlayer();
      this.latestTextsByDeviceId.delete(deviceId);
      this.context.playerNumbers.removeDevice(deviceId);
    });
    context.events.on('stopping', () => {
      for (const player of this.listPlayers()) player.disposePlayer();
    });
  }

  /** Each `access` has its own limit, so guests never exclude a phone with full access. */
  canOpenChannel(deviceId: string, access: PhoneAccess): boolean {
    const channelCount = this.listPlayersWithAccess(access).filter((player) =>
      player.hasChannel(),
    ).length;
    return this.playersByDeviceId.has(deviceId) || channelCount < MAX_PLAYER_COUNT;
  }

  /** Terminates `socket` and returns null when `canOpenChannel` is false. */
  openChannel(
    deviceId: string,
    access: PhoneAccess,
    socket: ChannelSocket,
    query: ChannelQuery,
  ): PhoneChannel | null {
    if (!this.canOpenChannel(deviceId, access)) {
      socket.terminate();
      return null;
    }
    const player = this.playersByDeviceId.get(deviceId) ?? this.addPlayer(deviceId, access);
    return player.openChannel(socket, query);
  }

  private addPlayer(deviceId: string, access: PhoneAccess): Player {
    const latestText = this.latestTextsByDeviceId.get(deviceId) ?? new LatestText();
    this.latestTextsByDeviceId.set(deviceId, latestText);
    const playerNumber = this.allocatePlayerNumber(deviceId, access);
    const player = new Player(playerNumber, access, {
      host: this.context.host,
      keyboardSession: this.keyboardSession,
      latestText,
      waitForPrecedingPlayers: () => this.waitForPrecedingPlayers(deviceId),
      waitForPadReader: (physicalPath) => waitForSteamToOpenPad(this.context, physicalPath),
      onDispose: () => this.removePlayer(deviceId),
    });
    if (this.playersByDeviceId.size === 0) this.watchDisplaySession();
    this.playersByDeviceId.set(deviceId, player);
    return player;
  }

  private removePlayer(deviceId: string): void {
    this.playersByDeviceId.delete(deviceId);
    if (this.playersByDeviceId.size === 0) clearInterval(this.sessionTimer);
  }

  /** When `access` has reached its limit, it first disposes a player without a channel. */
  private allocatePlayerNumber(deviceId: string, access: PhoneAccess): number {
    const players = this.listPlayersWithAccess(access);
    if (players.length === MAX_PLAYER_COUNT) {
      const disconnectedPlayer = players.find((player) => !player.hasChannel());
      disconnectedPlayer?.disposePlayer();
    }
    return this.context.playerNumbers.assignNumber(deviceId, [...this.playersByDeviceId.keys()]);
  }

  /** A game numbers pads in the order of their creation, and phones reconnect in any order. */
  private waitForPrecedingPlayers(deviceId: string): Promise<boolean> {
    const hasDevices = (id: string) => this.playersByDeviceId.get(id)?.hasDevices();
    const canProceed = () =>
      !this.playersByDeviceId.has(deviceId) ||
      this.context.playerNumbers.listPrecedingDeviceIds(deviceId).every(hasDevices);
    return pollUntil(canProceed, { timeoutMs: this.reconnectDeadlineMs - performance.now() });
  }

  /** Compares the compositor's process id, because a restart does not change the session type. */
  private watchDisplaySession(): void {
    let previousProcessId = findCompositor(this.context)?.processId;
    this.sessionTimer = setInterval(() => {
      const processId = findCompositor(this.context)?.processId;
      if (processId === previousProcessId) return;
      previousProcessId = processId;
      const session = readDisplaySession(this.context);
      for (const player of this.listPlayers()) void player.handleSessionChange(session);
    }, SESSION_POLL_INTERVAL_MS);
  }

  private listPlayersWithAccess(access: PhoneAccess): Player[] {
    return this.listPlayers().filter((player) => player.access === access);
  }

  /** Sorted by player number, which is the order in which a session change recreates the pads. */
  private listPlayers(): Player[] {
    return [...this.playersByDeviceId.values()].sort((a, b) => a.playerNumber - b.playerNumber);
  }
}
