import * as channelStatus from '@armrest/mobile/src/services/input/channelStatus';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { renderController } from '../../support/app/renderController';
import { touchSurface } from '../../support/app/touches';
import { openTab, pressButton, pressButtons } from '../../support/app/userActions';
import { registerCleanup } from '../../support/cleanup';
import { seedPairedBox } from '../../support/phone/seedPhone';

const FIELD_LABEL = 'Text to type on the box';

async function renderKeyboard(text, options) {
  const app = await renderController(options);
  await pressButton('Keyboard');
  await app.user.paste(await screen.findByLabelText(FIELD_LABEL), text);
  return app;
}

async function toggleSwitch(name) {
  await userEvent.press(screen.getByRole('switch', { name }));
}

async function openKeyboardOfBox(boxName) {
  await pressButton('Close keyboard');
  await userEvent.press(screen.getByHintText('Opens Fleet to switch boxes'));
  await userEvent.press(await screen.findByText(boxName));
  await openTab('Controller');
  await pressButton('Keyboard');
}

test('Send types the entered and the pasted text, and empties the field', async () => {
  const { input } = await renderKeyboard('Ember ');
  getStringAsync.mockResolvedValue('Ridge 2!');

  await pressButton('Paste from phone');
  await screen.findByDisplayValue('Ember Ridge 2!');
  await pressButton('Send');

  await waitFor(() => expect(input.getTypedText()).toBe('Ember Ridge 2!'));
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('a held Backspace repeats', async () => {
  const { input } = await renderKeyboard('');

  fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'longPress');

  await waitFor(() => expect(input.getSpecialKeys().length).toBeGreaterThan(1));
});

test('sticky modifiers and one-tap shortcuts follow the layout of the box', async () => {
  const { input } = await renderKeyboard('');
  input.setKeyboardLayout('fr');

  await toggleSwitch('Ctrl');
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), 'a');
  await toggleSwitch('More keys');
  await pressButtons('Copy', 'Switch window', 'Paste', 'Close window');

  await waitFor(() =>
    expect(input.getShortcuts()).toEqual(['Ctrl+a', 'Ctrl+c', 'Alt+Tab', 'Ctrl+v', 'Alt+F4']),
  );
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('the trackpad moves the pointer while the keyboard is open', async () => {
  const { input } = await renderKeyboard('ember');

  touchSurface('trackpad').moveBy(20, 0);

  await waitFor(() => expect(input.getMouseState().x).toBe(30));
});

test('a hidden text is in a password field, and its warning quotes none of it', async () => {
  await renderKeyboard('Pässwort1');
  await toggleSwitch('Hide text');

  await pressButton('Enter');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "The box's keyboard layout can't type part of the hidden text. Nothing was typed.",
  );
  expect(screen.getByLabelText(FIELD_LABEL).props).toMatchObject({
    value: 'Pässwort1',
    secureTextEntry: true,
    autoComplete: 'current-password',
  });
});

test('the warning describes an untypable character that cannot be seen', async () => {
  await renderKeyboard('ember\u200c');

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent(/an invisible character/);
});

test('More keys asks once for an update of an old agent', async () => {
  const featureSpy = jest.spyOn(channelStatus, 'hasFullKeyboard').mockReturnValue(false);
  registerCleanup(() => featureSpy.mockRestore());
  await renderKeyboard('');

  await toggleSwitch('More keys');

  expect(screen.getAllByText(/need a newer agent/)).toHaveLength(1);
});

test('a pasted link opens on the box', async () => {
  const { simulatedBox } = await renderKeyboard('https://example.com/guide\n');

  await pressButton('Open on the box');
  await screen.findByText('Opening the link…');

  expect(simulatedBox.machine.recordedCommands.flat()).toContain(
    'steam://openurl/https://example.com/guide',
  );
});

test('a draft stays with its box', async () => {
  await renderKeyboard('ember', {
    async prepareHome(home, phone) {
      await home.startBox(home.handheld);
      await seedPairedBox(phone, home.handheld, 'Steam Deck');
    },
  });

  await openKeyboardOfBox('Living room');
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
  await openKeyboardOfBox('Steam Deck');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('ember');
});

test('Send is disabled while the box is disconnected', async () => {
  const { simulatedBox } = await renderKeyboard('ember');

  await simulatedBox.stopAgent();
  await screen.findByText('The connection went quiet');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
