import { createStore } from 'zustand';
import { MAX_COVER_CACHE_BYTES } from '../services/games/coverCache';
import { createCoverStore, getCoverKey } from './coverStore';

const RESPONSE = { body: Uint8Array.of(1, 2, 3) };

function createGame(appId: number) {
  return { appId, name: `Game ${appId}`, coverUrl: `/covers/${appId}`, lastPlayedAt: null };
}

const GAMES = Array.from({ length: 100 }, (_value, index) => createGame(index + 1));

function createTestStore(files = new Map<string, Uint8Array>()) {
  const fileCache = {
    findFileUri: async (directoryName, fileName) =>
      files.has(`${directoryName}/${fileName}`) ? `${directoryName}/${fileName}` : null,
    async writeFile(directoryName, fileName, bytes) {
      files.set(`${directoryName}/${fileName}`, bytes);
      return `${directoryName}/${fileName}`;
    },
    listFiles: async () =>
      [...files].map(([uri, { length }], index) => ({
        fileName: uri.replace('box/', ''),
        uri,
        sizeBytes: length,
        modifiedAtMs: index,
      })),
    deleteFile: async (directoryName, fileName) => files.delete(`${directoryName}/${fileName}`),
  };
  const database = { selectRows: async () => [{ etag: null, games: JSON.stringify(GAMES) }] };
  const sendRequest = jest.fn().mockResolvedValue(RESPONSE);
  const boxesStore = createStore(() => ({ agentClients: { box: { sendRequest } } }));
  const store = createCoverStore({ platform: { fileCache }, database, boxesStore });
  return {
    store,
    files,
    sendRequest,
    boxesStore,
    loadCover: (coverUrl, shouldDownload = () => true) =>
      store.getState().loadCover({ boxId: 'box', coverUrl, shouldDownload }),
    getFileUri: (coverUrl) => store.getState().fileUris[getCoverKey('box', coverUrl)],
  };
}

afterEach(() => jest.useRealTimers());

test("writes a cover inside its box's directory, regardless of its URL", async () => {
  const { loadCover, getFileUri } = createTestStore();

  await loadCover('/../../armrest.db?v=1');

  expect(getFileUri('/../../armrest.db?v=1')).toMatch(/^box\/[0-9a-f]{64}$/);
});

test('starts no download while another is running', async () => {
  jest.useFakeTimers();
  const { loadCover, sendRequest } = createTestStore();
  sendRequest.mockReturnValue(new Promise(() => undefined));

  void loadCover('/first');
  void loadCover('/second');
  await jest.runAllTimersAsync();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('downloads a cover once for concurrent and later requests', async () => {
  const { loadCover, sendRequest } = createTestStore();

  await Promise.all([loadCover('/cover'), loadCover('/cover')]);
  await loadCover('/cover');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('skips a request that was cancelled in the queue', async () => {
  const { loadCover, sendRequest } = createTestStore();
  const isBeforeFirstDownload = () => sendRequest.mock.calls.length === 0;

  await Promise.all([loadCover('/first'), loadCover('/second', isBeforeFirstDownload)]);

  expect(sendRequest.mock.calls).toEqual([[{ method: 'GET', path: '/first' }]]);
});

test('continues with the queue after a failed download', async () => {
  const { loadCover, sendRequest, getFileUri, files } = createTestStore();
  sendRequest.mockRejectedValueOnce(new Error('Test error'));

  await Promise.allSettled([loadCover('/first'), loadCover('/second')]);

  expect([...files.keys()]).toEqual([getFileUri('/second')]);
});

test('downloads a cover again after the system has evicted its file', async () => {
  const { loadCover, files } = createTestStore();
  await loadCover('/cover');
  files.clear();

  await loadCover('/cover');

  expect([...files.values()]).toEqual([RESPONSE.body]);
});

test('writes no file for a box that was deleted during the download', async () => {
  const { loadCover, sendRequest, boxesStore, files } = createTestStore();
  sendRequest.mockImplementation(async () => {
    boxesStore.setState({ agentClients: {} });
    return RESPONSE;
  });

  await loadCover('/cover');

  expect(files.size).toBe(0);
});

test('downloads the covers of the 24 most recent games, past one that fails', async () => {
  const { store, sendRequest } = createTestStore();
  sendRequest.mockRejectedValueOnce(new Error('Test error'));

  await store.getState().loadRecentCovers('box', GAMES, () => true);

  const paths = sendRequest.mock.calls.map(([{ path }]) => path);
  expect(paths).toEqual(GAMES.slice(0, 24).map(({ coverUrl }) => coverUrl));
});

describe('after 400 MB of downloads', () => {
  const LARGE_COVER = new Uint8Array(4_000_000);

  async function loadEveryCover() {
    const fixture = createTestStore();
    fixture.sendRequest.mockResolvedValue({ body: LARGE_COVER });
    await Promise.all(GAMES.map(({ coverUrl }) => fixture.loadCover(coverUrl)));
    return fixture;
  }

  test('the cache is within its limit', async () => {
    const { files } = await loadEveryCover();

    expect(files.size * LARGE_COVER.length).toBeLessThanOrEqual(MAX_COVER_CACHE_BYTES);
  });

  test.each([
    ["the most recent game's cover", '/covers/1'],
    ['the latest download', '/covers/100'],
  ])('%s is still cached', async (_title, coverUrl) => {
    const { files, getFileUri } = await loadEveryCover();

    expect(files.has(getFileUri(coverUrl))).toBe(true);
  });

  test('an evicted cover has no URI', async () => {
    const { getFileUri } = await loadEveryCover();

    expect(getFileUri('/covers/25')).toBeUndefined();
  });

  test('the limit includes the files of an earlier run', async () => {
    const { files } = await loadEveryCover();
    const { loadCover, sendRequest } = createTestStore(files);
    sendRequest.mockResolvedValue({ body: LARGE_COVER });

    await Promise.all(GAMES.slice(24, 34).map(({ coverUrl }) => loadCover(coverUrl)));

    expect(files.size * LARGE_COVER.length).toBeLessThanOrEqual(MAX_COVER_CACHE_BYTES);
  });
});
