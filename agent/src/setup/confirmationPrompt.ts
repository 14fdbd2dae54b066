import { createInterface } from 'node:readline';

const RESPONSE_PATTERN = /^(y|yes|n|no)$/;

export type ConfirmationPrompt = (
  question: string,
  isConfirmedByDefault: boolean,
) => Promise<boolean>;

/** Resolves to false when the input ends, or is not a terminal. */
export async function promptOnTerminal(
  question: string,
  isConfirmedByDefault: boolean,
): Promise<boolean> {
  if (!process.stdin.isTTY) {
    console.log(`${question} No, as this is not a terminal. Add --yes to agree.`);
    return false;
  }
  const prompt = `${question} ${isConfirmedByDefault ? '[Y/n]' : '[y/N]'} `;
  const lines = createInterface({ input: process.stdin });
  try {
    process.stdout.write(prompt);
    for await (const line of lines) {
      const response = line.trim().toLowerCase();
      if (response === '') return isConfirmedByDefault;
      if (RESPONSE_PATTERN.test(response)) return response.startsWith('y');
      process.stdout.write(prompt);
    }
    return false;
  } finally {
    // An open reader would compete with sudo for the password.
    lines.close();
  }
}
