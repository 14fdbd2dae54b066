import type { Game, Launcher } from '@armrest/shared';

export interface GameLibrary {
  /** Most recently played first. */
  games: Game[];
  etag: string | null;
}

export interface CustomLauncher extends Launcher {
  id: string;
}

export interface LauncherTarget {
  kind: 'launcher';
  name: string;
  command: string;
}

/** What a box can start. `name` is for messages. */
export type LaunchTarget =
  | { kind: 'game'; name: string; appId: number; coverUrl: string | null }
  | LauncherTarget
  | {
      kind: 'stream';
      name: string;
      appId: number;
      coverUrl: string | null;
      hostId: string;
      hostName: string;
    };
