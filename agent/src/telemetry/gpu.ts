import type { LinuxHost } from '../host/linuxHost.types';
import {
  listSysfsPaths,
  parseInteger,
  readAttribute,
  readAttributeSync,
  readTemperatureC,
} from './sysfs';

const NVIDIA_VENDOR_ID = '0x10de';

interface GpuReading {
  temperatureC: number | null;
  busyPct: number | null;
}

export async function readGpu(host: LinuxHost): Promise<GpuReading | null> {
  const device = findPrimaryGpu(host);
  if (!device) return null;

  const [chip] = listSysfsPaths(host, `${device}/hwmon`);
  const [temperatureC, busyText] = await Promise.all([
    chip ? readTemperatureC(host, `${chip}/temp1_input`) : null,
    readAttribute(host, `${device}/gpu_busy_percent`),
  ]);
  return { temperatureC, busyPct: parseInteger(busyText) };
}

/** Prefers a discrete GPU to an integrated one, which idles while the game runs on the other. */
function findPrimaryGpu(host: LinuxHost): string | undefined {
  const readVramBytes = (device: string) =>
    parseInteger(readAttributeSync(host, `${device}/mem_info_vram_total`)) ?? 0;
  const devices = listSysfsPaths(host, '/sys/class/drm', /^card\d+$/)
    .map((card) => `${card}/device`)
    // Reading a sensor would wake a suspended GPU at every poll.
    .filter((device) => readAttributeSync(host, `${device}/power/runtime_status`) !== 'suspended')
    .sort((a, b) => readVramBytes(b) - readVramBytes(a));
  // An NVIDIA GPU is discrete, but reports no VRAM size.
  const nvidiaDevice = devices.find(
    (device) => readAttributeSync(host, `${device}/vendor`) === NVIDIA_VENDOR_ID,
  );
  return nvidiaDevice ?? devices[0];
}
