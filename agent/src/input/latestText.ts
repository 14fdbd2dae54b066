import type { TextResult } from '@armrest/shared';

/** The result of one phone's latest text, which the phone queries when it missed the response. */
export class LatestText {
  private entry: { id: string; result: Promise<TextResult> } | null = null;

  recordResult(id: string, result: Promise<TextResult>): void {
    this.entry = { id, result };
  }

  /** Resolves when the typing has ended. */
  readResult(id: string): Promise<TextResult> {
    if (this.entry?.id === id) return this.entry.result;
    return Promise.resolve({ typedLength: 0, errorCode: 'not_found' });
  }
}
