const POWER_ON_DURATION_MS = 1500;

/** The TV at the other end of a box's HDMI cable. */
export class SimulatedCecTv {
  /** While false, the TV acknowledges no message. */
  isCecEnabled = true;
  /** While false, the TV acknowledges Image View On and stays in standby. */
  allowsPowerOn = true;
  /** While false, the TV acknowledges Standby and stays on. */
  allowsPowerOff = true;
  /** Many TVs do, so the adapter loses its physical address. */
  dropsHotplugInStandby = false;
  hasSoundbar = false;
  isShowingBox = false;
  /** Oldest first, such as `tv:select` or `soundbar:volume-up`. */
  readonly pressedKeys: string[] = [];

  private poweredOnAtMs: number | null = -Infinity;

  get powerState(): 'on' | 'to-on' | 'standby' {
    if (this.poweredOnAtMs === null) return 'standby';
    return performance.now() - this.poweredOnAtMs < POWER_ON_DURATION_MS ? 'to-on' : 'on';
  }

  get hasHotplugSignal(): boolean {
    return !this.dropsHotplugInStandby || this.powerState === 'on';
  }

  receiveImageViewOn(): void {
    if (this.allowsPowerOn) this.poweredOnAtMs ??= performance.now();
  }

  enterStandby(): void {
    this.poweredOnAtMs = null;
    this.isShowingBox = false;
  }
}
