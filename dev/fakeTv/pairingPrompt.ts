import { randomBytes } from 'node:crypto';

const CLIENT_KEY_BYTES = 16;

interface PromptRequest {
  onAccept: (clientKey: string) => void;
  onDeny: () => void;
}

/** The dialog in which an LG or Samsung TV asks whether to accept a phone, and the keys that it has issued. */
export class PairingPrompt {
  /** With `ignore`, the prompt stays visible until `accept` or `deny` is called. */
  automaticAnswer: 'accept' | 'deny' | 'ignore' = 'accept';
  shownCount = 0;
  readonly clientKeys = new Set<string>();
  /** Every key that a client has presented, whether valid or not. */
  readonly presentedKeys: string[] = [];
  private request: PromptRequest | null = null;

  get isVisible(): boolean {
    return this.request !== null;
  }

  checkKey(clientKey: string): boolean {
    this.presentedKeys.push(clientKey);
    return this.clientKeys.has(clientKey);
  }

  /** Returns the function that dismisses this prompt without an answer. */
  show(request: PromptRequest): () => void {
    this.request = request;
    this.shownCount += 1;
    if (this.automaticAnswer === 'accept') this.accept();
    if (this.automaticAnswer === 'deny') this.deny();
    return () => {
      if (this.request === request) this.request = null;
    };
  }

  accept(): void {
    if (!this.request) return;
    const clientKey = randomBytes(CLIENT_KEY_BYTES).toString('hex');
    this.clientKeys.add(clientKey);
    this.request.onAccept(clientKey);
    this.request = null;
  }

  deny(): void {
    this.request?.onDeny();
    this.request = null;
  }
}
