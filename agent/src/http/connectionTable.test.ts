import { Socket } from 'node:net';
import { ConnectionTable } from './connectionTable';

const PHONE_IP = '192.168.1.20';
const FLOODING_IP = '192.168.1.66';

let nextPort = 1024;

function addConnections(table: ConnectionTable, ip: string, connectionCount: number): Socket[] {
  return Array.from({ length: connectionCount }, () => {
    const socket = Object.defineProperties(new Socket(), {
      remoteAddress: { value: ip },
      remotePort: { value: nextPort++ },
    });
    table.addConnection(socket);
    return socket;
  });
}

function countOpenSockets(sockets: Socket[]): number {
  return sockets.filter(({ destroyed }) => !destroyed).length;
}

test('evicts from the address that holds the most connections', () => {
  const table = new ConnectionTable();
  const phoneSockets = addConnections(table, PHONE_IP, 3);

  const floodingSockets = addConnections(table, FLOODING_IP, 300);

  expect(countOpenSockets(phoneSockets)).toBe(3);
  expect(countOpenSockets(floodingSockets)).toBe(125);
});

test('does not evict an authenticated connection of that address', () => {
  const table = new ConnectionTable();
  const [authenticatedSocket] = addConnections(table, PHONE_IP, 1);
  table.markAuthenticated(authenticatedSocket);

  addConnections(table, PHONE_IP, 300);

  expect(authenticatedSocket.destroyed).toBe(false);
});

test('evicts the oldest connection when all 128 are authenticated', () => {
  const table = new ConnectionTable();
  const sockets = addConnections(table, FLOODING_IP, 128);
  sockets.forEach((socket) => table.markAuthenticated(socket));

  addConnections(table, PHONE_IP, 1);

  expect(sockets[0].destroyed).toBe(true);
  expect(countOpenSockets(sockets)).toBe(127);
});

test('does not count a closed connection', () => {
  const table = new ConnectionTable();
  const sockets = addConnections(table, PHONE_IP, 128);
  sockets[127].emit('close');

  addConnections(table, PHONE_IP, 1);

  expect(sockets[0].destroyed).toBe(false);
});
