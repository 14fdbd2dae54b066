import fc from 'fast-check';
import { formatInvitationQrText, parseQrPayload } from './qrPayload';

const SEED = 18_004;
const PAYLOAD = {
  v: 1,
  host: 'bazzite.local',
  ip: '192.168.1.20',
  port: 8747,
  fp: 'ab'.repeat(32),
  code: '012345',
};

function formatPayload(fields: object = {}): string {
  return JSON.stringify({ ...PAYLOAD, ...fields });
}

test.each([
  ['as the agent writes it', formatPayload()],
  ['with a byte order mark and a line end', `\ufeff${formatPayload()}\r\n`],
  ['with an added field', formatPayload({ name: 'Living room' })],
])('accepts a code %s', (_title, text) => {
  expect(parseQrPayload(text)).toEqual({ isValid: true, payload: PAYLOAD });
});

test.each([
  ['a Wi-Fi code', 'foreign_code', 'WIFI:S:Home;T:WPA;P:secret;;'],
  ["another product's versioned JSON", 'foreign_code', '{"v":2,"ticket":"A17"}'],
  ['a PIN of five digits', 'foreign_code', formatPayload({ code: '12345' })],
  ['version 2', 'newer_version', formatPayload({ v: 2, code: undefined })],
  ['a public address', 'not_home_network', formatPayload({ ip: '203.0.113.7' })],
])('rejects %s as %s', (_title, reason, text) => {
  expect(parseQrPayload(text)).toEqual({ isValid: false, reason });
});

test('rejects arbitrary text, arbitrary JSON and a code truncated at any character', () => {
  const code = formatPayload();
  const truncatedCodes = fc.nat(code.length - 1).map((length) => code.slice(0, length));
  const property = fc.property(fc.oneof(fc.string(), fc.json(), truncatedCodes), (text) => {
    expect(parseQrPayload(text)).toEqual({ isValid: false, reason: 'foreign_code' });
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

describe('formatInvitationQrText', () => {
  const box = {
    name: 'Salón 🎮',
    hostname: 'bazzite.local',
    lastIp: '192.168.1.20',
    port: 8747,
    certFingerprint: 'a'.repeat(64),
  };
  const guestInvitation = { code: 'b'.repeat(16), invitationId: 'c'.repeat(16), remainingS: 300 };

  test("writes a guest's code in ASCII that parses to the box's name", () => {
    const text = formatInvitationQrText(box, guestInvitation);

    expect(text).toMatch(/^[ -~]+$/);
    expect(parseQrPayload(text)).toMatchObject({ payload: { v: 2, name: 'Salón 🎮' } });
  });

  test('writes a code for full access in the format that app 1.1.0 reads', () => {
    const text = formatInvitationQrText(box, { code: '135790', remainingS: 300 });

    expect(JSON.parse(text)).toEqual({
      v: 1,
      host: 'bazzite.local',
      ip: '192.168.1.20',
      port: 8747,
      fp: box.certFingerprint,
      code: '135790',
    });
  });
});
