import fs from 'node:fs';
import * as z from 'zod';
import { listHostDirectorySync, readHostFileSync } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { readStateFile, writeStateFile } from './stateFile';

const STATE_DIRECTORY = '/home/deck/.config/armrest';
const FILE_NAME = 'example.json';
const PATH = `${STATE_DIRECTORY}/${FILE_NAME}`;
const schema = z.object({ names: z.array(z.string()) });

afterEach(() => jest.restoreAllMocks());

test('reads a missing file as null', () => {
  expect(readStateFile(createTestHost(), FILE_NAME, schema)).toBeNull();
});

test('writes the format version with the content', () => {
  const host = createTestHost();

  writeStateFile(host, FILE_NAME, { names: ['Zoë'] });

  expect(JSON.parse(readHostFileSync(host, PATH))).toEqual({ formatVersion: 1, names: ['Zoë'] });
});

test('reads a file that an editor saved with a byte order mark and CRLF', () => {
  const host = createTestHost({ [PATH]: '\uFEFF{"formatVersion":1,\r\n"names":["a"]}\r\n' });

  expect(readStateFile(host, FILE_NAME, schema)).toEqual({ names: ['a'] });
});

test.each(['', '{"formatVersion":1,"na', 'null', '{"names":[]}', '{"formatVersion":1,"names":3}'])(
  'reports the damaged content %j with its path',
  (content) => {
    const host = createTestHost({ [PATH]: content });

    expect(() => readStateFile(host, FILE_NAME, schema)).toThrow(/damaged: path=.*example\.json/);
  },
);

test('rejects a file of a newer format', () => {
  const host = createTestHost({ [PATH]: '{"formatVersion":2,"names":[]}' });

  expect(() => readStateFile(host, FILE_NAME, schema)).toThrow('formatVersion=2 expected=1');
});

test('keeps the previous content and no temporary file when a write stops partway', () => {
  const host = createTestHost({ [PATH]: '{"formatVersion":1,"names":["old"]}' });
  jest.spyOn(fs, 'writeFileSync').mockImplementationOnce((path) => {
    fs.writeFileSync(path, '{"formatVer');
    throw new Error('ENOSPC: no space left on device');
  });

  expect(() => writeStateFile(host, FILE_NAME, { names: ['new'] })).toThrow(/not saved.*ENOSPC/);

  expect(readStateFile(host, FILE_NAME, schema)).toEqual({ names: ['old'] });
  expect(listHostDirectorySync(host, STATE_DIRECTORY)).toEqual([FILE_NAME]);
});
