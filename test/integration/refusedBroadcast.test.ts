import { checkWakeSupport } from '@armrest/mobile/src/runtime/checkWakeSupport';
import { createDeviceRuntime } from '@armrest/mobile/src/runtime/deviceRuntime';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';

describe.each([
  { isBroadcastRefused: false, isRelayAwake: false, support: 'enabled', delivery: 'broadcast' },
  { isBroadcastRefused: true, isRelayAwake: true, support: 'relayed', delivery: 'broadcast' },
  { isBroadcastRefused: true, isRelayAwake: false, support: 'unicast_only', delivery: 'unicast' },
])('isBroadcastRefused=$isBroadcastRefused isRelayAwake=$isRelayAwake', (scenario) => {
  async function startRuntime() {
    const home = createTestHome();
    await Promise.all(home.boxes.map((box) => home.startBox(box)));
    const phone = createTestPhone(home);
    const boxId = await seedPairedBox(phone, home.pc, 'Living room');
    await seedPairedBox(phone, home.handheld, 'Deck');
    home.conditions.setState({ isBroadcastRefused: scenario.isBroadcastRefused });
    if (!scenario.isRelayAwake) await home.handheld.power.shutDownTo('asleep');
    return { pc: home.pc, boxId, runtime: await createDeviceRuntime(phone.platform) };
  }

  test(`the wake support is ${scenario.support}`, async () => {
    const { runtime, boxId } = await startRuntime();

    expect(await checkWakeSupport(runtime, boxId)).toBe(scenario.support);
  });

  test(`a magic packet is delivered by ${scenario.delivery}`, async () => {
    const { runtime, pc } = await startRuntime();
    const target = { macAddresses: [pc.profile.macAddress], targetIp: pc.ip };

    expect(await runtime.sendWakeOnLan(target)).toBe(scenario.delivery);
  });
});
