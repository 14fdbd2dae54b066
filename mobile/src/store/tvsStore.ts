import { createStore, type StoreApi } from 'zustand';
import {
  deleteTvRow,
  insertTv,
  replaceTvLink,
  selectTvs,
  updateTvEndpoint,
  updateTvName,
} from '../database/tvs.repository';
import type { PlatformServices } from '../platform/platform.types';
import type { SqlDatabase } from '../platform/storage.types';
import { createTvLink } from '../services/tv/linkedInput';
import {
  createSavedTvMatcher,
  createTv,
  findSavedTv,
  getDefaultTvName,
  mergePairedEndpoint,
  NO_TV_LINK,
} from '../services/tv/savedTvs';
import type {
  Tv,
  TvClient,
  TvClientOptions,
  TvEndpoint,
  TvEndpointChanges,
  TvLink,
  TvPairingOptions,
  TvPairingTarget,
} from '../services/tv/tv.types';
import { createTvClient } from '../services/tv/tvClient';
import { createTvEndpoint, findCecEndpoint } from '../services/tv/tvPairing';
import type { WakeSender } from '../services/wake/wake.service';
import { createLeaseRegistry } from '../utils/leaseRegistry';
import { omitKey } from '../utils/omitKey';
import { runBestEffort } from '../utils/runBestEffort';
import { findBox, type BoxesState } from './boxesStore';

export interface TvsState {
  tvs: Tv[];
  tvClients: Record<string, TvClient>;
  /** Keeps `client` connected until the returned function is called. */
  retainClient: (client: TvClient) => () => void;
  /** A saved TV, recognized by its identity, keeps its name and its link. `tvId` is the expected TV. */
  pairTv: (
    target: TvPairingTarget,
    options: TvPairingOptions & { tvId?: string },
  ) => Promise<{ tv: Tv; isNewTv: boolean }>;
  /** Saves the TV that responds on the box's adapter, and links it unless the box has a TV. */
  addCecTv: (boxId: string, name: string) => Promise<Tv>;
  /** Saves values that the user has typed or approved, and replaces the TV's client. */
  changeEndpoint: (tv: Tv, changes: TvEndpointChanges) => Promise<void>;
  renameTv: (tvId: string, name: string) => Promise<void>;
  /** A box has one TV, so this unlinks the box's previous one. */
  linkTv: (tvId: string, link: TvLink) => Promise<void>;
  deleteTv: (tv: Tv) => Promise<void>;
}

interface Dependencies extends Pick<TvClientOptions, 'getAdapterBox'> {
  platform: PlatformServices;
  database: SqlDatabase;
  boxesStore: StoreApi<BoxesState>;
}

export function findTv({ tvs }: TvsState, tvId: string | undefined): Tv | undefined {
  return tvs.find(({ id }) => id === tvId);
}

export function findLinkedTv({ tvs }: TvsState, boxId: string | null): Tv | undefined {
  return boxId === null ? undefined : tvs.find(({ linkedBoxId }) => linkedBoxId === boxId);
}

