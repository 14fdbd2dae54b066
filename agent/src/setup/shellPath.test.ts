import { readFileSync, symlinkSync } from 'node:fs';
import { readHostFileSync, resolveHostPath } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { addPathLine, isInstallDirectoryOnPath, removePathLine } from './shellPath';

const BASHRC_PATH = '/home/deck/.bashrc';

test.each([
  ['/usr/bin:/home/deck/.local/bin', true],
  ['/home/deck/.local/bin/:/usr/bin', true],
  ['/usr/bin:/home/deck/.local/binaries', false],
  ['', false],
])('the install directory is on the PATH %j: %s', (searchPath, expected) => {
  expect(isInstallDirectoryOnPath(createTestHost(), searchPath)).toBe(expected);
});

test('starts a new line in a file without a final line break', () => {
  const host = createTestHost({ [BASHRC_PATH]: 'alias l=ls' });

  addPathLine(host);

  expect(readHostFileSync(host, BASHRC_PATH)).toMatch(/^alias l=ls\nexport PATH=/);
});

test('adds the line once when called twice', () => {
  const host = createTestHost({ [BASHRC_PATH]: 'alias l=ls\n' });

  addPathLine(host);
  addPathLine(host);

  expect(readHostFileSync(host, BASHRC_PATH)).toMatch(/^alias l=ls\nexport PATH=.*\n$/);
});

test('creates no startup file', () => {
  expect(addPathLine(createTestHost({ '/home/deck/.zshrc': '' }))).toEqual(['/home/deck/.zshrc']);
});

test('restores the bytes of a linked file that is not UTF-8', () => {
  const content = Buffer.from('# café\n', 'latin1');
  const host = createTestHost({ '/home/deck/dotfiles/bashrc': content });
  symlinkSync('dotfiles/bashrc', resolveHostPath(host, BASHRC_PATH));

  addPathLine(host);
  removePathLine(host);

  expect(readFileSync(resolveHostPath(host, '/home/deck/dotfiles/bashrc'))).toEqual(content);
});
