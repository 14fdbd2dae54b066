import type { Game } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GameCover } from '../../components/GameCover';
import { PressableScale } from '../../components/PressableScale';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { isShutdownStatus } from '../../services/polling/shutdown';
import { useIsTablet } from '../../hooks/useWindowSize';
import { colors, spacing } from '../../theme';
import { formatDaysAgo } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const REFRESH_INTERVAL_MS = 60_000;

interface Props {
  game: Game;
  /** Replaces the day on which the game was last played. */
  badge: string | undefined;
  onPress: () => void;
  onShowDetails: () => void;
}

/**
 * On a tablet the texts are beside a small cover, which leaves room for the readings. A box that is
 * shut down shows no readings, so there the covers take the full width.
 */
export function RecentGameTile({ game, badge, onPress, onShowDetails }: Props) {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const status = useBoxStatus(boxId);
  const isTablet = useIsTablet();
  const isCard = isTablet && !isShutdownStatus(status);
  const currentTimeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  const { appId, name, coverUrl, lastPlayedAt } = game;
  const day = formatDaysAgo(lastPlayedAt ?? currentTimeMs, currentTimeMs);

  const content = (
    <>
      <GameCover
        boxId={boxId}
        appId={appId}
        title={name}
        coverUrl={coverUrl}
        style={isCard && styles.cardCover}
      />
      <View style={isCard ? styles.cardTexts : styles.texts}>
        <AppText
          variant={isCard ? 'row' : 'label'}
          numberOfLines={isCard ? 4 : 2}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText
          variant="secondary"
          color={badge ? colors.positive : colors.textSecondary}
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {badge ?? day.charAt(0).toLocaleUpperCase() + day.slice(1)}
        </AppText>
      </View>
    </>
  );
  return (
    <PressableScale
      aria-label={joinDetails([name, badge ?? day])}
      accessibilityHint={t('games.launch.hint')}
      accessibilityActions={[{ name: 'showDetails', label: t('games.details.show') }]}
      onAccessibilityAction={onShowDetails}
      onLongPress={onShowDetails}
      onPress={onPress}
    >
      {isCard ? <Card style={styles.card}>{content}</Card> : content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  texts: { paddingTop: 6, paddingBottom: spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.gap },
  cardCover: { width: '44%' },
  cardTexts: { flex: 1, gap: 2 },
});
