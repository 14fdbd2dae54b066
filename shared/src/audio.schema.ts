import * as z from 'zod';

/** PipeWire, its PulseAudio server and its session manager. */
export const AUDIO_UNITS = [
  'user/pipewire.service',
  'user/pipewire-pulse.service',
  'user/wireplumber.service',
];

export const boxVolumeSchema = z.object({
  /** Exceeds 100 only when another program has set a higher volume. */
  volumePct: z.int().min(0),
  isMuted: z.boolean(),
  /**
   * True for an output that only passes up, down and mute keys to a TV or receiver. `volumePct` and
   * `isMuted` are then PipeWire's own values, which need not be that device's.
   */
  isRelative: z.boolean().optional(),
});
export type BoxVolume = z.infer<typeof boxVolumeSchema>;

const audioOutputSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['hdmi', 'bluetooth', 'usb', 'other']).catch('other'),
  isActive: z.boolean(),
});
export type AudioOutput = z.infer<typeof audioOutputSchema>;

export const audioStateSchema = z.object({
  /** Null while no output is active. */
  volume: boxVolumeSchema.nullable(),
  outputs: z.array(audioOutputSchema),
});
export type AudioState = z.infer<typeof audioStateSchema>;

export const volumeRequestSchema = z.union(
  [
    z.strictObject({ volumePct: z.int().min(0).max(100) }),
    z.strictObject({ stepPct: z.int().min(-100).max(100) }),
  ],
  { error: 'Expected either volumePct (0 to 100) or stepPct (-100 to 100), as an integer' },
);
export type VolumeRequest = z.infer<typeof volumeRequestSchema>;

export const muteRequestSchema = z.object({ isMuted: z.boolean() });

export const audioOutputRequestSchema = z.object({ outputId: z.string() });
