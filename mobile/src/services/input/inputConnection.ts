import type { ChannelErrorEvent, InputMessage, PadMode, Rumble, TextResult } from '@armrest/shared';
import type { AgentClient } from '../agent/agentClient.types';
import { AgentError } from '../agent/agentError';
import { getReconnectDelayMs } from '../network/reconnectDelay';
import type { WebSocketConnection } from '../network/webSocket.types';
import { hasPadMode, type ChannelStatusStore } from './channelStatus';
import { InputSocket, type AgentEvent } from './inputSocket';

const INPUT_PATH = '/v1/input';
const LATENCY_HISTORY_LENGTH = 30;

export type InputClient = Pick<AgentClient, 'openWebSocket' | 'resetConnections'>;

interface ConnectionListener {
  onTextResult: (id: string, result: TextResult) => void;
  onRumble: (rumble: Rumble) => void;
}

/** Keeps one socket to the agent open, replaces it when it fails, and publishes the status. */
export class InputConnection {
  private socket: InputSocket | null = null;
  private pendingAttempt: Promise<WebSocketConnection> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private hasConnected = false;
  private mustRecreateDevices = false;
  private padMode: PadMode = 'on_demand';
  /** The mode that the current socket last sent to the agent. */
  private sentPadMode = this.padMode;

  constructor(
    private readonly client: InputClient,
    private readonly statusStore: ChannelStatusStore,
    private readonly listener: ConnectionListener,
  ) {}

  openConnection(): void {
    if (this.statusStore.getState().state === 'closed') this.replaceSocket('connecting');
  }

  closeConnection(): void {
    this.discardSocket();
    this.hasConnected = false;
    this.mustRecreateDevices = false;
    this.statusStore.setState({
      state: 'closed',
      isRetrying: false,
      playerNumber: null,
      inputError: null,
    });
  }

  skipReconnectDelay(): void {
    if (this.statusStore.getState().isRetrying) this.replaceSocket('reconnecting');
  }

  performDeepReset(): void {
    this.client.resetConnections();
    this.mustRecreateDevices = true;
    if (this.statusStore.getState().state !== 'closed') this.replaceSocket('reconnecting');
  }

  sendMessages(messages: InputMessage[]): void {
    this.socket?.sendMessages(messages);
  }

  setPadMode(mode: PadMode): void {
    this.padMode = mode;
    this.sendPadModeChange();
  }

  private sendPadModeChange(): void {
    const status = this.statusStore.getState();
    const canSend = status.state === 'connected' && hasPadMode(status);
    if (!canSend || this.padMode === this.sentPadMode) return;
    this.sentPadMode = this.padMode;
    this.sendMessages([{ t: 'pad_mode', mode: this.padMode }]);
  }

  private replaceSocket(state: 'connecting' | 'reconnecting'): void {
    this.discardSocket();
    this.retryCount = 0;
    void this.connectSocket();
    this.statusStore.setState({ state, isRetrying: false });
  }

  private discardSocket(): void {
    clearTimeout(this.retryTimer);
    this.pendingAttempt = null;
    this.socket?.closeSocket();
    this.socket = null;
  }

  private async connectSocket(): Promise<void> {
    this.sentPadMode = this.padMode;
    const attempt = this.client.openWebSocket(`${INPUT_PATH}?padMode=${this.padMode}&rumble=true`);
    this.pendingAttempt = attempt;
    try {
      const webSocket = await attempt;
      if (this.pendingAttempt === attempt) this.attachSocket(webSocket);
      else webSocket.close();
    } catch (error) {
      if (this.pendingAttempt !== attempt) return;
      this.handleFailure(
        error instanceof AgentError ? error : new AgentError('unreachable', String(error)),
      );
    }
  }

  private attachSocket(webSocket: WebSocketConnection): void {
    if (this.hasConnected) {
      this.statusStore.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
    }
    this.hasConnected = true;
    this.socket = new InputSocket(webSocket, {
      onEvent: (event) => this.handleEvent(event),
      onLatency: (latencyMs) => this.recordLatency(latencyMs),
      onFailure: (error) => this.handleFailure(error),
    });
    this.socket.sendMessages([{ t: 'release_inputs' }]);
    this.socket.startListening();
  }

  private handleFailure(error: AgentError): void {
    // A revoked token stays revoked, so it is the only failure that is not retried.
    if (error.errorCode === 'unauthorized') {
      this.statusStore.setState({ lastError: error });
      this.closeConnection();
      return;
    }
    this.discardSocket();
    this.retryTimer = setTimeout(
      () => void this.connectSocket(),
      getReconnectDelayMs(this.retryCount),
    );
    this.retryCount += 1;
    this.statusStore.setState({ state: 'reconnecting', isRetrying: true, lastError: error });
  }

  private handleEvent(event: AgentEvent): void {
    this.retryCount = 0;
    if (event.t === 'ready') this.handleReady(event.playerNumber, event.features);
    else if (event.t === 'text_result') this.listener.onTextResult(event.id, event.result);
    else if (event.t === 'rumble') this.listener.onRumble(event);
    else if (event.t === 'session') this.replaceSocket('reconnecting');
    else this.handleAgentError(event);
  }

  private handleReady(playerNumber: number, features: string[] = []): void {
    if (!this.mustRecreateDevices) {
      this.statusStore.setState({ state: 'connected', isRetrying: false, playerNumber, features });
      this.sendPadModeChange();
      return;
    }
    // Sent after the first `ready`, so that the next one can only announce the new devices.
    this.mustRecreateDevices = false;
    this.sendMessages([{ t: 'recreate_devices' }]);
  }

  private handleAgentError(event: ChannelErrorEvent): void {
    if (event.errorCode !== 'permission_denied') {
      this.statusStore.setState({ inputError: event });
      return;
    }
    const lastError = new AgentError(event.errorCode, event.message);
    this.statusStore.setState({
      state: 'unavailable',
      isRetrying: false,
      playerNumber: null,
      lastError,
    });
  }

  private recordLatency(latencyMs: number): void {
    this.statusStore.setState(({ latencyHistoryMs }) => ({
      latencyHistoryMs: [...latencyHistoryMs, latencyMs].slice(-LATENCY_HISTORY_LENGTH),
    }));
  }
}
