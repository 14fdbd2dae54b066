import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListGroup } from '../../components/ListGroup';
import { TvRow } from '../../components/TvRow';
import { useSavedTvs } from '../../hooks/useTvs';
import { colors } from '../../theme';
import type { RootScreenProps } from '../../types/navigation.types';

export function TvListScreen({ navigation }: RootScreenProps<'TvList'>) {
  const { t } = useTranslation();
  const tvs = useSavedTvs();
  const addAction = { label: t('tv.addTv'), onPress: () => navigation.navigate('AddTv') };

  return (
    <ScreenFrame isNarrow>
      <StackHeader title={t('tv.list.title')} />
      <ScreenScrollView>
        {tvs.length === 0 ? (
          <EmptyState
            icon="tv"
            color={colors.violet}
            title={t('tv.list.emptyTitle')}
            message={t('tv.list.emptyMessage')}
            action={addAction}
          />
        ) : (
          <>
            <ListGroup>
              {tvs.map((tv) => (
                <TvRow
                  key={tv.id}
                  tv={tv}
                  onPress={() => navigation.navigate('TvDetails', { tvId: tv.id })}
                />
              ))}
            </ListGroup>
            <AddRow {...addAction} />
          </>
        )}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
