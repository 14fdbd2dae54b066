import { readHostFile } from '../../host/hostFiles';
import type { LinuxHost } from '../../host/linuxHost.types';
import { parseAssignments } from '../../processes/parseAssignments';
import { listSysfsPaths, readAttributeSync } from '../../telemetry/sysfs';

/** One text per GPU, such as `Navi 32 [Radeon RX 7700 XT / 7800 XT] (1002:747e, amdgpu)`. */
export async function listGpuNames(host: LinuxHost): Promise<string[]> {
  const pciDatabase =
    (await readHostFile(host, '/usr/share/hwdata/pci.ids')) ??
    (await readHostFile(host, '/usr/share/misc/pci.ids'));

  return listSysfsPaths(host, '/sys/class/drm', /^card\d+$/).flatMap((card) => {
    const uevent = parseAssignments(readAttributeSync(host, `${card}/device/uevent`) ?? '', '\n');
    const pciId = uevent.PCI_ID?.toLowerCase();
    const details = [pciId, uevent.DRIVER].filter(Boolean).join(', ');
    const modelName = pciId && pciDatabase && findModelName(pciDatabase, pciId);
    return modelName ? `${modelName} (${details})` : details || [];
  });
}

/** In pci.ids, a vendor's line is followed by one tab-indented line for each of its devices. */
function findModelName(pciDatabase: string, pciId: string): string | undefined {
  const [vendorId = '', deviceId = ''] = pciId.split(':');
  const devicePrefix = `\t${deviceId}  `;
  return pciDatabase
    .split(/\n(?=[0-9a-f]{4} )/)
    .find((vendorSection) => vendorSection.startsWith(vendorId))
    ?.split('\n')
    .find((line) => line.startsWith(devicePrefix))
    ?.slice(devicePrefix.length);
}
