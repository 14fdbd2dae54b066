import { seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import * as tvTimeouts from '@armrest/mobile/src/services/tv/tvTimeouts';
import { screen } from '@testing-library/react-native';
import { renderPairedApp } from '../../support/app/renderApp';
import { findEnabledButton, pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';

function shortenTimeout(constantName: string) {
  jest.replaceProperty(tvTimeouts, constantName, 1);
}

async function renderFailedPowerOn(tvName: 'webOsTv' | 'googleTv') {
  shortenTimeout('POWER_ON_TIMEOUT_MS');
  const { home } = await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome({ [tvName]: tv }, phone) {
      await seedPairedTv(phone, await tv.start(), 'HDMI_2');
      tv.wakesOnMagicPacket = false;
      tv.setState({ power: 'off' });
    },
  });
  await pressButtons('Turn on TV');
  return home[tvName];
}

test.each([
  ['LG OLED', /^Nobody answered the TV's prompt in time/],
  ['Bedroom TV', /^The code has expired/],
])('reports a pairing with %s that timed out', async (tvName, expectedMessage) => {
  shortenTimeout('PAIRING_TIMEOUT_MS');
  await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome({ webOsTv, googleTv }, { platform }) {
      webOsTv.prompt.automaticAnswer = 'ignore';
      await seedGoogleTvIdentity(platform.keychain);
      await Promise.all([webOsTv.start(), googleTv.start()]);
    },
  });

  await pressButtons('Add TV', tvName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['webOsTv', /Turn on via Wi-Fi/],
  ['googleTv', /Network standby/],
])('names the setting to enable when %s stays off', async (tvName, expectedSetting) => {
  await renderFailedPowerOn(tvName);

  expect(await screen.findByText(expectedSetting)).toBeOnTheScreen();
});

test('replaces the power-on failure with the keys once the TV is on', async () => {
  const tv = await renderFailedPowerOn('webOsTv');
  await screen.findByText(/^The TV stayed off/);

  tv.setState({ power: 'on' });

  expect(await findEnabledButton('Input')).toBeOnTheScreen();
  expect(screen.queryByText(/^The TV stayed off/)).not.toBeOnTheScreen();
});
