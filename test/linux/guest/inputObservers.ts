import { registerCleanup } from '../../support/cleanup';
import { runCheckedInGuest, startOnTerminal } from './guestShell';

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

/** Runs evtest until the test ends. Resolves to a reader of its events, such as `KEY_A 1`. */
export async function startEvtest(deviceName: string): Promise<() => string[]> {
  const namePath = await runCheckedInGuest(
    'root',
    `grep --files-with-matches '${deviceName}' /sys/class/input/event*/device/name`,
  );
  const evtest = startOnTerminal(
    'root',
    `evtest ${namePath.replace(/.*(event\d+).*/, '/dev/input/$1')}`,
  );
  registerCleanup(() => evtest.stopProcess());
  await evtest.waitForOutput('Testing ...');
  return () =>
    [...evtest.output.matchAll(EVTEST_EVENT_PATTERN)].map((match) => match.slice(1).join(' '));
}
