import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { spacing } from '../../theme';
import { OtherProgramList } from './OtherProgramList';
import { RunningProgramCard } from './RunningProgramCard';

export function NowPlayingCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const boxId = useActiveBox().id;
  // Undefined while the box is connecting.
  const nowPlaying = useLiveState(boxId, (state) => state.telemetry?.nowPlaying);

  if (nowPlaying === undefined) return <SkeletonList rowCount={1} />;
  if (nowPlaying) {
    return (
      <View style={styles.programs}>
        <RunningProgramCard program={nowPlaying} />
        <OtherProgramList />
      </View>
    );
  }
  return (
    <ListGroup>
      <ListRow
        title={t('games.nowPlaying.idleTitle')}
        subtitle={t('games.nowPlaying.idleMessage')}
        leading={<IconTile icon="play" />}
        onPress={() =>
          navigation.navigate('BoxTabs', { screen: 'Games', params: { section: 'library' } })
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ programs: { gap: spacing.gap } });
