import { existsSync } from 'node:fs';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { splitScopedUnit, type ActionId, type DisplaySession } from '@armrest/shared';
import type { ProgramHandler, SimulatedMachine } from '../simulatedMachine';
import { FailureHistory } from './failureHistory';
import { PRIORITY } from './journalFixtures';
import { queryPreviousBoot, type PreviousBoot } from './previousBoot';
import { findRecordedActions } from './recordedActions';
import { installSessionPrograms, startSessionProcesses } from './sessionPrograms';
import { SimulatedJournal } from './simulatedJournal';
import { SimulatedLogind } from './simulatedLogind';
import { formatLoadedUnits, formatUnitFiles, formatUnitProperties } from './systemctlOutput';
import {
  createUnitCatalog,
  DISPLAY_MANAGER_UNIT,
  GAME_MODE_UNIT,
  STEAM_LAUNCHER_UNIT,
  UNIT_CONDITIONS,
  type UnitCondition,
} from './unitCatalog';

const SHORT_SESSION_DURATION_MS = 3000;
const SERVICE_FAILURE_DELAY_MS = 1000;

type SystemdProgram = 'systemctl' | 'journalctl';

/** The service manager, journal, logind and display session of a box. It starts in Game Mode. */
export class SystemdSimulator {
  /** A new session's processes start this old, so that a test need not wait until it is stable. */
  initialSessionAgeMs = 90_000;
  /** What follows a switch or a restart, whose command exits with 0 in each case. */
  sessionFault: 'none' | 'no_session' | 'game_mode_exits' = 'none';
  /** Game Mode crashes in a loop after every start, as it does on a bad OS version. */
  isGameModeBroken = false;
  /** A restarted service fails soon after `systemctl` has exited with 0. */
  failsRestartedServices = false;
  previousBoot: PreviousBoot | null = null;
  readonly logind: SimulatedLogind;

  private readonly units = createUnitCatalog();
  private readonly journal = new SimulatedJournal();
  private readonly failureHistory = new FailureHistory();
  private readonly isHung = { systemctl: false, journalctl: false };
  private session: DisplaySession = 'unknown';
  private sessionProcessIds: number[] = [];

  constructor(private readonly machine: SimulatedMachine) {
    this.installSystemdProgram('systemctl', (args) => this.runSystemctl(args));
    this.installSystemdProgram('journalctl', (args) => this.runJournalctl(args));
    installSessionPrograms(machine, (session) => this.startSession(session));
    this.logind = new SimulatedLogind(machine);
    this.setSession('game');
  }

  getSession(): DisplaySession {
    return this.session;
  }

  /** Replaces the display session, also by one of the same kind. `unknown` leaves none running. */
  setSession(session: DisplaySession): void {
    for (const processId of this.sessionProcessIds) this.machine.endProcess(processId);
    this.session = session;
    if (session !== 'unknown') this.updateUnit(DISPLAY_MANAGER_UNIT, 'running');
    const condition = session === 'game' ? 'running' : 'stopped';
    this.updateUnit(GAME_MODE_UNIT, condition);
    if (this.machine.profile.kind === 'handheld') this.updateUnit(STEAM_LAUNCHER_UNIT, condition);
    this.machine.backdateProcesses(this.initialSessionAgeMs, () => {
      this.sessionProcessIds = startSessionProcesses(this.machine, session);
      this.machine.emit('sessionChanged', session);
    });
  }

  /** Its automatic login starts Game Mode. */
  startDisplayManager(): void {
    this.failureHistory.recordDisplayManagerStart();
    this.startSession('game');
  }

  /** The actions whose command the agent ran, oldest first. Refused ones are included. */
  getRecordedActions(): ActionId[] {
    return findRecordedActions(this.machine.recordedCommands);
  }

  isUnitRunning(unit: string): boolean {
    return this.units.get(unit)?.condition === 'running';
  }

  /** The display session ends when a unit that it depends on stops running. */
  setUnitState(unit: string, condition: UnitCondition): void {
    const isSessionUnit =
      unit === DISPLAY_MANAGER_UNIT || (unit === GAME_MODE_UNIT && this.session === 'game');
    if (isSessionUnit && condition !== 'running') this.setSession('unknown');
    this.updateUnit(unit, condition);
    const { result, restartCount } = UNIT_CONDITIONS[condition];
    if (result !== 'success') {
      this.failureHistory.recordFailures(unit, restartCount + 1);
      this.appendJournalLines(unit, [formatFailureMessage(unit)], PRIORITY.error);
    }
  }

  /** Adds running system units named `worker-<number>.service`. */
  addUnits(unitCount: number): void {
    for (let index = 0; index < unitCount; index++) {
      this.updateUnit(`system/worker-${this.units.size}.service`, 'running');
    }
  }

