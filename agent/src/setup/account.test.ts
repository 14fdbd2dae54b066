import { createTestHost } from '../testing/createTestHost';
import { runCli } from '../testing/runCli';
import { findSudoProblem, validateUserName } from './account';

afterEach(() => jest.restoreAllMocks());

test.each(['setup', 'status', 'uninstall'])('%s runs nothing as root', async (commandName) => {
  const host = createTestHost({}, { userName: 'root' });

  await expect(runCli(host, commandName)).rejects.toThrow('without sudo');

  expect(host.runProgram).not.toHaveBeenCalled();
});

test.each(['deck', 'Jo.Smith', 'player_2', 'jo@home.example'])(
  'accepts the name %s',
  (userName) => {
    expect(() => validateUserName(createTestHost({}, { userName }))).not.toThrow();
  },
);

test.each(['', '-rf', '../deck', 'a"b', 'a b', 'deck\n'])('refuses the name %j', (userName) => {
  expect(() => validateUserName(createTestHost({}, { userName }))).toThrow('is not supported');
});

test('reports a box without sudo', async () => {
  expect(await findSudoProblem(createTestHost())).toBe('sudo is not installed on this box.');
});
