import { createAgentContext } from '../agentContext';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { createControllersRoutes } from './controllers.routes';

function formatPhonePad(playerNumber: number): string {
  return `P: Phys=armrest/player${playerNumber}\nB: KEY=7cdb000000000000 0 0 0 0\n\n`;
}

test("marks the requesting phone's own pad", async () => {
  const host = createTestHost({ '/proc/bus/input/devices': formatPhonePad(1) + formatPhonePad(2) });
  const { playerNumbers } = createAgentContext(host);
  playerNumbers.assignNumber('other-phone', []);
  playerNumbers.assignNumber('phone-1', ['other-phone']);

  const { body } = await createRouteClient(createControllersRoutes, host).get('/controllers');

  expect(body).toMatchObject({
    controllers: [
      { playerNumber: 1, isOwnPad: false },
      { playerNumber: 2, isOwnPad: true },
    ],
  });
});
