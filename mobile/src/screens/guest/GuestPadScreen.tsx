import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { CHANNEL_STATE_COLORS } from '../../components/box/channelStateColors';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { StateIndicator } from '../../components/StateIndicator';
import { useGuestSession, useGuestStore } from '../../hooks/useGuestSession';
import { useChannelStatus, useInputChannel } from '../../hooks/useInputChannel';
import { colors, spacing } from '../../theme';
import { ChannelSummary } from '../controller/ChannelSummary';
import { ControllerSurface } from '../controller/ControllerSurface';
import { useBackGuard } from '../controller/useBackGuard';
import { GuestChannelNotice } from './GuestChannelNotice';

export function GuestPadScreen() {
  const { t } = useTranslation();
  const name = useGuestSession().pass.boxName;
  const leaveSession = useGuestStore((state) => state.leaveSession);
  const channel = useInputChannel();
  const channelState = useChannelStatus((status) => status.state);
  const [isConfirming, setIsConfirming] = useState(false);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useBackGuard();

  const padding = {
    paddingTop: Math.max(insets.top, spacing.gap),
    paddingBottom: Math.max(insets.bottom, spacing.gap),
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.xxl),
  };

  return (
    <View style={[styles.screen, padding]}>
      <StatusBar style="light" hidden />
      <View style={styles.content}>
        <View style={[styles.toolbar, width > height && styles.overlay]}>
          <StateIndicator color={CHANNEL_STATE_COLORS[channelState]} />
          <View accessible style={styles.status}>
            <AppText variant="label" numberOfLines={1}>
              {t('guest.status', { name })}
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              <ChannelSummary />
            </AppText>
          </View>
          <IconButton
            icon="log-out"
            label={t('guest.leave.labelWithName', { name })}
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <ControllerSurface
          channel={channel}
          isKeyboardOpen={false}
          isGamepadOnly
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
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { flex: 1, gap: spacing.gap },
  toolbar: {
    width: 224,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
  },
  overlay: { position: 'absolute', zIndex: 1 },
  status: { flex: 1 },
});
