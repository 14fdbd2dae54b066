import { getVdfInteger, getVdfObject, getVdfString, parseTextVdf, parseUint32 } from './vdf';

const STATE_INSTALLED = 4;
const STATE_UPDATE_RUNNING = 256;
const STATE_UPDATE_PAUSED = 512;
const STATE_UPDATE_STARTED = 1024;
const STATE_UNINSTALLING = 2048;
const STATE_PREALLOCATING = 524_288;
const STATE_DOWNLOADING = 1_048_576;
const STATE_STAGING = 2_097_152;
const STATE_COMMITTING = 4_194_304;
const STARTED_UPDATE_MASK =
  STATE_UPDATE_RUNNING |
  STATE_UPDATE_STARTED |
  STATE_PREALLOCATING |
  STATE_DOWNLOADING |
  STATE_STAGING |
  STATE_COMMITTING;

/** An installation or update that Steam has begun. One that is only scheduled does not count. */
interface AppUpdate {
  isPaused: boolean;
  downloadedBytes: number;
  totalBytes: number;
}

export interface AppManifest {
  appId: number;
  name: string;
  /** The directory's name below `steamapps/common`. */
  installDirectory: string;
  isInstalled: boolean;
  /** Unix time; 0 when never played. */
  lastPlayedS: number;
  sizeBytes: number;
  update: AppUpdate | null;
}

/** Parses `steamapps/appmanifest_<id>.acf`. */
export function parseAppManifest(bytes: Buffer): AppManifest {
  const appState = parseTextVdf(bytes);
  const appIdText = getVdfString(appState, 'appid');
  const appId = parseUint32(appIdText);
  if (appId === 0) throw new Error(`App manifest has no valid id: appid=${appIdText}`);

  const flags = getVdfInteger(appState, 'StateFlags');
  const installDirectory = getVdfString(appState, 'installdir');
  // Manifests from old Steam clients have the name only in `UserConfig`.
  const name =
    getVdfString(appState, 'name') || getVdfString(getVdfObject(appState, 'UserConfig'), 'name');
  const isPaused = (flags & STATE_UPDATE_PAUSED) !== 0;
  const hasUpdate = isPaused || (flags & STARTED_UPDATE_MASK) !== 0;
  const totalBytes = getVdfInteger(appState, 'BytesToDownload');
  const downloadedBytes = Math.min(getVdfInteger(appState, 'BytesDownloaded'), totalBytes);
  return {
    appId,
    name: name.trim() || installDirectory || appIdText,
    installDirectory,
    isInstalled: (flags & (STATE_INSTALLED | STATE_UNINSTALLING)) === STATE_INSTALLED,
    lastPlayedS: parseUint32(getVdfString(appState, 'LastPlayed')),
    sizeBytes: getVdfInteger(appState, 'SizeOnDisk'),
    update: hasUpdate ? { isPaused, downloadedBytes, totalBytes } : null,
  };
}
