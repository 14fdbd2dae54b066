import { runBestEffort } from '../../../utils/runBestEffort';
import type { TvEndpoint, TvPlatform } from '../tv.types';
import { compareTvs, hasIdentity } from '../tvIdentity';
import type { TvProtocol } from '../tvProtocol.types';
import { queryWakeAddress } from './learnWakeAddress';
import { discoverTvs, type DiscoveredTv } from './tvDiscovery';

// A TV that is off stays unreachable for hours, so discovery pauses between rounds.
const ROUND_DURATION_MS = 4000;
const ROUND_INTERVAL_MS = 10_000;

interface SearchOptions {
  platform: TvPlatform;
  probeTv: (endpoint: TvEndpoint, signal: AbortSignal) => ReturnType<TvProtocol['probeTv']>;
  getEndpoint: () => TvEndpoint;
  onFound: (ip: string) => void;
}

/** Asks each discovered TV of the same kind for its identity. Returns the function that stops. */
function startRound({ platform, probeTv, getEndpoint, onFound }: SearchOptions): () => void {
  const endpoint = getEndpoint();
  const probesByIp = new Map<string, AbortController>();
  let isStopped = false;

  async function checkCandidate({ kind, ip, deviceId = null }: DiscoveredTv): Promise<void> {
    if (kind !== endpoint.kind || ip === endpoint.ip || probesByIp.has(ip)) return;
    const abortController = new AbortController();
    probesByIp.set(ip, abortController);
    const candidate = { ...endpoint, ip, deviceId, certFingerprint: null, macAddresses: [] };
    const { signal } = abortController;
    // An LG TV that release 1.1.0 saved has only its MAC addresses.
    const identity = hasIdentity(endpoint)
      ? await probeTv(candidate, signal)
      : { macAddresses: [await queryWakeAddress({ platform, endpoint: candidate, signal })] };
    const isSameTv = compareTvs(endpoint, { ...candidate, ...identity }) === 'same';
    if (isSameTv && !signal.aborted) onFound(ip);
  }

  const stopDiscovery = discoverTvs(platform, (tvs) => {
    for (const tv of tvs) runBestEffort(checkCandidate(tv));
  });
  const stopRound = () => {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(timer);
    for (const abortController of probesByIp.values()) abortController.abort();
    stopDiscovery();
  };
  const timer = setTimeout(stopRound, ROUND_DURATION_MS);
  return stopRound;
}

/** Looks for a paired TV at other IP addresses. Returns the function that starts and stops it. */
export function createMovedTvSearch(options: SearchOptions): (isActive: boolean) => void {
  let roundTimer: ReturnType<typeof setInterval> | undefined;
  let stopRound: (() => void) | undefined;

  return function setSearchActive(isActive) {
    const endpoint = options.getEndpoint();
    const isIdentifiable = hasIdentity(endpoint) || endpoint.macAddresses.length > 0;
    if (!isActive) {
      clearInterval(roundTimer);
      roundTimer = undefined;
      stopRound?.();
    } else if (roundTimer === undefined && isIdentifiable) {
      stopRound = startRound(options);
      roundTimer = setInterval(() => (stopRound = startRound(options)), ROUND_INTERVAL_MS);
    }
  };
}
