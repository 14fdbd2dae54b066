interface OsImage {
  /** Such as `2027-01-05`. */
  buildDate: string;
  isBootable: boolean;
  isGameModeBroken: boolean;
  /** False for an image that an update replaced before `setup` ran. */
  hasSetupFiles: boolean;
}

function createImage(buildDate: string, isGameModeBroken = false): OsImage {
  return { buildDate, isBootable: true, isGameModeBroken, hasSetupFiles: true };
}

/** The installed versions of an image-based OS, and its boot loader. */
export class OsImages {
  booted = createImage('2026-12-28');
  /** The next boot's image comes first. */
  bootOrder = [this.booted, createImage('2026-12-14')];
  staged: OsImage | null = null;
  /** `no_effect`: the command succeeds, and the boot loader starts the same version again. */
  rollbackFault: 'none' | 'command_fails' | 'no_effect' = 'none';

  stageUpdate(kind: 'working' | 'broken'): void {
    const installedImages = this.bootOrder.filter((image) => image !== this.staged);
    this.staged = kind === 'broken' ? createImage('2027-01-05', true) : createImage('2027-01-08');
    this.bootOrder = [this.staged, ...installedImages];
  }

  selectImage(selectedImage: OsImage): void {
    this.bootOrder = [selectedImage, ...this.bootOrder.filter((image) => image !== selectedImage)];
  }

  bootNextImage(): void {
    // An update keeps only the version that it replaces.
    if (this.staged) this.bootOrder = [this.staged, this.booted];
    else if (this.rollbackFault === 'no_effect') this.selectImage(this.booted);
    this.booted = this.bootOrder.find((image) => image.isBootable) ?? this.booted;
    this.staged = null;
  }
}
