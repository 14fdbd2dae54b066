import { parseTypedMacAddress } from './macAddress';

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
