const QUOTED_STRING = String.raw`"([^"\\]*(?:\\.[^"\\]*)*)"`;
const SPACE_OR_COMMENTS = String.raw`\s*(?://[^\n]*\n\s*)*`;
/** Matches the next `"key" "value"`, `"key" {` or `}`. */
const ENTRY_PATTERN = new RegExp(
  String.raw`${SPACE_OR_COMMENTS}(?:${QUOTED_STRING}\s*(?:${QUOTED_STRING}|\{)|\})`,
  'gsy',
);

interface VdfEntry {
  /** The keys of the enclosing objects, from the root. Valid until the next entry. */
  keyPath: readonly string[];
  key: string;
  value: string;
}

/**
 * Yields the string entries of a text VDF file without building a tree, and throws at the end of
 * truncated input. It is for the files that grow with the library: `parseTextVdf` takes about 40 ms
 * per megabyte and cannot pause for controller input.
 */
export function* iterateVdfEntries(bytes: Buffer): Generator<VdfEntry> {
  const keyPath: string[] = [];
  for (const [, key, value] of bytes.toString().matchAll(ENTRY_PATTERN)) {
    if (key === undefined) {
      keyPath.pop();
      if (keyPath.length === 0) return;
    } else if (value === undefined) {
      keyPath.push(key);
    } else {
      yield { keyPath, key, value: value.includes('\\') ? value.replace(/\\(.)/gs, '$1') : value };
    }
  }
  throw new Error(`Text VDF is truncated or malformed: byteCount=${bytes.length}`);
}
