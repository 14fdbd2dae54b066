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
  [['STATUS=Unknown'], null],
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
