import { statSync } from 'node:fs';
import { createTestHost } from '../testing/createTestHost';
import { listHostDirectorySync, resolveHostPath } from './hostFiles';
import { replaceFile } from './replaceFile';

const PROCESS_ID_ABOVE_KERNEL_LIMIT = 2 ** 22 + 1;

function replaceBesideFile(siblingName: string) {
  const host = createTestHost({ [`/bin/${siblingName}`]: 'partial' });
  replaceFile(resolveHostPath(host, '/bin/agent'), 'content', 0o700);
  return host;
}

test('removes the temporary file of a killed process', () => {
  const host = replaceBesideFile(`agent.${PROCESS_ID_ABOVE_KERNEL_LIMIT}.tmp`);

  expect(listHostDirectorySync(host, '/bin')).toEqual(['agent']);
});

test.each([
  ['a running process', `agent.${process.ppid}.tmp`],
  ['another file', `other-agent.${PROCESS_ID_ABOVE_KERNEL_LIMIT}.tmp`],
])('keeps the temporary file of %s', (_title, siblingName) => {
  expect(listHostDirectorySync(replaceBesideFile(siblingName), '/bin')).toContain(siblingName);
});

test('does not inherit the mode from a killed process that had the same id', () => {
  const host = replaceBesideFile(`agent.${process.pid}.tmp`);

  expect(statSync(resolveHostPath(host, '/bin/agent')).mode & 0o777).toBe(0o700);
});
