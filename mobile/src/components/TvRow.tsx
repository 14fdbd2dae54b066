import { useTranslation } from 'react-i18next';
import { useBoxesStore } from '../hooks/useStores';
import type { Tv } from '../services/tv/tv.types';
import { findBox } from '../store/boxesStore';
import { colors } from '../theme';
import { joinDetails } from '../utils/joinDetails';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RadioRow } from './RadioRow';

interface Props {
  tv: Pick<Tv, 'name' | 'kind' | 'ip'> & Partial<Pick<Tv, 'linkedBoxId'>>;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A saved or discovered TV, with its kind and its linked box or else its address. */
export function TvRow({ tv, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const linkedBoxName = useBoxesStore((state) => findBox(state, tv.linkedBoxId)?.name);
  const rowProps = {
    leading: <IconTile icon="tv" color={colors.violet} />,
    title: tv.name,
    subtitle: joinDetails([t(`tv.kind.${tv.kind}`), linkedBoxName ?? tv.ip]),
    onPress,
  };
  if (isSelected === undefined) return <ListRow {...rowProps} />;
  return <RadioRow isSelected={isSelected} {...rowProps} />;
}
