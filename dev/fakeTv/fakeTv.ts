import type tls from 'node:tls';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { FakeTvNetworkInterface, type Unregister } from './fakeTvNetworkInterface';
import { getTlsIdentity } from './tlsIdentities';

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

export interface FakeTvProfile {
  name: string;
  /** A UUID on LG and Samsung, and the Bluetooth address on Google TV. */
  deviceId: string;
  ip: string;
  macAddresses: string[];
}

/** The hardware that all fake TVs share. A subclass adds the protocol. */
export abstract class FakeTv {
  readonly name: string;
  readonly deviceId: string;
  readonly macAddresses: string[];
  /** The protocol's own names: `ENTER` on LG, `DPAD_CENTER` on Google TV. */
  readonly recordedKeys: string[] = [];
  readonly launchedAppIds: string[] = [];
  readonly submittedTexts: string[] = [];
  magicPacketCount = 0;

  wakesOnMagicPacket = true;
  /** Whether a power-off command leads to `standby` instead of `off`. */
  hasNetworkStandby = false;
  /** Accepts a power-off command and stays on. */
  ignoresPowerOff = false;
  /** Keeps the connections open and sends nothing, as a half-open connection does. */
  isUnresponsive = false;

  protected readonly networkInterface: FakeTvNetworkInterface;
  private state: FakeTvState = { power: 'on', volume: 18, isMuted: false, inputId: 'HDMI_2' };
  /** The text of the field that has the focus, or null when no field has it. */
  private fieldText: string | null = '';
  private readonly tlsServers: tls.Server[] = [];
  private unregisterFunctions: Unregister[] = [];
  private shutdownTimer: NodeJS.Timeout | undefined;

  constructor(
    protected readonly network: SimulatedNetwork,
    profile: FakeTvProfile,
  ) {
    this.name = profile.name;
    this.deviceId = profile.deviceId;
    this.macAddresses = profile.macAddresses;
    this.networkInterface = new FakeTvNetworkInterface(network, profile.ip);
  }

  get ip(): string {
    return this.networkInterface.ip;
  }

  get openSocketCount(): number {
    return this.networkInterface.openSocketCount;
  }

  get hasTextFocus(): boolean {
    return this.fieldText !== null;
  }

  async start(): Promise<this> {
    await this.bindServers();
    this.watchMagicPackets();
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

  /** The power command of every protocol is a toggle. */
  togglePower(): void {
    if (this.state.power === 'standby') {
      this.setState({ power: 'on' });
      return;
    }
    if (this.ignoresPowerOff) return;
    if (this.hasNetworkStandby) {
      this.setState({ power: 'standby' });
    } else {
      this.setState({ power: 'shutting_down' });
      this.shutdownTimer = setTimeout(() => this.setState({ power: 'off' }), SHUTDOWN_DURATION_MS);
    }
  }

  stepVolume(delta: number): void {
    this.setState({ volume: Math.max(0, Math.min(MAX_VOLUME, this.state.volume + delta)) });
  }

  launchApp(appId: string): void {
    this.launchedAppIds.push(appId);
    this.setState({ inputId: null });
  }

  setTextFocus(hasFocus: boolean): void {
    this.fieldText = hasFocus ? '' : null;
    this.reportState(this.state);
  }

  /** Without a focused field the text is dropped, and no protocol reports an error. */
  insertText(text: string, replacesText: boolean): void {
    if (this.fieldText !== null) this.fieldText = replacesText ? text : this.fieldText + text;
  }

  submitText(): void {
    if (this.fieldText !== null) this.submittedTexts.push(this.fieldText);
  }

  /** Installs a certificate with another key, and keeps the identifier and the pairings. */
  replaceCertificate(): void {
    const { certificatePem: cert, privateKeyPem: key } = getTlsIdentity('otherTv');
    for (const server of this.tlsServers)
      server.setSecureContext({ cert, key, maxVersion: 'TLSv1.2' });
    this.restartNetworking();
  }

  /** Simulates a new DHCP lease. A unicast magic packet to the old address no longer arrives. */
  setIp(ip: string): void {
    this.networkInterface.ip = ip;
    this.watchMagicPackets();
    this.restartNetworking();
  }

  /** Also drops the current connections. */
  abstract clearPairings(): void;

  protected abstract bindServers(): Promise<void>;

  /** Registers the TV's ports and discovery records. */
  protected abstract joinNetwork(): Unregister[];

  protected abstract reportState(previousState: FakeTvState): void;

  /** Calls `createServer` with the TV's certificate, and keeps the server for `replaceCertificate`. */
  protected createTlsServer<T extends tls.Server>(createServer: (options: tls.TlsOptions) => T): T {
    const { certificatePem: cert, privateKeyPem: key } = getTlsIdentity('tv');
    const server = createServer({ cert, key, maxVersion: 'TLSv1.2' });
    this.tlsServers.push(server);
    return server;
  }

  protected restartNetworking(): void {
    this.leaveNetwork();
    if (this.state.power !== 'off') this.unregisterFunctions = this.joinNetwork();
  }

  private watchMagicPackets(): void {
    this.networkInterface.watchMagicPackets(this.macAddresses, () => {
      this.magicPacketCount += 1;
      const isAsleep = this.state.power === 'off' || this.state.power === 'standby';
      if (isAsleep && this.wakesOnMagicPacket) this.setState({ power: 'on' });
    });
  }

  private leaveNetwork(): void {
    for (const unregister of this.unregisterFunctions.splice(0)) unregister();
    this.networkInterface.dropConnections();
  }
}
