import { open } from 'node:fs/promises';
import { pollUntil, SCREEN_CAPTURE_TIMEOUT_MS } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { runCheckedCommand } from '../commands/runCommand';
import { isProgramInstalled, resolveHostPath } from '../host/hostFiles';
import { ApiError } from '../http/apiError';
import { formatEnvironment, readDisplayEnvironment } from '../session/displayEnvironment';
import { findCompositor, readDisplaySession } from '../session/displaySession';

const KDE_PROCESS_NAMES = ['kwin_wayland', 'kwin_x11', 'plasmashell'];
/** The type and checksum of the IEND chunk, with which every PNG ends. */
const PNG_TRAILER = Buffer.from('49454e44ae426082', 'hex');
const FILE_POLL_INTERVAL_MS = 25;

/** Writes a full-size screenshot into `outputDirectory`, and resolves to its path. */
type CaptureMethod = (context: AgentContext, outputDirectory: string) => Promise<string>;

/** Throws `not_found` without a display session, and `unsupported` when it cannot be captured. */
export function selectCaptureMethod(context: AgentContext): CaptureMethod {
  const { host } = context;
  const compositor = findCompositor(context);
  if (!compositor) throw new ApiError('not_found', 'No screen to capture: compositor=none');
  if (readDisplaySession(context) === 'game' && isProgramInstalled(host, 'gamescopectl')) {
    return captureGamescope;
  }
  if (KDE_PROCESS_NAMES.includes(compositor.name) && isProgramInstalled(host, 'spectacle')) {
    return captureKde;
  }
  throw new ApiError(
    'unsupported',
    `Screen capture needs gamescopectl in Game Mode or Spectacle on KDE: compositor=${compositor.name}`,
  );
}

async function captureGamescope(context: AgentContext, outputDirectory: string): Promise<string> {
  const { host } = context;
  const deadlineMs = performance.now() + SCREEN_CAPTURE_TIMEOUT_MS;
  const outputPath = `${outputDirectory}/frame.png`;
  const environment = formatEnvironment(readDisplayEnvironment(context));
  await runCheckedCommand(host, 'captureGamescopeScreen', { values: { environment, outputPath } });

  // gamescopectl exits with code 0 before the file exists, and also when none will be written.
  const isComplete = await pollUntil(() => isCompletePng(resolveHostPath(host, outputPath)), {
    timeoutMs: deadlineMs - performance.now(),
    intervalMs: FILE_POLL_INTERVAL_MS,
  });
  if (isComplete) return outputPath;
  throw new ApiError(
    'command_failed',
    `gamescope wrote no complete screenshot: timeoutMs=${SCREEN_CAPTURE_TIMEOUT_MS}`,
  );
}

async function captureKde(context: AgentContext, outputDirectory: string): Promise<string> {
  // Spectacle writes a 4K JPEG in half the time of a PNG.
  const outputPath = `${outputDirectory}/frame.jpg`;
  const displayVariables = readDisplayEnvironment(context);
  const isWayland = 'WAYLAND_DISPLAY' in displayVariables;
  const environment = formatEnvironment({
    ...displayVariables,
    QT_QPA_PLATFORM: isWayland ? 'wayland' : 'xcb',
    XDG_SESSION_TYPE: isWayland ? 'wayland' : 'x11',
    XDG_CURRENT_DESKTOP: 'KDE',
  });
  await runCheckedCommand(context.host, 'captureKdeScreen', {
    values: { environment, outputPath },
  });
  return outputPath;
}

async function isCompletePng(path: string): Promise<boolean> {
  const file = await open(path).catch(() => null);
  if (!file) return false;
  try {
    const position = Math.max(0, (await file.stat()).size - PNG_TRAILER.length);
    const trailer = Buffer.alloc(PNG_TRAILER.length);
    await file.read(trailer, 0, trailer.length, position);
    return trailer.equals(PNG_TRAILER);
  } finally {
    await file.close();
  }
}
