import { createTestHost } from '../testing/createTestHost';
import { seedDevice } from '../testing/seedDevice';
import {
  pairGuest,
  requestInvitation,
  sendRequest,
  startExchange,
  startTestAgent,
} from '../testing/startTestAgent';
import { PIN_LIFETIME_MS } from './pinSession';

const EXPIRED_RESPONSE = { status: 410, body: { errorCode: 'pin_expired' } };

async function startWithOwner() {
  const clock = { timeMs: Date.UTC(2027, 0, 9, 20) };
  const host = { ...createTestHost(), getTimeMs: () => clock.timeMs, getMonotonicTimeMs: () => 0 };
  const token = await seedDevice(host, 'Owner phone', 'full');
  return { clock, token, agent: await startTestAgent(host) };
}

async function startWithGuestExchange() {
  const fixture = await startWithOwner();
  const invitation = await requestInvitation(fixture.agent, fixture.token, 'guest');
  const exchange = await startExchange(fixture.agent, invitation.code, invitation.invitationId);
  return { ...fixture, ...invitation, ...exchange };
}

describe('phones', () => {
  test('lists each phone with its access, and marks the caller', async () => {
    const { agent, token } = await startWithOwner();
    await pairGuest(agent, token);

    const { body } = await sendRequest(agent, 'GET /v1/phones', { token });

    const identity = { id: expect.any(String) as string, pairedAt: '2027-01-09T20:00:00.000Z' };
    expect(body).toEqual({
      phones: [
        { ...identity, name: 'Owner phone', access: 'full', isCaller: true },
        { ...identity, name: 'Guest phone', access: 'guest', isCaller: false, remainingS: 43_200 },
      ],
    });
  });

  test('refuses the token of a removed guest', async () => {
    const { agent, token } = await startWithOwner();
    const guestToken = await pairGuest(agent, token);

    await sendRequest(agent, `DELETE /v1/phones/${agent.listDevices()[1].id}`, { token });

    const { status } = await sendRequest(agent, 'GET /v1/input', { token: guestToken });
    expect(status).toBe(401);
  });

  test('responds with not_found to the removal of an unknown phone', async () => {
    const { agent, token } = await startWithOwner();

    const { status } = await sendRequest(agent, 'DELETE /v1/phones/unknown', { token });

    expect(status).toBe(404);
  });
});

describe("a guest's invitation", () => {
  test('pairs once', async () => {
    const { agent, code, invitationId, finishExchange } = await startWithGuestExchange();
    const secondExchange = await startExchange(agent, code, invitationId);
    await finishExchange();

    expect(await secondExchange.finishExchange()).toMatchObject(EXPIRED_RESPONSE);
  });

  test('reports the paired device to the inviter', async () => {
    const { agent, token, finishExchange } = await startWithGuestExchange();
    await finishExchange('Pixel 9');

    const { body } = await sendRequest(agent, 'GET /v1/invitation', { token });

    expect(body).toEqual({ status: 'paired', deviceName: 'Pixel 9' });
  });

  test('closes after five minutes', async () => {
    const { agent, token, clock, finishExchange } = await startWithGuestExchange();

    clock.timeMs += PIN_LIFETIME_MS;

    expect(await finishExchange()).toMatchObject(EXPIRED_RESPONSE);
    const { body } = await sendRequest(agent, 'GET /v1/invitation', { token });
    expect(body).toEqual({ status: 'closed' });
  });

  test("closes at the inviter's next invitation", async () => {
    const { agent, token, finishExchange } = await startWithGuestExchange();

    await requestInvitation(agent, token, 'guest');

    expect(await finishExchange()).toMatchObject(EXPIRED_RESPONSE);
  });

  test('closes after one incorrect code', async () => {
    const { agent, invitationId, finishExchange } = await startWithGuestExchange();
    const incorrectExchange = await startExchange(agent, '0000000000000000', invitationId);

    await incorrectExchange.finishExchange();

    expect(await finishExchange()).toMatchObject(EXPIRED_RESPONSE);
  });

  test('gives no token when its exchange is finished without invitationId', async () => {
    const { agent, pairingId, confirmationMac } = await startWithGuestExchange();
    await agent.openPairing();

    const response = await sendRequest(agent, 'POST /v1/pairing/finish', {
      body: { pairingId, confirmationMac, deviceName: 'Guest phone' },
    });

    expect(response).toMatchObject(EXPIRED_RESPONSE);
  });

  test("gives no token when its code is used as the box's PIN", async () => {
    const { agent, token } = await startWithOwner();
    const { code } = await requestInvitation(agent, token, 'guest');
    await agent.openPairing();

    const { finishExchange } = await startExchange(agent, code);

    expect(await finishExchange()).toMatchObject({ body: { errorCode: 'incorrect_pin' } });
  });
});

describe('an invitation for full access', () => {
  test('pairs a client that sends no invitationId', async () => {
    const { agent, token } = await startWithOwner();
    const { code } = await requestInvitation(agent, token, 'full');
    const { finishExchange } = await startExchange(agent, code);

    await finishExchange('Second phone');

    expect(agent.listDevices()[1]).toMatchObject({ name: 'Second phone', access: 'full' });
  });

  test('closes when its inviter is removed', async () => {
    const { agent, token } = await startWithOwner();
    const { code } = await requestInvitation(agent, token, 'full');
    const { finishExchange } = await startExchange(agent, code);

    agent.revokeDevice(agent.listDevices()[0].id);

    expect(await finishExchange()).toMatchObject(EXPIRED_RESPONSE);
  });
});

test('refuses an invitation with an unknown access', async () => {
  const { agent, token } = await startWithOwner();

  const { status } = await sendRequest(agent, 'POST /v1/invitation', {
    token,
    body: { access: 'admin' },
  });

  expect(status).toBe(400);
});
