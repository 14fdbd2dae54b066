import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { replaceFile } from '../host/replaceFile';

/** File contents by absolute path on the box. */
type FileTree = Record<string, string | Uint8Array>;

const rootDirectories: string[] = [];

afterAll(() => {
  for (const directory of rootDirectories) rmSync(directory, { recursive: true, force: true });
});

export function writeHostFiles(host: LinuxHost, files: FileTree): void {
  for (const [path, content] of Object.entries(files)) writeHostFileSync(host, path, content);
}

/** A `LinuxHost` for unit tests: a temporary root that holds `files`, and mock functions. */
export function createTestHost(
  files: FileTree = {},
  overrides: Partial<LinuxHost> = {},
): LinuxHost {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'armrest-'));
  rootDirectories.push(rootDirectory);
  const host: LinuxHost = {
    rootDirectory,
    hostname: 'testbox',
    userName: 'deck',
    homeDirectory: '/home/deck',
    configDirectory: '/home/deck/.config',
    runtimeDirectory: '/run/user/1000',
    programDirectories: ['/usr/bin'],
    executablePath: '/home/deck/.local/bin/armrest-agent',
    getTimeMs: () => Date.now(),
    generatePin: () => '135790',
    writeLogLine: jest.fn(),
    runProgram: jest.fn().mockResolvedValue({ exitCode: 0, stdout: '', stderr: '' }),
    streamProgram: jest.fn(),
    runForegroundProgram: jest.fn().mockResolvedValue(0),
    signalProcess: jest.fn(),
    replaceFile,
    readFilesystemUsage: jest.fn(),
    convertToJpeg: jest.fn(),
    listInterfaceAddresses: () => [],
    sendBroadcast: jest.fn().mockResolvedValue(undefined),
    advertiseService: jest.fn(() => () => Promise.resolve()),
    getMonotonicTimeMs: () => performance.now(),
    createInputDevice: jest.fn(),
    loadKeymap: jest.fn(),
    ...overrides,
  };
  writeHostFiles(host, files);
  return host;
}
