import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxHeader } from '../../components/box/BoxHeader';
import { CHANNEL_STATE_COLORS } from '../../components/box/channelStateColors';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useBackGuard } from './useBackGuard';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePreferencesStore } from '../../hooks/useStores';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { spacing } from '../../theme';
import type { BoxTabScreenProps } from '../../types/navigation.types';
import { DETAIL_SEPARATOR } from '../../utils/joinDetails';
import { ChannelSummary } from './ChannelSummary';
import { ControllerSurface } from './ControllerSurface';
import { KeyboardButton } from './KeyboardButton';

const MODES = ['gamepad', 'swipe', 'trackpad'] as const;

export function ControllerScreen({ navigation }: BoxTabScreenProps<'Controller'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const channel = useInputChannel();
  const channelState = useChannelStatus((status) => status.state);
  const mode = usePreferencesStore((state) => state.controllerMode);
  const isLargePad = usePreferencesStore((state) => state.largePad);
  const updatePreferences = useUpdatePreferences();
  const paddingBottom = useBottomPadding();
  const isNarrowWindow = useIsNarrowWindow();
  useBackGuard();

  useFocusEffect(
    useCallback(() => {
      if (isLargePad) navigation.navigate('LargePad');
    }, [isLargePad, navigation]),
  );

  return (
    <ScreenFrame isFlat>
      <BoxHeader
        title={t('tabs.Controller')}
        indicatorColor={CHANNEL_STATE_COLORS[channelState]}
        subtitle={
          <>
            <ChannelSummary isAbbreviated={isNarrowWindow} />
            {DETAIL_SEPARATOR}
            {box.name}
          </>
        }
      >
        <KeyboardButton channel={channel} />
        <IconButton
          icon="maximize"
          label={t('controller.largePad')}
          onPress={() => updatePreferences({ largePad: true })}
        />
        <IconButton
          icon="wifi"
          label={t('diagnostics.title')}
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </BoxHeader>
      <View style={[styles.content, { paddingBottom }]}>
        <SegmentedControl
          segments={MODES.map((value) => ({ value, label: t(`controller.modes.${value}`) }))}
          selectedValue={mode}
          onSelect={(controllerMode) => updatePreferences({ controllerMode })}
        />
        <ControllerSurface channel={channel} />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
