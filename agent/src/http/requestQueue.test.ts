import { setImmediate } from 'node:timers/promises';
import { createRequestQueue } from './requestQueue';

const OPEN_SOCKET = { destroyed: false };
const CLOSED_SOCKET = { destroyed: true };

async function enqueueRequests(...sockets: { destroyed: boolean }[]) {
  const intervalResolvers: (() => void)[] = [];
  const waitForAdmission = createRequestQueue(
    () => new Promise((resolve) => intervalResolvers.push(resolve)),
  );
  const admittedIndexes: number[] = [];
  sockets.forEach((socket, index) => {
    void waitForAdmission(socket).then(() => admittedIndexes.push(index));
  });
  await setImmediate();
  return { admittedIndexes, intervalResolvers };
}

test('admits only the first request at once', async () => {
  const { admittedIndexes } = await enqueueRequests(OPEN_SOCKET, OPEN_SOCKET);

  expect(admittedIndexes).toEqual([0]);
});

test('admits one more request after an interval', async () => {
  const queue = await enqueueRequests(OPEN_SOCKET, OPEN_SOCKET, OPEN_SOCKET);

  queue.intervalResolvers[0]();
  await setImmediate();

  expect(queue.admittedIndexes).toEqual([0, 1]);
});

test('does not delay a request for one whose socket closed in the queue', async () => {
  const closingSocket = { destroyed: false };
  const queue = await enqueueRequests(OPEN_SOCKET, closingSocket, OPEN_SOCKET);

  closingSocket.destroyed = true;
  queue.intervalResolvers[0]();
  await setImmediate();

  expect(queue.admittedIndexes).toEqual([0, 1, 2]);
});

test('does not queue the request of a socket that is already closed', async () => {
  const { admittedIndexes } = await enqueueRequests(OPEN_SOCKET, OPEN_SOCKET, CLOSED_SOCKET);

  expect(admittedIndexes).toEqual([0, 2]);
});
