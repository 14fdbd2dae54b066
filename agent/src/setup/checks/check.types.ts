/** A `warning` concerns an optional feature, or a state that could not be read. */
export type CheckResult =
  | { status: 'passed'; summary: string }
  | { status: 'warning' | 'failed'; summary: string; fix: string };
