import { parseLauncherCommand } from './launcherCommand';

test.each([
  ['~/bin/game ~/roms a~/b', ['/home/deck/bin/game', '/home/deck/roms', 'a~/b']],
  ['WINEPREFIX=~/wine wine a=~/b', ['env', 'WINEPREFIX=/home/deck/wine', 'wine', 'a=~/b']],
])('expands the home directory in %j', (command, expectedArgv) => {
  expect(parseLauncherCommand(command, '/home/deck')).toEqual(expectedArgv);
});

test('names the cause and the command in its error', () => {
  expect(() => parseLauncherCommand('./start.sh', '/home/deck')).toThrow(
    'The path of the program must start with / or ~/: command="./start.sh"',
  );
});
