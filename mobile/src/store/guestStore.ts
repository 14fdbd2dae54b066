import { createStore, type StoreApi } from 'zustand';
import type { PlatformServices } from '../platform/platform.types';
import { createAgentClient } from '../services/agent/agentClient';
import type { AgentClient } from '../services/agent/agentClient.types';
import { revokePairing } from '../services/agent/api/phones.api';
import {
  deleteGuestPass,
  loadGuestPass,
  saveGuestPass,
  type GuestPass,
} from '../services/guest/guestPass';
import { runBestEffort } from '../utils/runBestEffort';

export interface GuestSession {
  pass: GuestPass;
  client: AgentClient;
  /** The pass has expired or was revoked, and the user has not dismissed that message yet. */
  hasEnded: boolean;
}

export interface GuestState {
  /** While it is set, the app shows only the guest's screens. */
  session: GuestSession | null;
  /** Rejects, and revokes the token, when `pass` cannot be saved. */
  startSession: (pass: GuestPass) => Promise<void>;
  markEnded: () => void;
  /** Revokes the token, and returns to the phone's own boxes. */
  leaveSession: () => void;
}

export async function createGuestStore(platform: PlatformServices): Promise<StoreApi<GuestState>> {
  const { keychain } = platform;

  const store = createStore<GuestState>((set, get) => ({
    session: null,

    async startSession(pass) {
      const session = createSession(pass);
      try {
        await saveGuestPass(keychain, pass);
      } catch (error) {
        revokeToken(session);
        throw error;
      }
      set({ session });
    },

    markEnded() {
      const { session } = get();
      if (!session) return;
      runBestEffort(deleteGuestPass(keychain));
      set({ session: { ...session, hasEnded: true } });
    },

    leaveSession() {
      const { session } = get();
      if (!session) return;
      revokeToken(session);
      runBestEffort(deleteGuestPass(keychain));
      set({ session: null });
    },
  }));

  function createSession(pass: GuestPass): GuestSession {
    const client = createAgentClient({
      platform,
      token: pass.token,
      getEndpoint: () => pass,
      onUnauthorized() {
        // The client of an earlier pass must not end the current one.
        if (store.getState().session?.pass === pass) store.getState().markEnded();
      },
    });
    return { pass, client, hasEnded: false };
  }

  const storedPass = await loadGuestPass(keychain);
  if (storedPass && storedPass.expiresAtMs > platform.getTimeMs()) {
    store.setState({ session: createSession(storedPass) });
  } else if (storedPass) {
    runBestEffort(deleteGuestPass(keychain));
  }
  return store;
}

function revokeToken({ client }: GuestSession): void {
  runBestEffort(revokePairing(client).finally(() => client.closeConnections()));
}
