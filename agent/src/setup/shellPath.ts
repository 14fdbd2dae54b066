import { readFileSync, realpathSync, statSync } from 'node:fs';
import { delimiter, join, normalize } from 'node:path';
import { isHostPathWritable, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { removeStaleTemporaryFiles, replaceFile } from '../host/replaceFile';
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
    editFile(host, path, (text) => {
      if (text.includes(PATH_LINE)) return text;
      return text === '' || text.endsWith('\n') ? text + PATH_LINE : `${text}\n${PATH_LINE}`;
    });
  }
  return paths;
}

export function removePathLine(host: LinuxHost): void {
  for (const path of listWritableStartupFiles(host)) {
    editFile(host, path, (text) => text.replace(PATH_LINE, ''));
  }
}

function editFile(host: LinuxHost, path: string, editText: (text: string) => string): void {
  // A startup file is often a link into a repository of dotfiles.
  const targetPath = realpathSync(resolveHostPath(host, path));
  const text = readFileSync(targetPath, BYTE_ENCODING);
  const editedText = editText(text);
  if (editedText === text) removeStaleTemporaryFiles(targetPath);
  else replaceFile(targetPath, Buffer.from(editedText, BYTE_ENCODING), statSync(targetPath).mode);
}

function listWritableStartupFiles(host: LinuxHost): string[] {
  const paths = STARTUP_FILES.map((fileName) => join(host.homeDirectory, fileName));
  return paths.filter((path) => isHostPathWritable(host, path));
}
