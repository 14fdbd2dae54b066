import type { NowPlaying } from '@armrest/shared';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GameCover } from '../../components/GameCover';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useLiveState } from '../../hooks/useLiveState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { getProgramKey } from '../../services/games/runningPrograms';
import { colors, spacing } from '../../theme';
import { formatClockTime, formatElapsedTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { ScreenPreview } from '../screenCapture/ScreenPreview';
import { ShowScreenButton } from '../screenCapture/ShowScreenButton';
import { useScreenToggle } from '../screenCapture/useScreenToggle';
import { CoverBackdrop } from './CoverBackdrop';
import { QuitProgramButton } from './QuitProgramButton';

/** The box's screen, while it is shown, replaces the cover. */
export function RunningProgramCard({ program }: { program: NowPlaying }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const boxId = useActiveBox().id;
  const { appId, title, coverUrl, startedAt } = program;
  const screenToggle = useScreenToggle();
  const { isShown } = screenToggle;
  // Both times are by the box's clock, which can differ from the phone's.
  const elapsedMinutes = useLiveState(boxId, (state) =>
    dayjs(state.telemetry?.at).diff(startedAt, 'minute'),
  );
  const startTime = useLiveState(boxId, (state) =>
    formatClockTime(startedAt, state.telemetry?.at ?? startedAt, 'minute'),
  );

  return (
    <Card style={[styles.card, isShown && styles.cardWithScreen]}>
      <CoverBackdrop boxId={boxId} appId={appId} coverUrl={coverUrl} />
      {isShown && <ScreenPreview toggle={screenToggle} />}
      <View style={styles.summary}>
        {!isShown && <GameCover boxId={boxId} {...program} isThumbnail style={styles.cover} />}
        <View style={[styles.details, isShown && styles.detailsRow]}>
          <View accessible style={styles.texts}>
            {!isShown && (
              <AppText variant="caption" color={colors.orange}>
                {t('games.nowPlaying.title')}
              </AppText>
            )}
            <AppText variant={isShown ? 'subheading' : 'heading'} numberOfLines={2}>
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
            <QuitProgramButton key={getProgramKey(program)} program={program} />
          </View>
        </View>
      </View>
      {!isShown && (
        <ShowScreenButton onPress={screenToggle.showScreen} style={styles.showScreenButton} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  cardWithScreen: { padding: spacing.gap },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  cover: { width: '24%', maxWidth: 84 },
  details: { flex: 1, gap: 10 },
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.xs,
  },
  texts: { flexShrink: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  showScreenButton: {
    margin: -spacing.gutter,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
