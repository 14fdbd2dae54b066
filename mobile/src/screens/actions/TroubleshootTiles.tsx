import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_TILE_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PressableScale } from '../../components/PressableScale';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsNarrowWindow, useIsTablet } from '../../hooks/useWindowSize';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors, radii, spacing } from '../../theme';

const TILES = [
  { routeName: 'BlackScreenCheck', icon: 'help-circle', color: colors.violet },
  { routeName: 'SoundCheck', icon: 'volume-x', color: colors.orange },
  { routeName: 'BoxControllers', icon: 'gamepad', color: colors.positive },
  { routeName: 'Storage', icon: 'hard-drive', color: colors.brand },
] as const;

export function TroubleshootTiles() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isWide = useIsTablet();
  const isNarrow = useIsNarrowWindow();
  return (
    <>
      <SectionHeader title={t('actions.troubleshoot.title')} />
      <View style={styles.grid}>
        {TILES.map(({ routeName, icon, color }) => (
          <PressableScale
            key={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={isWide ? styles.quarterWidthTile : styles.halfWidthTile}
          >
            <Card style={styles.card}>
              {isNarrow ? (
                <Icon name={icon} color={color} />
              ) : (
                <IconTile icon={icon} color={color} />
              )}
              <FittedText variant="label" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
                {t(`actions.troubleshoot.${routeName}`)}
              </FittedText>
            </Card>
          </PressableScale>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  // Each basis leaves room for the gaps, and the tiles then grow to fill their row.
  halfWidthTile: { flexGrow: 1, flexBasis: '40%' },
  quarterWidthTile: { flexGrow: 1, flexBasis: '20%' },
  card: {
    flexGrow: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingRight: spacing.xs,
    borderRadius: radii.list,
  },
});
