import type { NowPlaying } from '@armrest/shared';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GameCover } from '../../components/GameCover';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getProgramKey } from '../../services/games/runningPrograms';
import { colors, spacing } from '../../theme';
import { formatClockTime, formatElapsedTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { CoverBackdrop } from './CoverBackdrop';
import { OtherProgramList } from './OtherProgramList';
import { QuitProgramButton } from './QuitProgramButton';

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
        <RunningGameCard boxId={boxId} game={nowPlaying} />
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
        onPress={() => navigation.navigate('BoxTabs', { screen: 'Games' })}
      />
    </ListGroup>
  );
}

function RunningGameCard({ boxId, game }: { boxId: string; game: NowPlaying }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { appId, title, coverUrl, startedAt } = game;
  // Both times are by the box's clock, which can differ from the phone's.
  const elapsedMinutes = useLiveState(boxId, (state) =>
    dayjs(state.telemetry?.at).diff(startedAt, 'minute'),
  );
  const startTime = useLiveState(boxId, (state) =>
    formatClockTime(startedAt, state.telemetry?.at ?? startedAt, 'minute'),
  );

  return (
    <Card style={styles.card}>
      <CoverBackdrop boxId={boxId} appId={appId} coverUrl={coverUrl} />
      <GameCover boxId={boxId} {...game} isThumbnail style={styles.cover} />
      <View style={styles.details}>
        <View accessible style={styles.texts}>
          <AppText variant="caption" color={colors.orange}>
            {t('games.nowPlaying.title')}
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">
            {joinDetails([
              t('games.nowPlaying.since', { time: startTime }),
              elapsedMinutes > 0 && formatElapsedTime(elapsedMinutes * 60),
            ])}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <Button
            label={t('tabs.Controller')}
            isCompact
            onPress={() => navigation.navigate('BoxTabs', { screen: 'Controller' })}
          />
          {/* The key closes an open confirmation when the card shows another program. */}
          <QuitProgramButton key={getProgramKey(game)} program={game} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  programs: { gap: spacing.gap },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  cover: { width: '24%', maxWidth: 84 },
  details: { flex: 1, gap: 10 },
  texts: { gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
