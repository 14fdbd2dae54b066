import { createTestHost } from '../testing/createTestHost';
import { readConnectors } from './connectors';

test.each([
  ['connected', 'enabled', 'On', { isConnected: true, isEnabled: true }],
  ['connected', 'enabled', 'Off', { isConnected: true, isEnabled: false }],
  ['connected', 'disabled', 'On', { isConnected: true, isEnabled: false }],
  ['disconnected', 'disabled', 'Off', { isConnected: false, isEnabled: false }],
  ['unknown', 'enabled', 'On', { isConnected: null, isEnabled: true }],
])('reads a connector that is %s, %s and %s as %j', async (status, enabled, dpms, expected) => {
  const host = createTestHost({
    '/sys/class/drm/card1-HDMI-A-1/status': `${status}\n`,
    '/sys/class/drm/card1-HDMI-A-1/enabled': `${enabled}\n`,
    '/sys/class/drm/card1-HDMI-A-1/dpms': `${dpms}\n`,
  });

  expect(await readConnectors(host)).toEqual([{ name: 'HDMI-A-1', ...expected }]);
});

test('omits the built-in panel and the writeback connector', async () => {
  const host = createTestHost({
    '/sys/class/drm/card0-DP-1/status': 'disconnected\n',
    '/sys/class/drm/card0-eDP-1/status': 'connected\n',
    '/sys/class/drm/card0-Writeback-1/status': 'unknown\n',
  });

  expect(await readConnectors(host)).toMatchObject([{ name: 'DP-1' }]);
});
