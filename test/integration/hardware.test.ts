import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { startPairedClient } from '../support/agent/startPairedClient';

test.each([
  ['amdgpu', { gpuTempC: 58, gpuBusyPct: 72, unknownReadings: [] }],
  ['xe', { gpuTempC: 58, gpuBusyPct: null, unknownReadings: [] }],
  ['nvidia', { gpuTempC: 58, gpuBusyPct: 72, unknownReadings: [] }],
  ['outdated-nvidia', { gpuTempC: null, gpuBusyPct: null, unknownReadings: ['gpu'] }],
] as const)('reports the %s card that drives the TV', async (driver, expected) => {
  const { client, simulatedBox } = await startPairedClient();

  simulatedBox.hardware.setGpuDriver(driver);

  expect(await fetchTelemetry(client, [])).toMatchObject(expected);
});
