declare module 'kvparser' {
  interface KeyValues {
    [key: string]: string | KeyValues;
  }

  /** Returns an object whose only key is the document's root key. */
  export function parse(text: string): Record<string, KeyValues>;
}
