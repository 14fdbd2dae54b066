import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import {
  fetchBluetoothState,
  fetchControllers,
  sendPadCommand,
  sendScanCommand,
} from '@armrest/mobile/src/services/agent/api/controllers.api';
import { registerCleanup } from '../support/cleanup';
import { ensureSetup, pairPhone } from './guest/guestAgent';
import {
  runCheckedInGuest,
  runInGuest,
  startPythonScript,
  type GuestProcess,
} from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';

const BOX_ADAPTER = 'org.bluez /org/bluez/hci0 org.bluez.Adapter1';

let client: AgentClient;

/**
 * The agent scans on the first powered adapter, hci0. One adapter sometimes stays down, and then
 * btvirt is restarted.
 */
async function startVirtualAdapters(): Promise<void> {
  await runCheckedInGuest('root', 'modprobe -a hci_vhci uhid && systemctl start bluetooth');
  await waitForSuccess(() =>
    runCheckedInGuest(
      'root',
      `systemctl stop btvirt; systemd-run --collect --unit=btvirt btvirt -L -l3
      timeout 20 sh -c 'for index in 0 1 2; do
        until busctl get-property org.bluez /org/bluez/hci$index org.bluez.Adapter1 Powered | grep -q true
        do sleep 0.5; done
      done'`,
    ),
  );
}

async function countStoredKeys(): Promise<number> {
  const { output } = await runInGuest(
    'root',
    'grep -l "Name=Test Pad" /var/lib/bluetooth/*/*/info 2>/dev/null | xargs -r grep -l LongTermKey | wc -l',
  );
  return Number(output);
}

beforeAll(async () => {
  await ensureSetup();
  client = await pairPhone();
});

afterAll(() => client.closeConnections());

test('reports a missing adapter while BlueZ is not running', async () => {
  expect(await retryOnTimeout(() => fetchBluetoothState(client))).toEqual({
    adapter: 'missing',
    isScanning: false,
    pads: [],
  });
});

test('lists a USB pad with the battery that the kernel reports', async () => {
  await runCheckedInGuest('root', 'modprobe -a uhid hid-generic');
  const pad = startPythonScript('emulateUsbPad.py');
  registerCleanup(() => pad.stopProcess());

  await waitForSuccess(async () => {
    expect(await fetchControllers(client)).toMatchObject([
      { name: 'Wired Pad', connection: 'usb', battery: { percent: 80, level: 'normal' } },
    ]);
  });
});

// These tests are consecutive steps with one pad.
describe('with BlueZ, an LE pad and an LE mouse', () => {
  let peripherals: GuestProcess;
  let address: string;

  beforeAll(async () => {
    await startVirtualAdapters();
    const property = 'org.bluez /org/bluez/hci1 org.bluez.Adapter1 Address';
    address = await runCheckedInGuest('root', `busctl get-property ${property} | cut -d'"' -f2`);
    peripherals = startPythonScript('emulatePeripherals.py');
    await peripherals.waitForOutput('Registered /pad');
    await peripherals.waitForOutput('Registered /advertisement/mouse');
  });

  afterAll(async () => {
    await peripherals.stopProcess();
    await runCheckedInGuest('root', 'systemctl stop btvirt bluetooth');
  });

  test('a scan lists the pad but not the mouse', async () => {
    await retryOnTimeout(() => sendScanCommand(client, 'start'));

    await waitForSuccess(async () => {
      const tree = await runCheckedInGuest('root', 'busctl --list tree org.bluez');
      expect(tree.match(/hci0\/dev_\w+$/gm)).toHaveLength(2);
      expect(await fetchBluetoothState(client)).toEqual({
        adapter: 'on',
        isScanning: true,
        pads: [{ address, name: 'Test Pad', isBonded: false, isConnected: false }],
      });
    });
  });

  test('pairing stores a key and connects the pad', async () => {
    const { pads } = await sendPadCommand(client, address, 'pair');

    expect(pads).toMatchObject([{ address, isBonded: true, isConnected: true }]);
    expect(await countStoredKeys()).toBe(1);
  });

  test('pairing ends the scan and its process', async () => {
    await waitForSuccess(async () => {
      const command = `pgrep bluetoothctl; busctl get-property ${BOX_ADAPTER} Discovering`;
      expect(await runCheckedInGuest('root', command)).toBe('b false');
    });
  });

  test('the pad is an input device, with the battery that BlueZ reports', async () => {
    await waitForSuccess(async () => {
      expect(await fetchControllers(client)).toMatchObject([
        { connection: 'bluetooth', address, battery: { percent: 12, level: 'low' } },
      ]);
    });
  });

  test('connecting turns the adapter on and reconnects the pad', async () => {
    await runCheckedInGuest('root', `busctl set-property ${BOX_ADAPTER} Powered b false`);
    expect((await fetchBluetoothState(client)).pads).toMatchObject([{ isConnected: false }]);

    const state = await retryOnTimeout(() => sendPadCommand(client, address, 'connect'));

    expect(state).toMatchObject({ adapter: 'on', pads: [{ address, isConnected: true }] });
  });

  test('forgetting deletes the key', async () => {
    const { pads } = await sendPadCommand(client, address, 'forget');

    expect(pads).toEqual([]);
    expect(await countStoredKeys()).toBe(0);
  });
});
