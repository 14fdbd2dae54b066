import { basename } from 'node:path';
import type { DisplayConnector } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { listSysfsPaths, readAttribute } from '../telemetry/sysfs';

// Excludes built-in panels, and the writeback connector, which has no display.
const EXTERNAL_CONNECTOR_PATTERN = /^card\d+-(?!eDP|LVDS|DSI|DPI|SPI|Writeback)/;

/** Resolves to null when the kernel lists no external connector, as without a mode-setting driver. */
export async function readConnectors(host: LinuxHost): Promise<DisplayConnector[] | null> {
  const paths = listSysfsPaths(host, '/sys/class/drm', EXTERNAL_CONNECTOR_PATTERN);
  if (paths.length === 0) return null;
  return Promise.all(paths.map((path) => readConnector(host, path)));
}

async function readConnector(host: LinuxHost, path: string): Promise<DisplayConnector> {
  const [status, enabled, powerState] = await Promise.all([
    readAttribute(host, `${path}/status`),
    readAttribute(host, `${path}/enabled`),
    readAttribute(host, `${path}/dpms`),
  ]);
  const isDetectable = status === 'connected' || status === 'disconnected';
  return {
    name: basename(path).replace(/^card\d+-/, ''),
    isConnected: isDetectable ? status === 'connected' : null,
    // A blanked connector stays `enabled`, although it sends no signal.
    isEnabled: enabled === 'enabled' && powerState !== 'Off',
  };
}
