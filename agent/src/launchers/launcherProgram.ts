import { basename, isAbsolute } from 'node:path';
import { findProgramIndex, MAX_LAUNCHER_LABEL_LENGTH } from '@armrest/shared';
import { isFlatpakInstalled, isProgramInstalled, readFileStats } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

export async function isLauncherInstalled(host: LinuxHost, argv: string[]): Promise<boolean> {
  const program = argv[findProgramIndex(argv)] ?? '';
  const flatpakId = findFlatpakId(argv);
  if (flatpakId && !isFlatpakInstalled(host, flatpakId)) return false;
  if (!isAbsolute(program)) return isProgramInstalled(host, program);
  return (await readFileStats(host, program))?.isFile() ?? false;
}

/** Names a launcher after its program: `Dolphin` for `flatpak run org.DolphinEmu.Dolphin`. */
export function deriveLauncherLabel(argv: string[]): string {
  const program = argv[findProgramIndex(argv)] ?? '';
  const name = findFlatpakId(argv)?.split('.').at(-1) ?? basename(program);
  // `slice` can leave the first half of a surrogate pair.
  return (name.trim() || program)
    .slice(0, MAX_LAUNCHER_LABEL_LENGTH)
    .replace(/\p{Surrogate}$/u, '');
}

function findFlatpakId(argv: string[]): string | undefined {
  const [program = '', ...programArguments] = argv.slice(findProgramIndex(argv));
  const [subcommand, reference] = programArguments.filter((word) => !word.startsWith('-'));
  if (basename(program) !== 'flatpak' || subcommand !== 'run') return undefined;
  // A reference is `[app/]<id>[/<architecture>/<branch>]`.
  return reference?.replace(/^app\//, '').split('/')[0];
}
