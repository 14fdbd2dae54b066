import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/waitUntil';

const SOCKET_NAME = 'wayland-7';

/** Runs a headless KWin until the test ends. Its home directory is also its runtime directory. */
export async function startKdeSession() {
  const homeDirectory = mkdtempSync(join(tmpdir(), 'armrest-kde-'));
  registerCleanup(() => rmSync(homeDirectory, { recursive: true, force: true }));

  function startProgram(name: string, programArguments: string[], variables = {}): void {
    const env = {
      ...process.env,
      HOME: homeDirectory,
      XDG_RUNTIME_DIR: homeDirectory,
      ...variables,
    };
    const child = spawn(join(homeDirectory, name), programArguments, { env, stdio: 'ignore' });
    const exit = once(child, 'exit');
    registerCleanup(() => {
      child.kill('SIGKILL');
      return exit;
    });
  }

  // The copy lacks the package's file capability, with which a container refuses to run it.
  copyFileSync('/usr/bin/kwin_wayland', join(homeDirectory, 'kwin_wayland'));
  startProgram('kwin_wayland', [
    '--virtual',
    '--width=1920',
    '--height=1080',
    '--no-lockscreen',
    '--no-global-shortcuts',
    `--socket=${SOCKET_NAME}`,
  ]);
  await waitUntil(() => existsSync(join(homeDirectory, SOCKET_NAME)));
  // The agent reads the display's name from the process that draws the wallpaper, plasmashell.
  symlinkSync('/usr/bin/swaybg', join(homeDirectory, 'plasmashell'));

  return {
    homeDirectory,
    showWallpaper: (color: string) =>
      startProgram('plasmashell', ['--color', color], { WAYLAND_DISPLAY: SOCKET_NAME }),
  };
}
