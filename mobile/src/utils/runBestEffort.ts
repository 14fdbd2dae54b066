/** For background work whose failure loses no user data and needs no message. */
export function runBestEffort(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
