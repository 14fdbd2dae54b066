import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';

const LAST_KERNEL_MESSAGES = {
  shutdown: 'usb 1-4: device descriptor read/64, error -71',
  power_cut: 'usb 1-4: device descriptor read/64, error -71',
  gpu_hang: 'amdgpu 0000:03:00.0: amdgpu: ring gfx_0.0.0 timeout, signaled seq=91, emitted seq=93',
  out_of_memory: 'Out of memory: Killed process 4821 (PolarSignal.exe) total-vm:41226092kB',
  overheating: 'thermal thermal_zone0: acpitz: critical temperature reached',
};
export type BootEnding = keyof typeof LAST_KERNEL_MESSAGES;

export interface PreviousBoot {
  ending: BootEnding;
  endedAtMs: number;
}

// /var is a separate mount on both systems, so the stored journal ends before journald stops.
const SHUTDOWN_FIELDS = {
  MESSAGE_ID: 'de5b426a63be47a7b6ac3eaac82e2f6f',
  UNIT: 'systemd-journal-flush.service',
};

/** `journalctl --boot=-1`, for the boot's last entry or for its kernel's. */
export function queryPreviousBoot(
  boot: PreviousBoot | null,
  args: string[],
): Partial<ProgramResult> {
  if (!boot) {
    return { exitCode: 1, stderr: 'No journal boot entry found from the specified boot (-1).\n' };
  }
  const entry = { __CURSOR: 's=0', __REALTIME_TIMESTAMP: String(boot.endedAtMs * 1000) };
  const kernelFields = { SYSLOG_IDENTIFIER: 'kernel', MESSAGE: LAST_KERNEL_MESSAGES[boot.ending] };
  const isShutdownEntry = boot.ending === 'shutdown' && !args.includes('_TRANSPORT=kernel');
  const fields = isShutdownEntry ? SHUTDOWN_FIELDS : kernelFields;
  return { stdout: `${JSON.stringify({ ...entry, ...fields })}\n` };
}
