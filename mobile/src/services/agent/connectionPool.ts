import type { HttpRequest, HttpResponse } from '../network/http.types';
import type { HttpConnection } from '../network/httpConnection';
import { AgentError } from './agentError';

export const MAX_CONNECTION_COUNT = 6;
// Above the longest poll interval (10 s), and below the agent's first-request timeout (20 s).
export const MAX_IDLE_MS = 15_000;

type ConnectionOpener = (isCancelled: () => boolean) => Promise<HttpConnection>;

interface QueuedRequest {
  request: HttpRequest;
  deadlineMs: number;
  timer: ReturnType<typeof setTimeout>;
  resolve: (response: HttpResponse) => void;
  reject: (error: unknown) => void;
}

interface IdleConnection {
  connection: HttpConnection;
  /** Wall-clock time, because timers and the monotonic clock stop while a phone sleeps. */
  idleSinceMs: number;
}

/**
 * The keep-alive connections to one agent. A request takes the first connection that becomes
 * available, whether that one was just opened or just released.
 */
export class ConnectionPool {
  private readonly queuedRequests = new Set<QueuedRequest>();
  private readonly connectAttempts = new Set<symbol>();
  private readonly busyConnections = new Set<HttpConnection>();
  private readonly idleConnections: IdleConnection[] = [];

  constructor(private readonly openConnection: ConnectionOpener) {}

  /** `request.timeoutMs` includes the time in the queue. */
  sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const { method, path, timeoutMs } = request;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.removeFromQueue(queuedRequest);
        const details = `method=${method} path=${path} timeoutMs=${timeoutMs}`;
        reject(new AgentError('unreachable', `No connection became available: ${details}`));
      }, timeoutMs);
      const deadlineMs = performance.now() + timeoutMs;
      const queuedRequest: QueuedRequest = { request, deadlineMs, timer, resolve, reject };
      this.queuedRequests.add(queuedRequest);
      this.dispatchRequests();
    });
  }

  /** Rejects every queued and running request. The pool remains usable. */
  closeConnections(): void {
    for (const queuedRequest of this.queuedRequests) {
      const message = `Request was cancelled: path=${queuedRequest.request.path}`;
      this.removeFromQueue(queuedRequest);
      queuedRequest.reject(new AgentError('cancelled', message));
    }
    this.connectAttempts.clear();
    for (const connection of this.busyConnections) connection.close();
    this.closeIdleConnections();
  }

  private dispatchRequests(): void {
    for (const queuedRequest of this.queuedRequests) {
      const remainingMs = Math.ceil(queuedRequest.deadlineMs - performance.now());
      // The request has expired, and its timer callback is about to reject it.
      if (remainingMs <= 0) continue;
      const connection = this.takeIdleConnection();
      if (!connection) break;
      this.removeFromQueue(queuedRequest);
      const { request, resolve, reject } = queuedRequest;
      this.runRequest(connection, { ...request, timeoutMs: remainingMs }).then(resolve, reject);
    }
    while (this.needsConnection()) void this.addConnection();
  }

  private needsConnection(): boolean {
    const availableCount = this.connectAttempts.size + this.idleConnections.length;
    return (
      availableCount < this.queuedRequests.size &&
      availableCount + this.busyConnections.size < MAX_CONNECTION_COUNT
    );
  }

  private async addConnection(): Promise<void> {
    const attempt = Symbol('connectAttempt');
    const isCancelled = () => !this.connectAttempts.has(attempt);
    this.connectAttempts.add(attempt);
    try {
      const connection = await this.openConnection(isCancelled);
      // Without this failure, a peer that closes each new connection would cause a reconnect loop.
      if (connection.isClosed) {
        const message = `Agent closed the connection before any request: host=${connection.host}`;
        throw new AgentError('unreachable', message);
      }
      if (isCancelled()) connection.close();
      else this.idleConnections.push({ connection, idleSinceMs: Date.now() });
    } catch (error) {
      if (!isCancelled()) this.rejectOldestRequest(error);
    }
    this.connectAttempts.delete(attempt);
    this.dispatchRequests();
  }

  private async runRequest(
    connection: HttpConnection,
    request: HttpRequest,
  ): Promise<HttpResponse> {
    this.busyConnections.add(connection);
    try {
      return await connection.sendRequest(request);
    } catch (error) {
      // When one connection is half-open the idle ones usually are too, and each would fail a poll.
      this.closeIdleConnections();
      throw error;
    } finally {
      this.busyConnections.delete(connection);
      if (!connection.isClosed) this.idleConnections.push({ connection, idleSinceMs: Date.now() });
      this.dispatchRequests();
    }
  }

  /** Takes the most recently used connection, and closes those above `MAX_IDLE_MS`. */
  private takeIdleConnection(): HttpConnection | null {
    for (let idle = this.idleConnections.pop(); idle; idle = this.idleConnections.pop()) {
      const { connection, idleSinceMs } = idle;
      if (!connection.isClosed && Date.now() - idleSinceMs <= MAX_IDLE_MS) return connection;
      connection.close();
    }
    return null;
  }

  private closeIdleConnections(): void {
    for (const { connection } of this.idleConnections.splice(0)) connection.close();
  }

  private rejectOldestRequest(error: unknown): void {
    const [oldestRequest] = this.queuedRequests;
    if (!oldestRequest) return;
    this.removeFromQueue(oldestRequest);
    oldestRequest.reject(error);
  }

  private removeFromQueue(queuedRequest: QueuedRequest): void {
    clearTimeout(queuedRequest.timer);
    this.queuedRequests.delete(queuedRequest);
  }
}
