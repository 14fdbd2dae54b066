import { act, screen } from '@testing-library/react-native';
import { renderApp, renderPairedApp } from '../../support/app/renderApp';
import { pressButton } from '../../support/app/userActions';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

describe.each(['isDatabaseFailing', 'isKeychainFailing'])('with %s at startup', (conditionName) => {
  test('the recovery screen shows, and the box is intact after "Retry"', async () => {
    const { home, user, restartApp } = await renderPairedApp();
    home.conditions.setState({ [conditionName]: true });
    restartApp();
    await screen.findByText("Armrest can't open its data");
    home.conditions.setState({ [conditionName]: false });

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
  });
});

describe.each(['isDatabaseHung', 'isKeychainHung'])('with %s at startup', (conditionName) => {
  async function renderStartupTimeout() {
    const { home, restartApp } = await renderPairedApp();
    home.conditions.setState({ [conditionName]: true });
    restartApp();
    await act(() => jest.advanceTimersByTimeAsync(8000));
    await screen.findByText(/storage isn't answering/);
    return home;
  }

  test('the recovery screen does not offer "Start over"', async () => {
    await renderStartupTimeout();

    expect(screen.queryByRole('button', { name: 'Start over' })).not.toBeOnTheScreen();
  });

  test('the box is intact when the storage responds after "Retry"', async () => {
    const { conditions } = await renderStartupTimeout();
    await pressButton('Retry');

    conditions.setState({ [conditionName]: false });

    expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
  });
});

test('"Start over" opens Welcome and keeps the damaged database', async () => {
  const damagedFile = btoa('These bytes are not an SQLite database.');
  const { phone } = await renderApp({
    prepareHome: (_home, { storageEntries }) => storageEntries.set('database', damagedFile),
  });

  await pressButton('Start over');
  await pressButton('Yes, start over');

  expect(await screen.findByText('Set up your box')).toBeOnTheScreen();
  expect([...phone.storageEntries.values()]).toContain(damagedFile);
});

test('"Start over" reports a failure to archive the database', async () => {
  await renderApp({
    prepareHome: ({ conditions }) => conditions.setState({ isDatabaseFailing: true }),
  });

  await pressButton('Start over');
  await pressButton('Yes, start over');

  expect(await screen.findByText(/couldn't start over/)).toBeOnTheScreen();
});

test('a database of a newer version prompts for an update', async () => {
  const { phone, restartApp } = await renderPairedApp();
  const database = await phone.platform.openDatabase();
  await database.runStatement('PRAGMA user_version = 99');
  phone.platform.openDatabase = async () => database;

  restartApp();

  expect(await screen.findByText('Update Armrest')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, and the box is intact after "Retry"', async () => {
  const { phone, user } = await renderPairedApp();
  phone.platform.qrScanner.ScannerView = () => {
    throw new Error('Camera view failed');
  };
  await user.press(screen.getByRole('button', { name: 'Fleet' }));
  await user.press(await screen.findByRole('button', { name: 'Add box' }));
  await user.press(await screen.findByRole('tab', { name: 'Scan QR' }));
  await screen.findByText('Something went wrong');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(/^Online/)).toBeOnTheScreen();
});
