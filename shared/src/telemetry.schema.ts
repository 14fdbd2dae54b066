import * as z from 'zod';
import { sleepTimerSchema } from './power.schema';
import { unitStateSchema } from './services.schema';

export const displaySessionSchema = z.enum(['game', 'desktop', 'unknown']).catch('unknown');
export type DisplaySession = z.infer<typeof displaySessionSchema>;

export const diskSchema = z.object({
  mount: z.string(),
  role: z.enum(['home', 'sd-card', 'library']).catch('library'),
});
export type Disk = z.infer<typeof diskSchema>;

export const diskUsageSchema = diskSchema.extend({
  /** In units of 10^9 bytes. `totalGb` excludes the blocks reserved for root. */
  usedGb: z.number(),
  totalGb: z.number(),
});
export type DiskUsage = z.infer<typeof diskUsageSchema>;

const nowPlayingSchema = z.object({
  title: z.string(),
  /** Null for a launcher that was started on the desktop, without Steam. */
  appId: z.int().nullable(),
  /** Present for a launcher: the command with which a phone last started it. */
  launcherCommand: z.string().optional(),
  coverUrl: z.string().nullable(),
  startedAt: z.iso.datetime(),
});
export type NowPlaying = z.infer<typeof nowPlayingSchema>;

const launcherFailureSchema = z.object({
  title: z.string(),
  exitCode: z.int(),
  at: z.iso.datetime(),
});
export type LauncherFailure = z.infer<typeof launcherFailureSchema>;

/** A field is null when its source is missing or did not respond before its timeout. */
export const telemetrySchema = z.object({
  cpuTempC: z.number().nullable(),
  gpuTempC: z.number().nullable(),
  gpuBusyPct: z.number().nullable(),
  load: z.tuple([z.number(), z.number(), z.number()]).nullable(),
  /** In MiB. */
  memUsedMb: z.int().nullable(),
  memTotalMb: z.int().nullable(),
  disks: z.array(diskUsageSchema).nullable(),
  /** The disks that are missing from `disks` because a read failed or timed out. */
  unresponsiveDisks: z.array(diskSchema).default([]),
  uptimeS: z.int().nullable(),
  batteryPct: z.int().nullable(),
  isCharging: z.boolean().nullable(),
  powerProfile: z.string().nullable(),
  /** Which of `gpu`, `battery` and `powerProfile` are null because they could not be read. */
  unknownReadings: z.array(z.string()).default([]),
  services: z.array(unitStateSchema).nullable(),
  /** The first of `runningPrograms`. Unlike the other fields, it is null only when nothing runs. */
  nowPlaying: nowPlayingSchema.nullable(),
  /** Every running game and launcher, newest first. Agents before 1.2.0 omit it. */
  runningPrograms: z.array(nowPlayingSchema).optional(),
  /** The launcher that has exited with an error within 2 minutes. Older agents omit it. */
  launcherFailure: launcherFailureSchema.nullish(),
  session: displaySessionSchema,
  /**
   * The compositor, and in Game Mode also Steam, has run for a minute, so no crash loop is under
   * way. Agents before 1.2.0 omit it and `bootId`.
   */
  isSessionStable: z.boolean().optional(),
  bootId: z.string().nullish(),
  /** Null without a timer, and for a state that a newer agent adds. */
  sleepTimer: sleepTimerSchema.nullish().catch(null),
  at: z.iso.datetime(),
});
export type Telemetry = z.infer<typeof telemetrySchema>;
