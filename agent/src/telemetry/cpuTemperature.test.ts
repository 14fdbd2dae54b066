import { createTestHost } from '../testing/createTestHost';
import { readCpuTemperatureC } from './cpuTemperature';

const OTHER_CHIP_FILES = {
  '/sys/class/hwmon/hwmon0/name': 'nvme\n',
  '/sys/class/hwmon/hwmon0/temp1_input': '38000\n',
  '/sys/class/hwmon/hwmon1/name': 'acpitz\n',
  '/sys/class/hwmon/hwmon1/temp1_input': '16800\n',
};

test.each([
  { chipName: 'k10temp', labels: ['Tctl', 'Tccd1'], expected: 74.125 },
  { chipName: 'k10temp', labels: ['Tctl', 'Tdie'], expected: 54 },
  { chipName: 'zenpower', labels: ['Tdie', 'Tctl'], expected: 74.125 },
  { chipName: 'coretemp', labels: ['Core 0', 'Package id 0'], expected: 54 },
  { chipName: 'coretemp', labels: ['Physical id 0', 'Core 0'], expected: 74.125 },
  { chipName: 'coretemp', labels: ['Core 0', 'Core 1'], expected: 74.125 },
])('reads $expected from $chipName with labels $labels', async ({ chipName, labels, expected }) => {
  const host = createTestHost({
    ...OTHER_CHIP_FILES,
    '/sys/class/hwmon/hwmon2/name': `${chipName}\n`,
    '/sys/class/hwmon/hwmon2/temp1_label': `${labels[0]}\n`,
    '/sys/class/hwmon/hwmon2/temp1_input': '74125\n',
    '/sys/class/hwmon/hwmon2/temp2_label': `${labels[1]}\n`,
    '/sys/class/hwmon/hwmon2/temp2_input': '54000\n',
  });

  expect(await readCpuTemperatureC(host)).toBe(expected);
});

test.each([
  { productName: 'Jupiter', expected: 16.8 },
  { productName: 'Galileo', expected: 16.8 },
  { productName: 'B650M', expected: null },
])('reads $expected from the ACPI zone of $productName', async ({ productName, expected }) => {
  const host = createTestHost({
    ...OTHER_CHIP_FILES,
    '/sys/class/dmi/id/product_name': `${productName}\n`,
  });

  expect(await readCpuTemperatureC(host)).toBe(expected);
});

test('falls back to the package thermal zone', async () => {
  const host = createTestHost({
    '/sys/class/thermal/thermal_zone0/type': 'iwlwifi_1\n',
    '/sys/class/thermal/thermal_zone0/temp': '35000\n',
    '/sys/class/thermal/thermal_zone1/type': 'x86_pkg_temp\n',
    '/sys/class/thermal/thermal_zone1/temp': '61000\n',
  });

  expect(await readCpuTemperatureC(host)).toBe(61);
});

test('reads a k10temp sensor without a label, and does not round it', async () => {
  const host = createTestHost({
    '/sys/class/hwmon/hwmon2/name': 'k10temp\n',
    '/sys/class/hwmon/hwmon2/temp1_input': '64460\n',
  });

  expect(await readCpuTemperatureC(host)).toBe(64.46);
});

test.each([
  ['is cooler', '48000\n'],
  ['gives no value', ''],
])('reads the second package when the first %s', async (_, firstInput) => {
  const host = createTestHost({
    '/sys/class/hwmon/hwmon0/name': 'coretemp\n',
    '/sys/class/hwmon/hwmon0/temp1_label': 'Package id 0\n',
    '/sys/class/hwmon/hwmon0/temp1_input': firstInput,
    '/sys/class/hwmon/hwmon1/name': 'coretemp\n',
    '/sys/class/hwmon/hwmon1/temp1_label': 'Package id 1\n',
    '/sys/class/hwmon/hwmon1/temp1_input': '81000\n',
  });

  expect(await readCpuTemperatureC(host)).toBe(81);
});
