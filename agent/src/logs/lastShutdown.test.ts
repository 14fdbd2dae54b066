import { createTestHost } from '../testing/createTestHost';
import { stubPrograms } from '../testing/stubPrograms';
import { readUncleanShutdown } from './lastShutdown';

const END_TIME_MS = Date.parse('2027-01-08T21:14:00Z');
const JOURNAL_STOPPED = { MESSAGE_ID: 'd93fb3c9c24d451a97cea615ce59c00b' };
const UNIT_STOPPING = { MESSAGE_ID: 'de5b426a63be47a7b6ac3eaac82e2f6f' };
const RING_TIMEOUT = 'amdgpu 0000:03:00.0: amdgpu: ring gfx_0.0.0 timeout, signaled seq=91';
const CRITICAL_TEMPERATURE = 'thermal thermal_zone0: acpitz: critical temperature reached';

function formatEntry(fields: object, ageS = 0): string {
  const timestamp = String((END_TIME_MS - ageS * 1000) * 1000);
  return `${JSON.stringify({ __CURSOR: 's=0', __REALTIME_TIMESTAMP: timestamp, ...fields })}\n`;
}

function readShutdown(lastEntries: object[], kernelMessage = 'usb 1-4: error -71', ageS = 0) {
  const host = createTestHost();
  stubPrograms(host, {
    '_TRANSPORT=kernel': formatEntry({ MESSAGE: kernelMessage }, ageS),
    '--boot=-1': lastEntries.map((fields) => formatEntry(fields)).join(''),
  });
  return readUncleanShutdown(host);
}

test.each([
  ['no readable entry', []],
  ["journald's stop as the last entry", [JOURNAL_STOPPED]],
  [
    'the release of a separate /var',
    [{}, { ...UNIT_STOPPING, UNIT: 'systemd-journal-flush.service' }],
  ],
])('reports nothing for a boot with %s', async (_, lastEntries) => {
  expect(await readShutdown(lastEntries, RING_TIMEOUT)).toBeNull();
});

test.each([
  ['a restart of journald', [{}, JOURNAL_STOPPED]],
  ['the stop of another unit', [{ ...UNIT_STOPPING, UNIT: 'cups.service' }]],
])('%s is not a clean shutdown', async (_, lastEntries) => {
  expect((await readShutdown(lastEntries)).lastEntryAt).toBe('2027-01-08T21:14:00.000Z');
});

test.each([
  [RING_TIMEOUT, 'gpu_hang'],
  ['NVRM: Xid (PCI:0000:01:00): 79, pid=0, GPU has fallen off the bus.', 'gpu_hang'],
  ['i915 0000:00:02.0: [drm] *ERROR* [CRTC:80:pipe A] flip_done timed out', 'gpu_hang'],
  ['Out of memory: Killed process 4821 (game.exe)', 'out_of_memory'],
  [CRITICAL_TEMPERATURE, 'overheating'],
  ['amdgpu: ring gfx_0.0.0 timeout, but soft recovered', 'unknown'],
  ['Memory cgroup out of memory: Killed process 12 (tracker)', 'unknown'],
  ['CPU3: Core temperature above threshold, cpu clock throttled', 'unknown'],
])('classifies "%s" as %s', async (message, expectedCause) => {
  expect((await readShutdown([{}], message)).cause).toBe(expectedCause);
});

test('ignores an error after which the box ran for an hour', async () => {
  expect(await readShutdown([{}], RING_TIMEOUT, 3600)).toMatchObject({
    cause: 'unknown',
    causeLine: null,
  });
});

test('reports the orderly shutdown that the kernel starts at a critical temperature', async () => {
  expect((await readShutdown([JOURNAL_STOPPED], CRITICAL_TEMPERATURE)).cause).toBe('overheating');
});
