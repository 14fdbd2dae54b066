import { raceWithTimeout } from '@armrest/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { getReconnectDelayMs } from '../network/reconnectDelay';
import { raceWithAbort } from './cancellation';
import { TV_ACCESS_ERROR_CODES, type TvReadings, type TvState } from './tv.types';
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
  isScreenOff: false,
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
  accessError: null,
};

type SessionOpener = (signal: AbortSignal, listener: TvSessionListener) => Promise<TvSession>;

/** Keeps one session open between `connect` and `close`, and publishes its state. */
export class TvConnection {
  private readonly store = createStore(() => CLOSED_TV_STATE);
  private attempt: { abortController: AbortController; completion: Promise<void> } | null = null;
  private session: TvSession | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  constructor(private readonly openSession: SessionOpener) {}

  async connect(): Promise<TvState> {
    const { connection } = this.getState();
    if (!this.attempt) {
      clearTimeout(this.timer);
      const abortController = new AbortController();
      this.attempt = { abortController, completion: this.runAttempt(abortController.signal) };
      if (connection === 'closed') this.updateState({ connection: 'connecting' });
    }
    await this.attempt.completion;
    return this.getState();
  }

  /** Abandons the current attempt, which goes to an outdated address, and starts another. */
  reconnect(): void {
    this.endAttempt();
    void this.connect();
  }

  close(): void {
    this.endAttempt();
    this.retryCount = 0;
    this.updateState({ ...UNKNOWN_READINGS, connection: 'closed', accessError: null });
  }

  /** Throws unless connected: a queued command would take effect long after its tap. */
  getSession(): TvSession {
    if (this.session) return this.session;
    const { connection, accessError } = this.getState();
    throw (
      accessError ?? new TvError('unreachable', `TV is not connected: connection=${connection}`)
    );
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
      const opening = raceWithAbort(this.openSession(signal, listener), signal, 'openSession');
      const session = await raceWithTimeout(opening, SESSION_OPEN_TIMEOUT_MS, 'TV session');
      if (signal.aborted) return;
      this.session = session;
      this.timer = setTimeout(() => (this.retryCount = 0), STABLE_SESSION_MS);
      this.updateState({ ...initialReadings, connection: 'connected', accessError: null });
    } catch (error) {
      listener.onClose(error);
    }
  }

  private handleFailure(error: unknown): void {
    this.endAttempt();
    const connection =
      TV_ACCESS_ERROR_CODES.find((code) => hasTvErrorCode(error, code)) ?? 'unreachable';
    this.timer = setTimeout(() => void this.connect(), getReconnectDelayMs(this.retryCount));
    this.retryCount += 1;
    const accessError = connection !== 'unreachable' && error instanceof TvError ? error : null;
    // A retry that fails in the same way notifies no subscriber.
    if (accessError && accessError.message === this.getState().accessError?.message) return;
    this.updateState({ ...UNKNOWN_READINGS, connection, accessError });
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
