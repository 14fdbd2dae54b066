const cleanupFunctions: (() => unknown)[] = [];

afterEach(async () => {
  const errors: unknown[] = [];
  // A skipped function would leave a server listening, and Jest would never exit.
  for (const runCleanup of cleanupFunctions.splice(0).reverse()) {
    try {
      await runCleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  jest.restoreAllMocks();
  jest.clearAllMocks();
  if (errors.length > 0) throw errors[0];
});

/** Runs `runCleanup` after the current test, in the reverse order of registration. */
export function registerCleanup(runCleanup: () => unknown): void {
  cleanupFunctions.push(runCleanup);
}
