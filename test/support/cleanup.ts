const cleanupFunctions: (() => unknown)[] = [];

afterEach(async () => {
  for (const runCleanup of cleanupFunctions.splice(0).reverse()) await runCleanup();
});

/** Runs `runCleanup` after the current test, in the reverse order of registration. */
export function registerCleanup(runCleanup: () => unknown): void {
  cleanupFunctions.push(runCleanup);
}
