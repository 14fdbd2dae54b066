import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/app/renderApp';
import { pressButton, pressButtons } from '../../support/app/userActions';

test.each(['Enter PIN', 'Scan QR'])(
  'Show on TV in %s opens the code page on the box',
  async (buttonName) => {
    const { simulatedBox } = await renderApp();

    await pressButtons(buttonName, 'Show on TV');

    await screen.findByText('The code is on your TV');
    expect(simulatedBox.machine.recordedCommands.flat()).toContainEqual(
      expect.stringMatching(/^steam:\/\/openurl\//),
    );
  },
);

test('a second Show on TV within a minute shows how long to wait', async () => {
  const { simulatedBox } = await renderApp();
  await pressButtons('Enter PIN', 'Show on TV');
  await screen.findByText('The code is on your TV');
  simulatedBox.clockOffsetMs = 31_000;

  await pressButton('Show on TV');

  expect(await screen.findByText(/once a minute.*try again in [12]\d s/)).toBeOnTheScreen();
});

test('shows the pair command when a running game blocks Show on TV', async () => {
  const { simulatedBox } = await renderApp();
  simulatedBox.steam.startGame(getSimulatedAppId('Ember Ridge'));

  await pressButtons('Enter PIN', 'Show on TV');

  expect(await screen.findByText(/quit the game/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy armrest-agent pair' })).toBeOnTheScreen();
});
