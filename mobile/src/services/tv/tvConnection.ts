import { raceWithTimeout } from '@armrest/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getReconnectDelayMs } from '../network/reconnectDelay';
import { raceWithAbort } from './cancellation';
import type { TvReadings, TvState } from './tv.types';
import { hasTvErrorCode, TvError } from './tvError';
import type { TvSession, TvSessionListener } from './tvProtocol.types';

const SESSION_OPEN_TIMEOUT_MS = 20_000;
/**
 * A shorter session does not reset the backoff, so a TV that accepts and then closes is not
 * flooded.
 */
const STABLE_SESSION_MS = 10_000;

/** Omits `inputs` and `apps`, because the last known lists still apply while the TV is off. */
const UNKNOWN_READINGS: Omit<TvReadings, 'inputs' | 'apps'> = {
  power: 'unknown',
  volume: null,
  isMuted: null,
  currentInputId: null,
  isInputKnown: false,
};

export const CLOSED_TV_STATE: TvState = {
  ...UNKNOWN_READINGS,
  inputs: [],
  apps: [],
  connection: 'closed',
};

interface TvConnectionOptions {
  canRetryUnpaired: boolean;
  openSession: (signal: AbortSignal, listener: TvSessionListener) => Promise<TvSession>;
}

/** Keeps one session open between `connect` and `close`, and publishes its state. */
export class TvConnection {
  private readonly store = createStore(() => CLOSED_TV_STATE);
  private attempt: { abortController: AbortController; completion: Promise<void> } | null = null;
  private session: TvSession | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(private readonly options: TvConnectionOptions) {}

  async connect(): Promise<TvState> {
    const { connection } = this.getState();
    if (!this.attempt && this.canAttempt(connection)) {
      clearTimeout(this.timer);
      const abortController = new AbortController();
      this.attempt = { abortController, completion: this.runAttempt(abortController.signal) };
      if (connection === 'closed') this.updateState({ connection: 'connecting' });
    }
    await this.attempt?.completion;
    return this.getState();
  }

  close(): void {
    this.endAttempt();
    this.retryCount = 0;
    this.updateState({ ...UNKNOWN_READINGS, connection: 'closed' });
  }

  /** Throws unless connected: a queued command would take effect long after its tap. */
  getSession(): TvSession {
    if (this.session) return this.session;
    const { connection } = this.getState();
    const errorCode = connection === 'pairing_required' ? connection : 'unreachable';
    throw new TvError(errorCode, `TV is not connected: connection=${connection}`);
  }

  /** Resolves to the state once `isExpected` holds, the client closes, or `timeoutMs` passes. */
  waitForState(isExpected: (state: TvState) => boolean, timeoutMs: number): Promise<TvState> {
    return new Promise((resolve) => {
      const stopWaiting = () => {
        clearTimeout(timer);
        unsubscribe();
        resolve(this.getState());
      };
      const checkState = (state: TvState) => {
        if (isExpected(state) || state.connection === 'closed') stopWaiting();
      };
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.subscribe(checkState);
      checkState(this.getState());
    });
  }

  private async runAttempt(signal: AbortSignal): Promise<void> {
    // Published together with `connected`, so that no observer sees a half-open session.
    const initialReadings: Partial<TvReadings> = {};
    const listener: TvSessionListener = {
      onReadings: (readings) => {
        if (signal.aborted) return;
        if (this.session) this.updateState(readings);
        else Object.assign(initialReadings, readings);
      },
      onClose: (error) => {
        if (!signal.aborted) this.handleFailure(error);
      },
    };
    try {
      const opening = raceWithAbort(this.options.openSession(signal, listener), signal);
      const session = await raceWithTimeout(opening, SESSION_OPEN_TIMEOUT_MS, 'TV session');
      if (signal.aborted) return;
      this.session = session;
      this.timer = setTimeout(() => (this.retryCount = 0), STABLE_SESSION_MS);
      this.updateState({ ...initialReadings, connection: 'connected' });
    } catch (error) {
      listener.onClose(error);
    }
  }

  private handleFailure(error: unknown): void {
    this.endAttempt();
    const isUnpaired = hasTvErrorCode(error, 'pairing_required');
    const connection = isUnpaired ? 'pairing_required' : 'unreachable';
    if (this.canAttempt(connection)) {
      this.timer = setTimeout(() => void this.connect(), getReconnectDelayMs(this.retryCount));
      this.retryCount += 1;
    }
    this.updateState({ ...UNKNOWN_READINGS, connection });
  }

  private canAttempt(connection: TvState['connection']): boolean {
    return connection !== 'pairing_required' || this.options.canRetryUnpaired;
  }

  private endAttempt(): void {
    clearTimeout(this.timer);
    this.attempt?.abortController.abort();
    this.attempt = null;
    this.session = null;
  }

  private updateState(changes: Partial<TvState>): void {
    const nextState = { ...this.getState(), ...changes };
    if (!shallow(nextState, this.getState())) this.store.setState(nextState);
  }
}
