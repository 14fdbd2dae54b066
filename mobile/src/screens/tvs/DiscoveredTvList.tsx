import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TvRow } from '../../components/TvRow';
import { getDefaultTvName } from '../../services/tv/savedTvs';
import type { TvPairingTarget } from '../../services/tv/tv.types';
import { colors } from '../../theme';

interface Props {
  tvs: TvPairingTarget[];
  onSelect: (target: TvPairingTarget) => void;
}

export function DiscoveredTvList({ tvs, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('pairing.discovered')} />
      <ListGroup>
        {tvs.map((tv) => (
          <TvRow
            key={tv.ip}
            tv={{ ...tv, name: getDefaultTvName(tv) }}
            onPress={() => onSelect(tv)}
          />
        ))}
        {tvs.length === 0 && (
          <ListRow
            leading={<IconTile icon="search" color={colors.textSecondary} />}
            title={t('tv.discovery.searching')}
            subtitle={t('tv.discovery.searchingHint')}
          />
        )}
      </ListGroup>
    </>
  );
}
