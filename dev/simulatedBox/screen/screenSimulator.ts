import { appendFileSync, existsSync } from 'node:fs';
import { dirname } from 'node:path';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { SCREEN_CAPTURE_TIMEOUT_MS } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';
import { ALL_GAMES } from '../steam/simulatedGames';
import type { SteamSimulator } from '../steam/steamSimulator';
import { renderSvg } from './imageEncoding';
import { drawDesktop, drawGame, drawScreen, drawSteamLibrary } from './screenPictures';

const CHUNK_WRITE_INTERVAL_MS = 40;

/** `gamescopectl` and Spectacle, which capture the running game, Steam or the desktop. */
export class ScreenSimulator {
  /** With `no_file`, the programs still exit with code 0, as they do when the compositor fails. */
  fault: 'none' | 'black' | 'no_file' = 'none';
  captureCount = 0;

  constructor(
    private readonly machine: SimulatedMachine,
    private readonly steam: SteamSimulator,
  ) {
    machine.installProgram('env', (args) => {
      const argv = args.slice(args.findIndex((argument) => !argument.includes('=')));
      return machine.runProgram({ argv, timeoutMs: SCREEN_CAPTURE_TIMEOUT_MS });
    });
    this.setProgramsInstalled(true);
  }

  setProgramsInstalled(areInstalled: boolean): void {
    const { machine } = this;
    if (areInstalled) {
      machine.installProgram('gamescopectl', (args) => this.runGamescopectl(args.at(-1) ?? ''));
      machine.installProgram('spectacle', (args) => this.runSpectacle(args.at(-1) ?? ''));
    } else {
      machine.removeProgram('gamescopectl');
      machine.removeProgram('spectacle');
    }
  }

  /** Exits at once. gamescope writes the file afterwards, and not in one piece. */
  private runGamescopectl(outputPath: string): Partial<ProgramResult> {
    const game = ALL_GAMES.find(({ appId }) => appId === this.steam.getRunningAppId());
    const png = this.captureImage(game ? drawGame(game) : drawSteamLibrary(), 'png');
    const chunks = png ? [png.subarray(0, png.length / 2), png.subarray(png.length / 2)] : [];
    const resolvedPath = this.machine.resolvePath(outputPath);
    for (const [index, chunk] of chunks.entries()) {
      const appendChunk = () => {
        if (existsSync(dirname(resolvedPath))) appendFileSync(resolvedPath, chunk);
      };
      setTimeout(appendChunk, (index + 1) * CHUNK_WRITE_INTERVAL_MS);
    }
    return {};
  }

  private runSpectacle(outputPath: string): Partial<ProgramResult> {
    const jpeg = this.captureImage(drawDesktop(), 'jpeg');
    if (jpeg) this.machine.writeFile(outputPath, jpeg);
    return {};
  }

  private captureImage(svg: string, format: 'png' | 'jpeg'): Buffer | null {
    this.captureCount += 1;
    if (this.fault === 'no_file') return null;
    return renderSvg(this.fault === 'black' ? drawScreen('#000000') : svg, format);
  }
}