  /** `messages` are given oldest first. */
  appendJournalLines(unit: string, messages: string[], priority = PRIORITY.info): void {
    for (const message of messages) {
      this.journal.appendEntry({ unit, timeMs: Date.now(), priority, message });
    }
  }

  /** Hides the logs of system units. As on a real box, those of user units stay readable. */
  setJournalAccessDenied(isDenied: boolean): void {
    this.journal.isSystemJournalReadable = !isDenied;
  }

  setPolkitDenied(isDenied: boolean): void {
    this.logind.isPolkitDenied = isDenied;
  }

  /** A run that starts while `program` is hung ends only by its timeout. */
  setProgramHung(program: SystemdProgram, isHung: boolean): void {
    this.isHung[program] = isHung;
  }

  private startSession(session: DisplaySession): void {
    this.setSession(this.sessionFault === 'no_session' ? 'unknown' : session);
    if (this.session === 'game' && this.isGameModeBroken) {
      this.setUnitState(GAME_MODE_UNIT, 'crash-looping');
    }
    if (this.session !== 'game' || this.sessionFault !== 'game_mode_exits') return;
    const exitTimer = setTimeout(() => {
      if (!existsSync(this.machine.rootDirectory)) return;
      this.setUnitState(GAME_MODE_UNIT, 'failed');
      this.setSession('desktop');
    }, SHORT_SESSION_DURATION_MS);
    this.machine.once('sessionChanged', () => clearTimeout(exitTimer));
  }

  private restartUnits(scope: string, unitNames: string[]): Partial<ProgramResult> {
    for (const unitName of unitNames) {
      if (unitName === 'display-manager.service') this.startDisplayManager();
      else this.restartService(`${scope}/${unitName}`);
    }
    return {};
  }

  private restartService(unit: string): void {
    this.updateUnit(unit, 'running');
    this.appendJournalLines(unit, [`Started ${splitScopedUnit(unit).unitName}`]);
    this.machine.emit('serviceRestarted', unit);
    if (!this.failsRestartedServices) return;
    setTimeout(() => this.setUnitState(unit, 'failed'), SERVICE_FAILURE_DELAY_MS).unref();
  }

  private updateUnit(unit: string, condition: UnitCondition): void {
    const description = this.units.get(unit)?.description ?? 'Background worker';
    this.units.set(unit, { description, condition });
  }

  private installSystemdProgram(program: SystemdProgram, handler: ProgramHandler): void {
    this.machine.installProgram(program, (args) =>
      this.isHung[program] ? new Promise(() => undefined) : handler(args),
    );
  }

  private runJournalctl(args: string[]): Partial<ProgramResult> {
    if (args.includes('--boot=-1')) {
      return queryPreviousBoot(
        this.journal.isSystemJournalReadable ? this.previousBoot : null,
        args,
      );
    }
    if (args.includes('--boot=0')) return { stdout: this.journal.formatRecentErrors() };
    const isFailureQuery = args.some((arg) => arg.startsWith('MESSAGE_ID='));
    if (!isFailureQuery) return this.journal.runJournalctl(args);
    return { stdout: this.failureHistory.formatRecentFailures(args.at(-1) ?? '') };
  }

  private runSystemctl(args: string[]): Partial<ProgramResult> {
    const scope = args.includes('--user') ? 'user' : 'system';
    const [verb = '', ...unitNames] = args.filter((arg) => !arg.startsWith('--'));
    switch (verb) {
      case 'show':
        if (args.includes('--value')) {
          return { stdout: this.failureHistory.formatDisplayManagerStart(args) };
        }
        return { stdout: formatUnitProperties(this.units, scope, unitNames) };
      case 'list-units':
        return { stdout: formatLoadedUnits(this.units, scope) };
      case 'list-unit-files':
        return { stdout: formatUnitFiles(this.units, scope) };
      case 'reset-failed':
        for (const unitName of unitNames) this.updateUnit(`${scope}/${unitName}`, 'stopped');
        return {};
      case 'restart':
        if (scope === 'user') return this.restartUnits(scope, unitNames);
        return this.runPrivileged(`restart ${unitNames.join(' ')}`, () =>
          this.restartUnits(scope, unitNames),
        );
      case 'reboot':
      case 'poweroff':
      case 'suspend':
        return this.runPrivileged(`${verb} system via logind`, () =>
          this.logind.requestPower(verb),
        );
      default:
        return { exitCode: 1, stderr: `Unknown command verb '${verb}'.\n` };
    }
  }

  private runPrivileged(
    operationName: string,
    runOperation: () => Partial<ProgramResult>,
  ): Partial<ProgramResult> {
    if (this.logind.isPolkitDenied) {
      const stderr = `Failed to ${operationName}: Interactive authentication required.\n`;
      return { exitCode: 1, stderr };
    }
    return runOperation();
  }
}

function formatFailureMessage(unit: string): string {
  return `${splitScopedUnit(unit).unitName}: Failed with result 'exit-code'.`;
}
