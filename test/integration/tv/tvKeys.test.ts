import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { waitUntil } from '../../support/waitUntil';
import { startTvAndPhone } from './tvTestPhone';

const KEY_TABLE = [
  ['up', 'UP', 'DPAD_UP', 'KEY_UP'],
  ['down', 'DOWN', 'DPAD_DOWN', 'KEY_DOWN'],
  ['left', 'LEFT', 'DPAD_LEFT', 'KEY_LEFT'],
  ['right', 'RIGHT', 'DPAD_RIGHT', 'KEY_RIGHT'],
  ['ok', 'ENTER', 'DPAD_CENTER', 'KEY_ENTER'],
  ['back', 'BACK', 'BACK', 'KEY_RETURN'],
  ['home', 'HOME', 'HOME', 'KEY_HOME'],
  ['play', 'PLAY', 'MEDIA_PLAY', 'KEY_PLAY'],
  ['pause', 'PAUSE', 'MEDIA_PAUSE', 'KEY_PAUSE'],
  ['rewind', 'REWIND', 'MEDIA_REWIND', 'KEY_REWIND'],
  ['fastForward', 'FASTFORWARD', 'MEDIA_FAST_FORWARD', 'KEY_FF'],
  ['channelUp', 'CHANNELUP', 'CHANNEL_UP', 'KEY_CHUP'],
  ['channelDown', 'CHANNELDOWN', 'CHANNEL_DOWN', 'KEY_CHDOWN'],
  ['info', 'INFO', 'INFO', 'KEY_INFO'],
  ['settings', 'MENU', 'SETTINGS', 'KEY_MENU'],
  ...Array.from('0123456789', (digit) => [`digit${digit}`, digit, digit, `KEY_${digit}`]),
];

async function startConnectedTv(FakeTv) {
  const { tv, phone } = await startTvAndPhone(FakeTv);
  return { tv, client: await phone.connectTv(tv) };
}

test.each([
  ['webos', FakeWebOsTv, 1],
  ['googletv', FakeGoogleTv, 2],
  ['tizen', FakeTizenTv, 3],
])('%s receives every key in order', async (_kind, FakeTv, columnIndex) => {
  const { tv, client } = await startConnectedTv(FakeTv);

  await Promise.all(KEY_TABLE.map(([key]) => client.pressKey(key)));
  await waitUntil(() => tv.recordedKeys.length === KEY_TABLE.length);

  expect(tv.recordedKeys).toEqual(KEY_TABLE.map((row) => row[columnIndex]));
});

test.each([
  ['the source key on webos', FakeWebOsTv, (client) => client.pressKey('source')],
  ['text on googletv', FakeGoogleTv, (client) => client.sendText('news')],
  ['an input on tizen', FakeTizenTv, (client) => client.setInput('HDMI_2')],
])('rejects %s as unsupported', async (_description, FakeTv, sendCommand) => {
  const { client } = await startConnectedTv(FakeTv);

  await expect(sendCommand(client)).rejects.toMatchObject({ errorCode: 'unsupported' });
});

describe.each([
  ['webos', FakeWebOsTv],
  ['tizen', FakeTizenTv],
])('%s', (_kind, FakeTv) => {
  test('launches each app that it lists', async () => {
    const { tv, client } = await startConnectedTv(FakeTv);
    await waitUntil(() => client.getState().apps.length > 0);
    const appIds = client.getState().apps.map(({ id }) => id);

    await Promise.all(appIds.map(client.launchApp));
    await waitUntil(() => tv.launchedAppIds.length === appIds.length);

    expect(tv.launchedAppIds).toEqual(appIds);
  });

  test('replaces and submits the text of the focused field', async () => {
    const { tv, client } = await startConnectedTv(FakeTv);

    await client.sendText('news');
    await client.sendText('Amélie "2001" 🎬');
    await waitUntil(() => tv.submittedTexts.length === 2);

    expect(tv.submittedTexts).toEqual(['news', 'Amélie "2001" 🎬']);
  });

  test('rejects text once the field has lost the focus', async () => {
    const { tv, client } = await startConnectedTv(FakeTv);

    tv.setTextFocus(false);
    await waitUntil(() =>
      client.sendText('news').then(
        () => false,
        () => true,
      ),
    );

    await expect(client.sendText('news')).rejects.toMatchObject({ errorCode: 'no_text_field' });
  });
});
