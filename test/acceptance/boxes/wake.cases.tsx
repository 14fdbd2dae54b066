import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { pressButton } from '../../support/app/userActions';
import { seedPairedBox } from '../../support/phone/seedPhone';

async function renderSleepingBox(prepareHome = undefined) {
  const app = await renderPairedApp({ prepareHome });
  await app.simulatedBox.power.shutDownTo('asleep');
  return app;
}

function refuseUdpSockets(phone) {
  phone.platform.openUdpSocket = () => Promise.reject(new Error('UDP socket was refused'));
}

test('Wake on the banner shows progress until the box answers', async () => {
  const { simulatedBox } = await renderSleepingBox();
  simulatedBox.hardware.setWakeOnLanEnabled(false);

  await pressButton('Wake');
  await screen.findByText('Waking Living room…');
  simulatedBox.hardware.setWakeOnLanEnabled(true);

  expect(await screen.findByText('Living room is awake')).toBeOnTheScreen();
  expect(screen.getByText(/^Online/)).toBeOnTheScreen();
});

test('Wake on a Fleet card goes through another box when the phone cannot send', async () => {
  await renderSleepingBox(async (home, phone) => {
    await home.startBox(home.handheld);
    await seedPairedBox(phone, home.handheld, 'Steam Deck');
    refuseUdpSockets(phone);
  });
  await pressButton('Fleet');

  await pressButton('Wake');

  expect(await screen.findByText('2 online')).toBeOnTheScreen();
});

test('shows an error when no device can send the magic packet', async () => {
  await renderSleepingBox((_home, phone) => refuseUdpSockets(phone));

  await pressButton('Wake');

  expect(await screen.findByText(/^This phone couldn't send the wake signal/)).toBeOnTheScreen();
});

test('shows troubleshooting steps when the box does not answer within the timeout', async () => {
  const { simulatedBox } = await renderSleepingBox();
  simulatedBox.hardware.setWakeOnLanEnabled(false);
  await pressButton('Wake');
  await screen.findByText('Waking Living room…');

  jest.advanceTimersByTime(60_000);

  expect(await screen.findByText(/^No answer after a minute. Check/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wake' })).toBeEnabled();
});
