import type { LinuxHost } from '../host/linuxHost.types';
import { readGpuSensors, type GpuReading } from './gpuSensors';
import { listSysfsPaths, parseInteger, readAttributeSync } from './sysfs';

const DRM_DIRECTORY = '/sys/class/drm';
const PANEL_CONNECTOR_PATTERN = /-(eDP|LVDS|DSI|DPI|SPI)-/;
const DISPLAY_RANKS = { none: 0, builtInPanel: 1, disabledExternal: 2, enabledExternal: 3 };
// A GPU without a display has no work of its own, so above this load it renders for another GPU.
const MIN_OFFLOAD_BUSY_PCT = 10;

interface Gpu {
  reading: GpuReading;
  displayRank: number;
  vramBytes: number;
}

/**
 * Reads the GPU that drives the TV, or the one that renders a game for it. Resolves to null when no
 * GPU has sensors, and rejects when the selected one gives no value.
 */
export async function readGpu(host: LinuxHost): Promise<GpuReading | null> {
  const gpus = await Promise.all(
    listSysfsPaths(host, DRM_DIRECTORY, /^card\d+$/).map((card) => inspectCard(host, card)),
  );
  const reading = selectGpu(gpus.filter((gpu) => gpu !== null))?.reading;
  if (reading?.temperatureC === null && reading.busyPct === null) {
    throw new Error(`Selected GPU reports no temperature and no load: cardCount=${gpus.length}`);
  }
  return reading ?? null;
}

function selectGpu(gpus: Gpu[]): Gpu | undefined {
  const [displayGpu, ...otherGpus] = [...gpus].sort(
    (a, b) => b.displayRank - a.displayRank || b.vramBytes - a.vramBytes,
  );
  const minBusyPct = Math.max(MIN_OFFLOAD_BUSY_PCT, displayGpu?.reading.busyPct ?? 0);
  const offloadGpu = otherGpus.find(
    ({ displayRank, reading }) =>
      displayRank === DISPLAY_RANKS.none && (reading.busyPct ?? 0) > minBusyPct,
  );
  return offloadGpu ?? displayGpu;
}

async function inspectCard(host: LinuxHost, card: string): Promise<Gpu | null> {
  const device = `${card}/device`;
  // Reading a sensor would wake a suspended GPU at every poll.
  if (readAttributeSync(host, `${device}/power/runtime_status`) === 'suspended') return null;
  const reading = await readGpuSensors(host, device);
  if (!reading) return null;

  const displayRanks = listSysfsPaths(host, DRM_DIRECTORY)
    .filter((path) => path.startsWith(`${card}-`))
    .map((connector) => readDisplayRank(host, connector));
  const vramBytes = parseInteger(readAttributeSync(host, `${device}/mem_info_vram_total`));
  return {
    reading,
    displayRank: Math.max(DISPLAY_RANKS.none, ...displayRanks),
    // Only amdgpu reports a size. Any other GPU with sensors is discrete, so it ranks first.
    vramBytes: vramBytes ?? Number.MAX_SAFE_INTEGER,
  };
}

function readDisplayRank(host: LinuxHost, connector: string): number {
  if (readAttributeSync(host, `${connector}/status`) !== 'connected') return DISPLAY_RANKS.none;
  if (PANEL_CONNECTOR_PATTERN.test(connector)) return DISPLAY_RANKS.builtInPanel;
  const isEnabled = readAttributeSync(host, `${connector}/enabled`) === 'enabled';
  return isEnabled ? DISPLAY_RANKS.enabledExternal : DISPLAY_RANKS.disabledExternal;
}
