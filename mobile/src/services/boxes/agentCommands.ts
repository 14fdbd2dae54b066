import { quote } from 'shell-quote';

export const PAIR_COMMAND = 'armrest-agent pair';
export const SETUP_COMMAND = 'armrest-agent setup';
export const STATUS_COMMAND = 'armrest-agent status';

/** The one command that sets up a box. Without `downloadUrl` it expects a copied executable. */
export function buildInstallCommand(downloadUrl: string | undefined): string {
  const localCommand = `chmod +x armrest-agent && ./${SETUP_COMMAND}`;
  if (!downloadUrl) return localCommand;
  // `quote` would also escape the colon of a plain URL.
  const argument = /^[\w:/.%-]+$/.test(downloadUrl) ? downloadUrl : quote([downloadUrl]);
  return `curl -fL ${argument} | gunzip > armrest-agent && ${localCommand}`;
}
