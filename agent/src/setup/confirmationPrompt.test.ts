import { Readable } from 'node:stream';
import { promptOnTerminal } from './confirmationPrompt';

function stubInput(text: string, { isTTY }: { isTTY: boolean }): void {
  const input = Object.assign(Readable.from([text]), { isTTY });
  jest.spyOn(process, 'stdin', 'get').mockReturnValue(input as typeof process.stdin);
  jest.spyOn(process.stdout, 'write').mockImplementation();
  jest.spyOn(console, 'log').mockImplementation();
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [' Yes \r\n', false, true],
  ['N\n', true, false],
  ['\n', true, true],
  ['\n', false, false],
  ['yikes\nn\n', true, false],
  ['', true, false],
])('reads %j with the default %s as %s', async (text, isConfirmedByDefault, expected) => {
  stubInput(text, { isTTY: true });

  expect(await promptOnTerminal('Continue?', isConfirmedByDefault)).toBe(expected);
});

test('does not read a confirmation from a pipe', async () => {
  stubInput('y\n', { isTTY: false });

  expect(await promptOnTerminal('Continue?', true)).toBe(false);
});
