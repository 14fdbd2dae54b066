import { EventEmitter } from 'node:events';
import type { LinuxHost } from './host/linuxHost.types';
import { PlayerNumbers } from './input/playerNumbers';
import { ProcessScanner } from './processes/processScanner';
import { SteamLibrary } from './steam/steamLibrary';

interface AgentEvents {
  deviceRevoked: [deviceId: string];
  rollbackRequested: [];
  /** Listeners release their timers, watchers and devices. */
  stopping: [];
}

/** The dependencies that all capabilities of one running agent share. */
export interface AgentContext {
  host: LinuxHost;
  events: EventEmitter<AgentEvents>;
  playerNumbers: PlayerNumbers;
  processScanner: ProcessScanner;
  steamLibrary: SteamLibrary;
}

export function createAgentContext(host: LinuxHost): AgentContext {
  return {
    host,
    events: new EventEmitter<AgentEvents>(),
    playerNumbers: new PlayerNumbers(host),
    processScanner: new ProcessScanner(host),
    steamLibrary: new SteamLibrary(host),
  };
}
