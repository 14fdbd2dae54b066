import packageManifest from '../package.json';

export const AGENT_VERSION = packageManifest.version;
