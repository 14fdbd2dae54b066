import { readdirSync } from 'node:fs';
import { startAgent, type RunningAgent } from '@armrest/agent/src/startAgent';
import { DEFAULT_AGENT_PORT, type QrPayload } from '@armrest/shared';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import { AudioSimulator } from './audio/audioSimulator';
import type { BoxProfile } from './boxProfiles';
import { CecSimulator } from './cec/cecSimulator';
import { ControllerSimulator } from './controllers/controllerSimulator';
import { HardwareSimulator } from './hardware/hardwareSimulator';
import { InputSimulator } from './input/inputSimulator';
import { OsSimulator } from './os/osSimulator';
import { PowerSimulator } from './powerSimulator';
import { ScreenSimulator } from './screen/screenSimulator';
import { createSimulatedHost } from './simulatedHost';
import { SimulatedMachine } from './simulatedMachine';
import { SteamSimulator } from './steam/steamSimulator';
import { SystemdSimulator } from './systemd/systemdSimulator';

/** The real agent on a simulated Linux machine, reachable at `ip` on the simulated network. */
export class SimulatedBox {
  readonly machine: SimulatedMachine;
  readonly hardware: HardwareSimulator;
  readonly systemd: SystemdSimulator;
  readonly steam: SteamSimulator;
  readonly audio: AudioSimulator;
  readonly cec: CecSimulator;
  readonly input: InputSimulator;
  readonly controllers: ControllerSimulator;
  readonly screen: ScreenSimulator;
  readonly power: PowerSimulator;
  readonly os: OsSimulator;
  /** A change takes effect when the agent next starts. */
  ip: string;
  /** Added to the agent's clock. */
  clockOffsetMs = 0;

  private runningAgent: RunningAgent | null = null;
  private networkRegistrations: (() => void)[] = [];

  constructor(
    private readonly network: SimulatedNetwork,
    readonly profile: BoxProfile,
  ) {
    this.ip = profile.ip;
    this.machine = new SimulatedMachine(profile);
    this.hardware = new HardwareSimulator(this.machine);
    this.systemd = new SystemdSimulator(this.machine);
    this.steam = new SteamSimulator(this.machine);
    this.audio = new AudioSimulator(this.machine, this.systemd);
    this.cec = new CecSimulator(this.machine);
    this.input = new InputSimulator(this.machine);
    this.controllers = new ControllerSimulator(this.machine);
    this.screen = new ScreenSimulator(this.machine, this.steam);
    this.power = new PowerSimulator(this, network);
    this.os = new OsSimulator(this);
  }

  get isAgentRunning(): boolean {
    return this.runningAgent !== null;
  }

  get agent(): RunningAgent {
    if (!this.runningAgent) throw new Error(`Agent is stopped: hostname=${this.profile.hostname}`);
    return this.runningAgent;
  }

  async startAgent(): Promise<void> {
    const host = createSimulatedHost(this, this.network);
    const agent = await startAgent(host, { bindAddress: '127.0.0.1', port: 0 });
    const { type, name, txt } = agent.advertisement;
    const hostname = `${this.profile.hostname}.local`;
    this.runningAgent = agent;
    this.networkRegistrations = [
      this.network.registerTcpPort(this.ip, DEFAULT_AGENT_PORT, agent.port),
      this.network.advertiseService(type, {
        name,
        hostname,
        ip: this.ip,
        port: DEFAULT_AGENT_PORT,
        txt,
      }),
    ];
  }

  async stopAgent(): Promise<void> {
    const agent = this.runningAgent;
    this.runningAgent = null;
    for (const removeRegistration of this.networkRegistrations.splice(0)) removeRegistration();
    await agent?.stop();
  }

  /** Deletes the agent's state, so it starts with a new key and no paired phone. */
  async reinstallAgent(): Promise<void> {
    await this.stopAgent();
    // The directory itself stays, because in the preview it is a symbolic link.
    const stateDirectory = `${this.profile.homeDirectory}/.config/armrest`;
    for (const fileName of readdirSync(this.machine.resolvePath(stateDirectory))) {
      this.machine.removePath(`${stateDirectory}/${fileName}`);
    }
    await this.startAgent();
  }

  /** With an invalid clock the agent cannot format a timestamp, so telemetry responds with 500. */
  setTelemetryFailing(isFailing: boolean): void {
    this.clockOffsetMs = isFailing ? NaN : 0;
  }

  /** Opens a PIN, as `armrest-agent pair` does, and returns the content of its QR code. */
  async openPairing(): Promise<QrPayload> {
    const { qrPayload } = await this.agent.openPairing();
    return { ...qrPayload, ip: this.ip, port: DEFAULT_AGENT_PORT };
  }

  revokeAllDevices(): void {
    for (const { id } of this.agent.listDevices()) this.agent.revokeDevice(id);
  }

  /** Stops the agent and deletes the machine's files. */
  async destroyBox(): Promise<void> {
    await this.power.disconnectPower();
    await this.stopAgent();
    this.machine.removePath('/');
  }
}
