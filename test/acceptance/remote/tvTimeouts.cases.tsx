import { seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import * as tvTimeouts from '@armrest/mobile/src/services/tv/tvTimeouts';
import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { renderTvRemote } from '../../support/app/renderAppWithTv';
import { findEnabledButton, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';

function shortenTimeout(constantName: string) {
  jest.replaceProperty(tvTimeouts, constantName, 1);
}

async function renderFailedPowerOn() {
  shortenTimeout('POWER_ON_TIMEOUT_MS');
  const { home } = await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome({ webOsTv: tv }, phone) {
      await seedPairedTv(phone, await tv.start(), 'HDMI_2');
      tv.wakesOnMagicPacket = false;
      tv.setState({ power: 'off' });
    },
  });
  await pressButtons('Turn on TV');
  return home.webOsTv;
}

test('reports a code that has expired', async () => {
  shortenTimeout('PAIRING_TIMEOUT_MS');
  await renderPairedApp({
    initialScreen: 'AddTv',
    async prepareHome({ googleTv }, { platform }) {
      await seedGoogleTvIdentity(platform.keychain);
      await googleTv.start();
    },
  });

  await pressButtons('Bedroom TV');

  expect(await screen.findByText(/^The code has expired/)).toBeOnTheScreen();
});

test('replaces the power-on failure with the keys once the TV is on', async () => {
  const tv = await renderFailedPowerOn();
  await screen.findByText(/^The TV stayed off.*Turn on via Wi-Fi/);

  tv.setState({ power: 'on' });

  expect(await findEnabledButton('Input')).toBeOnTheScreen();
  expect(screen.queryByText(/^The TV stayed off/)).not.toBeOnTheScreen();
});

test('leads to the wake address of a Google TV that has none', async () => {
  shortenTimeout('POWER_ON_TIMEOUT_MS');
  await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome({ googleTv }, phone) {
      googleTv.announcesMacAddress = false;
      await seedPairedTv(phone, await googleTv.start(), null);
      googleTv.setState({ power: 'off' });
    },
  });

  await pressButtons('Turn on TV', 'Open its details');

  expect(await screen.findByText('Wake address')).toBeOnTheScreen();
});

test('reports a TV that stays on after the power key', async () => {
  shortenTimeout('POWER_OFF_TIMEOUT_MS');
  const { tv } = await renderTvRemote('webOsTv');
  tv.ignoresPowerOff = true;

  await pressButtons('Turn off TV');

  expect(await screen.findByText(/^The TV stayed on/)).toBeOnTheScreen();
});
