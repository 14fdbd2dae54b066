import type { InputMessage } from '@armrest/shared';
import { FollowUpSender } from './followUpSender';
import { UNMEASURED_PING } from './inputSocket';

const PRESS = { t: 'btn', b: 'A', d: 1 } as const;
const RELEASE = { t: 'btn', b: 'A', d: 0 } as const;
const DEFLECTION = { t: 'axis', a: 'LX', v: 1 } as const;

function createSender() {
  const messages: InputMessage[] = [];
  return { messages, sender: new FollowUpSender((batch) => messages.push(...batch)) };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('follows a button edge with a ping within a frame', () => {
  const { sender, messages } = createSender();

  sender.sendInput([RELEASE]);
  jest.advanceTimersByTime(16);

  expect(messages).toEqual([RELEASE, UNMEASURED_PING]);
});

test('sends no follow-up between the frames of a moving stick', () => {
  const { sender, messages } = createSender();
  setInterval(() => sender.sendInput([DEFLECTION]), 17);

  jest.advanceTimersByTime(1000);

  expect(messages).not.toContain(UNMEASURED_PING);
});

test('repeats a held axis, but not a held button', () => {
  const { sender, messages } = createSender();

  sender.sendInput([DEFLECTION, PRESS]);
  jest.advanceTimersByTime(300);

  expect(messages.slice(2)).toEqual([UNMEASURED_PING, DEFLECTION, UNMEASURED_PING]);
});

test('stops after one follow-up once every control is released', () => {
  const { sender, messages } = createSender();

  sender.sendInput([DEFLECTION, PRESS, { ...DEFLECTION, v: 0 }, RELEASE]);
  jest.advanceTimersByTime(1000);

  expect(messages.slice(4)).toEqual([UNMEASURED_PING]);
});
