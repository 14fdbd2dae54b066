import type { StreamRequest } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';

const SIGNAL_HEADER = 'signal time=1.0 sender=:1.3 -> destination=(null destination) serial=9';

function formatPowerSignal(verb: string): string[] {
  if (verb === 'suspend') {
    return [
      `${SIGNAL_HEADER} path=/org/freedesktop/login1; interface=org.freedesktop.login1.Manager; member=PrepareForSleep`,
      '   boolean true',
    ];
  }
  return [
    `${SIGNAL_HEADER} path=/org/freedesktop/systemd1; interface=org.freedesktop.systemd1.Manager; member=JobNew`,
    '   uint32 812',
    '   object path "/org/freedesktop/systemd1/job/812"',
    `   string "${verb}.target"`,
  ];
}

/** `dbus-monitor`, as it prints the signals of systemd 252. */
export function monitorPowerSignals(
  machine: SimulatedMachine,
  { argv: [program], onLine, signal }: StreamRequest,
): Promise<void> {
  if (program !== 'dbus-monitor') {
    return Promise.reject(new Error(`Program is not installed: program=${String(program)}`));
  }
  function printSignal(verb: string): void {
    for (const line of formatPowerSignal(verb)) onLine(line);
  }
  machine.on('powerRequested', printSignal);
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => {
      machine.off('powerRequested', printSignal);
      resolve();
    });
  });
}
