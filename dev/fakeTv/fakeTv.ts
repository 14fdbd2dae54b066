import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTvNetworkInterface, type Unregister } from './fakeTvNetworkInterface';

export const MAX_VOLUME = 100;
const SHUTDOWN_DURATION_MS = 50;

/** In `standby` (LG's Active Standby) the TV stays on the network. In `off` it does not. */
export type FakePowerState = 'on' | 'screen_off' | 'shutting_down' | 'standby' | 'off';

export interface FakeTvState {
  power: FakePowerState;
  volume: number;
  isMuted: boolean;
  /** Null while the TV shows one of its own apps. */
  inputId: string | null;
}

interface FakeTvProfile {
  name: string;
  ip: string;
  macAddresses: string[];
}

/** The hardware that both fake TVs share. A subclass adds the protocol. */
export abstract class FakeTv {
  readonly name: string;
  readonly macAddresses: string[];
  /** The protocol's own names: `ENTER` on LG, `DPAD_CENTER` on Google TV. */
  readonly recordedKeys: string[] = [];
  magicPacketCount = 0;

  wakesOnMagicPacket = true;
  /** Whether a power-off command leads to `standby` instead of `off`. */
  hasNetworkStandby = false;
  /** Keeps the connections open and sends nothing, as a half-open connection does. */
  isUnresponsive = false;

  protected readonly networkInterface: FakeTvNetworkInterface;
  private state: FakeTvState = { power: 'on', volume: 18, isMuted: false, inputId: 'HDMI_2' };
  private unregisterFunctions: Unregister[] = [];
  private shutdownTimer: NodeJS.Timeout | undefined;

  constructor(
    protected readonly network: SimulatedNetwork,
    profile: FakeTvProfile,
  ) {
    this.name = profile.name;
    this.macAddresses = profile.macAddresses;
    this.networkInterface = new FakeTvNetworkInterface(network, profile.ip);
  }

  get ip(): string {
    return this.networkInterface.ip;
  }

  get openSocketCount(): number {
    return this.networkInterface.openSocketCount;
  }

  async start(): Promise<this> {
    await this.bindServers();
    this.networkInterface.watchMagicPackets(this.macAddresses, () => {
      this.magicPacketCount += 1;
      const isAsleep = this.state.power === 'off' || this.state.power === 'standby';
      if (isAsleep && this.wakesOnMagicPacket) this.setState({ power: 'on' });
    });
    this.restartNetworking();
    return this;
  }

  stop(): Promise<void> {
    clearTimeout(this.shutdownTimer);
    this.leaveNetwork();
    return this.networkInterface.close();
  }

  getState(): FakeTvState {
    return this.state;
  }

  /** Simulates the TV's own remote: applies the change and notifies the connected clients. */
  setState(changes: Partial<FakeTvState>): void {
    const previousState = this.state;
    this.state = { ...previousState, ...changes };
    if (changes.power) clearTimeout(this.shutdownTimer);
    if ((previousState.power === 'off') !== (this.state.power === 'off')) this.restartNetworking();
    else this.reportState(previousState);
  }

  /** The power command of both protocols is a toggle. */
  togglePower(): void {
    if (this.state.power === 'standby') {
      this.setState({ power: 'on' });
    } else if (this.hasNetworkStandby) {
      this.setState({ power: 'standby' });
    } else {
      this.setState({ power: 'shutting_down' });
      this.shutdownTimer = setTimeout(() => this.setState({ power: 'off' }), SHUTDOWN_DURATION_MS);
    }
  }

  stepVolume(delta: number): void {
    this.setState({ volume: Math.max(0, Math.min(MAX_VOLUME, this.state.volume + delta)) });
  }

  /** Simulates a new DHCP lease. A unicast magic packet to the old address no longer arrives. */
  setIp(ip: string): void {
    this.networkInterface.ip = ip;
    this.restartNetworking();
  }

  /** Also drops the current connections. */
  abstract clearPairings(): void;

  protected abstract bindServers(): Promise<void>;

  /** Registers the TV's ports and discovery records. */
  protected abstract joinNetwork(): Unregister[];

  protected abstract reportState(previousState: FakeTvState): void;

  protected restartNetworking(): void {
    this.leaveNetwork();
    if (this.state.power !== 'off') this.unregisterFunctions = this.joinNetwork();
  }

  private leaveNetwork(): void {
    for (const unregister of this.unregisterFunctions.splice(0)) unregister();
    this.networkInterface.dropConnections();
  }
}
