import type { BoxProfile } from '../boxProfiles';
import type { CoverArt } from './covers/renderCover';

/** Where Steam keeps a cover: one of its three cache layouts, or the account's custom art. */
export type CoverLayout = 'flat' | 'directory' | 'hashed' | 'custom';

export interface SimulatedGame {
  appId: number;
  name: string;
  /** The type in Steam's app info. The default is `Game`. */
  type?: 'Demo' | 'Music' | 'Tool';
  /** Omitted for a game that was never played. */
  hoursSincePlayed?: number;
  sizeGb?: number;
  art?: CoverArt;
}

type GameRow = [
  name: string,
  scene?: CoverArt['scene'],
  palette?: CoverArt['palette'],
  lettering?: CoverArt['lettering'],
];

const FIRST_APP_ID = 9_000_010;
const FIRST_REMOTE_APP_ID = 9_100_010;
const APP_ID_STEP = 10;
const PLAYED_GAME_COUNT = 22;
const GAME_SIZES_GB = [74, 18, 9, 14, 88, 3, 6.5];
const HANDHELD_GAME_COUNT = 12;

const GAME_ROWS: GameRow[] = [
  ['Ember Ridge', 'mountains', 'ember', 'block'],
  ['Tidewalker', 'sea', 'lagoon', 'serif'],
  ['Night Circuit', 'grid', 'neon', 'slanted'],
  ['Mosswood', 'forest', 'moss', 'serif'],
  ['Polar Signal', 'aurora', 'arctic', 'spaced'],
  ['Dune Courier', 'dunes', 'sand', 'block'],
  ['Glass Meridian', 'planet', 'violet', 'spaced'],
  ['Rooftop Rally', 'city', 'ember', 'slanted'],
  ['Lantern Vale', 'balloons', 'dusk', 'serif'],
  ['Paper Tactics'],
  ['The Ninth Gatehouse', 'portal', 'gold', 'serif'],
  ['Café Étoile', 'city', 'rose', 'serif'],
  ['Kelp & Compass', 'sea', 'gold', 'block'],
  ['Redshift Salvage', 'planet', 'crimson', 'block'],
  ['Frostline', 'mountains', 'ice', 'spaced'],
  ['Owl Hollow', 'forest', 'violet', 'serif'],
  ['Turbo Lagoon 2', 'grid', 'lagoon', 'slanted'],
  ['Cloud Post', 'balloons', 'ice', 'block'],
  ['Saffron Road', 'dunes', 'dusk', 'serif'],
  ['Verdant Engine', 'portal', 'moss', 'spaced'],
  ['Midnight Tram', 'city', 'arctic', 'spaced'],
  ['Ashen Pines', 'forest', 'crimson', 'block'],
  ['Petal Regatta', 'sea', 'rose', 'slanted'],
  ['Sølvfjell', 'aurora', 'neon', 'serif'],
  ['Amber Outpost', 'planet', 'sand', 'slanted'],
  ['Echo Chamber Zero', 'portal', 'neon', 'block'],
  ['Jade Summit', 'mountains', 'moss', 'serif'],
  ['Tiny Foundry: The Extremely Complete Edition'],
  ['Moonlit Caravan', 'dunes', 'arctic', 'spaced'],
];

function createGames(rows: GameRow[], firstAppId: number): SimulatedGame[] {
  return rows.map(([name, scene, palette, lettering], index) => ({
    appId: firstAppId + index * APP_ID_STEP,
    name,
    hoursSincePlayed: index < PLAYED_GAME_COUNT ? 2 + 5 * index ** 2 : undefined,
    sizeGb: GAME_SIZES_GB[index % GAME_SIZES_GB.length],
    art: scene && palette && lettering && { scene, palette, lettering },
  }));
}

const LIBRARY_GAMES = createGames(GAME_ROWS, FIRST_APP_ID);

/** Installed only on the Remote Play hosts. */
export const REMOTE_GAMES = createGames(
  [
    ['Iron Monsoon', 'city', 'lagoon', 'block'],
    ['Starlit Armada', 'planet', 'arctic', 'serif'],
    ['Apex Sunset', 'grid', 'ember', 'slanted'],
    ['Crown of Cinders', 'portal', 'crimson', 'serif'],
    ['Highland Drift', 'mountains', 'dusk', 'slanted'],
  ],
  FIRST_REMOTE_APP_ID,
);

export const DOWNLOADING_GAME: SimulatedGame = {
  appId: 9_000_900,
  name: 'Low Orbit',
  art: { scene: 'planet', palette: 'lagoon', lettering: 'spaced' },
};

export const SHORTCUT_GAME: SimulatedGame = {
  appId: 3_141_592_653,
  name: 'Pixel Arcade',
  art: { scene: 'grid', palette: 'moss', lettering: 'block' },
};

export const PROTON_TOOL: SimulatedGame = { appId: 9_000_990, name: 'Proton 11.0', type: 'Tool' };

export const HIDDEN_GAME: SimulatedGame = { appId: 9_000_960, name: 'Goose Dating Simulator' };

/** Installed apps that the library must omit. Only Proton has a tool manifest. */
export const UNLISTED_APPS: SimulatedGame[] = [
  PROTON_TOOL,
  HIDDEN_GAME,
  { appId: 9_000_970, name: 'Tidewalker Soundtrack', type: 'Music' },
  { appId: 9_000_980, name: 'Ember Ridge Dedicated Server', type: 'Tool' },
];

export const REMOTE_HOSTS = [
  {
    id: '11427760384520931877',
    name: 'study-pc',
    isOnline: true,
    appIds: REMOTE_GAMES.map(({ appId }) => appId),
  },
  {
    id: '4096318872045516233',
    name: 'work-laptop',
    isOnline: false,
    appIds: REMOTE_GAMES.slice(-2).map(({ appId }) => appId),
  },
];

export const ALL_GAMES = [...LIBRARY_GAMES, ...REMOTE_GAMES, DOWNLOADING_GAME, SHORTCUT_GAME];

export function listInstalledGames({ kind }: BoxProfile): SimulatedGame[] {
  return kind === 'handheld' ? LIBRARY_GAMES.slice(0, HANDHELD_GAME_COUNT) : LIBRARY_GAMES;
}

export function getSimulatedAppId(name: string): number {
  const game = ALL_GAMES.find((candidate) => candidate.name === name);
  if (!game) throw new Error(`No simulated game has that name: name=${name}`);
  return game.appId;
}
