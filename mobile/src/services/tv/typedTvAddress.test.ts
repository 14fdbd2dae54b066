import { resolveTypedTvAddress } from './typedTvAddress';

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
