import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { createNewProcessDetector } from './newProcessDetector';

const LAST_ID_PATH = '/proc/sys/kernel/ns_last_pid';

test.each([
  { situation: 'no id was assigned', lastId: 500, runningId: 500, expected: false },
  { situation: 'the new processes have exited', lastId: 564, runningId: 500, expected: false },
  { situation: 'the first new process runs', lastId: 503, runningId: 501, expected: true },
  { situation: 'the last new process runs', lastId: 503, runningId: 503, expected: true },
  { situation: 'too many ids were assigned to probe', lastId: 565, runningId: 500, expected: true },
  { situation: 'the ids wrapped around', lastId: 300, runningId: 300, expected: true },
])('is $expected when $situation', ({ lastId, runningId, expected }) => {
  const host = createTestHost({ [LAST_ID_PATH]: '500\n' });
  const mayHaveNewProcess = createNewProcessDetector(host);
  mayHaveNewProcess();

  writeHostFiles(host, {
    [LAST_ID_PATH]: `${lastId}\n`,
    ...buildProcessFiles({ processId: runningId, name: 'steam' }),
  });

  expect(mayHaveNewProcess()).toBe(expected);
});

test('is always true when the kernel does not report its last id', () => {
  const mayHaveNewProcess = createNewProcessDetector(createTestHost());

  expect([mayHaveNewProcess(), mayHaveNewProcess()]).toEqual([true, true]);
});
