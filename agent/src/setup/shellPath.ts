import { appendFileSync, readFileSync, realpathSync, statSync } from 'node:fs';
import { delimiter, join, normalize } from 'node:path';
import { isHostPathWritable, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { replaceFile } from '../host/replaceFile';
import { INSTALL_DIRECTORY } from './userService';

const STARTUP_FILES = ['.bashrc', '.zshrc', '.config/fish/config.fish'];
// bash, zsh and fish all accept this line.
const PATH_LINE = `export PATH="$PATH:$HOME/${INSTALL_DIRECTORY}" # Added by armrest-agent setup\n`;
// Latin-1 maps each byte to one character, so a file in any encoding is preserved.
const BYTE_ENCODING = 'latin1';

/** `searchPath` is the `$PATH` of the user's shell. */
export function isInstallDirectoryOnPath(host: LinuxHost, searchPath: string): boolean {
  const directories = searchPath.split(delimiter).map((directory) => normalize(`${directory}/`));
  return directories.includes(join(host.homeDirectory, INSTALL_DIRECTORY, '/'));
}

/** Returns the startup files that now extend `$PATH`. It creates none. */
export function addPathLine(host: LinuxHost): string[] {
  const paths = listWritableStartupFiles(host);
  for (const path of paths) {
    const text = readFileSync(resolveHostPath(host, path), BYTE_ENCODING);
    if (text.includes(PATH_LINE)) continue;
    const separator = text === '' || text.endsWith('\n') ? '' : '\n';
    appendFileSync(resolveHostPath(host, path), separator + PATH_LINE);
  }
  return paths;
}

export function removePathLine(host: LinuxHost): void {
  for (const path of listWritableStartupFiles(host)) {
    // A startup file is often a link into a repository of dotfiles.
    const targetPath = realpathSync(resolveHostPath(host, path));
    const text = readFileSync(targetPath, BYTE_ENCODING);
    if (!text.includes(PATH_LINE)) continue;
    const content = Buffer.from(text.replace(PATH_LINE, ''), BYTE_ENCODING);
    replaceFile(targetPath, content, statSync(targetPath).mode);
  }
}

function listWritableStartupFiles(host: LinuxHost): string[] {
  const paths = STARTUP_FILES.map((fileName) => join(host.homeDirectory, fileName));
  return paths.filter((path) => isHostPathWritable(host, path));
}
