import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { pressButtons } from '../../support/app/userActions';
import { seedPairedTv } from '../../support/phone/seedTv';
import { startOtherTv } from '../../support/startOtherTv';

function openTvDetails(tvName = 'LG OLED') {
  return pressButtons('Settings', 'TVs', tvName);
}

async function renderTvDetails(linkedInputId?: string) {
  let savedTv;
  const app = await renderPairedApp({
    initialScreen: 'TvList',
    async prepareHome(home, phone) {
      savedTv = await seedPairedTv(phone, await home.webOsTv.start(), linkedInputId);
    },
  });
  await pressButtons('LG OLED');
  return { ...app, savedTv };
}

test('offers to pair a box for a TV that has none', async () => {
  await renderApp({
    prepareHome: async (home, phone) => seedPairedTv(phone, await home.webOsTv.start()),
  });

  await openTvDetails();

  expect(await screen.findByRole('button', { name: 'Pair a box' })).toBeOnTheScreen();
});

test('keeps the linked box and its input across a restart', async () => {
  const { user, restartApp } = await renderTvDetails();

  await user.press(await screen.findByRole('radio', { name: 'Living room' }));
  await user.press(await screen.findByRole('radio', { name: 'HDMI 3' }));
  await screen.findByRole('radio', { name: 'HDMI 3', checked: true });
  restartApp();
  await openTvDetails();

  expect(await screen.findByRole('radio', { name: 'HDMI 3' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Living room' })).toBeChecked();
});

test('unlinks the box', async () => {
  const { user } = await renderTvDetails('HDMI_2');

  await user.press(await screen.findByRole('radio', { name: 'None' }));

  await screen.findByRole('radio', { name: 'None', checked: true });
  expect(screen.queryByText('Which input is Living room on?')).not.toBeOnTheScreen();
});

test('shows no link that could not be saved', async () => {
  const { user, home } = await renderTvDetails();
  home.conditions.setState({ isDatabaseFailing: true });

  await user.press(await screen.findByRole('radio', { name: 'Living room' }));

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('keeps a new name across a restart', async () => {
  const { user, restartApp } = await renderTvDetails();

  await pressButtons('Rename');
  await user.paste(await screen.findByLabelText('Name'), "Zoë's TV");
  await pressButtons('Save');
  await screen.findByRole('heading', { name: "Zoë's TV" });
  restartApp();
  await openTvDetails("Zoë's TV");

  expect(await screen.findByRole('heading', { name: "Zoë's TV" })).toBeOnTheScreen();
});

test('deletes a TV with its key', async () => {
  const { phone, savedTv } = await renderTvDetails('HDMI_2');

  await pressButtons('Delete', 'Delete TV');

  expect(await screen.findByText('No TV yet')).toBeOnTheScreen();
  expect(await phone.platform.keychain.getSecret(savedTv.clientKeyRef)).toBeNull();
});

test('follows a TV to a new address', async () => {
  const { home } = await renderTvDetails('HDMI_3');

  home.webOsTv.setIp('127.0.1.77');

  expect(await screen.findByText('LG webOS · 127.0.1.77')).toBeOnTheScreen();
  expect(await screen.findByText('On · HDMI 2 · Volume 18')).toBeOnTheScreen();
});

test('connects under a changed certificate only once the user trusts it', async () => {
  const { home } = await renderTvDetails();
  home.webOsTv.replaceCertificate();
  await screen.findByText('Is this still LG OLED?');

  await pressButtons('Trust this TV');

  expect(await screen.findByText('On · HDMI 2 · Volume 18')).toBeOnTheScreen();
});

test('warns before another TV replaces the saved one, and keeps the link', async () => {
  const { home } = await renderTvDetails('HDMI_3');
  await startOtherTv(FakeWebOsTv, home.network, '127.0.1.30');

  await pressButtons('Pair again', 'Kitchen TV', 'Replace LG OLED');

  expect(await screen.findByRole('radio', { name: 'HDMI 3' })).toBeChecked();
  expect(screen.getByText('LG webOS · 127.0.1.30')).toBeOnTheScreen();
});

test('wakes a Google TV by a typed MAC address', async () => {
  const { user, home } = await renderPairedApp({
    initialTab: 'Remote',
    async prepareHome({ googleTv }, phone) {
      googleTv.announcesMacAddress = false;
      await seedPairedTv(phone, await googleTv.start(), null);
      googleTv.setState({ power: 'off' });
    },
  });
  await openTvDetails('Bedroom TV');

  await pressButtons('Wake address');
  await user.paste(await screen.findByLabelText("TV's MAC address"), '02-00-00-00-15-09');
  await pressButtons('Save');
  await screen.findByText('02:00:00:00:15:09');
  await pressButtons('Go back', 'Go back', 'Go back', 'Turn on TV');

  await waitFor(() => expect(home.googleTv.getState().power).toBe('on'));
});
