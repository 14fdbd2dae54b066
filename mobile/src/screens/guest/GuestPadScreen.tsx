import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CHANNEL_STATE_COLORS } from '../../components/box/statusColors';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { StateIndicator } from '../../components/StateIndicator';
import { ToastSlot } from '../../components/toast/ToastSlot';
import { useGuestSession, useGuestStore } from '../../hooks/useGuestSession';
import { useHasLargeText } from '../../hooks/useWindowSize';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { usePreferencesStore } from '../../hooks/useStores';
import { colors } from '../../theme';
import { ChannelSummary } from '../controller/ChannelSummary';
import { ControllerSurface } from '../controller/ControllerSurface';
import { largePadStyles, useLargePadFrame } from '../controller/largePadFrame';
import { RetroLayoutSwitch } from '../controller/RetroLayoutSwitch';
import { useBackGuard } from '../controller/useBackGuard';
import { GuestChannelNotice } from './GuestChannelNotice';

export function GuestPadScreen() {
  const { t } = useTranslation();
  const name = useGuestSession().pass.boxName;
  const leaveSession = useGuestStore((state) => state.leaveSession);
  const channel = useInputChannel();
  const channelState = useChannelStatus((status) => status.state);
  const [isConfirming, setIsConfirming] = useState(false);
  const padLayout = usePreferencesStore((state) => state.padLayout);
  const { isLandscape, padding } = useLargePadFrame();
  const hasLargeText = useHasLargeText();
  useBackGuard();

  return (
    <View style={[largePadStyles.screen, padding]}>
      <StatusBar style="light" hidden />
      <View style={largePadStyles.content}>
        <View
          style={[
            largePadStyles.toolbar,
            styles.toolbar,
            isLandscape && largePadStyles.toolbarOverlay,
          ]}
        >
          <StateIndicator color={CHANNEL_STATE_COLORS[channelState]} />
          <View accessible style={styles.status}>
            <AppText variant="label" numberOfLines={1}>
              {hasLargeText ? name : t('guest.status', { name })}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              <ChannelSummary />
            </AppText>
          </View>
          <RetroLayoutSwitch />
          <IconButton
            icon="log-out"
            label={t('guest.leave.labelWithName', { name })}
            onPress={() => setIsConfirming(true)}
          />
          <ToastSlot placement="header" lineCount={2} style={largePadStyles.toastSlot} />
        </View>
        <ControllerSurface
          channel={channel}
          mode="gamepad"
          padLayout={padLayout}
          notices={<GuestChannelNotice onRetry={() => channel.performDeepReset()} />}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          icon="log-out"
          color={colors.caution}
          title={t('guest.leave.title', { name })}
          message={t('guest.leave.message')}
          confirmLabel={t('guest.leave.label')}
          onConfirm={leaveSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
  toolbar: { alignItems: 'center' },
});
