import type { PlaceholderValues } from './command.types';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/;

/** Fills the placeholders of `argvTemplate`. A value stays one argument, whichever text it holds. */
export function buildArgv(argvTemplate: readonly string[], values: PlaceholderValues): string[] {
  return argvTemplate.flatMap((argument) => {
    const placeholderName = PLACEHOLDER_PATTERN.exec(argument)?.[1];
    if (placeholderName === undefined) return [argument];

    const value = values[placeholderName];
    if (value === undefined) {
      throw new Error(`Placeholder has no value: name=${placeholderName} argument=${argument}`);
    }
    // A replacer function keeps `$&` and `$$` in a value literal.
    return [value].flat().map((element) => argument.replace(PLACEHOLDER_PATTERN, () => element));
  });
}
