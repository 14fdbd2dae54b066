export interface CommandDefinition {
  /** What the agent uses the command for, as `armrest-agent allowlist` prints it. */
  purpose: string;
  /**
   * The argument vector. An argument holds at most one `{name}` placeholder; an array value repeats
   * that argument once per element.
   */
  argv: readonly string[];
  timeoutMs: number;
  maxOutputBytes?: number;
  /** A read-only command is not logged: telemetry would add a line at each poll. */
  isReadOnly?: boolean;
}

export type CommandGroup = Record<string, CommandDefinition>;

export type PlaceholderValues = Record<string, string | readonly string[]>;
