import * as z from 'zod';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError, logEvent } from '../host/logEvent';
import { removeStaleTemporaryFiles } from '../host/replaceFile';
import { storedDeviceSchema, storedGuestSchema } from './pairedDevice';
import { readStateFile, resolveStatePath, writeStateFile } from './stateFile';
import { createTlsIdentity, tlsIdentitySchema } from './tlsIdentity';

const STATE_FILE_NAME = 'state.json';
const SAVE_RETRY_INTERVAL_MS = 5000;

// The state is a single file, so that a token is never saved without the key that its phone pins.
const agentStateSchema = z.object({
  tlsIdentity: tlsIdentitySchema,
  devices: z.array(storedDeviceSchema),
  // Agent 1.1.0 gives full access to every entry of `devices` and ignores this key, so a downgrade
  // ends a guest's access. Its own files lack the key.
  guests: z.array(storedGuestSchema).default([]),
  pinFailures: z.object({ count: z.int().positive(), lastFailedAtMs: z.number() }).nullable(),
});
type AgentState = z.infer<typeof agentStateSchema>;

/** Holds the agent's persistent state and writes it to the state file. */
export class StateStore {
  private retryTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly host: LinuxHost,
    private currentState: AgentState,
  ) {}

  get state(): Readonly<AgentState> {
    return this.currentState;
  }

  get hasUnsavedChanges(): boolean {
    return this.retryTimer !== undefined;
  }

  /** Throws and changes nothing when the write fails. */
  commitChanges(changes: Partial<AgentState>): void {
    const nextState = { ...this.currentState, ...changes };
    writeStateFile(this.host, STATE_FILE_NAME, nextState);
    this.currentState = nextState;
    this.cancelRetries();
  }

  /** When the write fails, `changes` apply in memory and the write is retried until it succeeds. */
  applyChanges(changes: Partial<AgentState>): void {
    try {
      this.commitChanges(changes);
    } catch (error) {
      this.currentState = { ...this.currentState, ...changes };
      if (this.hasUnsavedChanges) return;
      logError(this.host, 'State is kept in memory only', { cause: String(error) });
      this.retryTimer = setInterval(() => this.applyChanges({}), SAVE_RETRY_INTERVAL_MS);
    }
  }

  /** Makes a last attempt to write unsaved changes. */
  closeStore(): void {
    if (this.hasUnsavedChanges) this.applyChanges({});
    this.cancelRetries();
  }

  private cancelRetries(): void {
    clearInterval(this.retryTimer);
    this.retryTimer = undefined;
  }
}

/** Returns null before the first start. Throws when the state file is damaged. */
export function readSavedState(host: LinuxHost): AgentState | null {
  return readStateFile(host, STATE_FILE_NAME, agentStateSchema);
}

/** Creates the key and certificate on the first start. Rejects when the state file is damaged. */
export async function loadStateStore(host: LinuxHost): Promise<StateStore> {
  removeStaleStateCopies(host);
  const savedState = readSavedState(host);
  if (savedState) return new StateStore(host, savedState);

  const initialState = {
    tlsIdentity: await createTlsIdentity(),
    devices: [],
    guests: [],
    pinFailures: null,
  };
  const store = new StateStore(host, initialState);
  store.applyChanges(initialState);
  return store;
}

/** A killed write leaves a copy of the private key, and the next write can be months away. */
function removeStaleStateCopies(host: LinuxHost): void {
  try {
    removeStaleTemporaryFiles(resolveStatePath(host, STATE_FILE_NAME));
  } catch (error) {
    logEvent(host, 'Temporary state file was not removed', { cause: String(error) });
  }
}
