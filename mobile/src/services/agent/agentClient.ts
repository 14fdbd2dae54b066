import { HttpConnection } from '../network/httpConnection';
import { openWebSocket } from '../network/webSocket';
import type { AgentClient, AgentClientOptions, AgentRequest } from './agentClient.types';
import { AgentConnector } from './agentConnector';
import { AgentError } from './agentError';
import {
  buildAuthorizationHeader,
  convertToAgentError,
  parseJsonResponse,
  sendAgentRequest,
} from './agentRequest';
import { ConnectionPool } from './connectionPool';

const UPGRADE_TIMEOUT_MS = 4000;

export function createAgentClient(options: AgentClientOptions): AgentClient {
  const { token, onUnauthorized } = options;
  const connector = new AgentConnector(options);
  const pool = new ConnectionPool(async (isCancelled) => {
    const { socket, host } = await connector.openSocket(isCancelled);
    return new HttpConnection(socket, host);
  });

  async function runWithToken<T>(
    operation: (authorizationHeader: Record<string, string>) => Promise<T>,
  ): Promise<T> {
    if (token === null) throw new AgentError('unauthorized', 'Request needs a token: token=null');
    try {
      const result = await operation(buildAuthorizationHeader(token));
      connector.confirmAddress();
      return result;
    } catch (error) {
      const agentError = convertToAgentError(error);
      if (agentError.errorCode === 'unauthorized') onUnauthorized?.();
      throw agentError;
    }
  }

  const sendRequest = (request: AgentRequest) =>
    runWithToken((authorizationHeader) => {
      const headers = { ...request.headers, ...authorizationHeader };
      return sendAgentRequest(pool, { ...request, headers });
    });

  return {
    sendRequest,

    requestJson: async (request, responseSchema) =>
      parseJsonResponse(await sendRequest(request), responseSchema),

    openWebSocket: (path) =>
      runWithToken(async (headers) => {
        const { socket, host } = await connector.openSocket();
        return openWebSocket(socket, { host, path, headers, timeoutMs: UPGRADE_TIMEOUT_MS });
      }),

    closeConnections: () => pool.closeConnections(),

    resetConnections() {
      pool.closeConnections();
      connector.resetAddress();
    },
  };
}
