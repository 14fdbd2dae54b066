import * as z from 'zod';

/**
 * - `disconnected`: the adapter detects no TV, which is also how some TVs appear in standby.
 * - `missing`: the box has no adapter.
 * - `program_missing`: `cec-ctl` is not installed.
 */
const cecAdapterStateSchema = z.enum([
  'ready',
  'disconnected',
  'missing',
  'program_missing',
  'permission_denied',
]);
export type CecAdapterState = z.infer<typeof cecAdapterStateSchema>;

export const cecStatusSchema = z.object({ adapter: cecAdapterStateSchema.catch('missing') });
export type CecStatus = z.infer<typeof cecStatusSchema>;

/** `unknown`: the TV acknowledged the query and sent no state. `unreachable`: it did neither. */
const cecPowerSchema = z.enum(['on', 'off', 'unknown', 'unreachable']);
export type CecPower = z.infer<typeof cecPowerSchema>;

export const cecPowerStateSchema = z.object({ power: cecPowerSchema.catch('unknown') });

export const cecPowerRequestSchema = z.object({ isOn: z.boolean() });

// prettier-ignore
export const cecKeySchema = z.enum([
  'up', 'down', 'left', 'right', 'ok', 'back', 'home', 'info', 'settings',
  'play', 'pause', 'rewind', 'fastForward', 'channelUp', 'channelDown',
  'digit0', 'digit1', 'digit2', 'digit3', 'digit4', 'digit5', 'digit6', 'digit7', 'digit8', 'digit9',
  'volumeUp', 'volumeDown', 'mute',
]);
export type CecKey = z.infer<typeof cecKeySchema>;

export const CEC_AUDIO_KEYS = ['volumeUp', 'volumeDown', 'mute'] as const;

export const cecKeyRequestSchema = z.object({ key: cecKeySchema });

/** An acknowledgement proves delivery alone: a TV can still ignore the message. */
export const cecDeliverySchema = z.object({ isDelivered: z.boolean() });
