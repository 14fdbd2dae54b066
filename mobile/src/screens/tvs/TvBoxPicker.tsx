import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useBoxesStore } from '../../hooks/useStores';
import { useTvsStore } from '../../hooks/useTvs';
import type { Tv } from '../../services/tv/tv.types';
import { findLinkedTv } from '../../store/tvsStore';
import { colors } from '../../theme';

interface Props {
  tv: Tv;
  onSelect: (boxId: string | null) => void;
}

export function TvBoxPicker({ tv, onSelect }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const boxes = useBoxesStore((state) => state.boxes).filter(
    ({ id }) => tv.adapterBoxId === null || id === tv.adapterBoxId,
  );
  const tvsState = useTvsStore((state) => state);

  function getSubtitle(boxId: string): string {
    const linkedTv = findLinkedTv(tvsState, boxId);
    if (!linkedTv || linkedTv.id === tv.id) return t('tv.details.linkHint');
    return t('tv.details.linkedElsewhere', { name: linkedTv.name });
  }

  return (
    <>
      <SectionHeader title={t('tv.details.box')} />
      <ListGroup>
        {boxes.map(({ id, name }) => (
          <RadioRow
            key={id}
            leading={<IconTile icon="monitor" />}
            title={name}
            subtitle={getSubtitle(id)}
            isSelected={id === tv.linkedBoxId}
            onPress={() => onSelect(id)}
          />
        ))}
        {boxes.length > 0 ? (
          <RadioRow
            leading={<IconTile icon="slash" color={colors.textSecondary} />}
            title={t('tv.details.noBox')}
            isSelected={tv.linkedBoxId === null}
            onPress={() => onSelect(null)}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="monitor" />}
            title={t('pairing.title')}
            subtitle={t('tv.details.noBoxesHint')}
            onPress={() => navigation.navigate('Pairing', { method: 'pin' })}
          />
        )}
      </ListGroup>
    </>
  );
}
