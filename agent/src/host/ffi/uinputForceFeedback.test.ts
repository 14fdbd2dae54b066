import type { InputEvent } from '../inputHost.types';
import { serveForceFeedback } from './uinputForceFeedback';
import { packEventReport } from './uinputStructs';

const UPLOAD_EVENT = { type: 0x101, code: 1, value: 7 };
const PLAY_EVENT = { type: 0x15, code: 3, value: 1 };

async function serveEvents(events: InputEvent[], sendRequest = jest.fn()) {
  const read = jest
    .fn()
    .mockResolvedValue({})
    .mockResolvedValueOnce({ value: packEventReport(events) });
  const listener = { onRequest: jest.fn(), onError: jest.fn() };
  await serveForceFeedback({ read, cancel: jest.fn() }, sendRequest, listener);
  return { sendRequest, ...listener };
}

test('completes an upload before the listener sees it', async () => {
  const { sendRequest, onRequest } = await serveEvents([UPLOAD_EVENT]);

  expect(sendRequest).toHaveBeenNthCalledWith(2, 'UI_END_FF_UPLOAD', expect.any(Buffer));
  expect(sendRequest.mock.invocationCallOrder[1]).toBeLessThan(
    onRequest.mock.invocationCallOrder[0],
  );
});

test('reports an expired request, and serves the next event', async () => {
  const sendRequest = jest.fn(() => {
    throw new Error('ioctl failed');
  });

  const { onRequest, onError } = await serveEvents([UPLOAD_EVENT, PLAY_EVENT], sendRequest);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onRequest.mock.calls).toEqual([[{ kind: 'play', effectId: 3, repeatCount: 1 }]]);
});
