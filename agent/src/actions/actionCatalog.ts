import { rollbackRequestSchema, type ActionId, type UnsupportedReason } from '@armrest/shared';
import pLimit from 'p-limit';
import type { AgentContext } from '../agentContext';
import { isProgramInstalled } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseRequestBody } from '../http/parseRequest';
import { readUnitProperties } from '../services/unitStates';
import { DISPLAY_MANAGER_UNIT } from '../services/wellKnownUnits';
import { readDisplaySession } from '../session/displaySession';
import { isSteamInstalled } from '../steam/steamClient';
import type { ActionDefinition } from './action.types';
import { closeBigPicture, openBigPicture } from './bigPicture';
import { DisplaySessionController } from './displaySessionController';
import { readLogindCapability } from './logind';
import type { PowerController } from './powerController';
import { rollBackOs } from './rollback/rollBackOs';
import { restartAudio } from './restartAudio';
import { detectSessionSwitcher } from './sessionSwitcher';

export function createActionCatalog(
  context: AgentContext,
  powerController: PowerController,
): Record<ActionId, ActionDefinition> {
  const { host } = context;
  const sessionController = new DisplaySessionController(context);
  // Two concurrent requests would both run the rollback, and the second would undo the first.
  const queueRollback = pLimit(1);
  return {
    'open-big-picture': {
      danger: 'safe',
      findUnsupportedReason: () => checkSteam(host),
      runAction: ({ requester }) => openBigPicture(context, requester),
    },
    'close-big-picture': {
      danger: 'safe',
      findUnsupportedReason: () => checkSteam(host) ?? checkOutsideGameMode(context),
      runAction: ({ requester }) => closeBigPicture(context, requester),
    },
    'switch-to-game-mode': {
      danger: 'safe',
      findUnsupportedReason: () => checkSessionSwitcher(host),
      runAction: ({ requester }) => sessionController.switchSession('game', requester),
    },
    'restart-display-session': {
      danger: 'disruptive',
      findUnsupportedReason: () => checkDisplayManager(host),
      runAction: ({ requester }) => sessionController.restartSession(requester),
    },
    'restart-audio': {
      danger: 'disruptive',
      findUnsupportedReason: () => (isProgramInstalled(host, 'wpctl') ? null : 'no_pipewire'),
      runAction: ({ requester }) => restartAudio(host, requester),
    },
    'switch-to-desktop': {
      danger: 'disruptive',
      findUnsupportedReason: () => checkSessionSwitcher(host),
      runAction: ({ requester }) => sessionController.switchSession('desktop', requester),
    },
    suspend: {
      danger: 'disruptive',
      findUnsupportedReason: () => checkSleep(host),
      runAction: (request) => powerController.runPowerAction('suspend', request),
    },
    reboot: {
      danger: 'destructive',
      runAction: (request) => powerController.runPowerAction('reboot', request),
    },
    'power-off': {
      danger: 'destructive',
      runAction: (request) => powerController.runPowerAction('power-off', request),
    },
    'roll-back-os': {
      danger: 'destructive',
      async runAction(request, httpRequest) {
        const { targetId } = await parseRequestBody(httpRequest, rollbackRequestSchema);
        context.events.emit('rollbackRequested');
        return queueRollback(() => rollBackOs(host, powerController, targetId, request));
      },
    },
  };
}

function checkSteam(host: LinuxHost): UnsupportedReason | null {
  return isSteamInstalled(host) ? null : 'steam_not_installed';
}

function checkOutsideGameMode(context: AgentContext): UnsupportedReason | null {
  return readDisplaySession(context) === 'game' ? 'game_mode_active' : null;
}

async function checkSessionSwitcher(host: LinuxHost): Promise<UnsupportedReason | null> {
  return (await detectSessionSwitcher(host)) ? null : 'no_game_mode';
}

async function checkDisplayManager(host: LinuxHost): Promise<UnsupportedReason | null> {
  const [displayManager] = await readUnitProperties(host, [DISPLAY_MANAGER_UNIT]);
  return displayManager?.isInstalled ? null : 'no_display_manager';
}

async function checkSleep(host: LinuxHost): Promise<UnsupportedReason | null> {
  return (await readLogindCapability(host, 'Suspend')) === 'na' ? 'no_sleep_support' : null;
}
