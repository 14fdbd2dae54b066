import { pollUntil, telemetrySchema } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { buildReaperProcess } from '../testing/steamFixtures';
import { createTelemetryRoutes } from './telemetry.routes';

const CPU_SENSOR_PATH = '/sys/class/hwmon/hwmon0/temp1_input';
const CPU_FILES = {
  '/sys/class/hwmon/hwmon0/name': 'k10temp\n',
  '/sys/class/hwmon/hwmon0/temp1_label': 'Tctl\n',
  [CPU_SENSOR_PATH]: '64000\n',
};

function createPoller(host: LinuxHost) {
  const client = createRouteClient(createTelemetryRoutes, host);
  return async (query = '') =>
    telemetrySchema.parse((await client.get(`/telemetry?${query}`)).body);
}

test('gives null for every source that is missing', async () => {
  const pollTelemetry = createPoller(createTestHost({}, { getTimeMs: () => 0 }));

  expect(await pollTelemetry()).toEqual({
    cpuTempC: null,
    gpuTempC: null,
    gpuBusyPct: null,
    load: null,
    memUsedMb: null,
    memTotalMb: null,
    disks: null,
    unresponsiveDisks: [],
    uptimeS: null,
    batteryPct: null,
    isCharging: null,
    powerProfile: null,
    unknownReadings: [],
    isSessionStable: false,
    bootId: null,
    sleepTimer: null,
    launcherFailure: null,
    services: [],
    nowPlaying: null,
    runningPrograms: [],
    session: 'unknown',
    at: '1970-01-01T00:00:00.000Z',
  });
});

test('names the hardware that exists and gives no value', async () => {
  const pollTelemetry = createPoller(
    createTestHost({
      '/sys/class/drm/card0/device/hwmon/hwmon1/temp1_input': '',
      '/sys/class/power_supply/BAT0/type': 'Battery\n',
      '/sys/firmware/acpi/platform_profile': '',
    }),
  );

  expect((await pollTelemetry()).unknownReadings).toEqual(['gpu', 'battery', 'powerProfile']);
});

test('reads the sensors at each poll', async () => {
  const host = createTestHost(CPU_FILES);
  const pollTelemetry = createPoller(host);
  await pollTelemetry();

  writeHostFiles(host, { [CPU_SENSOR_PATH]: '71500\n' });

  expect(await pollTelemetry()).toMatchObject({ cpuTempC: 71.5 });
});

test('reports a new session to a poll that follows another at once', async () => {
  const host = createTestHost();
  const pollTelemetry = createPoller(host);
  await pollTelemetry();

  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'gamescope' }));

  expect(await pollTelemetry()).toMatchObject({ session: 'game' });
});

test('concurrent polls share one reading', async () => {
  let timeMs = 0;
  const pollTelemetry = createPoller(createTestHost({}, { getTimeMs: () => timeMs++ }));

  const [first, second] = await Promise.all([pollTelemetry(), pollTelemetry()]);

  expect(second.at).toBe(first.at);
});

test('a poll that joins a slow reading reports a game that started after the reading began', async () => {
  const readFilesystemUsage = jest.fn(() => new Promise<never>(() => undefined));
  const files = {
    '/proc/self/mountinfo': '1 0 8:1 / / rw - ext4 /dev/sda1 rw\n',
    '/home/deck/a': '',
  };
  const host = createTestHost(files, { readFilesystemUsage });
  const pollTelemetry = createPoller(host);
  void pollTelemetry();
  await pollUntil(() => readFilesystemUsage.mock.calls.length, { timeoutMs: 4000, intervalMs: 1 });

  writeHostFiles(host, buildProcessFiles(buildReaperProcess(50, 10)));

  expect(await pollTelemetry()).toMatchObject({
    nowPlaying: { appId: 10 },
    unresponsiveDisks: [{ mount: '/' }],
  });
});

test('keeps the other readings when systemctl hangs', async () => {
  const pollTelemetry = createPoller(
    createTestHost(CPU_FILES, { runProgram: () => new Promise(() => undefined) }),
  );

  expect(await pollTelemetry('unit=system/sddm.service')).toMatchObject({
    services: null,
    cpuTempC: 64,
  });
});

test.each([
  ['a unit without a scope', 'unit=sddm.service'],
  ['21 units', 'unit=system/sddm.service&'.repeat(21)],
])('rejects %s', async (_, query) => {
  const client = createRouteClient(createTelemetryRoutes, createTestHost());

  const { body } = await client.get(`/telemetry?${query}`);

  expect(body).toMatchObject({ errorCode: 'invalid_request' });
});
