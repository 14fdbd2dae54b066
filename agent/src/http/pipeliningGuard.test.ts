import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { createPipeliningGuard } from './pipeliningGuard';

function startEightRequests() {
  const socket = new Socket();
  const countRequest = createPipeliningGuard();
  function startRequest(): ServerResponse {
    const response = new ServerResponse(new IncomingMessage(socket));
    countRequest(response.req, response);
    return response;
  }
  return { socket, startRequest, responses: Array.from({ length: 8 }, startRequest) };
}

test('closes a connection at its ninth pending request, in any event loop turn', async () => {
  const { socket, startRequest } = startEightRequests();
  await setImmediate();

  startRequest();

  expect(socket.destroyed).toBe(true);
});

test('counts a request that completed in the same event loop turn', () => {
  const { socket, startRequest, responses } = startEightRequests();
  responses[0].emit('close');

  startRequest();

  expect(socket.destroyed).toBe(true);
});

test('does not count a request that completed in an earlier event loop turn', async () => {
  const { socket, startRequest, responses } = startEightRequests();
  responses[0].emit('close');
  await setImmediate();

  startRequest();

  expect(socket.destroyed).toBe(false);
});
