import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { decode, type Answer } from 'dns-packet';
import { registerCleanup } from '../../support/cleanup';
import { PHONE_IP } from './homeNetwork';

/** Resolves to a growing list of the address records that reach the phone. Sends no query. */
export async function recordAddressRecords(): Promise<Answer[]> {
  const addressRecords: Answer[] = [];
  const socket = createSocket({ type: 'udp4', reuseAddr: true }, (packet) => {
    const { type, answers = [], additionals = [] } = decode(packet);
    if (type !== 'response') return;
    addressRecords.push(...[...answers, ...additionals].filter((record) => record.type === 'A'));
  });
  registerCleanup(() => socket.close());
  await once(socket.bind(5353), 'listening');
  socket.addMembership('224.0.0.251', PHONE_IP);
  return addressRecords;
}
