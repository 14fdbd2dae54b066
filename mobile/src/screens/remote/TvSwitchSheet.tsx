import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { TvRow } from '../../components/TvRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedTvs } from '../../hooks/useTvs';

interface Props {
  selectedTvId: string | undefined;
  onSelect: (tvId: string) => void;
  onClose: () => void;
}

export function TvSwitchSheet({ selectedTvId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const tvs = useSavedTvs();

  function selectTv(tvId: string) {
    onClose();
    onSelect(tvId);
  }

  function openTvDetails() {
    onClose();
    const tvId = tvs.length === 1 ? tvs[0]?.id : selectedTvId;
    if (tvId === undefined) navigation.navigate('TvList');
    else navigation.navigate('TvDetails', { tvId });
  }

  function openAddTv() {
    onClose();
    navigation.navigate('AddTv');
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="heading">
        {t('tv.list.title')}
      </AppText>
      <ListGroup>
        {tvs.map((tv) => (
          <TvRow
            key={tv.id}
            tv={tv}
            isSelected={tv.id === selectedTvId}
            onPress={() => selectTv(tv.id)}
          />
        ))}
      </ListGroup>
      <EqualColumns>
        <Button
          label={t(selectedTvId === undefined ? 'remote.tv.link' : 'remote.tv.manage')}
          variant="secondary"
          isCompact
          onPress={openTvDetails}
        />
        <Button label={t('tv.addTv')} variant="secondary" isCompact onPress={openAddTv} />
      </EqualColumns>
    </Sheet>
  );
}
