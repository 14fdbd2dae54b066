import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useTvClient } from '../../hooks/useTvs';
import type { Tv } from '../../services/tv/tv.types';
import { isShowingPicture } from '../../services/tv/tvStatus';
import { colors } from '../../theme';

interface Props {
  tv: Tv;
  boxStatus: 'asleep' | 'off';
}

/** Turns on the TV without the box, and opens its remote. */
export function WatchTvRow({ tv, boxStatus }: Props) {
  const { t } = useTranslation();
  const { wakeController } = useAppRuntime();
  const navigation = useRootNavigation();
  const { name } = useActiveBox();
  const client = useTvClient(tv.id);

  function watchTv(): void {
    if (client && !isShowingPicture(client.getState())) void wakeController.startTvWake(tv, client);
    navigation.navigate('BoxTabs', { screen: 'Remote' });
  }

  return (
    <ListRow
      title={t('power.watchTv.title')}
      subtitle={t(`power.watchTv.${boxStatus}`, { name })}
      leading={<IconTile icon="tv" color={colors.violet} />}
      onPress={watchTv}
    />
  );
}
