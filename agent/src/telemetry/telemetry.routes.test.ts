import { telemetrySchema } from '@armrest/shared';
import { createAgentContext } from '../agentContext';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { createTelemetryRoutes } from './telemetry.routes';

const CPU_SENSOR_PATH = '/sys/class/hwmon/hwmon0/temp1_input';
const CPU_FILES = {
  '/sys/class/hwmon/hwmon0/name': 'k10temp\n',
  '/sys/class/hwmon/hwmon0/temp1_label': 'Tctl\n',
  [CPU_SENSOR_PATH]: '64000\n',
};

function createPoller(host: LinuxHost) {
  const routes = createTelemetryRoutes(createAgentContext(host));
  routes.onError((error) => Promise.reject(error));
  return async (query = '') =>
    telemetrySchema.parse(await (await routes.request(`/telemetry?${query}`)).json());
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
    uptimeS: null,
    batteryPct: null,
    isCharging: null,
    powerProfile: null,
    services: [],
    nowPlaying: null,
    session: 'unknown',
    at: '1970-01-01T00:00:00.000Z',
  });
});

test('takes fresh readings at each poll', async () => {
  const host = createTestHost(CPU_FILES);
  const pollTelemetry = createPoller(host);
  await pollTelemetry();

  writeHostFiles(host, { [CPU_SENSOR_PATH]: '71500\n' });

  expect(await pollTelemetry()).toMatchObject({ cpuTempC: 71.5 });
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

test('answers a later poll before it runs systemctl again', async () => {
  const getTimeMs = jest.fn(() => 0);
  const host = createTestHost({}, { getTimeMs });
  const pollTelemetry = createPoller(host);
  await pollTelemetry('unit=system/sddm.service');

  getTimeMs.mockReturnValue(2000);
  await pollTelemetry('unit=system/sddm.service');

  expect(host.runProgram).toHaveBeenCalledTimes(1);
});

test.each([
  ['a unit without a scope', 'unit=sddm.service'],
  ['21 units', 'unit=system/sddm.service&'.repeat(21)],
])('refuses %s', async (_, query) => {
  const pollTelemetry = createPoller(createTestHost());

  await expect(pollTelemetry(query)).rejects.toMatchObject({ errorCode: 'invalid_request' });
});
