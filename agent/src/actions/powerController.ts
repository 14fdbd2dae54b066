import type { ActionOutcome, PowerStatus } from '@armrest/shared';
import type { CommandId } from '../commands/commandTable';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import { ApiError } from '../http/apiError';
import type { Requester } from '../http/http.types';
import type { ActionRequest } from './action.types';
import { listInhibitors, readLogindCapability } from './logind';

const POWER_ACTIONS = {
  suspend: { commandId: 'suspend', logindMethod: 'Suspend' },
  reboot: { commandId: 'reboot', logindMethod: 'Reboot' },
  'power-off': { commandId: 'powerOff', logindMethod: 'PowerOff' },
} as const;
type PowerActionId = keyof typeof POWER_ACTIONS;

/** Runs the power actions, and records a failure that occurs after the response was sent. */
export class PowerController {
  private lastRequest: PowerStatus['lastRequest'] = null;

  constructor(private readonly host: LinuxHost) {}

  getStatus(): PowerStatus {
    return { lastRequest: this.lastRequest };
  }

  /**
   * The network can go down before `systemctl` exits, so a request that logind permits gets its
   * response first. Any other request runs at once, and the caller gets the command's own error.
   */
  async runPowerAction(
    actionId: PowerActionId,
    { requester, runAfterResponse }: ActionRequest,
    commandId: CommandId = POWER_ACTIONS[actionId].commandId,
  ): Promise<ActionOutcome> {
    this.lastRequest = { actionId, hasFailed: false, inhibitors: [] };
    if ((await readLogindCapability(this.host, POWER_ACTIONS[actionId].logindMethod)) !== 'yes') {
      await this.runPowerCommand(actionId, commandId, requester);
      return 'accepted';
    }
    runAfterResponse(() => {
      this.runPowerCommand(actionId, commandId, requester).catch((error: unknown) => {
        logError(this.host, 'Accepted power action failed', { actionId, cause: String(error) });
      });
    });
    return 'accepted';
  }

  private async runPowerCommand(
    actionId: PowerActionId,
    commandId: CommandId,
    requester: Requester,
  ): Promise<void> {
    const { logindMethod } = POWER_ACTIONS[actionId];
    try {
      await runPrivilegedCommand(this.host, commandId, { requester });
    } catch (error) {
      const inhibitors = await listInhibitors(this.host, logindMethod);
      this.lastRequest = { actionId, hasFailed: true, inhibitors };
      if (inhibitors.length === 0) throw error;
      const descriptions = inhibitors.map(({ name, reason }) => `${name} (${reason})`);
      // Older versions of logind report a lock as a missing permission, which `setup` cannot grant.
      throw new ApiError(
        'command_failed',
        `Inhibitor locks block the action: actionId=${actionId} inhibitors=${descriptions.join(', ')}`,
      );
    }
  }
}
