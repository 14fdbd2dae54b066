import { randomUUID } from 'node:crypto';
import { pollUntil } from '@armrest/shared';
import type { SimulatedBox } from '../simulatedBox';
import type { BootEnding } from '../systemd/previousBoot';
import { OsImages } from './osImages';
import { formatOstreeVersion, installRpmOstree } from './simulatedOstree';
import { installSlotPrograms } from './simulatedSteamOsSlots';

const UPDATE_AGE_MS = 9 * 60 * 60 * 1000;
const AGENT_START_TIMEOUT_MS = 60_000;

/** The OS version and the boots of a box: Bazzite on the PC, and SteamOS on the handheld. */
export class OsSimulator {
  readonly images = new OsImages();

  constructor(private readonly box: SimulatedBox) {
    if (box.profile.kind === 'handheld') installSlotPrograms(box, this.images);
    else installRpmOstree(box, this.images);
    box.machine.writeFile('/proc/sys/kernel/osrelease', '6.19.14\n');
    this.startBoot();
  }

  startBoot(): void {
    const { machine, systemd } = this.box;
    this.images.bootNextImage();
    systemd.isGameModeBroken = this.images.booted.isGameModeBroken;
    machine.writeFile('/proc/sys/kernel/random/boot_id', `${randomUUID()}\n`);
    machine.writeFile('/etc/os-release', this.formatOsRelease());
  }

  /** Leaves the box as an update at night does: on a new version, whose Game Mode crashes. */
  async installBrokenUpdate(): Promise<void> {
    this.images.stageUpdate('broken');
    await this.restartBox('shutdown', UPDATE_AGE_MS);
  }

  /** Ends the boot as `ending` describes, `ageMs` ago, and resolves when the agent runs again. */
  async restartBox(ending: BootEnding, ageMs = 0): Promise<void> {
    const { machine, hardware, power, systemd } = this.box;
    await power.shutDownTo('off');
    systemd.previousBoot = { ending, endedAtMs: Date.now() - ageMs };
    power.pressPowerButton();
    machine.bootedAtMs -= ageMs;
    hardware.advanceReadings();
    await pollUntil(() => this.box.isAgentRunning, { timeoutMs: AGENT_START_TIMEOUT_MS });
  }

  private formatOsRelease(): string {
    const { buildDate } = this.images.booted;
    if (this.box.profile.kind === 'handheld') {
      const buildId = `${buildDate.replaceAll('-', '')}.1`;
      return `NAME="SteamOS"\nID=steamos\nVERSION_ID=3.8.4\nBUILD_ID=${buildId}\n`;
    }
    const version = formatOstreeVersion(buildDate);
    return `NAME="Bazzite"\nID=bazzite\nVERSION_ID=44\nOSTREE_VERSION='${version}'\n`;
  }
}
