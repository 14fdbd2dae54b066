import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';

const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex');
// A source map names each module by its path from the workspace root.
const ENTRY_SOURCE_PATH = '/mobile/index.ts';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|agent)\/|\/@armrest\/(dev|test|agent)\/|^\/(mobile|shared)\/.*(\/testing\/|\.test\.)/;

/** Returns one message for each reason why the bundle must not ship. */
export function listBundleViolations(bytecode: Buffer, sourcePaths: string[]): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `Bundle holds a module from outside the app: sourcePath=${sourcePath}`);
  // Without this check, a change of the path format would make the pattern match nothing.
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    violations.push(`Source map lacks the entry point: sourcePath=${ENTRY_SOURCE_PATH}`);
  }
  if (bytecode.indexOf(HERMES_MAGIC) !== 0) violations.push('Bundle is not Hermes bytecode');
  // Hermes stores a string as ASCII, or as UTF-16 when it has any other character.
  if (
    bytecode.includes(SIMULATED_PIN) ||
    bytecode.includes(Buffer.from(SIMULATED_PIN, 'utf16le'))
  ) {
    violations.push("Bundle holds the simulated box's PIN");
  }
  return violations;
}
