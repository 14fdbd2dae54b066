import type { LinuxHost } from '../host/linuxHost.types';
import type { ConfirmationPrompt } from '../setup/confirmationPrompt';
import { runSetup } from '../setup/runSetup';
import { captureOutput } from './runCli';
import { startTestAgent } from './startTestAgent';

export const confirmEveryPrompt: ConfirmationPrompt = () => Promise.resolve(true);

/** Resolves to setup's output. An in-process agent replaces the service that systemd would start. */
export async function setUpBox(
  host: LinuxHost,
  requestConfirmation = confirmEveryPrompt,
): Promise<string> {
  await startTestAgent(host);
  return captureOutput(() => runSetup(host, requestConfirmation));
}
