import fc from 'fast-check';
import { formatLocalConfig, formatTextVdf } from '../../testing/steamFiles';
import { parsePlayRecords } from './localConfig';

async function parseText(text: string) {
  const records = await parsePlayRecords(Buffer.from(text));
  return [...records].map(([appId, { lastPlayedS }]) => [appId, lastPlayedS]);
}

test('finds the time after any launch options and nested settings', async () => {
  const optionsArbitrary = fc.string({
    unit: fc.constantFrom('"', '\\', '{', '}', '\n', ' ', 'é'),
  });
  const property = fc.asyncProperty(optionsArbitrary, async (LaunchOptions) => {
    const settings = { LaunchOptions, cloud: { LastPlayed: 1 }, LastPlayed: 500 };
    expect(await parseText(formatLocalConfig({ 70: settings }))).toEqual([[70, 500]]);
  });

  await fc.assert(property, { seed: 8747 });
});

test('rejects a file that is truncated at any character', async () => {
  const text = formatLocalConfig({ 70: { LastPlayed: 500 } });
  const property = fc.asyncProperty(fc.nat(text.lastIndexOf('}')), async (length) => {
    await expect(parseText(text.slice(0, length))).rejects.toThrow('truncated');
  });

  await fc.assert(property, { seed: 8747 });
});

test('reads keys in any case', async () => {
  const text = formatLocalConfig({ 70: { LastPlayed: 500 } }).toLowerCase();

  expect(await parseText(text)).toEqual([[70, 500]]);
});

test('ignores a section with the same keys at another path', async () => {
  const text = formatTextVdf({ UserLocalConfigStore: { apps: { 70: { LastPlayed: 500 } } } });

  expect(await parseText(text)).toEqual([]);
});
