import * as z from 'zod';

export const MAX_LAUNCHER_LABEL_LENGTH = 30;
export const MAX_LAUNCHER_COMMAND_LENGTH = 500;

const launcherSchema = z.object({
  label: z.string().trim().min(1).max(MAX_LAUNCHER_LABEL_LENGTH),
  command: z.string().trim().min(1).max(MAX_LAUNCHER_COMMAND_LENGTH),
});
export type Launcher = z.infer<typeof launcherSchema>;

/** The allowed commands whose program is installed. */
export const launcherListSchema = z.object({ launchers: z.array(launcherSchema) });
export type LauncherList = z.infer<typeof launcherListSchema>;

export const quitLauncherRequestSchema = launcherSchema.pick({ command: true });

/** `label` is the title that telemetry reports. The default is derived from the program's name. */
export const runLauncherRequestSchema = launcherSchema.partial({ label: true });
