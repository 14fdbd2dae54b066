import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoxHeader } from '../../components/box/BoxHeader';
import { CHANNEL_STATE_COLORS } from '../../components/box/statusColors';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { usePreferencesStore } from '../../hooks/useStores';
import { useBottomPadding } from '../../hooks/useTabBarLayout';
import { useUpdatePreferences } from '../../hooks/useSaveMutation';
import { spacing } from '../../theme';
import type { BoxTabScreenProps } from '../../types/navigation.types';
import { DETAIL_SEPARATOR } from '../../utils/joinDetails';
import { ChannelSummary } from './ChannelSummary';
import { ControllerSurface } from './ControllerSurface';
import { KeyboardButton, KeyboardDock } from './keyboard/KeyboardDock';
import { useKeyboardDock } from './keyboard/useKeyboardDock';
import { useBackGuard } from './useBackGuard';

const MODES = ['gamepad', 'swipe', 'trackpad'] as const;

export function ControllerScreen({ navigation }: BoxTabScreenProps<'Controller'>) {
  const { t } = useTranslation();
  const box = useActiveBox();
  const channel = useInputChannel();
  const channelState = useChannelStatus((status) => status.state);
  const isLargePad = usePreferencesStore((state) => state.largePad);
  const updatePreferences = useUpdatePreferences();
  const tabBarPadding = useBottomPadding();
  const isNarrowWindow = useIsNarrowWindow();
  const hasRoomForName = !isNarrowWindow || channelState === 'connected';
  useBackGuard();
  const dock = useKeyboardDock();
  const mode = dock.surfaceMode;
  // The phone's keyboard covers the tab bar.
  const paddingBottom = dock.isPhoneKeyboardVisible ? spacing.sm : tabBarPadding;

  useFocusEffect(
    useCallback(() => {
      if (isLargePad) navigation.navigate('LargePad');
    }, [isLargePad, navigation]),
  );

  function selectMode(controllerMode: typeof mode) {
    if (controllerMode === 'gamepad') dock.setIsOpen(false);
    updatePreferences({ controllerMode });
  }

  return (
    <ScreenFrame isFlat>
      {!dock.isOpen && (
        <BoxHeader
          title={t('tabs.Controller')}
          hasToastSlot
          indicatorColor={CHANNEL_STATE_COLORS[channelState]}
          subtitle={
            <>
              <ChannelSummary isAbbreviated={isNarrowWindow} />
              {hasRoomForName && DETAIL_SEPARATOR + box.name}
            </>
          }
        >
          <KeyboardButton isOpen={false} onChange={dock.setIsOpen} />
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
      )}
      <View style={[styles.content, { paddingBottom }]}>
        <View style={styles.modeRow}>
          <View style={styles.modes}>
            <SegmentedControl
              segments={MODES.map((value) => ({ value, label: t(`controller.modes.${value}`) }))}
              selectedValue={mode}
              onSelect={selectMode}
            />
          </View>
          {dock.isOpen && <KeyboardButton isOpen onChange={dock.setIsOpen} />}
        </View>
        <ControllerSurface channel={channel} mode={mode} isKeyboardOpen={dock.isOpen} />
        {dock.isOpen && <KeyboardDock />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
  modeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  modes: { flex: 1 },
});
