import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import * as z from 'zod';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

const FORMAT_VERSION = 1;
const envelopeSchema = z.looseObject({ formatVersion: z.int() });

/** Without `fileName`, resolves the state directory. */
export function resolveStatePath(host: LinuxHost, fileName = ''): string {
  return resolveHostPath(host, host.configDirectory, 'armrest', fileName);
}

/** Returns null when the file is missing. Throws when it is damaged, and leaves it as it is. */
export function readStateFile<T>(
  host: LinuxHost,
  fileName: string,
  schema: z.ZodType<T>,
): T | null {
  const path = resolveStatePath(host, fileName);
  if (!existsSync(path)) return null;

  const { formatVersion, ...content } = validateContent(path, readJsonFile(path), envelopeSchema);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `State file is from another version of armrest-agent: path=${path} ` +
        `formatVersion=${formatVersion} expected=${FORMAT_VERSION}`,
    );
  }
  return validateContent(path, content, schema);
}

/** Replaces the file atomically, or throws and leaves it as it was. */
export function writeStateFile(host: LinuxHost, fileName: string, content: object): void {
  const path = resolveStatePath(host, fileName);
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...content }, null, 2);
  try {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    host.replaceFile(path, `${text}\n`, 0o600);
  } catch (error) {
    throw new Error(`State file was not saved: path=${path} cause=${String(error)}`, {
      cause: error,
    });
  }
}

function readJsonFile(path: string): unknown {
  // `trim` also removes the byte order mark that some editors add.
  const text = readFileSync(path, 'utf8').trim();
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message can quote the private key.
    throw createDamagedFileError(path, 'not JSON');
  }
}

function validateContent<T>(path: string, content: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(content);
  if (!result.success) throw createDamagedFileError(path, z.prettifyError(result.error));
  return result.data;
}

function createDamagedFileError(path: string, reason: string): Error {
  return new Error(
    `State file is damaged: path=${path} reason=${reason}\n` +
      'The file was not changed. Repair or restore it, or delete it to start over.',
  );
}
