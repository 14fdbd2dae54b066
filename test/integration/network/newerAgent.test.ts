import {
  actionListSchema,
  agentInfoSchema,
  audioStateSchema,
  channelEventSchema,
  displayStatusSchema,
  downloadListSchema,
  gameListSchema,
  launcherListSchema,
  logPageSchema,
  mediaStateSchema,
  remotePlayHostListSchema,
  serviceListSchema,
  steamStatusSchema,
  telemetrySchema,
  wakeOnLanStatusSchema,
} from '@armrest/shared';
import { startPairedClient } from '../../support/agent/startPairedClient';

async function fetchBodyText(path: string): Promise<string> {
  const { client, simulatedBox } = await startPairedClient();
  simulatedBox.audio.startMediaPlayer();
  const { body } = await client.sendRequest({ method: 'GET', path });
  return new TextDecoder().decode(body);
}

/** A reviver for `JSON.parse`. */
function addUnknownField(_key: string, value: unknown): unknown {
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isRecord ? { ...value, newerField: 1 } : value;
}

test.each([
  ['/v1/info', agentInfoSchema],
  ['/v1/telemetry?unit=system/sddm.service', telemetrySchema],
  ['/v1/services', serviceListSchema],
  ['/v1/logs?unit=system/sddm.service', logPageSchema],
  ['/v1/actions', actionListSchema],
  ['/v1/steam', steamStatusSchema],
  ['/v1/games', gameListSchema],
  ['/v1/downloads', downloadListSchema],
  ['/v1/launchers', launcherListSchema],
  ['/v1/remote-play/hosts', remotePlayHostListSchema],
  ['/v1/audio', audioStateSchema],
  ['/v1/media', mediaStateSchema],
  ['/v1/display', displayStatusSchema],
  ['/v1/wake-on-lan', wakeOnLanStatusSchema],
])('ignores an unknown field in every object of %s', async (path, schema) => {
  const text = await fetchBodyText(path);

  expect(schema.parse(JSON.parse(text, addUnknownField))).toEqual(JSON.parse(text));
});

test.each([
  ['/v1/telemetry', 'role', 'library', telemetrySchema],
  ['/v1/downloads', 'state', 'queued', downloadListSchema],
  ['/v1/audio', 'kind', 'other', audioStateSchema],
  ['/v1/media', 'status', 'stopped', mediaStateSchema],
  ['/v1/wake-on-lan', 'state', 'unknown', wakeOnLanStatusSchema],
])('in %s, reads an unknown %s as %s', async (path, field, expectedValue, schema) => {
  const text = await fetchBodyText(path);
  const newerText = text.replace(new RegExp(`"${field}":"[^"]*"`, 'g'), `"${field}":"newer"`);

  const body = schema.parse(JSON.parse(newerText));

  expect(JSON.stringify(body)).toContain(`"${field}":"${expectedValue}"`);
});

test.each([
  [
    { t: 'ready', playerNumber: 1, hasRumble: true },
    { t: 'ready', playerNumber: 1 },
  ],
  [
    { t: 'error', errorCode: 'newer', message: '' },
    { t: 'error', errorCode: 'internal_error', message: '' },
  ],
])('reads the channel event %j as %j', (event, expected) => {
  expect(channelEventSchema.parse(event)).toEqual(expected);
});
