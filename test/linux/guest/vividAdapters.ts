import { runCheckedInGuest } from './guestShell';

export const TV_CEC_DEVICE = '/dev/cec0';
export const BOX_CEC_DEVICE = '/dev/cec1';

/** Loads the kernel's test driver with one HDMI input and one HDMI output on the same CEC bus. */
export async function loadVividAdapters(): Promise<void> {
  const options = 'num_inputs=1 input_types=3 num_outputs=1 output_types=1 node_types=0x101';
  await runCheckedInGuest('root', `modprobe vivid ${options} && udevadm settle`);
}
