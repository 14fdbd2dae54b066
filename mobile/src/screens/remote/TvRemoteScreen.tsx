import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSavedTvs, useTvClient } from '../../hooks/useTvs';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';
import { TvRemote } from './TvRemote';
import { TvSwitchSheet } from './TvSwitchSheet';
import { useRemoteSheets } from './useRemoteSelection';

/** Remote for a phone that has a TV and no box. */
export function TvRemoteScreen({ navigation, route }: RootScreenProps<'TvRemote'>) {
  const { t } = useTranslation();
  const sheets = useRemoteSheets();
  const tvs = useSavedTvs();
  const tv = tvs.find(({ id }) => id === route.params?.tvId) ?? tvs[0];
  const client = useTvClient(tv?.id);

  return (
    <ScreenFrame>
      <StackHeader title={t('tabs.Remote')} hasToastSlot />
      {tv && client ? (
        <TvRemote key={tv.id} tv={tv} client={client} sheets={sheets} />
      ) : (
        <EmptyState
          icon="tv"
          color={colors.violet}
          title={t('tv.list.emptyTitle')}
          message={t('tv.list.emptyMessage')}
          action={{ label: t('tv.addTv'), onPress: () => navigation.navigate('AddTv') }}
        />
      )}
      {sheets.openSheetName === 'switchTv' && (
        <TvSwitchSheet
          selectedTvId={tv?.id}
          onSelect={(tvId) => navigation.setParams({ tvId })}
          onClose={sheets.closeSheet}
        />
      )}
    </ScreenFrame>
  );
}
