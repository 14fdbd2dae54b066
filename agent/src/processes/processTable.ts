import type { LinuxHost } from '../host/linuxHost.types';

export class ProcessTable {
  constructor(readonly host: LinuxHost) {}
}
