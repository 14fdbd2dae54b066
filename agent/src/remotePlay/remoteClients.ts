import {
  getVdfInteger,
  getVdfObject,
  getVdfString,
  listNumericKeys,
  parseTextVdf,
  parseUint32,
} from '../steam/formats/vdf';

/** A Steam client that the box has connected to at some time. */
export interface RemoteClient {
  id: string;
  name: string;
  updatedAtS: number;
  appIds: number[];
}

/** Parses `config/remoteclients.vdf`. */
export function parseRemoteClients(bytes: Buffer): RemoteClient[] {
  const clients = parseTextVdf(bytes);
  return listNumericKeys(clients).map((id) => {
    const client = getVdfObject(clients, id);
    const apps = getVdfObject(client, 'apps');
    const appIds = listNumericKeys(apps).map((index) => parseUint32(getVdfString(apps, index)));
    return {
      id,
      name: getVdfString(client, 'hostname').trim() || id,
      updatedAtS: getVdfInteger(client, 'lastupdated'),
      appIds: [...new Set(appIds)].filter((appId) => appId !== 0),
    };
  });
}
