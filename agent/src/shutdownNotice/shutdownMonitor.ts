import { SHUTDOWN_NOTICE_WAIT_MS, type ShutdownActionId } from '@armrest/shared';
import { streamCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { createShutdownSignalParser, SHUTDOWN_MATCH_RULES } from './parseShutdownSignals';

// Longer than one request, so that the monitor keeps running from one request to the next.
const IDLE_TIMEOUT_MS = SHUTDOWN_NOTICE_WAIT_MS + 10_000;
// An agent that still runs this long after the signal has seen a shutdown that was cancelled.
const MAX_SHUTDOWN_DURATION_MS = 30_000;

/** Listens on the system bus for a sleep or a shutdown, but only while a phone waits for one. */
export class ShutdownMonitor {
  private readonly listeners = new Set<(actionId: ShutdownActionId | null) => void>();
  /** Null unless `dbus-monitor` runs. */
  private abortController: AbortController | null = null;
  private idleTimer: NodeJS.Timeout | undefined;
  /** For a request that arrives after the signal. Never a sleep, because the agent outlasts that. */
  private lastShutdown: { actionId: ShutdownActionId; expiresAtMs: number } | null = null;

  constructor(private readonly host: LinuxHost) {}

  /** Resolves to null when no shutdown begins within `SHUTDOWN_NOTICE_WAIT_MS`. */
  waitForShutdown(): Promise<ShutdownActionId | null> {
    if (this.lastShutdown && performance.now() < this.lastShutdown.expiresAtMs) {
      return Promise.resolve(this.lastShutdown.actionId);
    }
    if (!this.abortController) void this.readSignals();
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.stopMonitor(), IDLE_TIMEOUT_MS);

    return new Promise((resolve) => {
      const settleWait = (actionId: ShutdownActionId | null) => {
        clearTimeout(timer);
        this.listeners.delete(settleWait);
        resolve(actionId);
      };
      const timer = setTimeout(() => settleWait(null), SHUTDOWN_NOTICE_WAIT_MS);
      this.listeners.add(settleWait);
    });
  }

  stopMonitor(): void {
    clearTimeout(this.idleTimer);
    this.abortController?.abort();
    this.abortController = null;
    this.notifyListeners(null);
  }

  private async readSignals(): Promise<void> {
    const parseLine = createShutdownSignalParser();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    await streamCommand(this.host, 'monitorShutdown', {
      values: { matchRule: SHUTDOWN_MATCH_RULES },
      signal,
      onLine: (line) => {
        const actionId = parseLine(line);
        if (!actionId) return;
        const expiresAtMs = performance.now() + MAX_SHUTDOWN_DURATION_MS;
        if (actionId !== 'suspend') this.lastShutdown = { actionId, expiresAtMs };
        this.notifyListeners(actionId);
      },
    });
    if (!signal.aborted) this.abortController = null;
  }

  private notifyListeners(actionId: ShutdownActionId | null): void {
    for (const listener of this.listeners) listener(actionId);
  }
}