export async function createTvsStore(
  { platform, database, boxesStore, getAdapterBox }: Dependencies,
  sendWakePackets: WakeSender,
): Promise<StoreApi<TvsState>> {
  const storedTvs = await selectTvs(database);
  const acquireLease = createLeaseRegistry((client: TvClient) => client.close());

  const store = createStore<TvsState>((_set, get) => ({
    tvs: storedTvs,
    tvClients: {},

    retainClient(client) {
      void client.connect();
      return acquireLease(client);
    },

    async pairTv(target, { tvId, ...pairingOptions }) {
      const expectedTv = get().tvs.find(({ id, kind }) => id === tvId && kind === target.kind);
      const { confirmTv, chooseSavedTv } = createSavedTvMatcher(
        get().tvs,
        expectedTv,
        pairingOptions,
      );
      // The new key has its own keychain entry, so a failure leaves a saved TV as it was.
      const newEndpoint = createTvEndpoint(target);
      const { requiresTls } = expectedTv ?? findSavedTv(get().tvs, newEndpoint) ?? newEndpoint;
      const endpoint = await createTvClient({
        platform,
        endpoint: { ...newEndpoint, requiresTls },
        sendWakePackets,
      }).pairTv({ ...pairingOptions, confirmTv });
      try {
        const savedTv = await chooseSavedTv(endpoint);
        if (savedTv) return { tv: await replaceEndpoint(savedTv, endpoint), isNewTv: false };
        return { tv: await addTv(endpoint, getDefaultTvName(target)), isNewTv: true };
      } catch (error) {
        runBestEffort(platform.keychain.deleteSecret(endpoint.clientKeyRef));
        throw error;
      }
    },

    async addCecTv(boxId, name) {
      const endpoint = await findCecEndpoint({ platform, getAdapterBox }, boxId);
      const savedTv = get().tvs.find(({ adapterBoxId }) => adapterBoxId === boxId);
      const tv = savedTv ?? (await addTv(endpoint, getDefaultTvName({ kind: 'cec', name })));
      if (!findLinkedTv(get(), boxId)) await get().linkTv(tv.id, createTvLink(tv, boxId));
      return tv;
    },

    changeEndpoint: (tv, changes) => saveEndpoint({ ...tv, ...changes }),

    async renameTv(tvId, name) {
      await updateTvName(database, tvId, name);
      mergeIntoTv(tvId, { name });
    },

    async linkTv(tvId, link) {
      await replaceTvLink(database, tvId, link);
      const previousTv = findLinkedTv(get(), link.linkedBoxId);
      if (previousTv) mergeIntoTv(previousTv.id, NO_TV_LINK);
      mergeIntoTv(tvId, link);
    },

    async deleteTv({ id: tvId, clientKeyRef }) {
      await deleteTvRow(database, tvId);
      runBestEffort(platform.keychain.deleteSecret(clientKeyRef));
      removeTv(tvId);
    },
  }));

  function removeTv(tvId: string): void {
    const { tvs, tvClients } = store.getState();
    tvClients[tvId]?.close();
    store.setState({
      tvs: tvs.filter(({ id }) => id !== tvId),
      tvClients: omitKey(tvClients, tvId),
    });
  }

  function mergeIntoTv(tvId: string, changes: Partial<Tv>): void {
    store.setState(({ tvs }) => ({
      tvs: tvs.map((tv) => (tv.id === tvId ? { ...tv, ...changes } : tv)),
    }));
  }

  function attachTvClient(tv: Tv): void {
    const client = createTvClient({
      platform,
      getAdapterBox,
      endpoint: tv,
      sendWakePackets,
      onEndpointChange(changes) {
        mergeIntoTv(tv.id, changes);
        const changedTv = findTv(store.getState(), tv.id);
        if (changedTv) runBestEffort(updateTvEndpoint(database, tv.id, changedTv));
      },
    });
    const { tvClients } = store.getState();
    tvClients[tv.id]?.close();
    store.setState({ tvClients: { ...tvClients, [tv.id]: client } });
  }

  async function addTv(endpoint: TvEndpoint, name: string): Promise<Tv> {
    const tv = createTv(endpoint, name);
    await insertTv(database, tv);
    attachTvClient(tv);
    store.setState(({ tvs }) => ({ tvs: [...tvs, tv] }));
    return tv;
  }

  async function saveEndpoint(tv: Tv): Promise<void> {
    await updateTvEndpoint(database, tv.id, tv);
    attachTvClient(tv);
    mergeIntoTv(tv.id, tv);
  }

  async function replaceEndpoint(savedTv: Tv, endpoint: TvEndpoint): Promise<Tv> {
    const tv = mergePairedEndpoint(savedTv, endpoint);
    await saveEndpoint(tv);
    runBestEffort(platform.keychain.deleteSecret(savedTv.clientKeyRef));
    return tv;
  }

  for (const tv of storedTvs) attachTvClient(tv);
  // In the database, foreign keys delete a box's link and the TV behind its adapter.
  boxesStore.subscribe((boxesState) => {
    for (const { id, linkedBoxId, adapterBoxId } of store.getState().tvs) {
      if (adapterBoxId !== null && !findBox(boxesState, adapterBoxId)) removeTv(id);
      if (linkedBoxId !== null && !findBox(boxesState, linkedBoxId)) mergeIntoTv(id, NO_TV_LINK);
    }
  });
  return store;
}
