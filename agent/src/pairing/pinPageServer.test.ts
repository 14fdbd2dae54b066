import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import type { QrPayload } from '@armrest/shared';
import { renderSVG } from 'uqr';
import { createTestHost } from '../testing/createTestHost';
import { servePinPage } from './pinPageServer';
import { PinSession } from './pinSession';

const QR_PAYLOAD: QrPayload = {
  v: 1,
  host: '<b>box.local',
  ip: '192.168.1.40',
  port: 9000,
  fp: 'ab'.repeat(32),
  code: '024680',
};

let session: PinSession;
let pageUrl: string;

beforeEach(async () => {
  session = new PinSession(createTestHost(), QR_PAYLOAD);
  pageUrl = await servePinPage(session);
});

afterEach(() => session.closePin({ status: 'cancelled' }));

async function fetchUrl(url: string, headers = {}) {
  const [response] = await once(get(url, { headers, agent: false }), 'response');
  return { status: response.statusCode, body: await text(response) };
}

test.each([
  ['PIN', '<span>0</span><span>2</span><span>4</span><span>6</span><span>8</span><span>0</span>'],
  ['QR code', renderSVG(JSON.stringify(QR_PAYLOAD), { border: 4 })],
  ['hostname as text', '&lt;b&gt;box.local'],
  ['address with a custom port', '192.168.1.40:9000'],
])('shows the %s', async (_part, expectedMarkup) => {
  expect((await fetchUrl(pageUrl)).body).toContain(expectedMarkup);
});

test('refuses another Host', async () => {
  expect(await fetchUrl(pageUrl, { Host: 'rebound.example' })).toEqual({ status: 403, body: '' });
});

test('serves nothing at another path', async () => {
  expect((await fetchUrl(new URL(pageUrl).origin)).status).toBe(404);
});

test('sends the paired phone to a waiting page', async () => {
  const request = get(`${pageUrl}/outcome`, { headers: { Expect: '100-continue' } });
  await once(request, 'continue');

  session.closePin({ status: 'paired', deviceName: 'Pixel' });

  const [response] = await once(request, 'response');
  expect(JSON.parse(await text(response))).toEqual({ status: 'paired', deviceName: 'Pixel' });
});

test('stops listening when the PIN closes', async () => {
  session.closePin({ status: 'expired' });
  await session.outcome;

  await expect(fetchUrl(pageUrl)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a PIN expires after five minutes', async () => {
  jest.useFakeTimers();
  const { outcome } = new PinSession(createTestHost(), QR_PAYLOAD);

  jest.advanceTimersByTime(300_000);
  jest.useRealTimers();

  expect(await outcome).toEqual({ status: 'expired' });
});
