export const PROTOCOL_VERSION = 1;
export const DEFAULT_AGENT_PORT = 8747;
/** The mDNS service type `_armrest._tcp`, in the short form that mDNS libraries take. */
export const AGENT_SERVICE_TYPE = 'armrest';
