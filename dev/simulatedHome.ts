import { FakeGoogleTv } from './fakeTv/fakeGoogleTv';
import { FakeTizenTv } from './fakeTv/fakeTizenTv';
import { FakeWebOsTv } from './fakeTv/fakeWebOsTv';
import { SimulatedNetwork } from './network/simulatedNetwork';
import { createPhoneConditions } from './phone/phoneConditions';
import { BAZZITE_PC, DOCKED_HANDHELD } from './simulatedBox/boxProfiles';
import { SimulatedBox } from './simulatedBox/simulatedBox';

/** Two boxes, three TVs and the phone's conditions on one network. No device runs until it is started. */
export class SimulatedHome {
  readonly network = new SimulatedNetwork();
  readonly conditions = createPhoneConditions();
  readonly pc = new SimulatedBox(this.network, BAZZITE_PC);
  readonly webOsTv = new FakeWebOsTv(this.network);
  readonly googleTv = new FakeGoogleTv(this.network);
  readonly tizenTv = new FakeTizenTv(this.network);
  readonly networkTvs = [this.webOsTv, this.googleTv, this.tizenTv];
  private createdHandheld: SimulatedBox | undefined;

  /** Created on first use, because a box writes about 200 files. */
  get handheld(): SimulatedBox {
    this.createdHandheld ??= new SimulatedBox(this.network, DOCKED_HANDHELD);
    return this.createdHandheld;
  }

  get boxes(): SimulatedBox[] {
    return [this.pc, this.handheld];
  }

  /** Starts the agent with an open PIN, and puts its QR code in front of the phone's camera. */
  async startBox(box: SimulatedBox): Promise<void> {
    await box.startAgent();
    const qrCode = {
      label: `Scan ${box.profile.hostname}`,
      text: JSON.stringify(await box.openPairing()),
    };
    this.conditions.setState(({ visibleQrCodes }) => ({
      visibleQrCodes: [...visibleQrCodes, qrCode],
    }));
  }

  async startDevices(): Promise<void> {
    for (const box of this.boxes) await this.startBox(box);
    await Promise.all(this.networkTvs.map((tv) => tv.start()));
  }

  async destroyDevices(): Promise<void> {
    await Promise.all([
      this.pc.destroyBox(),
      this.createdHandheld?.destroyBox(),
      ...this.networkTvs.map((tv) => tv.stop()),
    ]);
  }
}
