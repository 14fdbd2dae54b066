import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { runCli } from '../testing/runCli';
import { stubPrograms } from '../testing/stubPrograms';
import { findSudoError, readAccount, validateUserName } from './account';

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

test.each(['', '-rf', '../deck', 'a"b', 'a b', 'deck\n'])('rejects the name %j', (userName) => {
  expect(() => validateUserName(createTestHost({}, { userName }))).toThrow('is not supported');
});

test('reports a box without sudo', async () => {
  expect(await findSudoError(createTestHost())).toBe('sudo is not installed on this box.');
});

test('reads the ids of any account with a private group', async () => {
  const host = createTestHost();
  const userNames = fc.stringMatching(/^[a-z_][\w.@-]{0,31}$/);
  const property = fc.asyncProperty(userNames, fc.nat(), fc.nat(), async (userName, uid, gid) => {
    stubPrograms(host, {
      id: `uid=${uid}(${userName}) gid=${gid}(${userName}) groups=10(wheel)\n`,
    });

    expect(await readAccount({ ...host, userName })).toEqual({
      userId: String(uid),
      deviceAclSubject: `group:${gid}`,
    });
  });

  await fc.assert(property, { seed: 1 });
});
