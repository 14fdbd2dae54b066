import { createInterface } from 'node:readline';

const ANSWER_PATTERN = /^(y|yes|n|no)?$/;

export type AskConfirmation = (question: string, defaultAnswer: boolean) => Promise<boolean>;

/** Resolves to false when the input ends, or is not a terminal. */
export async function askOnTerminal(question: string, defaultAnswer: boolean): Promise<boolean> {
  if (!process.stdin.isTTY) {
    console.log(`${question} No, as this is not a terminal. Add --yes to agree.`);
    return false;
  }
  const prompt = `${question} ${defaultAnswer ? '[Y/n]' : '[y/N]'} `;
  const lines = createInterface({ input: process.stdin });
  try {
    process.stdout.write(prompt);
    for await (const line of lines) {
      const answer = line.trim().toLowerCase();
      if (ANSWER_PATTERN.test(answer))
        return answer === '' ? defaultAnswer : answer.startsWith('y');
      process.stdout.write(prompt);
    }
    return false;
  } finally {
    // An open reader would compete with sudo for the password.
    lines.close();
  }
}
