import { SCREEN_CAPTURE_TIMEOUT_MS } from '@armrest/shared';
import type { CommandGroup } from './command.types';

export const SCREEN_COMMANDS = {
  captureGamescopeScreen: {
    purpose: 'Capture the screen in Game Mode, while a phone shows it',
    argv: ['env', '{environment}', 'gamescopectl', 'screenshot', '{outputPath}'],
    timeoutMs: SCREEN_CAPTURE_TIMEOUT_MS,
    isReadOnly: true,
  },
  captureKdeScreen: {
    purpose: "Capture the screen on KDE's desktop, while a phone shows it",
    argv: [
      'env',
      '{environment}',
      'spectacle',
      // Otherwise a Spectacle window that the user has open would receive the request.
      '--new-instance',
      '--background',
      '--nonotify',
      '--fullscreen',
      '--pointer',
      '--output',
      '{outputPath}',
    ],
    timeoutMs: SCREEN_CAPTURE_TIMEOUT_MS,
    isReadOnly: true,
  },
} satisfies CommandGroup;
