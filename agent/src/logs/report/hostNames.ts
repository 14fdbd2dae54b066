const HOST = String.raw`([a-z\d][\w.-]{0,251}[a-z\d])`;
const OPENING_QUOTE = `['"“‘]?`;
const NETWORK_SCHEMES = 'https?|wss?|s?ftps?|davs?|ipps?|mqtts?|smb|nfs|ssh|rtsp|tcp|udp';
const UNIT_TYPES = 'service|socket|target|scope|slice|timer';
// The patterns also match these words, as in `resolve host name for` and `qrc:/Main.qml`. None
// identifies a machine, and a match is removed from every line of the report.
const GENERIC_WORD_PATTERN =
  /^(?:localhost|steam|name|address|for|no|temporary|symlink|file|qrc|unix|desktop|trash|[\d.]+)$/i;

const HOST_NAME_PATTERNS = [
  // A URL, with or without credentials.
  String.raw`\b(?:${NETWORK_SCHEMES})://(?:[^\s/]{1,256}@)?${HOST}`,
  // An SMB share: `//attic/games`, or `\\attic\games` in the kernel's messages.
  String.raw`(?:^|[\s'"=])(?://|\\\\)${HOST}`,
  // An NFS export, `attic:/games`.
  String.raw`(?:^|[\s'"=])${HOST}:/(?!/)`,
  // An SSH destination, `kim@attic`. A template unit and an email address are excluded.
  String.raw`\w@(?!\S{1,256}\.(?:${UNIT_TYPES})\b)([a-z][\w-]{1,62})(?![\w-]|\.\w)`,
  // PAM's and GVfs's fields: `rhost=attic`, `server=attic`.
  String.raw`\b(?:r?host(?:name)?|server)=${OPENING_QUOTE}${HOST}`,
  String.raw`\b(?:nfs|lockd): server ${HOST}`,
  // The lookup errors of curl, OpenSSH, sudo, mount.nfs, mount.cifs, GLib, Go and Node.js.
  String.raw`\bresolve (?:host(?: ?name)?|server|address for):? ${OPENING_QUOTE}${HOST}`,
  String.raw`\b(?:error resolving|(?:tcp|udp): lookup|getaddrinfo E\w+) ${OPENING_QUOTE}${HOST}`,
  // Connection errors: `to host attic port 22`, `to attic:1883`. A MAC address has more colons.
  String.raw`\b(?:to|from|by|host) ${HOST}(?: port |:)\d{2,5}\b(?!:\w)`,
].map((source) => new RegExp(source, 'gim'));

/** The words of `text` that their context shows to be host names. */
export function findHostNames(text: string): string[] {
  const matches = HOST_NAME_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
  return matches.flatMap(([, name]) => (name && !GENERIC_WORD_PATTERN.test(name) ? name : []));
}

/** The names in a hosts file, except the loopback names and those of a block list. */
export function parseHostsFile(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const [address = '', ...names] = line.replace(/#.*/, '').trim().split(/\s+/);
    return /^(?:127\.|0\.0\.0\.0$|::1?$|f[ef]0\d::\d$)/.test(address) ? [] : names;
  });
}

/** The `search` and `domain` entries of resolv.conf. */
export function parseSearchDomains(text: string): string[] {
  const lines = text.match(/(?<=^(?:search|domain)[ \t]).*/gm) ?? [];
  // systemd-resolved writes `search .` when there is none.
  return lines.flatMap((line) => line.match(/\w[\w.-]*\w/g) ?? []);
}
