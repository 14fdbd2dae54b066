import { registerCleanup } from '../../support/cleanup';
import { runCheckedInGuest, startOnTerminal, startPythonScript } from './guestShell';

export const TV_CEC_DEVICE = '/dev/cec0';
export const BOX_CEC_DEVICE = '/dev/cec1';

const EVTEST_EVENT_PATTERN = /\(EV_(?:KEY|REL)\), code \d+ \((\w+)\), value (-?\d+)\n/g;

/** A line of the guest's print-sdl-gamepads holds one of these for each pad. */
interface SdlGamepad {
  type: number;
  pressedButtons: string[];
  deflectedAxes: Record<string, number>;
}

export async function startSdlObserver() {
  const observer = startOnTerminal('root', 'print-sdl-gamepads');
  await observer.waitForOutput(']\n');
  return {
    listGamepads: () => JSON.parse(observer.output.split('\n').at(-2) ?? '') as SdlGamepad[],
    stopObserver: () => observer.stopProcess(),
  };
}

async function findDevicePath(deviceName: string): Promise<string> {
  const namePath = await runCheckedInGuest(
    'root',
    `grep --files-with-matches '${deviceName}' /sys/class/input/event*/device/name`,
  );
  return namePath.replace(/.*(event\d+).*/, '/dev/input/$1');
}

/** Runs evtest until the test ends. Resolves to a reader of its events, such as `KEY_A 1`. */
export async function startEvtest(deviceName: string): Promise<() => string[]> {
  const evtest = startOnTerminal('root', `evtest ${await findDevicePath(deviceName)}`);
  registerCleanup(() => evtest.stopProcess());
  await evtest.waitForOutput('Testing ...');
  return () =>
    [...evtest.output.matchAll(EVTEST_EVENT_PATTERN)].map((match) => match.slice(1).join(' '));
}

/** Runs decodeKeyEvents.py until the test ends. Resolves to a reader of the decoded text. */
export async function startKeyDecoder(layoutName: string): Promise<() => string> {
  const devicePath = await findDevicePath('Armrest keyboard');
  const decoder = startPythonScript('decodeKeyEvents.py', layoutName, devicePath);
  registerCleanup(() => decoder.stopProcess());
  await decoder.waitForOutput('Decoding\n');
  return () => {
    const lines = decoder.output.match(/^".*"\n/gm) ?? [];
    return lines.map((line) => JSON.parse(line) as string).join('');
  };
}

/** Loads the kernel's test driver with one HDMI input and one HDMI output on the same CEC bus. */
export async function loadVividAdapters(): Promise<void> {
  const options = 'num_inputs=1 input_types=3 num_outputs=1 output_types=1 node_types=0x101';
  await runCheckedInGuest('root', `modprobe vivid ${options} && udevadm settle`);
}
