import type { LinuxHost } from '../host/linuxHost.types';

export class SteamLibrary {
  constructor(readonly host: LinuxHost) {}
}
