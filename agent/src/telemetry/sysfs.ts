import { listHostDirectorySync, readHostFile, readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

/** Returns the paths of the entries in `directory` whose names match `namePattern`, sorted. */
export function listSysfsPaths(host: LinuxHost, directory: string, namePattern = /./): string[] {
  return listHostDirectorySync(host, directory)
    .filter((name) => namePattern.test(name))
    .sort()
    .map((name) => `${directory}/${name}`);
}

/** For attributes that the kernel serves from memory, such as a name, a label or a type. */
export function readAttributeSync(host: LinuxHost, path: string): string | null {
  return readHostFileSync(host, path)?.trim() || null;
}

/** For attributes that query hardware or firmware, which must not block the event loop. */
export async function readAttribute(host: LinuxHost, path: string): Promise<string | null> {
  return (await readHostFile(host, path))?.trim() || null;
}

export function parseInteger(text: string | null | undefined): number | null {
  return text && /^-?\d+$/.test(text) ? Number(text) : null;
}

/** Reads an attribute in millidegrees. Only the app rounds it, so that it is rounded once. */
export async function readTemperatureC(host: LinuxHost, path: string): Promise<number | null> {
  const millidegrees = parseInteger(await readAttribute(host, path));
  return millidegrees === null ? null : millidegrees / 1000;
}
