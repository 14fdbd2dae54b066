import { runCheckedCommand } from '../commands/runCommand';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from '../processes/parseAssignments';
import {
  listSysfsPaths,
  parseInteger,
  readAttribute,
  readAttributeSync,
  readTemperatureC,
} from './sysfs';

const NVIDIA_VENDOR_ID = '0x10de';

export interface GpuReading {
  temperatureC: number | null;
  /** Only amdgpu and NVIDIA's own driver report it. */
  busyPct: number | null;
}

/** Resolves to null for a `device` without sensors: integrated Intel graphics or a virtual GPU. */
export async function readGpuSensors(host: LinuxHost, device: string): Promise<GpuReading | null> {
  const chips = listSysfsPaths(host, `${device}/hwmon`);
  if (chips.length === 0) {
    // NVIDIA's own driver registers no hwmon chip, whereas nouveau does.
    const isNvidia = readAttributeSync(host, `${device}/vendor`) === NVIDIA_VENDOR_ID;
    return isNvidia ? queryNvidiaGpu(host, device) : null;
  }

  // The GPU's own sensor is temp1 in amdgpu, i915 and nouveau. It is temp2 in xe, which has no temp1.
  const [sensorPath] = chips.flatMap((chip) => listSysfsPaths(host, chip, /^temp[12]_input$/));
  const [temperatureC, busyText] = await Promise.all([
    sensorPath ? readTemperatureC(host, sensorPath) : null,
    readAttribute(host, `${device}/gpu_busy_percent`),
  ]);
  return { temperatureC, busyPct: parseInteger(busyText) };
}

async function queryNvidiaGpu(host: LinuxHost, device: string): Promise<GpuReading> {
  if (!isProgramInstalled(host, 'nvidia-smi')) return { temperatureC: null, busyPct: null };

  const uevent = parseAssignments(readAttributeSync(host, `${device}/uevent`) ?? '', '\n');
  const values = { gpuId: uevent.PCI_SLOT_NAME ?? '0' };
  // The program fails between a driver update and the next boot, and prints [N/A] for a value that
  // the GPU lacks.
  const output = await runCheckedCommand(host, 'queryNvidiaGpu', { values }).catch(() => '');
  const [temperatureText, busyText] = output.trim().split(/, */);
  return { temperatureC: parseInteger(temperatureText), busyPct: parseInteger(busyText) };
}
