// Steam's app ids are multiples of 10. This multiplier maps adjacent ids to distant hues.
const HUE_STEP_DEGREES = 13.75;

/** The top and bottom colours of a missing cover. White text has 4.5:1 contrast at its middle. */
export function getCoverGradient(appId: number | null): readonly [string, string] {
  const hue = Math.round((appId ?? 0) * HUE_STEP_DEGREES) % 360;
  return [`hsl(${hue}, 52%, 38%)`, `hsl(${(hue + 40) % 360}, 56%, 15%)`];
}
