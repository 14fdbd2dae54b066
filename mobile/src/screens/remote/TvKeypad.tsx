import { useTranslation } from 'react-i18next';
import { EqualColumns } from '../../components/EqualColumns';
import { KeyTile } from '../../components/KeyTile';
import { useTvErrorToast } from '../../hooks/useTvCommands';
import { useTvState } from '../../hooks/useTvs';
import type { Tv, TvClient, TvKey } from '../../services/tv/tv.types';
import { canControlTv } from '../../services/tv/tvStatus';
import { spacing } from '../../theme';
import { DirectionRing } from './DirectionRing';

const TILE_KEYS = [
  { key: 'back', icon: 'corner-up-left' },
  { key: 'home', icon: 'home' },
] as const;

interface Props {
  tv: Tv;
  client: TvClient;
}

export function TvKeypad({ tv, client }: Props) {
  const { t } = useTranslation();
  const showErrorToast = useTvErrorToast(tv.kind);
  const isDisabled = !useTvState(client, canControlTv);

  function pressKey(key: TvKey) {
    client.pressKey(key).catch(showErrorToast);
  }

  return (
    <>
      <DirectionRing isDisabled={isDisabled} onKeyPress={pressKey} />
      <EqualColumns gap={spacing.sm}>
        {TILE_KEYS.map(({ key, icon }) => (
          <KeyTile
            key={key}
            icon={icon}
            label={t(`remote.keys.${key}`)}
            isDisabled={isDisabled}
            onPress={() => pressKey(key)}
          />
        ))}
      </EqualColumns>
    </>
  );
}
