import {
  fetchBluetoothState,
  fetchControllers,
  sendPadCommand,
  sendScanCommand,
} from '@armrest/mobile/src/services/agent/api/controllers.api';
import { BLUETOOTH_SCAN_DURATION_MS } from '@armrest/shared';
import { connectInputChannel } from '../support/agent/connectInputChannel';
import { startPairedClient } from '../support/agent/startPairedClient';
import { registerCleanup } from '../support/cleanup';
import { installVirtualClock } from '../support/virtualClock';

async function startBox() {
  installVirtualClock();
  const { client, simulatedBox } = await startPairedClient();
  const { controllers, machine } = simulatedBox;
  return { client, controllers, machine, newPad: controllers.getDevice('Pro Controller') };
}

describe('connected controllers', () => {
  test('have their battery from the kernel or from BlueZ', async () => {
    const { client, controllers } = await startBox();
    controllers.setPadOn('DualSense', true);
    controllers.setPadOn('Xbox', true);

    expect(await fetchControllers(client)).toMatchObject([
      { name: 'DualSense Wireless Controller', battery: { percent: 80, level: 'normal' } },
      { name: 'Xbox Wireless Controller', battery: { percent: 12, level: 'low' } },
    ]);
  });

  test("include the phone's own pad", async () => {
    const { client } = await startBox();
    const channel = await connectInputChannel(client);
    registerCleanup(() => channel.closeChannel());

    expect(await fetchControllers(client)).toMatchObject([
      { connection: 'phone', playerNumber: 1, isOwnPad: true },
    ]);
  });

  test('are read again without a process', async () => {
    const { client, controllers, machine } = await startBox();
    controllers.setPadOn('Xbox', true);
    await fetchControllers(client);
    machine.recordedCommands.length = 0;

    await fetchControllers(client);

    expect(machine.recordedCommands).toEqual([]);
  });

  test("show BlueZ's new battery reading after a minute", async () => {
    const { client, controllers } = await startBox();
    controllers.setPadOn('Xbox', true);
    await fetchControllers(client);
    controllers.getDevice('Xbox').batteryPercent = 7;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await fetchControllers(client)).toMatchObject([{ battery: { percent: 7 } }]);
  });
});

describe('a scan', () => {
  test('turns the adapter on and finds only game controllers', async () => {
    const { client, controllers } = await startBox();
    controllers.adapterState = 'off';

    const { adapter, isScanning, pads } = await sendScanCommand(client, 'start');

    expect({ adapter, isScanning }).toEqual({ adapter: 'on', isScanning: true });
    expect(pads.filter(({ isBonded }) => !isBonded)).toMatchObject([{ name: 'Pro Controller' }]);
  });

  test('ends by itself', async () => {
    const { client } = await startBox();
    await sendScanCommand(client, 'start');

    await jest.advanceTimersByTimeAsync(BLUETOOTH_SCAN_DURATION_MS);

    expect(await fetchBluetoothState(client)).toMatchObject({ isScanning: false });
  });

  test('fails when rfkill blocks the adapter', async () => {
    const { client, controllers } = await startBox();
    controllers.adapterState = 'blocked';

    await expect(sendScanCommand(client, 'start')).rejects.toMatchObject({
      errorCode: 'command_failed',
    });
  });

  test('is refused without BlueZ, for which bluetoothctl would wait', async () => {
    const { client, controllers, machine } = await startBox();
    controllers.setBluezRunning(false);

    await expect(sendScanCommand(client, 'start')).rejects.toMatchObject({
      errorCode: 'unsupported',
    });
    expect(machine.recordedCommands.flat()).not.toContain('bluetoothctl');
  });
});

describe('pairing', () => {
  test('bonds, trusts and connects the pad, and ends the scan', async () => {
    const { client, controllers, newPad } = await startBox();
    await sendScanCommand(client, 'start');

    await sendPadCommand(client, newPad.address, 'pair');

    expect(newPad).toMatchObject({ isBonded: true, isTrusted: true, isConnected: true });
    expect(controllers.isScanning).toBe(false);
  });

  test.each(['rejected', 'no_key'] as const)(
    'fails with the fault %s, and can be repeated',
    async (fault) => {
      const { client, controllers, newPad } = await startBox();
      await sendScanCommand(client, 'start');
      controllers.pairingFault = fault;

      await expect(sendPadCommand(client, newPad.address, 'pair')).rejects.toMatchObject({
        errorCode: 'command_failed',
      });
      controllers.pairingFault = 'none';
      await sendPadCommand(client, newPad.address, 'pair');

      expect(newPad.isBonded).toBe(true);
    },
  );
});

test('connecting a pad that is turned off fails', async () => {
  const { client, controllers } = await startBox();

  await expect(
    sendPadCommand(client, controllers.getDevice('8BitDo').address, 'connect'),
  ).rejects.toMatchObject({ errorCode: 'command_failed' });
});

test('connecting a pad that has connected by itself succeeds', async () => {
  const { client, controllers } = await startBox();
  const { address } = controllers.getDevice('8BitDo');
  controllers.setPadOn('8BitDo', true);

  const { pads } = await sendPadCommand(client, address.toLowerCase(), 'connect');

  expect(pads).toContainEqual({ address, name: '8BitDo Pro 2', isBonded: true, isConnected: true });
});

test.each(['pair', 'connect', 'forget'] as const)('refuses to %s a keyboard', async (command) => {
  const { client, controllers } = await startBox();
  const { address } = controllers.getDevice('Sofa Keyboard');

  await expect(sendPadCommand(client, address, command)).rejects.toMatchObject({
    errorCode: 'not_found',
  });
});

test('refuses an address that is followed by a second line', async () => {
  const { client, newPad } = await startBox();

  await expect(sendPadCommand(client, `${newPad.address}\nhelp`, 'pair')).rejects.toMatchObject({
    errorCode: 'invalid_request',
  });
});
