import { ConnectionPool } from '@armrest/mobile/src/services/agent/connectionPool';
import { HttpConnection } from '@armrest/mobile/src/services/network/httpConnection';
import { registerCleanup } from '../cleanup';

/** Returns a function that lists the paths starting with `pathPrefix` that the app has requested. */
export function recordAgentRequests(pathPrefix: string): () => string[] {
  const spy = jest.spyOn(ConnectionPool.prototype, 'sendRequest');
  registerCleanup(() => spy.mockRestore());
  return () =>
    spy.mock.calls.map(([{ path }]) => path).filter((path) => path.startsWith(pathPrefix));
}

/** Answers `path` with a body that this agent version cannot send. Returns the undo function. */
export function stubAgentResponse(path: string, body: unknown): () => void {
  const sendRequest = Reflect.get(HttpConnection.prototype, 'sendRequest');
  const spy = jest.spyOn(HttpConnection.prototype, 'sendRequest');
  spy.mockImplementation(async function (this: HttpConnection, request) {
    const response = await sendRequest.call(this, request);
    return request.path === path
      ? { ...response, body: Buffer.from(JSON.stringify(body)) }
      : response;
  });
  const removeStub = () => spy.mockRestore();
  registerCleanup(removeStub);
  return removeStub;
}

/** Makes the box report an agent without the newer capabilities. Returns the stub's remover. */
export function stubOlderAgent(): () => void {
  return stubAgentResponse('/v1/info', {
    hostname: 'bazzite',
    serviceName: 'bazzite',
    agentVersion: '1.1.0',
    capabilities: ['actions', 'display', 'telemetry'],
    macAddresses: [],
  });
}
