import '../locales/i18n';
import { formatUnitName } from './formatUnitName';

test.each([
  ['system/sddm.service', 'sddm'],
  ['system/user@1000.service', 'user@1000'],
  ['user/org.example.service.service', 'org.example.service'],
  ['user/app-input\\x2dremapper@autostart.service', 'app-input-remapper@autostart'],
])('%s reads %s', (unit, expectedName) => {
  expect(formatUnitName(unit, [unit])).toBe(expectedName);
});

test('adds the scope to a name that is listed in both scopes', () => {
  const units = ['system/dbus.service', 'user/dbus.service'];

  expect(units.map((unit) => formatUnitName(unit, units))).toEqual([
    'dbus (system)',
    'dbus (user)',
  ]);
});
