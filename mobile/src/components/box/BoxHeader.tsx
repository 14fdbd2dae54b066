import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors, spacing } from '../../theme';
import { AppText, MAX_TILE_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { StateIndicator } from '../StateIndicator';
import { HeaderTitleArea } from '../toast/ToastSlot';
import { BOX_STATUS_COLORS } from './statusColors';
import { GlobalNavigationButtons } from './GlobalNavigationButtons';

// A second line would move the keys below the header whenever the status changes.
const SUBTITLE_TEXT_PROPS = {
  variant: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_TILE_FONT_SCALE,
} as const;

interface Props {
  title: string;
  /** Replaces the active box's name. */
  subtitle?: ReactNode;
  /** Replaces the colour of the box's status. */
  indicatorColor?: string;
  hasToastSlot?: boolean;
  /** Replaces the Fleet and Settings buttons. */
  children?: ReactNode;
}

/** The header of a box tab. A press on its title opens Fleet. */
export function BoxHeader({ title, subtitle, indicatorColor, hasToastSlot, children }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const box = useActiveBox();
  const status = useBoxStatus(box.id);
  const showsStatus = subtitle === undefined && status !== 'online' && status !== 'connecting';

  return (
    <View style={styles.header}>
      <HeaderTitleArea hasToastSlot={hasToastSlot}>
        <PressableScale
          accessibilityHint={t('box.switchHint')}
          onPress={() => navigation.navigate('Fleet')}
        >
          <AppText role="heading" variant="title" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.statusLine}>
            <StateIndicator color={indicatorColor ?? BOX_STATUS_COLORS[status]} />
            <View style={styles.subtitle}>
              <AppText {...SUBTITLE_TEXT_PROPS} style={styles.name}>
                {subtitle ?? box.name}
              </AppText>
              {showsStatus && (
                <AppText {...SUBTITLE_TEXT_PROPS} style={styles.status}>
                  &nbsp;· {t(`box.status.${status}`)}
                </AppText>
              )}
            </View>
            {subtitle === undefined && !showsStatus && (
              <Icon name="chevron-down" size={15} color={colors.textSecondary} />
            )}
          </View>
        </PressableScale>
      </HeaderTitleArea>
      {children ?? <GlobalNavigationButtons />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1, flexDirection: 'row' },
  // A long name is truncated, so that the status stays whole.
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
