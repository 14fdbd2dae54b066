import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { renderController } from '../../support/app/renderController';
import { pressButton } from '../../support/app/userActions';

const FIELD_LABEL = 'Text to type on the box';

async function renderKeyboard(text) {
  const app = await renderController();
  await pressButton('Keyboard');
  await app.user.paste(await screen.findByLabelText(FIELD_LABEL), text);
  return app;
}

test('Send types the entered and the pasted text, and empties the field', async () => {
  const { input } = await renderKeyboard('Ember ');
  getStringAsync.mockResolvedValue('Ridge 2!');

  await pressButton('Paste');
  await screen.findByDisplayValue('Ember Ridge 2!');
  await pressButton('Send');

  await waitFor(() => expect(input.getTypedText()).toBe('Ember Ridge 2!'));
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
});

test('Enter sends the unsent text too', async () => {
  const { input } = await renderKeyboard('ember');

  await pressButton('Enter');

  await waitFor(() => expect(input.getSpecialKeys()).toEqual(['Enter']));
  expect(input.getTypedText()).toMatch(/^ember/);
});

test('the other keys reach the box and leave the text unsent', async () => {
  const { input } = await renderKeyboard('ember');

  await pressButton('Esc');
  await pressButton('Backspace');
  await pressButton('Left');

  await waitFor(() => expect(input.getSpecialKeys()).toEqual(['Esc', 'Backspace', 'ArrowLeft']));
  expect(input.getTypedText()).toBe('');
});

test('a held Backspace repeats', async () => {
  const { input } = await renderKeyboard('');

  fireEvent(screen.getByRole('button', { name: 'Backspace' }), 'longPress');

  await waitFor(() => expect(input.getSpecialKeys().length).toBeGreaterThan(2));
});

test('an untypable character is named', async () => {
  await renderKeyboard('a火');

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can't type 火/);
});

test('a text above the limit is refused and kept', async () => {
  const text = 'a'.repeat(2001);
  await renderKeyboard(text);

  await pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent('Send at most 2000 characters at a time.');
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue(text);
});

test('a text that the agent fails to type returns to the field', async () => {
  const { input } = await renderKeyboard('ember');
  input.setKeyboardLayout('missing');

  await pressButton('Send');
  await screen.findByRole('alert');

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('ember');
});

test('Send is disabled while the box is disconnected', async () => {
  const { simulatedBox } = await renderKeyboard('ember');

  await simulatedBox.stopAgent();
  await screen.findByText(/Your text is kept here/);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
