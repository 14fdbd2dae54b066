import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import { fetchServices } from '@armrest/mobile/src/services/agent/api/services.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { installVirtualClock } from '../../support/virtualClock';
import { waitUntil } from '../../support/waitUntil';
import { startClientWithInput, UNINTERRUPTED_PRESS } from './startClientWithInput';

const UNIT = 'system/sddm.service';

beforeEach(installVirtualClock);

async function fetchLogLines(client: AgentClient) {
  return (await fetchLogPage(client, { unit: UNIT, cursor: null })).lines;
}

describe.each([
  ['systemctl', fetchServices],
  ['journalctl', fetchLogLines],
] as const)('while %s hangs', (program, fetchRows) => {
  async function startHungRequest() {
    const phone = await startClientWithInput();
    const { systemd, machine } = phone.simulatedBox;
    const onSettled = jest.fn();
    systemd.setProgramHung(program, true);
    const settlement = fetchRows(phone.client).then(onSettled, onSettled);
    await waitUntil(() => machine.recordedCommands.some(([name]) => name === program));
    return { ...phone, systemd, settlement, onSettled };
  }

  test('input and a poll complete while the blocked request is pending', async () => {
    const { client, pressButton, settlement, onSettled } = await startHungRequest();

    expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
    expect(await fetchTelemetry(client, [UNIT])).toMatchObject({ cpuTempC: 64 });

    expect(onSettled).not.toHaveBeenCalled();
    await settlement;
  });

  test('the request fails, and the next one succeeds after the recovery', async () => {
    const { client, systemd, settlement, onSettled } = await startHungRequest();

    await settlement;
    systemd.setProgramHung(program, false);

    expect(onSettled.mock.calls).toMatchObject([[{ errorCode: 'command_failed' }]]);
    expect(await fetchRows(client)).toContainEqual(expect.objectContaining({ unit: UNIT }));
  });
});

test('polls report the unit states again after systemctl has hung', async () => {
  const { client, simulatedBox } = await startClientWithInput();
  const fetchUnitStates = async () => (await fetchTelemetry(client, [UNIT])).services;
  simulatedBox.systemd.setProgramHung('systemctl', true);
  expect(await fetchUnitStates()).toBeNull();

  simulatedBox.systemd.setProgramHung('systemctl', false);
  await waitUntil(async () => (await fetchUnitStates()) !== null);

  expect(await fetchUnitStates()).toMatchObject([{ unit: UNIT, activeState: 'active' }]);
});

describe('while a mount hangs', () => {
  async function fetchDiskRoles(client: AgentClient) {
    return (await fetchTelemetry(client, [])).disks?.map(({ role }) => role);
  }

  test('input flows, and a poll reports the other disk', async () => {
    const { client, simulatedBox, pressButton } = await startClientWithInput();
    simulatedBox.hardware.setMountHung(true);

    const results = await Promise.all([fetchDiskRoles(client), pressButton()]);

    expect(results).toEqual([['home'], UNINTERRUPTED_PRESS]);
  });

  test('polls report it again after the recovery', async () => {
    const { client, simulatedBox } = await startClientWithInput();
    simulatedBox.hardware.setMountHung(true);
    await fetchDiskRoles(client);

    simulatedBox.hardware.setMountHung(false);
    await waitUntil(async () => (await fetchDiskRoles(client))?.length !== 1);

    expect(await fetchDiskRoles(client)).toEqual(['home', 'library']);
  });
});
