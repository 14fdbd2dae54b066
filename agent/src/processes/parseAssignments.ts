/** Parses `NAME=value` entries, as in a process environment or a uevent file. The last value wins. */
export function parseAssignments(text: string, separator: '\0' | '\n'): Record<string, string> {
  const entries = text.split(separator).flatMap((assignment): [string, string][] => {
    const equalsIndex = assignment.indexOf('=');
    if (equalsIndex < 1) return [];
    return [[assignment.slice(0, equalsIndex), assignment.slice(equalsIndex + 1)]];
  });
  return Object.fromEntries(entries);
}
