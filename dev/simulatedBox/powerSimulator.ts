import { buildMagicPacket, WAKE_ON_LAN_PORT } from '@armrest/shared';
import type { SimulatedNetwork } from '../network/simulatedNetwork';
import type { SimulatedBox } from './simulatedBox';

// From logind's signal until the network is down.
const SHUTDOWN_DELAY_MS = 50;
const SUSPEND_COUNT_PATH = '/sys/power/suspend_stats/success';

type PowerState = 'on' | 'asleep' | 'off' | 'starting';

/** Sleep, power-off, reboot and Wake-on-LAN. The agent runs only while the box is on. */
export class PowerSimulator {
  /** How long the box takes from a reboot or a magic packet until its agent responds. */
  startupDelayMs = 0;

  private powerState: PowerState = 'on';
  private shutdownTimer: NodeJS.Timeout | undefined;
  private startupTimer: NodeJS.Timeout | undefined;
  private suspendCount = 0;
  private lastTransition = Promise.resolve();
  private readonly closeWakePort: () => void;

  constructor(
    private readonly box: SimulatedBox,
    network: SimulatedNetwork,
  ) {
    box.machine.writeFile(SUSPEND_COUNT_PATH, '0\n');
    box.machine.on('powerRequested', (request) => {
      clearTimeout(this.shutdownTimer);
      this.shutdownTimer = setTimeout(() => {
        void this.shutDownTo(request === 'suspend' ? 'asleep' : 'off');
        if (request === 'reboot') this.pressPowerButton();
      }, SHUTDOWN_DELAY_MS);
    });

    box.machine.on('serviceRestarted', (unit) => {
      if (unit !== 'user/armrest-agent.service') return;
      void this.queueTransition(() => box.stopAgent().then(() => box.startAgent()));
    });

    const magicPacket = Buffer.from(buildMagicPacket(box.profile.macAddress));
    this.closeWakePort = network.registerUdpPort(box.ip, WAKE_ON_LAN_PORT, (bytes) => {
      if (box.hardware.isWakeOnLanEnabled && magicPacket.equals(bytes)) this.pressPowerButton();
    });
  }

  get state(): PowerState {
    return this.powerState;
  }

  /** Unlike a request to logind, this gives the agent no notice. */
  shutDownTo(powerState: 'asleep' | 'off'): Promise<void> {
    clearTimeout(this.shutdownTimer);
    clearTimeout(this.startupTimer);
    this.powerState = powerState;
    if (powerState === 'off') {
      this.box.systemd.setSession('unknown');
      this.box.systemd.previousBoot = { ending: 'shutdown', endedAtMs: Date.now() };
    }
    return this.queueTransition(() => this.box.stopAgent());
  }

  /** Does nothing while the box is on or starting. */
  pressPowerButton(): void {
    if (this.powerState === 'on' || this.powerState === 'starting') return;
    if (this.powerState === 'off') {
      this.box.machine.bootedAtMs = Date.now();
      this.box.hardware.advanceReadings();
      this.box.os.startBoot();
      this.box.audio.startPipeWire();
      this.box.systemd.startDisplayManager();
    }
    this.suspendCount = this.powerState === 'asleep' ? this.suspendCount + 1 : 0;
    this.box.machine.writeFile(SUSPEND_COUNT_PATH, `${this.suspendCount}\n`);
    this.powerState = 'starting';
    this.startupTimer = setTimeout(() => {
      this.powerState = 'on';
      void this.queueTransition(() => this.box.startAgent());
    }, this.startupDelayMs);
  }

  /** Stops reacting to requests and packets, and resolves when no transition is under way. */
  disconnectPower(): Promise<void> {
    clearTimeout(this.startupTimer);
    clearTimeout(this.shutdownTimer);
    this.closeWakePort();
    this.box.machine.removeAllListeners('powerRequested');
    return this.lastTransition;
  }

  private queueTransition(runTransition: () => Promise<void>): Promise<void> {
    this.lastTransition = this.lastTransition.then(runTransition);
    return this.lastTransition;
  }
}
