import type { Game } from '@armrest/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveBox } from '../hooks/useActiveBox';
import { colors, radii, spacing } from '../theme';
import { joinDetails } from '../utils/joinDetails';
import { AppText, MAX_TILE_FONT_SCALE } from './AppText';
import { GameCover } from './GameCover';
import { PressableScale } from './PressableScale';

export type TileGame = Pick<Game, 'appId' | 'name' | 'coverUrl'>;

interface Props {
  game: TileGame;
  badge: string | undefined;
  isVisible: boolean;
  onPress: (game: TileGame) => void;
  /** Called by a long press. */
  onShowDetails?: (appId: number) => void;
}

export const CoverTile = memo(function CoverTile({
  game,
  badge,
  isVisible,
  onPress,
  onShowDetails,
}: Props) {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const { appId, name, coverUrl } = game;
  const detailsActionProps = onShowDetails && {
    accessibilityActions: [{ name: 'showDetails', label: t('games.details.show') }],
    onAccessibilityAction: () => onShowDetails(appId),
  };
  return (
    <PressableScale
      aria-label={joinDetails([name, badge])}
      accessibilityHint={t('games.launch.hint')}
      onPress={() => onPress(game)}
      // Without this handler, releasing a long press calls `onPress`.
      onLongPress={() => onShowDetails?.(appId)}
      style={styles.tile}
      {...detailsActionProps}
    >
      <GameCover
        boxId={boxId}
        appId={appId}
        title={name}
        coverUrl={coverUrl}
        isVisible={isVisible}
      />
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
        {name}
      </AppText>
      {badge !== undefined && (
        <View style={styles.badge}>
          <AppText variant="caption" color={colors.positive} maxFontSizeMultiplier={1}>
            {badge}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 6, marginHorizontal: spacing.gap / 2, marginBottom: spacing.gap },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
});
