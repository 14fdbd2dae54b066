import { createShutdownSignalParser } from './parseShutdownSignals';

function formatMetadata(isActive: boolean, type: string): string[] {
  const entry = ['   dict entry(', '      string "type"', `      variant     string "${type}"`];
  return [`boolean ${String(isActive)}`, 'array [', ...entry, '   )', ']'];
}

function formatJob(unit: string): string[] {
  return ['uint32 812', 'object path "/org/freedesktop/systemd1/job/812"', `string "${unit}"`];
}

test.each([
  ['PrepareForSleep', ['boolean true'], ['suspend']],
  ['PrepareForSleep', ['boolean false'], []],
  ['PrepareForShutdownWithMetadata', formatMetadata(true, 'poweroff'), ['power-off']],
  ['PrepareForShutdownWithMetadata', formatMetadata(true, 'soft-reboot'), ['reboot']],
  ['PrepareForShutdownWithMetadata', formatMetadata(false, 'reboot'), []],
  ['JobNew', formatJob('reboot.target'), ['reboot']],
  ['JobNew', formatJob('halt.target'), ['power-off']],
  ['NameAcquired', ['string ":1.42"'], []],
])('%s with %j announces %j', (memberName, argumentLines, expected) => {
  const header = `signal time=1.5 sender=:1.3 -> destination=(null destination) serial=9 path=/a; interface=a.b; member=${memberName}`;
  const lines = [header, ...argumentLines.map((line) => `   ${line}`)];

  expect(lines.map(createShutdownSignalParser()).filter(Boolean)).toEqual(expected);
});
