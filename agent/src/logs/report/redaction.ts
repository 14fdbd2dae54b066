export interface PrivateNames {
  userNames: string[];
  hostNames: string[];
  /** The home network's domains. One can be a common word, such as `home`. */
  domainNames: string[];
  steamAccountIds: string[];
}

type Replacement = [pattern: RegExp, placeholder: string];

const HEX_GROUPS = '[0-9a-f]{1,4}(?::[0-9a-f]{1,4}){0,6}';
// Either eight groups or a `::`, which excludes a time of day and a PCI address.
const IPV6_ADDRESS = `(?:[0-9a-f]{1,4}:){7}[0-9a-f]{1,4}|${HEX_GROUPS}::(?:${HEX_GROUPS})?`;

// A URL's `%2F` and a unit name's `\x2d` end in a letter, although they separate two words.
const WORD_START = String.raw`(?:(?<![a-z])|(?<=(?:%|\\x)[0-9a-f]{2}))`;

const DOMAIN_LABELS = String.raw`\b(?:[a-z\d][a-z\d-]{0,62}\.){1,8}`;
const LOCAL_SUFFIXES = String.raw`local|localdomain|lan|home\.arpa|internal|fritz\.box|ts\.net`;
// Any two letters can be a country's domain. The exceptions are file extensions that logs often hold.
const COUNTRY_SUFFIX = '(?!cc|db|go|gz|js|ko|py|rs|sh|so|xz)[a-z]{2}';
const PUBLIC_SUFFIXES = `com|net|org|edu|info|biz|dev|app|xyz|cloud|online|site|home|${COUNTRY_SUFFIX}`;

const FORMAT_REPLACEMENTS: Replacement[] = [
  // A URL's credentials. The password can contain `@`.
  [/(?<=:\/\/)[^\s/]{1,256}(?=@)/g, '[user]'],
  // A URL's query can hold an access token.
  [/(:\/\/[^\s?]{1,512}\?)[^\s'"]+/g, '$1[query]'],
  // An instance of a systemd template, such as `user@1000.service`, is not an email address.
  [/\b[\w.+-]{1,64}@(?:[\w-]+\.)+(?!service|socket|target|scope|slice)[a-z]{2,}\b/gi, '[email]'],
  // PipeWire joins a network speaker's host name, address and port with dots.
  [/(?<!\d)\d{1,3}(?:\.\d{1,3}){3,}(?!\d)/g, '[address]'],
  [new RegExp(`(?<![0-9a-z])(?:${IPV6_ADDRESS})(?![0-9a-z])`, 'gi'), '[address]'],
  // BlueZ and PipeWire write a MAC address with underscores.
  [/(?<![0-9a-z])[0-9a-f]{2}([:_-])[0-9a-f]{2}(?:\1[0-9a-f]{2}){4,}/gi, '[address]'],
  // udev names a USB network adapter after its MAC address.
  [/\b(enx|wlx)[0-9a-f]{12}\b/g, '$1[address]'],
  [/(?<!\d)7656\d{13}(?!\d)|\[U:1:\d+\]|STEAM_\d:\d:\d+|(?<=userdata\/)\d+/g, '[steam-id]'],
  [/(?<=\/(?:home|run\/media)\/)[^\s/'":]+/g, '[user]'],
  [new RegExp(String.raw`${DOMAIN_LABELS}(?:${LOCAL_SUFFIXES})\b`, 'gi'), '[host]'],
  // A D-Bus name such as `org.kde.KWin` starts with such a suffix, and does not end with it.
  [new RegExp(String.raw`${DOMAIN_LABELS}(?:${PUBLIC_SUFFIXES})(?![\w-]|\.\w)`, 'gi'), '[host]'],
  // The agent logs a phone's name, and NetworkManager a Wi-Fi network's name.
  [/\b(deviceName|ssid|connection)([= ])(?:"(?:[^"\\]|\\.)*"|'.*?'(?!\w))/gi, '$1$2[name]'],
];

/** Returns a function that replaces names, addresses and Steam ids with placeholders. */
export function createRedactor(names: PrivateNames): (text: string) => string {
  const qualifiedDomains = names.domainNames.filter((name) => name.includes('.'));
  const hostNames = new Set([...names.hostNames, ...qualifiedDomains]);
  const namedValues = [
    ...[...hostNames].map((name) => ({ name, placeholder: '[host]' })),
    ...names.userNames.map((name) => ({ name, placeholder: '[user]' })),
    ...names.steamAccountIds.map((name) => ({ name, placeholder: '[steam-id]' })),
  ];
  // A name can contain a shorter one, as the host `sam-pc` contains the user `sam`.
  const nameReplacements = namedValues
    .filter(({ name }) => name !== '')
    .sort((first, second) => second.name.length - first.name.length)
    .map(({ name, placeholder }): Replacement => [createWordPattern(name), placeholder]);
  const domainReplacements = names.domainNames.map((name): Replacement => [
    new RegExp(String.raw`${DOMAIN_LABELS}${escapePattern(name)}\b`, 'gi'),
    '[host]',
  ]);

  return (text) =>
    [...FORMAT_REPLACEMENTS, ...domainReplacements, ...nameReplacements].reduce(
      (result, [pattern, placeholder]) => result.replace(pattern, placeholder),
      text,
    );
}

/** Matches `name` in any case, unless it is part of a longer word or is itself a placeholder. */
function createWordPattern(name: string): RegExp {
  // A mount unit's name escapes each hyphen of its path.
  const nameSource = escapePattern(name).replaceAll('-', String.raw`(?:-|\\x2d)`);
  const placeholderText = String.raw`(?<=\[)(?:user|host|name|email|address|steam-id|query)\]`;
  return new RegExp(`${WORD_START}(?!${placeholderText})${nameSource}(?![a-z])`, 'giu');
}

function escapePattern(name: string): string {
  return name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
