import { createStore } from 'zustand';
import { createCoverStore, getCoverKey } from './coverStore';

const RESPONSE = { body: Uint8Array.of(1, 2, 3) };

function createTestStore() {
  const files = new Map<string, Uint8Array>();
  const fileCache = {
    findFileUri: async (directoryName, fileName) =>
      files.has(`${directoryName}/${fileName}`) ? `${directoryName}/${fileName}` : null,
    async writeFile(directoryName, fileName, bytes) {
      files.set(`${directoryName}/${fileName}`, bytes);
      return `${directoryName}/${fileName}`;
    },
  };
  const sendRequest = jest.fn().mockResolvedValue(RESPONSE);
  const boxesStore = createStore(() => ({ agentClients: { box: { sendRequest } } }));
  const store = createCoverStore({ platform: { fileCache }, boxesStore });
  return {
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
