import { screen } from '@testing-library/react-native';
import { stubAgentResponse } from '../../support/agent/agentRequests';
import { renderPairedApp } from '../../support/app/renderApp';
import { seedWatchedUnits, UNITS_AT_LIMIT } from '../../support/phone/seedWatchedUnits';

function renderEditor(watchedUnits = ['system/sddm.service']) {
  return renderPairedApp({
    initialScreen: 'WatchedServices',
    prepareHome: (_, phone) => seedWatchedUnits(phone, watchedUnits),
  });
}

function findServiceSwitch(name, state = {}) {
  return screen.findByRole('switch', { name, ...state });
}

test('a Dashboard row shows that its unit has failed', async () => {
  const { simulatedBox } = await renderPairedApp();
  await screen.findAllByText('Running');

  simulatedBox.systemd.setUnitState('system/sddm.service', 'failed');

  await screen.findByText('Failed');
  expect(screen.getByRole('button', { name: 'sddm' })).toHaveTextContent(/Failed/);
});

test('keeps a unit watched after a restart', async () => {
  const { user, restartApp } = await renderEditor();

  await user.press(await findServiceSwitch('sunshine'));
  await screen.findByText(/^2 of 20 watched/);
  restartApp();

  expect(await screen.findByRole('button', { name: 'sunshine' })).toBeOnTheScreen();
});

test('searches system and user units', async () => {
  const { user } = await renderEditor();
  await findServiceSwitch('sddm');

  await user.paste(screen.getByPlaceholderText('Search services'), 'D-Bus');

  const [systemRow, userRow, ...otherRows] = screen.getAllByRole('switch');
  expect(systemRow).toHaveTextContent(/Running · System/);
  expect(userRow).toHaveTextContent(/Running · User/);
  expect(otherRows).toHaveLength(0);
});

test('shows the empty state when no service matches the search', async () => {
  const { user } = await renderEditor();

  await user.paste(screen.getByPlaceholderText('Search services'), 'plex');

  expect(await screen.findByText('No matching services')).toBeOnTheScreen();
});

test('refuses a 21st service with a message', async () => {
  const { user } = await renderEditor(UNITS_AT_LIMIT);

  await user.press(await findServiceSwitch('sunshine'));

  expect(await screen.findByText(/You can watch up to 20 services/)).toBeOnTheScreen();
  expect(await findServiceSwitch('sunshine')).not.toBeChecked();
});

test('accepts a 20th service after another is switched off', async () => {
  const { user } = await renderEditor(UNITS_AT_LIMIT);

  await user.press(await findServiceSwitch('NetworkManager'));
  await screen.findByText(/^19 of 20 watched/);
  await user.press(await findServiceSwitch('sunshine'));

  expect(await findServiceSwitch('sunshine', { checked: true })).toBeOnTheScreen();
});

test('an uninstalled unit can be unwatched, which leaves an offer to watch one', async () => {
  const { user } = await renderPairedApp({
    prepareHome: (_, phone) => seedWatchedUnits(phone, ['user/removed.service']),
  });
  await user.press(screen.getByRole('button', { name: 'Edit' }));
  const row = await findServiceSwitch('removed');
  expect(row).toHaveTextContent(/Not installed/);

  await user.press(row);
  await user.press(screen.getByRole('button', { name: 'Go back' }));

  expect(await screen.findByRole('button', { name: 'Watch a service' })).toBeOnTheScreen();
});

test('reports a change that could not be saved', async () => {
  const { home, user } = await renderEditor();
  home.conditions.setState({ isDatabaseFailing: true });

  await user.press(await findServiceSwitch('sunshine'));

  expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
});

test('loads the services again after a failure', async () => {
  const removeStub = stubAgentResponse('/v1/services', {});
  const { user } = await renderEditor();
  await screen.findByText("Couldn't load the services");

  removeStub();
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findServiceSwitch('sddm')).toBeChecked();
});

test('the editor refreshes the state of a unit that fails while it is open', async () => {
  const { simulatedBox } = await renderEditor();
  await findServiceSwitch('sddm');

  simulatedBox.systemd.setUnitState('system/sddm.service', 'failed');

  expect(await screen.findByText(/^Failed · System/)).toBeOnTheScreen();
});

test('the editor shows no states after a refresh has failed', async () => {
  await renderEditor();
  await findServiceSwitch('sddm');

  stubAgentResponse('/v1/services', {});

  await screen.findByText(/isn't reporting its services/);
  expect(await findServiceSwitch('sddm')).toHaveTextContent(/No reading/);
  expect(screen.getByText('Failed at the last reading')).toBeOnTheScreen();
});
