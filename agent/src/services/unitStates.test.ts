import fc from 'fast-check';
import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { formatUnitBlock } from '../testing/unitBlock';
import { readUnitProperties, readUnitStates } from './unitStates';

function createSystemdHost() {
  const runProgram = jest.fn(async ({ argv }) => {
    const unitNames: string[] = argv.slice(argv.indexOf('--') + 1);
    return {
      exitCode: 0,
      stderr: '',
      stdout: unitNames.map((Id) => formatUnitBlock({ Id })).join('\n'),
    };
  });
  return createTestHost({}, { runProgram });
}

test('reads twenty units with one systemctl call per scope', async () => {
  const host = createSystemdHost();
  const names = Array.from({ length: 10 }, (_, index) => `unit-${index}.service`);
  const properties = '--property=Id,LoadState,ActiveState,SubState,Result,NRestarts';

  await readUnitStates(
    host,
    names.flatMap((name) => [`system/${name}`, `user/${name}`]),
  );

  expect(listExecutedCommands(host)).toEqual([
    ['systemctl', '--system', 'show', properties, '--', ...names],
    ['systemctl', '--user', 'show', properties, '--', ...names],
  ]);
});

test('runs no program for zero units', async () => {
  const host = createSystemdHost();

  await readUnitStates(host, []);

  expect(host.runProgram).not.toHaveBeenCalled();
});

test('returns any mix of scopes and repeated units in the requested order', async () => {
  const host = createSystemdHost();
  const unitLists = fc.array(fc.stringMatching(/^(system|user)\/[ab]{1,2}\.service$/));

  await fc.assert(
    fc.asyncProperty(unitLists, async (units) => {
      const properties = await readUnitProperties(host, units);

      expect(properties.map(({ resolvedUnit }) => resolvedUnit)).toEqual(units);
    }),
    { seed: 1 },
  );
});

test('resolves an alias and reads why its unit stopped', async () => {
  const host = createTestHost();
  stubPrograms(host, {
    show: formatUnitBlock({ Id: 'gdm.service', Result: 'start-limit-hit', NRestarts: '5' }),
  });

  const [unit] = await readUnitProperties(host, ['system/display-manager.service']);

  expect(unit).toMatchObject({
    unit: 'system/display-manager.service',
    resolvedUnit: 'system/gdm.service',
    result: 'start-limit-hit',
    restartCount: 5,
  });
});

test('reports a unit that is not installed as not-found', async () => {
  const host = createTestHost();
  stubPrograms(host, {
    show: formatUnitBlock({ LoadState: 'not-found', ActiveState: 'inactive' }),
  });

  expect(await readUnitStates(host, ['user/removed.service'])).toEqual([
    { unit: 'user/removed.service', activeState: 'inactive', subState: 'not-found' },
  ]);
});

test('names the unit whose block is missing from the output', async () => {
  const host = createTestHost();
  stubPrograms(host, { show: formatUnitBlock() });

  await expect(readUnitStates(host, ['user/a.service', 'user/b.service'])).rejects.toThrow(
    'unit=user/b.service',
  );
});

test('starts no second systemctl for the same unit while one is hung', async () => {
  const host = createSystemdHost();
  jest.mocked(host.runProgram).mockRejectedValueOnce(new Error('timed out'));

  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => readUnitStates(host, ['system/a.service'])),
  );

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect(host.runProgram).toHaveBeenCalledTimes(1);
});

test('reads again after a timeout', async () => {
  const host = createSystemdHost();
  jest.mocked(host.runProgram).mockRejectedValueOnce(new Error('timed out'));
  await expect(readUnitStates(host, ['system/a.service'])).rejects.toThrow('timed out');

  expect(await readUnitStates(host, ['system/a.service'])).toHaveLength(1);
});

test('shares a running call only with callers that request the same units', async () => {
  const host = createSystemdHost();

  const results = await Promise.all([
    readUnitStates(host, ['user/b.service']),
    readUnitStates(host, ['user/b.service']),
    readUnitStates(host, ['user/c.service']),
  ]);

  expect(results.slice(1)).toMatchObject([
    [{ unit: 'user/b.service' }],
    [{ unit: 'user/c.service' }],
  ]);
  expect(host.runProgram).toHaveBeenCalledTimes(2);
});
