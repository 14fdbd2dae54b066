import { DISPLAY_MANAGER_UNIT, GAME_MODE_UNIT } from './unitCatalog';

export interface JournalEntry {
  unit: string;
  timeMs: number;
  priority: number;
  message: string;
}

type FixtureLine = [ageS: number, priority: number, message: string];

export const PRIORITY = { error: 3, warning: 4, info: 6, debug: 7 };

const GAME_MODE_LINE_COUNT = 960;
const GAME_MODE_LINE_INTERVAL_S = 7;

function buildGameModeLine(lineIndex: number): FixtureLine {
  const ageS = (GAME_MODE_LINE_COUNT - lineIndex) * GAME_MODE_LINE_INTERVAL_S;
  const frameNumber = 1000 + lineIndex * 420;
  if (lineIndex % 53 === 0) {
    return [
      ageS,
      PRIORITY.error,
      `drm: flip error at frame ${frameNumber}: Device or resource busy`,
    ];
  }
  if (lineIndex % 11 === 0) {
    return [ageS, PRIORITY.warning, `vblank: missed the deadline of frame ${frameNumber}`];
  }
  if (lineIndex % 7 === 0) {
    return [ageS, PRIORITY.debug, `pipewire: stream ${lineIndex} changed state to paused`];
  }
  if (lineIndex % 3 === 0) {
    return [ageS, PRIORITY.info, `[Gamescope WSI] Created swapchain ${lineIndex} at 3840x2160`];
  }
  return [
    ageS,
    PRIORITY.info,
    `\u001b[0;37mxwm:\u001b[0m focused window 0x${frameNumber.toString(16)}`,
  ];
}

/** Oldest first. Every other unit, such as `system/sshd.service`, has no entries. */
const LINES_BY_UNIT: Record<string, FixtureLine[]> = {
  [GAME_MODE_UNIT]: Array.from({ length: GAME_MODE_LINE_COUNT }, (_, lineIndex) =>
    buildGameModeLine(lineIndex),
  ),
  [DISPLAY_MANAGER_UNIT]: [
    [6810, PRIORITY.info, 'Started sddm.service - Simple Desktop Display Manager.'],
    [6810, PRIORITY.info, 'Initializing...'],
    [6809, PRIORITY.info, 'Logind interface found'],
    [6809, PRIORITY.info, 'Adding new display...'],
    [6808, PRIORITY.warning, 'Could not setup default cursor'],
    [6807, PRIORITY.info, 'Session started true'],
  ],
  'system/NetworkManager.service': [
    [6815, PRIORITY.info, 'Started NetworkManager.service - Network Manager.'],
    [6812, PRIORITY.info, 'manager: NetworkManager state is now CONNECTED_GLOBAL'],
  ],
  'user/armrest-agent.service': [
    [6811, PRIORITY.info, 'Started armrest-agent.service - Armrest agent.'],
  ],
  'user/wireplumber.service': [
    [6805, PRIORITY.info, 'Started wireplumber.service - Multimedia Service Session Manager.'],
    [
      6804,
      PRIORITY.warning,
      "wplua: alsa.lua:182: attempt to index a nil value\nstack traceback:\n\talsa.lua:182: in function 'createNode'",
    ],
  ],
  'user/sunshine.service': [
    [248, PRIORITY.info, 'Stopped sunshine.service'],
    [243, PRIORITY.info, 'Started sunshine.service'],
    [243, PRIORITY.info, 'Configuration loaded'],
    [242, PRIORITY.info, 'Found 1 connected display'],
    [242, PRIORITY.info, 'Trying encoder vaapi'],
    [241, PRIORITY.warning, 'Display HDMI-A-1 not ready, retrying'],
    [240, PRIORITY.error, 'Could not open encoder: no usable device'],
    [240, PRIORITY.error, "sunshine.service: Failed with result 'exit-code'."],
  ],
};

export function buildJournalEntries(nowMs: number): JournalEntry[] {
  return Object.entries(LINES_BY_UNIT).flatMap(([unit, lines]) =>
    lines.map(([ageS, priority, message]) => ({
      unit,
      timeMs: nowMs - ageS * 1000,
      priority,
      message,
    })),
  );
}
