import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import {
  createCallDeduplicator,
  SCREEN_CAPTURE_INTERVAL_MS,
  SCREEN_FRAME_WIDTH_PX,
  waitForDelay,
} from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import { ApiError } from '../http/apiError';
import { selectCaptureMethod } from './captureMethods';

interface Frame {
  jpeg: Uint8Array;
  /** A `performance.now()` value. */
  startedAtMs: number;
}

/**
 * Returns a function that resolves to a new frame. A capture can cost the game a frame, so callers
 * share the pending one, and at most one starts per `SCREEN_CAPTURE_INTERVAL_MS`.
 */
export function createFrameCapturer(context: AgentContext): () => Promise<Frame> {
  const startOrJoinCall = createCallDeduplicator<'capture', Frame>();
  let nextStartAtMs = 0;

  return () =>
    startOrJoinCall('capture', async () => {
      await waitForDelay(Math.max(0, nextStartAtMs - performance.now()));
      const startedAtMs = performance.now();
      nextStartAtMs = startedAtMs + SCREEN_CAPTURE_INTERVAL_MS;
      return { jpeg: await captureJpeg(context), startedAtMs };
    });
}

async function captureJpeg(context: AgentContext): Promise<Uint8Array> {
  const { host } = context;
  const captureScreen = selectCaptureMethod(context);
  const parentDirectory = `${host.runtimeDirectory}/armrest-screen`;
  // gamescope can write after the timeout. Its directory is then gone, so that write fails.
  const outputDirectory = `${parentDirectory}/${randomUUID()}`;
  await mkdir(resolveHostPath(host, outputDirectory), { recursive: true, mode: 0o700 });
  try {
    const imagePath = await captureScreen(context, outputDirectory);
    return await host.convertToJpeg(imagePath, SCREEN_FRAME_WIDTH_PX).catch((error: unknown) => {
      // The error's message holds the unique path, with which each repetition would be logged.
      const { code = 'unknown' } = error as NodeJS.ErrnoException;
      throw new ApiError('command_failed', `Screenshot is missing or invalid: code=${code}`);
    });
  } finally {
    // Removing the parent also removes a frame that a killed agent left behind.
    await rm(resolveHostPath(host, parentDirectory), { recursive: true, force: true });
  }
}
