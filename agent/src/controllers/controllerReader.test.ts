import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands } from '../testing/stubPrograms';
import { createControllerReader } from './controllerReader';

const SYSFS_PATH = '/devices/pci0000:00/usb1/1-2/0003:054C:0CE6.0001/input/input7';

function formatDevice({
  bus = '0003',
  physicalPath = 'usb-0000:00:14.0-2/input3',
  sysfsPath = SYSFS_PATH,
  keyBitmap = '7fdb000000000000 0 0 0 0',
} = {}): string {
  return `I: Bus=${bus} Vendor=054c Product=0ce6 Version=8111
N: Name="Test "Pro" Pad"
P: Phys=${physicalPath}
S: Sysfs=${sysfsPath}
U: Uniq=02:00:00:00:00:ab
H: Handlers=event5 js0 
B: EV=20000b
B: KEY=${keyBitmap}

`;
}

function createHost(devices: string, batteryFields?: string[]) {
  const uevent = batteryFields?.map((field) => `POWER_SUPPLY_${field}\n`).join('');
  return createTestHost({
    '/proc/bus/input/devices': devices,
    ...(uevent && { [`/sys${SYSFS_PATH}/device/power_supply/battery/uevent`]: uevent }),
  });
}

test.each([
  ['a USB pad', {}, { name: 'Test "Pro" Pad', connection: 'usb', address: null }],
  ['a Bluetooth pad', { bus: '0005' }, { connection: 'bluetooth', address: '02:00:00:00:00:AB' }],
  [
    'a pad that declares joystick buttons',
    { keyBitmap: 'fff00000000 0 0 0 0' },
    { connection: 'usb' },
  ],
  [
    "a phone's virtual pad",
    { physicalPath: 'armrest/player2', sysfsPath: '/devices/virtual/input/input9' },
    { connection: 'phone', playerNumber: 2 },
  ],
])('lists %s', async (_description, device, expectedFields) => {
  const readControllers = createControllerReader(createHost(formatDevice(device)));

  expect(await readControllers()).toMatchObject([expectedFields]);
});

test.each([
  ['a mouse', { keyBitmap: '1f0000 0 0 0 0' }],
  ["a pad's touchpad", { keyBitmap: '2420 10000 0 0 0 0' }],
  ["Steam Input's virtual pad", { physicalPath: '', sysfsPath: '/devices/virtual/input/input9' }],
])('omits %s', async (_description, device) => {
  expect(await createControllerReader(createHost(formatDevice(device)))()).toEqual([]);
});

test.each([
  [['STATUS=Discharging', 'CAPACITY=21'], { percent: 21, level: 'normal', isCharging: false }],
  [['STATUS=Charging', 'CAPACITY=20'], { percent: 20, level: 'low', isCharging: true }],
  [
    ['STATUS=Discharging', 'CAPACITY_LEVEL=Critical'],
    { percent: null, level: 'low', isCharging: false },
  ],
  [['STATUS=Unknown', 'CAPACITY=100'], null],
  [['STATUS=Discharging', 'CAPACITY_LEVEL=Unknown'], null],
])('reads the power supply %j as %j', async (fields, expectedBattery) => {
  const [controller] = await createControllerReader(createHost(formatDevice(), fields))();

  expect(controller?.battery).toEqual(expectedBattery);
});

test('starts no process for a Bluetooth pad whose battery the kernel reports', async () => {
  const host = createHost(formatDevice({ bus: '0005' }), ['STATUS=Discharging', 'CAPACITY=80']);

  await createControllerReader(host)();

  expect(listExecutedCommands(host)).toEqual([]);
});
