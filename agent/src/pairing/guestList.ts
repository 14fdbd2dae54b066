import { GUEST_ACCESS_HOURS } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { logEvent } from '../host/logEvent';
import type { StoredDevice } from '../state/pairedDevice';
import type { StateStore } from '../state/stateStore';
import { Countdown } from './countdown';

const ACCESS_DURATION_MS = GUEST_ACCESS_HOURS * 3_600_000;
const EXPIRY_CHECK_INTERVAL_MS = 1000;
// A power cut followed by a clock that was set back extends a guest's access by at most this time.
const SAVE_INTERVAL_MS = 5 * 60_000;
// A guest can end its own access, so it counts as recent for this long afterwards.
const RECENT_GUEST_DURATION_MS = 15 * 60_000;

interface Guest {
  device: StoredDevice;
  countdown: Countdown;
}

/** The guests and their remaining time. Its timers run only while a guest exists. */
export class GuestList {
  private guests: Guest[] = [];
  private timers: NodeJS.Timeout[] = [];
  private lastRemovedAtMs = -Infinity;

  constructor(
    private readonly context: AgentContext,
    private readonly store: StateStore,
  ) {
    this.setGuests(
      store.state.guests.map(({ deadline, ...device }) => ({
        device,
        countdown: new Countdown(context.host, deadline),
      })),
    );
    context.events.on('stopping', () => {
      if (this.guests.length > 0) this.saveGuests();
      this.stopTimers();
    });
  }

  /** Never lists an expired guest, also directly after a resume. */
  listGuests(): (StoredDevice & { remainingS: number })[] {
    this.removeExpiredGuests();
    return this.guests.map(({ device, countdown }) => ({
      ...device,
      remainingS: Math.ceil(countdown.readDeadline().remainingMs / 1000),
    }));
  }

  hasRecentGuest(): boolean {
    if (this.listGuests().length > 0) return true;
    return this.context.host.getMonotonicTimeMs() - this.lastRemovedAtMs < RECENT_GUEST_DURATION_MS;
  }

  /** Throws and changes nothing when the state file cannot be written. */
  addGuest(device: StoredDevice): void {
    const { host } = this.context;
    const countdown = new Countdown(host, {
      expiresAtMs: host.getTimeMs() + ACCESS_DURATION_MS,
      remainingMs: ACCESS_DURATION_MS,
    });
    const guests = [...this.guests, { device, countdown }];
    this.store.commitChanges({ guests: guests.map(serializeGuest) });
    this.setGuests(guests);
  }

  removeGuest(deviceId: string): void {
    this.lastRemovedAtMs = this.context.host.getMonotonicTimeMs();
    this.setGuests(this.guests.filter(({ device }) => device.id !== deviceId));
    this.saveGuests();
  }

  private removeExpiredGuests(): void {
    for (const { device, countdown } of this.guests) {
      if (countdown.readDeadline().remainingMs > 0) continue;
      this.removeGuest(device.id);
      logEvent(this.context.host, 'Guest access expired', { deviceId: device.id });
      this.context.events.emit('deviceRevoked', device.id);
    }
  }

  private saveGuests(): void {
    this.store.applyChanges({ guests: this.guests.map(serializeGuest) });
  }

  private setGuests(guests: Guest[]): void {
    this.guests = guests;
    this.stopTimers();
    if (guests.length === 0) return;
    // An agent that fails to start never emits `stopping`, and its process must still exit.
    this.timers = [
      setInterval(() => this.removeExpiredGuests(), EXPIRY_CHECK_INTERVAL_MS).unref(),
      setInterval(() => this.saveGuests(), SAVE_INTERVAL_MS).unref(),
    ];
  }

  private stopTimers(): void {
    for (const timer of this.timers.splice(0)) clearInterval(timer);
  }
}

function serializeGuest({ device, countdown }: Guest) {
  return { ...device, deadline: countdown.readDeadline() };
}
