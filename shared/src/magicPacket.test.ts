import { buildMagicPacket } from './magicPacket';

test('holds six 0xff bytes, then the MAC address 16 times', () => {
  const packet = buildMagicPacket('02:1a:2b:3c:4d:5e');

  expect(Buffer.from(packet).toString('hex')).toMatch(/^f{12}(021a2b3c4d5e){16}$/);
});
