import fc from 'fast-check';
import {
  deriveReadings,
  parseVolumePayload,
  parseForegroundAppPayload,
  parseInputListPayload,
  parseMacAddresses,
  parsePointerSocketPath,
  parsePowerPayload,
} from './webOsPayloads';

const INPUT_STATUS = parseInputListPayload({
  devices: [
    { id: 'HDMI_1', label: 'Steam box', appId: 'com.webos.app.hdmi1' },
    { id: 'AV_1', label: ' ' },
  ],
});

test.each([
  [{ state: 'Active' }, 'on'],
  [{ state: 'Screen Saver' }, 'on'],
  [{ state: 'Active', processing: 'Screen On' }, 'on'],
  [{ state: 'Active', processing: 'Request Power Off' }, 'in_transition'],
  [{ state: 'Active', processing: 'Prepare Active Standby' }, 'in_transition'],
  [{ state: 'Active Standby', processing: 'Screen On' }, 'in_transition'],
  [{ state: 'Screen Off' }, 'screen_off'],
  [{ state: 'Active Standby' }, 'standby'],
  [{ state: 'Suspend' }, 'off'],
  [{ state: 'Power Off' }, 'off'],
  [{ state: 'Unknown' }, undefined],
  [{ subscribed: true }, undefined],
])('reads the power payload %j as %s', (payload, expectedState) => {
  expect(parsePowerPayload(payload).powerState).toBe(expectedState);
});

test.each([
  [
    { volume: 7, muted: true },
    { volume: 7, isMuted: true },
  ],
  [{ volumeStatus: { volume: 0, muteStatus: false } }, { volume: 0, isMuted: false }],
  [
    { volume: -1, muted: false },
    { volume: null, isMuted: false },
  ],
  [{ volume: 10, scenario: 'mastervolume_ext_speaker_optical' }, { volume: null }],
  [
    { volumeStatus: { volume: 24, soundOutput: 'external_arc', volumeSyncable: true } },
    { volume: 24 },
  ],
  [
    { volumeStatus: { volume: 9, soundOutput: 'tv_external_speaker', volumeSyncable: false } },
    { volume: 9 },
  ],
])('reads the audio payload %j', (payload, expectedStatus) => {
  expect(parseVolumePayload(payload)).toStrictEqual(expectedStatus);
});

test('labels an unnamed input with its id', () => {
  expect(deriveReadings(INPUT_STATUS).inputs).toEqual([
    { id: 'HDMI_1', label: 'Steam box' },
    { id: 'AV_1', label: 'AV_1' },
  ]);
});

test.each([
  ['com.webos.app.hdmi1', { power: 'on', currentInputId: 'HDMI_1', isInputKnown: true }],
  ['netflix', { power: 'on', currentInputId: null, isInputKnown: true }],
  ['', { power: 'off', currentInputId: null, isInputKnown: false }],
  [undefined, { power: 'unknown', currentInputId: null, isInputKnown: false }],
])('derives power and input from the foreground app %j', (foregroundAppId, expectedReadings) => {
  expect(deriveReadings({ ...INPUT_STATUS, foregroundAppId })).toMatchObject(expectedReadings);
});

test('prefers the power service to the foreground app', () => {
  expect(deriveReadings({ powerState: 'standby', foregroundAppId: 'netflix' }).power).toBe('off');
});

test.each([
  ['absent', {}],
  ['unassigned', { wiredInfo: { macAddress: '00:00:00:00:00:00' } }],
  ['malformed', { wiredInfo: { macAddress: 'n/a' } }],
])('keeps the Wi-Fi MAC address when the wired one is %s', (_description, wiredFields) => {
  const payload = { ...wiredFields, wifiInfo: { macAddress: '02:AB:00:00:00:01' } };

  expect(parseMacAddresses(payload)).toEqual(['02:ab:00:00:00:01']);
});

test.each([
  ['wss://127.0.1.99:3001/resources/a/pointer.sock', '/resources/a/pointer.sock'],
  ['ws://127.0.1.20:3000/a\r\nOrigin: x', null],
  ['pointer.sock', null],
])('takes only a valid path from the socket URL %j', (socketPath, expectedPath) => {
  expect(parsePointerSocketPath({ socketPath })).toBe(expectedPath);
});

test.each([
  parseVolumePayload,
  parseForegroundAppPayload,
  parseInputListPayload,
  parseMacAddresses,
  parsePointerSocketPath,
  parsePowerPayload,
])('%p accepts any JSON value in any field', (parsePayload) => {
  const fieldName = fc.constantFrom(
    ...'state processing volumeStatus volume mute devices appId wifiInfo socketPath'.split(' '),
  );
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.dictionary(fieldName, fc.jsonValue())), (payload) => {
      expect(() => parsePayload(payload)).not.toThrow();
    }),
    { seed: 3001 },
  );
});
