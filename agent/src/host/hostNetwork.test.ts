import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { listInterfaceAddresses, sendBroadcast } from './hostNetwork';

test('lists no loopback address', () => {
  expect(listInterfaceAddresses().map(({ address }) => address)).not.toContain('127.0.0.1');
});

test('sends the payload as one datagram', async () => {
  const receiver = createSocket('udp4');
  await once(receiver.bind(0, '127.0.0.1'), 'listening');
  const received = once(receiver, 'message');

  await sendBroadcast(Uint8Array.of(1, 2, 3), '127.0.0.1', receiver.address().port);
  const [datagram] = await received;
  receiver.close();

  expect([...datagram]).toEqual([1, 2, 3]);
});
