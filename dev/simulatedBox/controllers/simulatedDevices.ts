export interface SimulatedDevice {
  name: string;
  address: string;
  icon: 'input-gaming' | 'input-keyboard' | 'audio-headset';
  /** An LE pad reports its battery to BlueZ, and a Switch pad's driver reports only a level. */
  batterySource: 'kernel' | 'kernel-level' | 'bluez';
  batteryPercent: number;
  power: 'off' | 'on' | 'pairing-mode';
  isPaired: boolean;
  isBonded: boolean;
  isTrusted: boolean;
  isConnected: boolean;
}

const BONDED = { isPaired: true, isBonded: true, isTrusted: true, power: 'off' } as const;

/** Every bonded device starts turned off, and every other one in pairing mode. */
export function createDevices(): SimulatedDevice[] {
  return [
    createDevice(1, 'DualSense Wireless Controller', BONDED),
    createDevice(2, 'Xbox Wireless Controller', {
      ...BONDED,
      batterySource: 'bluez',
      batteryPercent: 12,
    }),
    createDevice(3, '8BitDo Pro 2', BONDED),
    createDevice(4, 'Pro Controller', { batterySource: 'kernel-level' }),
    createDevice(5, 'Sofa Keyboard', { ...BONDED, icon: 'input-keyboard' }),
    createDevice(6, 'Headphones', { icon: 'audio-headset' }),
  ];
}

export function createDevice(
  serialNumber: number,
  name: string,
  overrides: Partial<SimulatedDevice>,
): SimulatedDevice {
  return {
    name,
    address: `02:00:00:00:0B:${serialNumber.toString(16).padStart(2, '0').toUpperCase()}`,
    icon: 'input-gaming',
    batterySource: 'kernel',
    batteryPercent: 80,
    power: 'pairing-mode',
    isPaired: false,
    isBonded: false,
    isTrusted: false,
    isConnected: false,
    ...overrides,
  };
}
