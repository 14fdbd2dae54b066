import { gameListSchema } from '@armrest/shared';
import { createAgentContext } from '../agentContext';
import { writeHostFiles } from '../testing/createTestHost';
import {
  ACCOUNT_CONFIG,
  buildManifestFile,
  createSteamHost,
  LIBRARY_CACHE,
} from '../testing/steamFixtures';
import { createGamesRoutes } from './games.routes';

const PORTRAIT_PATH = `${LIBRARY_CACHE}/10/library_600x900.jpg`;
const CUSTOM_ART_PATH = `${ACCOUNT_CONFIG}/grid/10p.png`;
const CUSTOM_BANNER_PATH = `${ACCOUNT_CONFIG}/grid/10.png`;

function createCoverClient(files: Record<string, string | Uint8Array>) {
  const host = createSteamHost({ ...buildManifestFile(10, 'Alpha'), ...files });
  const routes = createGamesRoutes(createAgentContext(host));
  return {
    host,
    requestCover: async () => routes.request('/games/10/cover'),
    readCoverUrl: async () =>
      gameListSchema.parse(await (await routes.request('/games')).json()).games[0]?.coverUrl,
  };
}

test.each([
  [`${LIBRARY_CACHE}/10_library_600x900.jpg`, 'image/jpeg'],
  [PORTRAIT_PATH, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10/library_600x900_german.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10/0a1b2c/library_capsule.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10_header.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10/0a1b2c/library_header.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10_library_600x900_schinese.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10/library_600x900_2x.jpg`, 'image/jpeg'],
  [`${LIBRARY_CACHE}/10/0a1b2c/library_capsule_german_2x.png`, 'image/png'],
  [CUSTOM_ART_PATH, 'image/png'],
  [`${ACCOUNT_CONFIG}/grid/10p.JPG`, 'image/jpeg'],
  [CUSTOM_BANNER_PATH, 'image/png'],
  [`${ACCOUNT_CONFIG}/grid/${String(0xa_02000000n)}.jpg`, 'image/jpeg'],
])('serves %s as %s', async (path, contentType) => {
  const response = await createCoverClient({ [path]: 'image' }).requestCover();

  expect(response.headers.get('Content-Type')).toBe(contentType);
  expect(await response.text()).toBe('image');
});

test.each([
  ['custom art to a portrait', CUSTOM_ART_PATH, { [PORTRAIT_PATH]: 'other' }],
  ['a portrait to a header', PORTRAIT_PATH, { [`${LIBRARY_CACHE}/10/header.jpg`]: 'other' }],
  ['a portrait to a custom banner', PORTRAIT_PATH, { [CUSTOM_BANNER_PATH]: 'other' }],
  ['a portrait to empty custom art', PORTRAIT_PATH, { [CUSTOM_ART_PATH]: '' }],
  ['a portrait to custom art above 4 MiB', PORTRAIT_PATH, { [CUSTOM_ART_PATH]: Buffer.alloc(5e6) }],
])('prefers %s', async (_description, expectedPath, otherFiles) => {
  const { requestCover } = createCoverClient({ ...otherFiles, [expectedPath]: 'expected' });

  expect(await (await requestCover()).text()).toBe('expected');
});

test("lists no cover for a game that has only other artwork or another game's", async () => {
  const { readCoverUrl } = createCoverClient({
    [`${LIBRARY_CACHE}/10/library_hero.jpg`]: 'image',
    [`${LIBRARY_CACHE}/10/0123456789.jpg`]: 'icon',
    [`${ACCOUNT_CONFIG}/grid/10_hero.png`]: 'image',
    [`${ACCOUNT_CONFIG}/grid/10.json`]: '{}',
    [`${LIBRARY_CACHE}/100_library_600x900.jpg`]: 'image',
  });

  expect(await readCoverUrl()).toBeNull();
});

test.each([PORTRAIT_PATH, CUSTOM_ART_PATH])('changes coverUrl when %s is written', async (path) => {
  const { host, readCoverUrl } = createCoverClient({ [PORTRAIT_PATH]: 'old' });
  const previousUrl = await readCoverUrl();

  writeHostFiles(host, { [path]: 'new' });

  expect(await readCoverUrl()).toMatch(/^\/v1\/games\/10\/cover\?v=[\w-]+$/);
  expect(await readCoverUrl()).not.toBe(previousUrl);
});
