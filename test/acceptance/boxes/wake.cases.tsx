import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderAppWithTv } from '../../support/app/renderAppWithTv';
import { pressButton } from '../../support/app/userActions';
import { seedPairedBox } from '../../support/phone/seedPhone';

test('a box that slept without notice turns on with one tap on its banner', async () => {
  const { simulatedBox } = await renderPairedApp();
  await simulatedBox.power.shutDownTo('asleep');
  await screen.findByText('It may be asleep or off.');

  await pressButton('Turn on Living room');

  expect(await screen.findByText('Living room is on')).toBeOnTheScreen();
});

test('a box that slept while the app was closed can be turned on before its third poll', async () => {
  const { simulatedBox, restartApp } = await renderPairedApp();
  await simulatedBox.power.shutDownTo('asleep');
  restartApp();

  await pressButton(/No answer yet/);

  expect(await screen.findByText('Living room is on')).toBeOnTheScreen();
});

test('Turn on in Fleet goes through another box when the phone cannot send', async () => {
  const { simulatedBox } = await renderPairedApp({
    async prepareHome(home, phone) {
      await home.startBox(home.handheld);
      await seedPairedBox(phone, home.handheld, 'Steam Deck');
      phone.platform.openUdpSocket = () => Promise.reject(new Error('UDP socket was refused'));
    },
  });
  await pressButton('Fleet');
  await simulatedBox.power.shutDownTo('asleep');

  await pressButton('Turn on Living room');

  expect(await screen.findByText('Living room is on')).toBeOnTheScreen();
});

test('Turn on in Fleet keeps the input of a TV that is on', async () => {
  const { home } = await renderAppWithTv('Dashboard');
  home.webOsTv.setState({ inputId: 'HDMI_1' });
  await pressButton('Fleet');
  await home.pc.power.shutDownTo('asleep');

  await pressButton('Turn on Living room');

  await screen.findByText('Living room is on');
  expect(home.webOsTv.getState().inputId).toBe('HDMI_1');
});
