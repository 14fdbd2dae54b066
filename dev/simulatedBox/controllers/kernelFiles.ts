import type { SimulatedMachine } from '../simulatedMachine';
import type { SimulatedDevice } from './simulatedDevices';

const UHID_PATH = '/devices/virtual/misc/uhid';
const PAD_KEY_BITMAP = 'B: KEY=7fdb000000000000 0 0 0 0';

/** Writes the input devices and power supplies that the kernel creates for each pad. */
export function writeKernelFiles(
  machine: SimulatedMachine,
  connectedPads: SimulatedDevice[],
  virtualPadPaths: string[],
): void {
  const blocks = [
    ...connectedPads.map(formatInputDevices),
    ...virtualPadPaths.map(formatVirtualPad),
  ];
  machine.removePath(`/sys${UHID_PATH}`);
  machine.writeFile('/proc/bus/input/devices', blocks.join(''));
  for (const pad of connectedPads.filter(({ batterySource }) => batterySource !== 'bluez')) {
    machine.writeFile(
      `/sys${getSysfsPath(pad)}/device/power_supply/battery/uevent`,
      `POWER_SUPPLY_SCOPE=Device\nPOWER_SUPPLY_STATUS=Discharging\n${formatCapacity(pad)}\n`,
    );
  }
}

function getSysfsPath({ address }: SimulatedDevice): string {
  return `${UHID_PATH}/0005:1209:0001.00${address.slice(-2)}/input/input20`;
}

/** The second device is the virtual pad with which Steam Input mirrors the first. */
function formatInputDevices(pad: SimulatedDevice, index: number): string {
  return `I: Bus=0005 Vendor=1209 Product=0001 Version=0100
N: Name="${pad.name}"
P: Phys=
S: Sysfs=${getSysfsPath(pad)}
U: Uniq=${pad.address.toLowerCase()}
${PAD_KEY_BITMAP}

I: Bus=0003 Vendor=28de Product=11ff Version=0001
N: Name="Microsoft X-Box 360 pad ${index}"
P: Phys=
S: Sysfs=/devices/virtual/input/input${100 + index}
U: Uniq=
${PAD_KEY_BITMAP}

`;
}

function formatVirtualPad(physicalPath: string, index: number): string {
  return `I: Bus=0003 Vendor=045e Product=028e Version=0110
N: Name="Microsoft X-Box 360 pad"
P: Phys=${physicalPath}
S: Sysfs=/devices/virtual/input/input${200 + index}
U: Uniq=
${PAD_KEY_BITMAP}

`;
}

function formatCapacity({ batterySource, batteryPercent }: SimulatedDevice): string {
  if (batterySource === 'kernel') return `POWER_SUPPLY_CAPACITY=${batteryPercent}`;
  return `POWER_SUPPLY_CAPACITY_LEVEL=${batteryPercent < 25 ? 'Low' : 'High'}`;
}
