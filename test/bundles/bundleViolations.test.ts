import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import { listBundleViolations } from './bundleViolations';

const BYTECODE = Buffer.from('c61fbc03c103191f62000000', 'hex');
const SOURCE_PATHS = ['/mobile/index.ts', '/mobile/src/services/agent/agentClient.ts'];

test("accepts bytecode that holds only the app's modules", () => {
  expect(listBundleViolations(BYTECODE, SOURCE_PATHS)).toEqual([]);
});

test.each([
  '/dev/fakeBilling.ts',
  '/node_modules/@armrest/dev/fakeBilling.ts',
  '/test/support/waitUntil.ts',
  '/agent/src/main.ts',
  '/mobile/src/platform/native/testing/fakeTcpModule.ts',
])('reports the module %s', (sourcePath) => {
  expect(listBundleViolations(BYTECODE, [...SOURCE_PATHS, sourcePath])).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});

test.each(['ascii', 'utf16le'] as const)('reports the simulated PIN in %s', (encoding) => {
  const bytecode = Buffer.concat([BYTECODE, Buffer.from(SIMULATED_PIN, encoding)]);

  expect(listBundleViolations(bytecode, SOURCE_PATHS)).toEqual([expect.stringContaining('PIN')]);
});

test('reports a bundle of plain JavaScript', () => {
  expect(listBundleViolations(Buffer.from('var a;'), SOURCE_PATHS)).toEqual([
    'Bundle is not Hermes bytecode',
  ]);
});

test('reports a source map without the entry point', () => {
  expect(listBundleViolations(BYTECODE, ['index.ts'])).toEqual([
    expect.stringContaining('lacks the entry point'),
  ]);
});
