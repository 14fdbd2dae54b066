import { createTestHost } from '../testing/createTestHost';
import { readBattery } from './battery';

function buildBatteryFiles(name: string, properties: string[]) {
  return {
    [`/sys/class/power_supply/${name}/type`]: 'Battery\n',
    [`/sys/class/power_supply/${name}/uevent`]: properties
      .map((line) => `POWER_SUPPLY_${line}\n`)
      .join(''),
  };
}

test.each([
  [
    ['STATUS=Discharging', 'CAPACITY=58', 'CAPACITY_LEVEL=Normal'],
    { chargePct: 58, isCharging: false },
  ],
  [['STATUS=Charging', 'CAPACITY=0'], { chargePct: 0, isCharging: true }],
  [['STATUS=Not charging', 'CAPACITY=103'], { chargePct: 100, isCharging: false }],
  [['PRESENT=0', 'CAPACITY=0'], null],
  [['ENERGY_NOW=10000000', 'ENERGY_FULL=40000000'], { chargePct: 25, isCharging: false }],
  [['CHARGE_NOW=3900000', 'CHARGE_FULL=5200000'], { chargePct: 75, isCharging: false }],
])('reads %j as %j', async (properties, expected) => {
  expect(await readBattery(createTestHost(buildBatteryFiles('BAT1', properties)))).toEqual(
    expected,
  );
});

test("ignores a controller's battery", async () => {
  const host = createTestHost({
    ...buildBatteryFiles('ps-controller-battery', ['SCOPE=Device', 'CAPACITY=15']),
    '/sys/class/power_supply/ps-controller-battery/scope': 'Device\n',
  });

  expect(await readBattery(host)).toBeNull();
});

test('rejects when a battery reports no charge', async () => {
  const host = createTestHost(buildBatteryFiles('BAT1', ['STATUS=Unknown']));

  await expect(readBattery(host)).rejects.toThrow('supply=/sys/class/power_supply/BAT1');
});

describe('beside a battery that holds 22.5 of 25 Wh', () => {
  const FIRST_BATTERY_FILES = buildBatteryFiles('BAT0', [
    'STATUS=Not charging',
    'CAPACITY=90',
    'ENERGY_NOW=22500000',
    'ENERGY_FULL=25000000',
  ]);

  test.each([
    {
      name: 'one that charges at 7.5 of 75 Wh',
      properties: ['STATUS=Charging', 'CAPACITY=10', 'ENERGY_NOW=7500000', 'ENERGY_FULL=75000000'],
      expected: { chargePct: 30, isCharging: true },
    },
    {
      name: 'one that holds 0.5 of 5 Ah at 15 V',
      properties: ['CHARGE_NOW=500000', 'CHARGE_FULL=5000000', 'VOLTAGE_MIN_DESIGN=15000000'],
      expected: { chargePct: 30, isCharging: false },
    },
    {
      name: 'one that reports only a percentage',
      properties: ['CAPACITY=10'],
      expected: { chargePct: 50, isCharging: false },
    },
    {
      name: 'an empty bay',
      properties: ['PRESENT=0'],
      expected: { chargePct: 90, isCharging: false },
    },
  ])('$name gives a charge of $expected.chargePct', async ({ properties, expected }) => {
    const host = createTestHost({
      ...FIRST_BATTERY_FILES,
      ...buildBatteryFiles('BAT1', properties),
    });

    expect(await readBattery(host)).toEqual(expected);
  });
});
