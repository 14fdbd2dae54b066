import { t } from 'i18next';
import { joinDetails } from '../../utils/joinDetails';
import type { TvInput, TvState } from './tv.types';

/** A connected TV that reports no power state counts as on. */
export function canControlTv({ connection, power }: TvState): boolean {
  return connection === 'connected' && power !== 'off';
}

export function isShowingPicture(state: TvState): boolean {
  return canControlTv(state) && !state.isScreenOff;
}

/**
 * The TV responds and gives this phone no session, so turning it on cannot help. With `other_device`
 * the TV can be off, and return at a new address when it is woken.
 */
export function needsUserAction({ connection, accessError }: TvState): boolean {
  return accessError !== null && connection !== 'other_device';
}

/** `inputs` is empty until the TV has connected, so `HDMI_2` then reads `HDMI 2`. */
export function getInputLabel(inputs: TvInput[], inputId: string): string {
  return inputs.find(({ id }) => id === inputId)?.label ?? inputId.replaceAll('_', ' ');
}

/** Such as `On · HDMI 2 · Volume 18`. It holds only what the TV has reported. */
export function describeTvState(state: TvState): string {
  const { connection, power, inputs, currentInputId, volume, isMuted } = state;
  if (connection === 'closed') return t('tv.status.connecting');
  if (connection !== 'connected') return t(`tv.status.${connection}`);
  if (power === 'off') return t('tv.status.off');
  return joinDetails([
    t(power === 'on' ? 'tv.status.on' : 'tv.status.connected'),
    state.isScreenOff && t('tv.status.screenOff'),
    currentInputId !== null && getInputLabel(inputs, currentInputId),
    isMuted ? t('tv.status.muted') : volume !== null && t('tv.status.volume', { volume }),
  ]);
}
