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
 * Yields the string entries of a text VDF file, whose keys and values Steam always quotes. A caller
 * can pause in a large file for controller input. Throws at the end of truncated input.
 */
export function* iterateVdfEntries(bytes: Buffer): Generator<VdfEntry> {
  const keyPath: string[] = [];
  for (const [, key, value] of bytes.toString().matchAll(ENTRY_PATTERN)) {
    if (key === undefined) {
      keyPath.pop();
      if (keyPath.length === 0) return;
    } else if (value === undefined) {
      keyPath.push(decodeEscapes(key));
    } else {
      yield { keyPath, key: decodeEscapes(key), value: decodeEscapes(value) };
    }
  }
  throw new Error(`Text VDF is truncated or malformed: byteCount=${bytes.length}`);
}

function decodeEscapes(text: string): string {
  return text.includes('\\') ? text.replace(/\\(.)/gs, '$1') : text;
}
