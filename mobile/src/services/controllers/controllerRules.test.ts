import type { ConnectedController } from '@armrest/shared';
import '../../locales/i18n';
import { listConnectedControllers, needsCharging, summarizeController } from './controllerRules';

const PAD: ConnectedController = {
  id: 'input5',
  name: 'Pad',
  connection: 'bluetooth',
  address: '02:00:00:00:00:01',
  playerNumber: null,
  battery: { percent: 12, level: 'low', isCharging: false },
};

test.each([
  ['Sony Interactive Entertainment DualSense Wireless Controller', 'DualSense 12%'],
  ['Xbox Wireless Controller', 'Xbox 12%'],
  ['Wireless Controller', 'Wireless Controller 12%'],
])('summarizes %s as %s', (name, expectedSummary) => {
  expect(summarizeController({ ...PAD, name })).toBe(expectedSummary);
});

test('shows the level of a battery that reports no percentage', () => {
  const battery = { percent: null, level: 'low', isCharging: false } as const;

  expect(summarizeController({ ...PAD, battery })).toBe('Pad Low');
});

test.each([
  [false, true],
  [true, false],
])('with isCharging=%s, a low battery gives needsCharging=%s', (isCharging, expected) => {
  expect(needsCharging({ ...PAD, battery: { percent: 12, level: 'low', isCharging } })).toBe(
    expected,
  );
});

test('lists a connected pad once, with or without an input device, and phones last', () => {
  const phone = { ...PAD, name: 'Phone', address: null, playerNumber: 1 };
  const state = { isBonded: true, isConnected: true };

  const controllers = listConnectedControllers(
    [phone, PAD],
    [
      { ...state, name: 'Pad', address: '02:00:00:00:00:01' },
      { ...state, name: 'Steam Controller', address: '02:00:00:00:00:02' },
    ],
  );

  expect(controllers.map(({ name }) => name)).toEqual(['Pad', 'Steam Controller', 'Phone']);
});
