import { addGuestPhone, expireGuests, showGuestCode } from '@armrest/dev/phone/otherPhones';
import * as qrPayload from '@armrest/mobile/src/services/pairing/qrPayload';
import { screen, waitFor } from '@testing-library/react-native';
import { recordAgentRequests, stubOlderAgent } from '../../support/agent/agentRequests';
import { addDeviceToState } from '../../support/agent/seedPairedAgent';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { renderEndedTrial } from '../../support/app/renderEndedTrial';
import { pressButton, pressButtons } from '../../support/app/userActions';
import { GUEST_ACCESS_MS, seedGuestPass } from '../../support/phone/seedGuestPass';
import { seedPairedBox } from '../../support/phone/seedPhone';

const CONNECTED_PAD_TEXT = /^Player 1/;

async function renderGuestPad() {
  const app = await renderApp({ prepareHome: (home, phone) => seedGuestPass(phone, home.pc) });
  await screen.findByText(CONNECTED_PAD_TEXT);
  return app;
}

test("opens straight on the pad after scanning a guest's code, and requests no route", async () => {
  await renderApp({ prepareHome: showGuestCode });
  const listRequests = recordAgentRequests('/v1/');

  await pressButtons('Scan QR', 'Scan guest code');

  await screen.findByText(CONNECTED_PAD_TEXT);
  expect(screen.queryByRole('tab')).toBeNull();
  expect(listRequests()).toEqual([]);
});

test('lets a phone whose trial has ended join as a guest', async () => {
  const { home } = await renderEndedTrial();
  await showGuestCode(home);

  await pressButtons(/^Join as a guest/, 'Scan guest code');

  expect(await screen.findByText(CONNECTED_PAD_TEXT)).toBeOnTheScreen();
});

test("refuses the box's own code on the guest's scanner", async () => {
  await renderEndedTrial();

  await pressButtons(/^Join as a guest/, 'Scan bazzite');

  expect(await screen.findByText(/^That code isn't for a guest/)).toBeOnTheScreen();
});

test("leaves a guest's code unused when the owner scans it", async () => {
  const { simulatedBox, user } = await renderPairedApp({ prepareHome: showGuestCode });
  await pressButtons('Settings', /^Fleet/, /^Add box/);
  await user.press(await screen.findByText('Scan QR'));

  await pressButton('Scan guest code');

  await screen.findByText(/^This phone already has full access to Living room/);
  expect(simulatedBox.agent.listDevices()).toMatchObject([{ access: 'full' }, { access: 'full' }]);
});

test('tells a guest that access has ended, and accepts a new code', async () => {
  const { home } = await renderGuestPad();

  expireGuests(home);
  await screen.findByText('Thanks for playing');
  await showGuestCode(home);
  await pressButtons('Scan a new code', 'Scan guest code');

  expect(await screen.findByText(CONNECTED_PAD_TEXT)).toBeOnTheScreen();
});

test("ends a guest's session by the phone's clock when the box is unreachable", async () => {
  const { home } = await renderGuestPad();
  await home.pc.stopAgent();
  await screen.findByText('Living room is unreachable');

  home.conditions.setState({ clockOffsetMs: GUEST_ACCESS_MS });

  expect(await screen.findByText('Thanks for playing')).toBeOnTheScreen();
});

test('starts on Welcome on the day after a visit', async () => {
  const { home, restartApp } = await renderGuestPad();

  home.conditions.setState({ clockOffsetMs: GUEST_ACCESS_MS });
  restartApp();

  expect(await screen.findByRole('button', { name: 'Enter PIN' })).toBeOnTheScreen();
});

test('returns a guest who leaves to their own box, and revokes the token', async () => {
  const { home } = await renderApp({
    async prepareHome({ pc, handheld }, phone) {
      await seedPairedBox(phone, handheld, 'Own Deck');
      await seedGuestPass(phone, pc);
    },
  });

  await pressButtons('Leave Living room', 'Leave');

  expect(await screen.findByText('Own Deck')).toBeOnTheScreen();
  await waitFor(() => expect(home.pc.agent.listDevices()).toEqual([]));
});

test('shows the owner who has joined with the invitation', async () => {
  const formatSpy = jest.spyOn(qrPayload, 'formatInvitationQrText');
  const { home } = await renderPairedApp();
  await pressButtons('Settings', /^Phones and guests/, /^Invite a guest/);
  await screen.findByText(/^Code works for/);

  await addGuestPhone(home, formatSpy.mock.results[0].value);

  expect(await screen.findByText('Pixel 9 has joined')).toBeOnTheScreen();
});

test('offers a new code after the agent has restarted', async () => {
  const { simulatedBox } = await renderPairedApp();
  await pressButtons('Settings', /^Phones and guests/, /^Add a phone/);
  await screen.findByText(/^PIN \d{6}$/);

  await simulatedBox.stopAgent();
  await simulatedBox.startAgent();
  await pressButton('Show a new code');

  expect(await screen.findByText(/^Code works for/)).toBeOnTheScreen();
});

test('withdraws the code when the box becomes unreachable', async () => {
  const { simulatedBox } = await renderPairedApp();
  await pressButtons('Settings', /^Phones and guests/, /^Invite a guest/);
  await screen.findByText(/^Code works for/);

  await simulatedBox.stopAgent();

  await waitFor(() => expect(screen.queryByText(/^Code works for/)).not.toBeOnTheScreen());
  expect(await screen.findByText('Living room is unreachable')).toBeOnTheScreen();
});

test('removes a phone after a confirmation', async () => {
  const { simulatedBox } = await renderPairedApp({
    prepareHome: ({ pc }) => addDeviceToState(pc, 'Lost phone', 'full'),
  });

  await pressButtons('Settings', /^Phones and guests/, 'Remove Lost phone', 'Remove');

  await waitFor(() => expect(screen.queryByText('Lost phone')).not.toBeOnTheScreen());
  expect(simulatedBox.agent.listDevices()).toHaveLength(1);
});

test('asks for an update in place of the phones of agent 1.1.0', async () => {
  stubOlderAgent();
  await renderPairedApp();

  await pressButtons('Settings', /^Phones and guests/);

  expect(await screen.findByText(/^Inviting a guest and removing a phone need/)).toBeOnTheScreen();
});
