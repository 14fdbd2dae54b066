import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseLauncherCommand } from '@armrest/agent/src/launchers/launcherCommand';
import { buildAllowCommand } from '@armrest/mobile/src/services/launchers/commandText';
import { registerCleanup } from '../support/cleanup';

/** Runs `commandLine` in a shell whose only program, armrest-agent, prints its arguments. */
function readAgentArguments(commandLine: string): string[] {
  const directory = mkdtempSync(join(tmpdir(), 'armrest-shell-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  const script = '#!/bin/sh\nprintf "%s\\n" "$@"\n';
  writeFileSync(join(directory, 'armrest-agent'), script, { mode: 0o755 });
  const options = { cwd: directory, env: { PATH: directory, HOME: directory } };
  return execFileSync('/bin/sh', ['-c', commandLine], options).toString().trimEnd().split('\n');
}

test.each([
  'retroarch',
  `kodi '; echo injected; '`,
  'kodi $(echo injected) `echo injected` $HOME',
  "it's $HOME \\",
  'kodi;echo',
  '~/bin/*',
])('a shell passes %s to armrest-agent allow as one literal argument', (command) => {
  expect(readAgentArguments(buildAllowCommand(command))).toEqual(['allow', command]);
});

test.each([
  [
    'firefox --kiosk https://example.com/tv?hl=en',
    ['firefox', '--kiosk', 'https://example.com/tv?hl=en'],
  ],
  ["retroarch ~/roms/Kirby's.nes", ['retroarch', "/home/deck/roms/Kirby's.nes"]],
  ['MANGOHUD=1 retroarch', ['env', 'MANGOHUD=1', 'retroarch']],
  [`mpv "Baker's Dozen!.mkv" 星の旅.mkv`, ['mpv', "Baker's Dozen!.mkv", '星の旅.mkv']],
])('the agent accepts the allow line of %s', (command, expectedArgv) => {
  const [, allowedCommand = ''] = readAgentArguments(buildAllowCommand(command));

  expect(parseLauncherCommand(allowedCommand, '/home/deck')).toEqual(expectedArgv);
});
