import fc from 'fast-check';
import { parseHostAddress } from './hostAddress';

const SEED = 1918;

test.each([
  ['Bazzite', null],
  ['bazzite.local.', null],
  ['  BAZZITE.Local\r\n', null],
  ['ｂａｚｚｉｔｅ', null],
  ['bazzite:9000', 9000],
  ['Https://bazzite.local:8747/v1/info?a=1', 8747],
])('reads %j as bazzite.local', (text, port) => {
  const address = { kind: 'hostname', hostname: 'bazzite.local', port };

  expect(parseHostAddress(text)).toEqual({ isValid: true, address });
});

test.each([
  ['192.168.1.20', '192.168.1.20', null],
  [' 10.0.0.100:9000 ', '10.0.0.100', 9000],
  ['https://172.16.0.5:8747/', '172.16.0.5', 8747],
  ['１９２．１６８。１．２０：８７４７', '192.168.1.20', 8747],
  ['١٩٢٫١٦٨.۱.۲۰', '192.168.1.20', null],
  ['192,168,1,20', '192.168.1.20', null],
  ['\u200e192.168.1.20\u200b', '192.168.1.20', null],
  ['192.168.000.010', '192.168.0.10', null],
  ['169.254.7.7', '169.254.7.7', null],
  ['127.0.0.1', '127.0.0.1', null],
])('reads %j as the IP address %s', (text, ip, port) => {
  expect(parseHostAddress(text)).toEqual({ isValid: true, address: { kind: 'ip', ip, port } });
});

test.each([
  [' \n', 'empty'],
  ['https://', 'invalid_address'],
  ['living room', 'invalid_address'],
  ['deck@steamdeck', 'invalid_address'],
  ['bazzite..local', 'invalid_address'],
  ['192.168.1', 'invalid_address'],
  ['192.168.1.256', 'invalid_address'],
  ['123456', 'invalid_address'],
  ['bazzite:1:2', 'invalid_address'],
  ['bazzite:', 'invalid_port'],
  ['bazzite:0', 'invalid_port'],
  ['bazzite:65536', 'invalid_port'],
  ['bazzite:1e3', 'invalid_port'],
  ['fe80::1', 'unsupported_ipv6'],
  ['[::1]:8747', 'unsupported_ipv6'],
  ['bazzite.lan', 'unsupported_domain'],
  ['203.0.113.7', 'not_home_network'],
  ['172.32.0.1', 'not_home_network'],
  ['0.0.0.0', 'not_home_network'],
  ['255.255.255.255', 'not_home_network'],
])('refuses %j as %s', (text, reason) => {
  expect(parseHostAddress(text)).toEqual({ isValid: false, reason });
});

test('reads back any private address and port from a URL', () => {
  const octets = fc.array(fc.nat(255), { minLength: 3, maxLength: 3 });
  const property = fc.property(octets, fc.integer({ min: 1, max: 65_535 }), (hostOctets, port) => {
    const ip = [10, ...hostOctets].join('.');

    expect(parseHostAddress(` https://${ip}:${port}/ `)).toMatchObject({ address: { ip, port } });
  });
  fc.assert(property, { seed: SEED });
});

test('does not throw for arbitrary text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.ipV4Extended(), fc.ipV6(), fc.webUrl());
  const property = fc.property(texts, (text) => {
    expect(() => parseHostAddress(text)).not.toThrow();
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
