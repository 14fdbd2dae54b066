import { parseTypedMacAddress, resolveTypedTvAddress } from './tvAddresses';

describe('parseTypedMacAddress', () => {
  test.each([' 3C:8D:20:4F:A1:07 ', '3c-8d-20-4f-a1-07', '3c8d.204f.a107', '3c8d2O4fa1o7'])(
    'reads %j',
    (text) => {
      expect(parseTypedMacAddress(text)).toBe('3c:8d:20:4f:a1:07');
    },
  );

  test.each([
    '',
    '3c:8d:20:4f:a1',
    '3c:8d:20:4f:a1:071',
    '3g:8d:20:4f:a1:07',
    '00:00:00:00:00:00',
    '192.168.100.101',
  ])('rejects %j', (text) => {
    expect(parseTypedMacAddress(text)).toBeNull();
  });
});

describe('resolveTypedTvAddress', () => {
  const DISCOVERED_TV = {
    kind: 'googletv',
    ip: '127.0.1.21',
    name: 'Bedroom TV',
    hostname: 'bedroom-tv.local',
    deviceId: '02:00:00:00:15:0a',
  };

  function resolveText(text: string) {
    return resolveTypedTvAddress({ kind: 'googletv', text }, [DISCOVERED_TV]);
  }

  test.each([' 127.000.001.021 ', '127.0.1.21:6466', 'Bedroom-TV'])(
    'gives %j the name and identifier of the discovered TV',
    (text) => {
      expect(resolveText(text)).toEqual({ isValid: true, target: DISCOVERED_TV });
    },
  );

  test('accepts an IP address that discovery missed', () => {
    expect(resolveText('127.0.1.99').target).toMatchObject({ ip: '127.0.1.99', name: null });
  });

  test.each([
    ['kitchen-tv', 'unknown_hostname'],
    ['127.0.1', 'invalid_address'],
  ])('rejects %j as %s', (text, reason) => {
    expect(resolveText(text)).toEqual({ isValid: false, reason });
  });
});
