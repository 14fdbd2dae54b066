import { randomInt } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { homedir, hostname, userInfo } from 'node:os';
import { delimiter, isAbsolute, join } from 'node:path';
import { isatty } from 'node:tty';
import { PIN_LENGTH } from '@armrest/shared';
import { runForegroundProgram, runProgram, signalProcess, streamProgram } from './childProcesses';
import { convertToJpeg } from './convertToJpeg';
import { listInterfaceAddresses, sendBroadcast } from './hostNetwork';
import type { InputHost } from './inputHost.types';
import type { FilesystemUsage, LinuxHost } from './linuxHost.types';
import { MdnsAdvertiser } from './mdns/mdnsAdvertiser';
import { replaceFile } from './replaceFile';

/** A user service's `$PATH` can lack directories that a login shell has. */
const SYSTEM_PROGRAM_DIRECTORIES = ['/usr/local/bin', '/usr/bin', '/usr/games', '/snap/bin'];
/** The agent parses numbers and English messages in a program's output. */
const PLAIN_OUTPUT_VARIABLES = { LC_ALL: 'C.UTF-8', LANGUAGE: '', SYSTEMD_COLORS: '0' };
/** journald removes this prefix from a line and stores the line at error priority: sd-daemon(3). */
const JOURNAL_ERROR_PREFIX = '<3>';
const STDOUT_DESCRIPTOR = 1;

export function createLinuxHost(inputHost: InputHost, environment: NodeJS.ProcessEnv): LinuxHost {
  const { username, uid } = userInfo();
  const homeDirectory = homedir();
  const runtimeDirectory = selectXdgDirectory(environment.XDG_RUNTIME_DIR, `/run/user/${uid}`);
  const programDirectories = listProgramDirectories(environment.PATH ?? '', homeDirectory);
  const childEnvironment = {
    ...environment,
    PATH: programDirectories.join(delimiter),
    XDG_RUNTIME_DIR: runtimeDirectory,
  };

  // A terminal that systemd started passes `JOURNAL_STREAM` on to its shell.
  const isOutputJournal = environment.JOURNAL_STREAM !== undefined && !isatty(STDOUT_DESCRIPTOR);

  const host: LinuxHost = {
    ...inputHost,
    rootDirectory: '/',
    hostname: hostname().replace(/\..*/, ''),
    userName: username,
    homeDirectory,
    configDirectory: selectXdgDirectory(
      environment.XDG_CONFIG_HOME,
      join(homeDirectory, '.config'),
    ),
    runtimeDirectory,
    programDirectories,
    executablePath: process.execPath,
    getTimeMs: () => Date.now(),
    generatePin: () => String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0'),
    writeLogLine: (line, priority) =>
      console.log(priority === 'error' && isOutputJournal ? JOURNAL_ERROR_PREFIX + line : line),
    runProgram: (request) =>
      runProgram(request, { ...childEnvironment, ...PLAIN_OUTPUT_VARIABLES }),
    streamProgram: (request) =>
      streamProgram(request, { ...childEnvironment, ...PLAIN_OUTPUT_VARIABLES }),
    runForegroundProgram: (argv) => runForegroundProgram(argv, childEnvironment),
    signalProcess,
    replaceFile,
    readFilesystemUsage,
    convertToJpeg,
    listInterfaceAddresses,
    sendBroadcast,
    advertiseService(advertisement) {
      const advertiser = new MdnsAdvertiser(host, advertisement);
      return () => advertiser.withdrawService();
    },
  };
  return host;
}

/** The XDG specification treats an empty or relative value as unset. */
function selectXdgDirectory(value: string | undefined, defaultDirectory: string): string {
  return value !== undefined && isAbsolute(value) ? value : defaultDirectory;
}

/** Drops relative entries, with which the working directory would decide what runs. */
function listProgramDirectories(searchPath: string, homeDirectory: string): string[] {
  const directories = [
    ...searchPath.split(delimiter).filter(isAbsolute),
    ...SYSTEM_PROGRAM_DIRECTORIES,
    join(homeDirectory, '.local/bin'),
  ];
  return [...new Set(directories)];
}

async function readFilesystemUsage(mountPoint: string): Promise<FilesystemUsage> {
  const { blocks, bfree, bavail, bsize } = await statfs(mountPoint);
  return { usedBytes: (blocks - bfree) * bsize, availableBytes: bavail * bsize };
}
