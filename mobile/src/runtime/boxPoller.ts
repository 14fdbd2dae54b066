import { createCallDeduplicator } from '@armrest/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import type { PlatformServices } from '../platform/platform.types';
import type { AgentClient } from '../services/agent/agentClient.types';
import { AgentError, hasErrorCode } from '../services/agent/agentError';
import { UnexpectedKeyError } from '../services/agent/agentSocket';
import { fetchAgentInfo } from '../services/agent/api/info.api';
import { fetchServices } from '../services/agent/api/services.api';
import { fetchTelemetry } from '../services/agent/api/telemetry.api';
import { createHostnameLookup } from '../services/boxes/hostnameLookup';
import { formatMdnsHostname } from '../services/network/hostAddress';
import {
  applyPollFailure,
  applyPollSuccess,
  applyPredictedShutdown,
  discardPollResult,
  isPollResultExpired,
  type BoxLiveState,
} from '../services/polling/liveState';
import { findBox, findBoxByKey, type BoxesState } from '../store/boxesStore';
import type { PhoneState } from '../store/phoneStore';
import type { TelemetryState } from '../store/telemetryStore';
import { runBestEffort } from '../utils/runBestEffort';

/**
 * Polls a box once, or joins its pending poll. Resolves to its live state, which is undefined for a
 * deleted box, and never rejects.
 */
export type BoxPoller = (boxId: string) => Promise<BoxLiveState | undefined>;

/** Polls twice, because the first call can join a poll that was sent before the box changed. */
export async function pollAfterChange(pollBox: BoxPoller, boxId: string): Promise<void> {
  await pollBox(boxId);
  await pollBox(boxId);
}

interface Dependencies {
  platform: PlatformServices;
  boxesStore: StoreApi<BoxesState>;
  phoneStore: StoreApi<PhoneState>;
  telemetryStore: StoreApi<TelemetryState>;
}

/** The only writer of telemetry, and of every status but `revoked`. */
export function createBoxPoller({
  platform,
  boxesStore,
  phoneStore,
  telemetryStore,
}: Dependencies): BoxPoller {
  const { updateLiveState } = telemetryStore.getState();
  const { updateAgentProfile, setWatchedUnits, revokeReplacedTokens } = boxesStore.getState();
  const lookUpHostname = createHostnameLookup(platform.mdns);
  const getLiveState = (boxId: string) => telemetryStore.getState().liveStates[boxId];
  const startOrJoinPoll = createCallDeduplicator<AgentClient>();
  const startOrJoinSync = createCallDeduplicator<AgentClient>();
  const syncedClients = new WeakSet<AgentClient>();

  /** An agent that has come online can have a new version, hostname or network card. */
  async function refreshAgentProfile(boxId: string, client: AgentClient): Promise<void> {
    const info = await fetchAgentInfo(client);
    await updateAgentProfile(boxId, { ...info, hostname: formatMdnsHostname(info.hostname) });
  }

  async function watchDefaultUnits(boxId: string, client: AgentClient): Promise<void> {
    const hasChosenUnits = () => boxId in boxesStore.getState().watchedUnits;
    if (hasChosenUnits()) return;
    const services = await fetchServices(client);
    const units = services.filter((service) => service.isWatchedByDefault).map(({ unit }) => unit);
    if (!hasChosenUnits()) await setWatchedUnits(boxId, units);
  }

  async function syncBox(boxId: string, client: AgentClient): Promise<void> {
    await refreshAgentProfile(boxId, client);
    await watchDefaultUnits(boxId, client);
    await revokeReplacedTokens(boxId);
    syncedClients.add(client);
  }

  async function isKeyOfOtherBox(boxId: string, fingerprint: string): Promise<boolean> {
    if (findBoxByKey(boxesStore.getState(), fingerprint)) return true;
    const hostname = await lookUpHostname(fingerprint);
    return hostname !== undefined && hostname !== findBox(boxesStore.getState(), boxId)?.hostname;
  }

  /** DHCP can give a sleeping box's address to another box, which is not a changed key. */
  async function convertPollError(boxId: string, error: unknown): Promise<unknown> {
    if (!(error instanceof UnexpectedKeyError)) return error;
    const isOtherBox = await isKeyOfOtherBox(boxId, error.actualFingerprint);
    return isOtherBox ? new AgentError('unreachable', error.message) : error;
  }

  /** Nothing is polled in the background, and most screens poll only the active box. */
  function discardExpiredResults(): void {
    const { isOnLocalNetwork } = phoneStore.getState();
    const currentTimeMs = platform.getTimeMs();
    for (const [boxId, state] of Object.entries(telemetryStore.getState().liveStates)) {
      if (!isOnLocalNetwork || isPollResultExpired(state, currentTimeMs)) {
        updateLiveState(boxId, () =>
          applyPredictedShutdown(discardPollResult(state), currentTimeMs),
        );
      }
    }
  }

  async function runPoll(boxId: string, client: AgentClient): Promise<void> {
    const wasOnline = getLiveState(boxId)?.status === 'online';
    const startedAtMs = performance.now();
    try {
      const reading = await fetchTelemetry(client, boxesStore.getState().watchedUnits[boxId] ?? []);
      const latencyMs = Math.ceil(performance.now() - startedAtMs);
      updateLiveState(boxId, (state) => {
        // Unchanged fields keep their identity, so their subscribers do not render.
        const telemetry = replaceEqualDeep(state.telemetry, reading);
        return applyPollSuccess(state, {
          telemetry,
          latencyMs,
          receivedAtMs: platform.getTimeMs(),
        });
      });
    } catch (error) {
      // Leaving the app cancels a poll, which is not a failure of the box.
      if (hasErrorCode(error, 'cancelled')) return;
      const cause = await convertPollError(boxId, error);
      // The failure of a replaced client does not describe the new pairing.
      if (boxesStore.getState().agentClients[boxId] !== client) return;
      updateLiveState(boxId, (state) => applyPollFailure(state, cause, platform.getTimeMs()));
      return;
    }
    if (!wasOnline) syncedClients.delete(client);
    // Each poll retries a sync that failed or was cancelled.
    if (!syncedClients.has(client)) {
      runBestEffort(startOrJoinSync(client, () => syncBox(boxId, client)));
    }
  }

  discardExpiredResults();
  phoneStore.subscribe(discardExpiredResults);

  return async function pollBox(boxId) {
    discardExpiredResults();
    const client = boxesStore.getState().agentClients[boxId];
    if (client && getLiveState(boxId)?.status !== 'revoked') {
      await startOrJoinPoll(client, () => runPoll(boxId, client));
    }
    return getLiveState(boxId);
  };
}
