/** The alias of whichever display manager is enabled. */
export const DISPLAY_MANAGER_UNIT = 'system/display-manager.service';

const GAME_MODE_UNIT_PATTERN = /^user\/gamescope-session(-plus@.+)?\.service$/;
const RELEVANT_UNIT_PATTERN =
  /\/(gamescope|steam|sunshine|pipewire|wireplumber|bluetooth\.|NetworkManager\.|iwd\.|inputplumber|hhd|plugin_loader|plasma-(kwin|plasmashell))/;

export function isGameModeUnit(scopedUnit: string): boolean {
  return GAME_MODE_UNIT_PATTERN.test(scopedUnit);
}

/** Whether the unit affects the picture, sound, controllers, network or streaming. */
export function isRelevantUnit(scopedUnit: string): boolean {
  return RELEVANT_UNIT_PATTERN.test(scopedUnit);
}
