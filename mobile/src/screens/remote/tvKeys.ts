import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import type { TvKey } from '../../services/tv/tv.types';
import type { RemoteKey, TvKeyProps } from './remote.types';

const TV_KEY_ICONS = {
  back: 'corner-up-left',
  home: 'home',
  ok: 'check',
  info: 'info',
  settings: 'sliders',
  rewind: 'rewind',
  play: 'play',
  pause: 'pause',
  fastForward: 'fast-forward',
  channelUp: 'chevron-up',
  channelDown: 'chevron-down',
} satisfies Partial<Record<TvKey, IconName>>;

/** Omits each of `keys` that the TV does not have. */
export function buildTvKeys(
  keys: (keyof typeof TV_KEY_ICONS)[],
  { supportedKeys, onKeyPress }: TvKeyProps,
): RemoteKey[] {
  return keys
    .filter((key) => supportedKeys.includes(key))
    .map((key) => ({
      icon: TV_KEY_ICONS[key],
      label: t(`remote.keys.${key}`),
      onPress: () => onKeyPress(key),
    }));
}
