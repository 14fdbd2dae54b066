import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSavedTvs } from '../../hooks/useTvs';
import { colors } from '../../theme';

interface Props {
  onChooseTv: () => void;
}

/** Replaces `TvBar` under a box that has no linked TV. */
export function NoTvBar({ onChooseTv }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasTvs = useSavedTvs().length > 0;
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="tv" color={colors.violet} />}
        title={t(hasTvs ? 'remote.tv.choose' : 'tv.addTv')}
        subtitle={t(hasTvs ? 'remote.tv.chooseHint' : 'remote.tv.addHint')}
        subtitleLineLimit={1}
        onPress={hasTvs ? onChooseTv : () => navigation.navigate('AddTv')}
      />
    </ListGroup>
  );
}
