import * as z from 'zod';
import { MAX_INPUT_TEXT_LENGTH, shortcutSchema, specialKeySchema } from './keyboard.schema';
import { displaySessionSchema } from './telemetry.schema';

export const HEARTBEAT_INTERVAL_MS = 2000;
export const HEARTBEAT_TIMEOUT_MS = 4000;
/** The agent drops a press, a click or motion whose `sentAtMs` shows a longer delay. */
export const MAX_INPUT_DELAY_MS = 500;
/** A client that sets `sentAtMs` sends a message this often while it holds a control. */
export const HOLD_REFRESH_INTERVAL_MS = 250;
/** The agent releases the controls of that client after this long without a message. */
export const HOLD_TIMEOUT_MS = 1500;
// A game that polls at 30 frames per second misses a state that lasts less than 34 ms.
export const TAP_HOLD_MS = 60;
export const EDGE_GAP_MS = 40;
/** The agent repeats `rumble` this often while a motor runs. */
export const RUMBLE_REFRESH_INTERVAL_MS = 250;
/** A client stops vibrating after this long without `rumble`. */
export const RUMBLE_TIMEOUT_MS = 1000;
/** In the `features` of an agent that accepts `pad_mode`. */
export const PAD_MODE_FEATURE = 'pad_mode';

const MAX_RELATIVE_DISTANCE = 100_000;
const MAX_TEXT_ID_LENGTH = 64;

// prettier-ignore
export const gamepadButtonSchema = z.enum([
  'A', 'B', 'X', 'Y', 'LB', 'RB', 'BACK', 'START', 'GUIDE', 'L3', 'R3',
  'UP', 'DOWN', 'LEFT', 'RIGHT',
]);
export type GamepadButton = z.infer<typeof gamepadButtonSchema>;

/** Sticks range from -1 to 1 with up negative; the triggers `LT` and `RT` from 0 to 1. */
export const gamepadAxisSchema = z.enum(['LX', 'LY', 'RX', 'RY', 'LT', 'RT']);
export type GamepadAxis = z.infer<typeof gamepadAxisSchema>;

export function isTriggerAxis(axis: GamepadAxis): boolean {
  return axis === 'LT' || axis === 'RT';
}

/** With `on_demand`, the first press plugs the pad in, and it is unplugged when unused. */
const padModeSchema = z.enum(['always', 'on_demand']);
export type PadMode = z.infer<typeof padModeSchema>;

/** The query of `GET /v1/input`. The defaults are what a client of 1.1.0 expects. */
export const channelQuerySchema = z.object({
  padMode: padModeSchema.default('always'),
  rumble: z.stringbool().default(false),
});
export type ChannelQuery = z.infer<typeof channelQuerySchema>;

const motorLevelSchema = z.number().min(0).max(1);
const rumbleSchema = z.object({ strong: motorLevelSchema, weak: motorLevelSchema });
export type Rumble = z.infer<typeof rumbleSchema>;

export const mouseButtonSchema = z.enum(['left', 'right', 'middle']);
export type MouseButton = z.infer<typeof mouseButtonSchema>;

/** 1 is pressed and 0 is released. */
const buttonStateSchema = z.literal([0, 1]);

/** Bounded, because an evdev value is a 32-bit integer. */
const distanceSchema = z.number().min(-MAX_RELATIVE_DISTANCE).max(MAX_RELATIVE_DISTANCE);

const textSchema = z.string().max(MAX_INPUT_TEXT_LENGTH);
const textIdSchema = z.string().max(MAX_TEXT_ID_LENGTH);

/** A message from the app to the agent. */
export const inputMessageSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('btn'), b: gamepadButtonSchema, d: buttonStateSchema }),
  z
    .object({ t: z.literal('axis'), a: gamepadAxisSchema, v: z.number().min(-1).max(1) })
    .refine(({ a, v }) => v >= 0 || !isTriggerAxis(a), {
      path: ['v'],
      error: 'Too small: expected a trigger value >=0',
    }),
  z.object({ t: z.literal('rel'), dx: distanceSchema, dy: distanceSchema }),
  z.object({ t: z.literal('click'), b: mouseButtonSchema }),
  z.object({ t: z.literal('mouse_button'), b: mouseButtonSchema, d: buttonStateSchema }),
  // `dy` is in wheel detents and can be fractional. Positive scrolls up, as REL_WHEEL does.
  z.object({ t: z.literal('scroll'), dy: distanceSchema }),
  z.object({ t: z.literal('text'), s: textSchema }),
  z.object({ t: z.literal('key'), k: specialKeySchema }),
  z.object({ t: z.literal('shortcut'), ...shortcutSchema.shape }),
  z.object({
    t: z.literal('type_text'),
    id: textIdSchema,
    s: textSchema,
    shortcut: shortcutSchema.optional(),
    /** By default, the agent types typographic quotes, dashes and spaces as their ASCII forms. */
    isVerbatim: z.boolean().optional(),
  }),
  z.object({ t: z.literal('query_text'), id: textIdSchema }),
  z.object({ t: z.literal('ping'), id: z.number() }),
  z.object({ t: z.literal('pad_mode'), mode: padModeSchema }),
  z.object({ t: z.literal('release_inputs') }),
  z.object({ t: z.literal('recreate_devices') }),
]);
export type InputMessage = z.infer<typeof inputMessageSchema>;

/** `sentAtMs` is by the sender's monotonic clock, whose origin does not matter. */
export const timedInputMessageSchema = inputMessageSchema.and(
  z.object({ sentAtMs: z.number().optional() }),
);
export type TimedInputMessage = z.infer<typeof timedInputMessageSchema>;

const inputErrorCodeSchema = z
  .enum([
    'invalid_request',
    'payload_too_large',
    'rate_limited',
    'untypable_character',
    'late_input',
    'interrupted',
    'not_found',
    'not_allowed',
    'permission_denied',
    'internal_error',
  ])
  .catch('internal_error');

/** With `untypable_character`: the characters that the keyboard layout lacks. */
const untypableCharactersSchema = z.array(z.string()).optional();

const textResultSchema = z.object({
  /** The UTF-16 code units that were typed, from the start of the text. */
  typedLength: z.int().nonnegative(),
  /** Absent when the whole text was typed and its shortcut was pressed. */
  errorCode: inputErrorCodeSchema.optional(),
  characters: untypableCharactersSchema,
});
export type TextResult = z.infer<typeof textResultSchema>;

/** A message from the agent to the app. */
export const channelEventSchema = z.discriminatedUnion('t', [
  z.object({ t: z.literal('pong'), id: z.number() }),
  z.object({
    t: z.literal('ready'),
    playerNumber: z.int(),
    features: z.array(z.string()).optional(),
  }),
  z.object({ t: z.literal('text_result'), id: textIdSchema, result: textResultSchema }),
  z.object({ t: z.literal('rumble'), ...rumbleSchema.shape }),
  z.object({ t: z.literal('session'), session: displaySessionSchema }),
  z.object({
    t: z.literal('error'),
    errorCode: inputErrorCodeSchema,
    message: z.string(),
    characters: untypableCharactersSchema,
  }),
]);
export type ChannelEvent = z.infer<typeof channelEventSchema>;
export type ChannelErrorEvent = Extract<ChannelEvent, { t: 'error' }>;
