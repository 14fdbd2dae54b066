import { readHostFile } from './hostFiles';
import type { LinuxHost } from './linuxHost.types';

const SOCKET_TABLE_PATHS = ['/proc/net/tcp', '/proc/net/tcp6'];
const USER_ID_COLUMN_INDEX = 7;
const STATE_ESTABLISHED = '01';
const STATE_LISTEN = '0A';
// How the kernel prints 127.0.0.1 and ::ffff:127.0.0.1 on a little-endian processor.
const LOOPBACK_HEX_ADDRESSES = ['0100007F', '0000000000000000FFFF00000100007F'];

/** An endpoint is `ADDRESS:PORT` in uppercase hex. */
interface TcpSocket {
  localEndpoint: string;
  remoteEndpoint: string;
  state: string;
  userId: number;
}

export async function isPortListening(host: LinuxHost, port: number): Promise<boolean> {
  return (await listTcpSockets(host)).some(
    ({ localEndpoint, state }) =>
      state === STATE_LISTEN && localEndpoint.endsWith(formatPortSuffix(port)),
  );
}

/**
 * Resolves to the id of the user who connected from 127.0.0.1:`clientPort` to
 * 127.0.0.1:`serverPort`, or to null when no such connection is established.
 */
export async function findClientUserId(
  host: LinuxHost,
  clientPort: number,
  serverPort: number,
): Promise<number | null> {
  const clientSocket = (await listTcpSockets(host)).find(
    ({ localEndpoint, remoteEndpoint, state }) =>
      state === STATE_ESTABLISHED &&
      isLoopbackEndpoint(localEndpoint, clientPort) &&
      isLoopbackEndpoint(remoteEndpoint, serverPort),
  );
  return clientSocket?.userId ?? null;
}

async function listTcpSockets(host: LinuxHost): Promise<TcpSocket[]> {
  const tables = await Promise.all(SOCKET_TABLE_PATHS.map((path) => readHostFile(host, path)));
  return tables.flatMap((table) => table?.match(/^ *\d+: .*/gm) ?? []).map(parseSocketRow);
}

function parseSocketRow(row: string): TcpSocket {
  const columns = row.trim().split(/ +/);
  const [, localEndpoint = '', remoteEndpoint = '', state = ''] = columns;
  return { localEndpoint, remoteEndpoint, state, userId: Number(columns[USER_ID_COLUMN_INDEX]) };
}

function isLoopbackEndpoint(endpoint: string, port: number): boolean {
  return LOOPBACK_HEX_ADDRESSES.some((address) => endpoint === address + formatPortSuffix(port));
}

function formatPortSuffix(port: number): string {
  return `:${port.toString(16).toUpperCase().padStart(4, '0')}`;
}
