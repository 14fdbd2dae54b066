import type { Shortcut } from '@armrest/shared';
import { connectKeyboard, finishTyping } from '../support/agent/connectKeyboard';

const PRINTABLE_ASCII = String.fromCharCode(
  ...Array.from({ length: 95 }, (_, index) => 32 + index),
);

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each(['game', 'desktop'] as const)('in the %s session', (session) => {
  test.each([
    ['us', PRINTABLE_ASCII],
    ['de', `${PRINTABLE_ASCII}äÖüß€éê`],
    ['fr', `${PRINTABLE_ASCII}éèçàù€êÏ`],
  ] as const)('text arrives as typed on the active layout %s', async (layoutName, text) => {
    const { sendText, waitForResult, input } = await connectKeyboard(session);
    input.setKeyboardLayout(layoutName);

    sendText(text);
    await waitForResult();

    expect(input.getTypedText()).toBe(text);
  });
});

test.each([
  { isHidden: false, expectedText: 'pass-word', expectedDraft: '' },
  { isHidden: true, expectedText: '', expectedDraft: 'pass–word' },
])(
  'with isHidden=$isHidden, a text with an en dash types $expectedText',
  async ({ isHidden, expectedText, expectedDraft }) => {
    const { keyboard, sendText, waitForResult, getDraft, input } = await connectKeyboard();
    keyboard.draftStore.setState({ isHidden });

    sendText('pass–word');
    await waitForResult();

    expect(input.getTypedText()).toBe(expectedText);
    expect(getDraft().text).toBe(expectedDraft);
  },
);

test('Backspace edits the draft, not the text that was sent before it', async () => {
  const { keyboard, sendText, getDraft, input } = await connectKeyboard();

  sendText('Dear Sam, ');
  keyboard.changeText('Hellp');
  keyboard.pressKey('Backspace');
  keyboard.changeText(`${getDraft().text}o!`);
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('Dear Sam, Hello!\n');
});

test('Backspace removes a whole emoji from the draft, and then reaches the box', async () => {
  const { keyboard, sendText, input } = await connectKeyboard();
  sendText('abc');
  keyboard.changeText('👍🏽');

  keyboard.pressKey('Backspace');
  keyboard.pressKey('Backspace');
  await finishTyping();

  expect(input.getTypedText()).toBe('ab');
});

test.each<[Shortcut, string]>([
  [{ k: 'Tab', m: [] }, ''],
  [{ k: 'ArrowLeft', m: ['Shift'] }, ''],
  [{ k: 'Enter', m: ['Ctrl'] }, ''],
  [{ k: 'Esc', m: [] }, 'ember'],
  [{ k: 'F11', m: [] }, 'ember'],
  [{ k: 'Tab', m: ['Alt'] }, 'ember'],
  [{ m: ['Super'] }, 'ember'],
])('after the shortcut %j, the draft is %j', async (shortcut, expectedText) => {
  const { keyboard, getDraft } = await connectKeyboard();
  keyboard.changeText('ember');

  keyboard.pressShortcut(shortcut);
  await finishTyping();

  expect(getDraft().text).toBe(expectedText);
});

test('an untypable character keeps the draft, and types neither it nor its Enter', async () => {
  const { keyboard, getDraft, input } = await connectKeyboard();

  keyboard.changeText('Pässwort1');
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft()).toMatchObject({ text: 'Pässwort1', failure: { characters: ['ä'] } });
});

test('what was queued behind a refused text returns to the draft with it', async () => {
  const { keyboard, getDraft, input } = await connectKeyboard();

  keyboard.changeText('Zoë');
  keyboard.pressKey('Tab');
  keyboard.changeText('hunter2');
  keyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('');
  expect(getDraft().text).toBe('Zoë\thunter2');
});

test('the texts of two phones are typed one after the other, each with its Enter', async () => {
  const { keyboard, connectPhone, input } = await connectKeyboard();
  const { keyboard: secondKeyboard } = await connectPhone('second');
  keyboard.changeText('first text');
  secondKeyboard.changeText('second text');

  keyboard.pressKey('Enter');
  secondKeyboard.pressKey('Enter');
  await finishTyping();

  expect(input.getTypedText()).toBe('first text\nsecond text\n');
});

test('a text waits until gamescope has adopted the new keyboard', async () => {
  const { connectPhone, input } = await connectKeyboard();
  input.hasAdoptionDelay = true;

  (await connectPhone('second')).sendText('ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('ember');
});

test.each(['us', 'fr', 'de'] as const)(
  'a modifier applies to the next character only, on the layout %s',
  async (layoutName) => {
    const { keyboard, sendText, input } = await connectKeyboard();
    input.setKeyboardLayout(layoutName);

    keyboard.toggleModifier('Ctrl');
    keyboard.changeText('a');
    keyboard.toggleModifier('Ctrl');
    keyboard.toggleModifier('Shift');
    keyboard.changeText('z');
    sendText('az');
    await finishTyping();

    expect(input.getShortcuts()).toEqual(['Ctrl+a', 'Ctrl+Shift+z']);
    expect(input.getTypedText()).toBe('az');
  },
);

test('a text keeps its case while Caps Lock is on at the box', async () => {
  const { sendText, input } = await connectKeyboard();
  input.setCapsLock(true);

  sendText('Ember');
  await finishTyping();

  expect(input.getTypedText()).toBe('Ember');
});
