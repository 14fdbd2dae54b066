import { MAX_WATCHED_UNITS } from '@armrest/shared';
import type { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import {
  deleteBoxRow,
  selectBoxes,
  updateActiveBox,
  updateBoxName,
  updateBoxProfile,
  upsertPairedBox,
} from '../database/boxes.repository';
import { replaceWatchedUnits, selectWatchedUnits } from '../database/watchedServices.repository';
import type { PlatformServices } from '../platform/platform.types';
import type { SqlDatabase } from '../platform/storage.types';
import { createAgentClient } from '../services/agent/agentClient';
import type { AgentClient } from '../services/agent/agentClient.types';
import { revokePairing } from '../services/agent/api/phones.api';
import { createBox, createTokenRef } from '../services/boxes/createBox';
import { readSecret } from '../services/keychain/readSecret';
import { ReplacedTokens, revokeToken } from '../services/pairing/tokenRevocation';
import { applyRevocation } from '../services/polling/liveState';
import type { AgentProfile, Box, BoxPresence, PairedAgent } from '../types/box.types';
import { omitKey } from '../utils/omitKey';
import { runBestEffort } from '../utils/runBestEffort';
import type { TelemetryState } from './telemetryStore';

/** A method that rejects has changed nothing, in memory or in storage, unless it says otherwise. */
export interface BoxesState {
  boxes: Box[];
  activeBoxId: string | null;
  agentClients: Record<string, AgentClient>;
  /** Scoped units by box id. A box has no entry until its default units are known. */
  watchedUnits: Record<string, string[]>;
  /**
   * Activates the box. The box that has the agent's key, or else `reinstalledBoxId`, keeps its name
   * and data.
   */
  savePairedAgent: (
    pairedAgent: PairedAgent,
    reinstalledBoxId?: string,
  ) => Promise<{ box: Box; isNewBox: boolean }>;
  /** Revokes the tokens of the box's earlier pairings. They are kept until this succeeds. */
  revokeReplacedTokens: (boxId: string) => Promise<void>;
  /** Applies `changes` even when it rejects, because they describe the agent as it is now. */
  updateAgentProfile: (boxId: string, changes: Partial<AgentProfile>) => Promise<void>;
  renameBox: (boxId: string, name: string) => Promise<void>;
  activateBox: (boxId: string) => void;
  setWatchedUnits: (boxId: string, units: string[]) => Promise<void>;
  /** Runs after earlier calls have been saved, so that quick changes do not undo each other. */
  setUnitWatched: (boxId: string, unit: string, isWatched: boolean) => Promise<void>;
  deleteBox: (box: Box) => Promise<void>;
}

interface Dependencies {
  platform: PlatformServices;
  database: SqlDatabase;
  queryClient: QueryClient;
  telemetryStore: StoreApi<TelemetryState>;
}

export function findBox({ boxes }: BoxesState, boxId: string | null | undefined): Box | undefined {
  return boxes.find(({ id }) => id === boxId);
}

export function findBoxByKey({ boxes }: BoxesState, fingerprint: string): Box | undefined {
  return boxes.find(({ certFingerprint }) => certFingerprint === fingerprint);
}

export async function createBoxesStore({
  platform,
  database,
  queryClient,
  telemetryStore,
}: Dependencies): Promise<StoreApi<BoxesState>> {
  const { resetLiveState, updateLiveState, removeLiveState } = telemetryStore.getState();
  const replacedTokens = new ReplacedTokens(platform);
  const enqueueUnitChange = pLimit(1);
  const storedBoxes = await selectBoxes(database);
  const watchedUnits = await selectWatchedUnits(database);

  const store = createStore<BoxesState>((set, get) => ({
    boxes: storedBoxes.map(({ box }) => box),
    activeBoxId: (storedBoxes.find(({ isActive }) => isActive) ?? storedBoxes[0])?.box.id ?? null,
    agentClients: {},
    watchedUnits,

    async savePairedAgent({ token, ...profile }, reinstalledBoxId) {
      const now = new Date(platform.getTimeMs()).toISOString();
      const knownBox =
        findBoxByKey(get(), profile.certFingerprint) ?? findBox(get(), reinstalledBoxId);
      const box = knownBox
        ? { ...knownBox, ...profile, tokenRef: createTokenRef() }
        : createBox(profile, now);
      await storePairing(box, token, now);
      // The pairing is saved, so a keychain failure at this point must not reject it.
      if (knownBox) await queueRevocation(knownBox, box).catch(() => undefined);

      attachAgentClient(box, token, { isRevoked: false, lastSeenAt: now });
      if (knownBox) mergeIntoBox(box.id, box);
      else set({ boxes: [...get().boxes, box] });
      get().activateBox(box.id);
      return { box, isNewBox: !knownBox };
    },

    async revokeReplacedTokens(boxId) {
      const box = findBox(get(), boxId);
      if (box) await replacedTokens.revokeTokens(box);
    },

    async updateAgentProfile(boxId, changes) {
      const box = findBox(get(), boxId);
      if (!box || JSON.stringify(box) === JSON.stringify({ ...box, ...changes })) return;
      mergeIntoBox(boxId, changes);
      await updateBoxProfile(database, boxId, { ...box, ...changes });
    },

    async renameBox(boxId, name) {
      await updateBoxName(database, boxId, name);
      mergeIntoBox(boxId, { name });
    },

    activateBox(boxId) {
      set({ activeBoxId: boxId });
      runBestEffort(updateActiveBox(database, boxId));
    },

    async setWatchedUnits(boxId, units) {
      await replaceWatchedUnits(database, boxId, units);
      set({ watchedUnits: { ...get().watchedUnits, [boxId]: units } });
    },

    setUnitWatched: (boxId, unit, isWatched) =>
      enqueueUnitChange(() => {
        const otherUnits = get().watchedUnits[boxId]?.filter((other) => other !== unit) ?? [];
        const units = isWatched ? [...otherUnits, unit] : otherUnits;
        return get().setWatchedUnits(boxId, units.slice(0, MAX_WATCHED_UNITS));
      }),

    async deleteBox(box) {
      const boxId = box.id;
      await deleteBoxRow(database, boxId);

      const { activeBoxId, agentClients } = get();
      discardTokens(box, agentClients[boxId]);
      runBestEffort(platform.fileCache.deleteDirectory(boxId));

      const boxes = get().boxes.filter(({ id }) => id !== boxId);
      set({
        boxes,
        activeBoxId: activeBoxId === boxId ? (boxes[0]?.id ?? null) : activeBoxId,
        agentClients: omitKey(agentClients, boxId),
        watchedUnits: omitKey(get().watchedUnits, boxId),
      });
      removeLiveState(boxId);
      queryClient.removeQueries({ queryKey: [boxId] });
    },
  }));

  /** Deletes the tokens of a deleted box, after one attempt to revoke them. */
  function discardTokens(box: Box, client: AgentClient | undefined): void {
    runBestEffort(platform.keychain.deleteSecret(box.tokenRef));
    runBestEffort(replacedTokens.revokeTokens(box).finally(() => replacedTokens.deleteTokens(box)));
    if (client) runBestEffort(revokePairing(client).finally(() => client.closeConnections()));
  }

  /** Moves the earlier token to `replacedTokens`. An agent with a new key has no earlier tokens. */
  async function queueRevocation(previousBox: Box, box: Box): Promise<void> {
    const token = await readSecret(platform.keychain, previousBox.tokenRef);
    const hasNewKey = previousBox.certFingerprint !== box.certFingerprint;
    if (hasNewKey) await replacedTokens.deleteTokens(previousBox);
    else if (token !== null) await replacedTokens.addToken(box, token);
    await platform.keychain.deleteSecret(previousBox.tokenRef);
  }

  /** The new token has a keychain entry of its own, so a failure leaves a known box as it was. */
  async function storePairing(box: Box, token: string, pairedAt: string): Promise<void> {
    try {
      await platform.keychain.setSecret(box.tokenRef, token);
      await upsertPairedBox(database, box, pairedAt);
    } catch (error) {
      runBestEffort(platform.keychain.deleteSecret(box.tokenRef));
      runBestEffort(revokeToken(platform, box, token));
      throw error;
    }
  }

  function mergeIntoBox(boxId: string, changes: Partial<Box>): void {
    store.setState(({ boxes }) => ({
      boxes: boxes.map((box) => (box.id === boxId ? { ...box, ...changes } : box)),
    }));
  }

  function attachAgentClient(box: Box, token: string | null, presence: BoxPresence): void {
    const client = createAgentClient({
      platform,
      token,
      // The token is sent only to the key that issued it, even after the box is paired with a new
      // key.
      getEndpoint: () => ({
        ...(findBox(store.getState(), box.id) ?? box),
        certFingerprint: box.certFingerprint,
      }),
      onConnected(address) {
        updateLiveState(box.id, (state) => ({ ...state, address }));
        const changes = { lastIp: address.ip, port: address.port };
        runBestEffort(store.getState().updateAgentProfile(box.id, changes));
      },
      onUnauthorized() {
        // The client of a replaced token must not mark the new pairing as revoked.
        if (store.getState().agentClients[box.id] !== client) return;
        updateLiveState(box.id, applyRevocation);
      },
    });
    const { agentClients } = store.getState();
    agentClients[box.id]?.closeConnections();
    store.setState({ agentClients: { ...agentClients, [box.id]: client } });
    resetLiveState(box.id, { ...presence, isRevoked: presence.isRevoked || token === null });
  }

  await Promise.all(
    storedBoxes.map(async ({ box, presence }) => {
      attachAgentClient(box, await readSecret(platform.keychain, box.tokenRef), presence);
    }),
  );
  return store;
}
