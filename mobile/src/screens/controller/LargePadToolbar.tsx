import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CHANNEL_STATE_COLORS } from '../../components/box/statusColors';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { StateIndicator } from '../../components/StateIndicator';
import { ToastSlot } from '../../components/toast/ToastSlot';
import { useChannelStatus } from '../../hooks/useInputChannel';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { colors, radii, spacing } from '../../theme';
import { ChannelSummary } from './ChannelSummary';
import { KeyboardButton } from './keyboard/KeyboardDock';
import { largePadStyles } from './largePadFrame';
import { RetroLayoutSwitch } from './RetroLayoutSwitch';

interface Props {
  /** Lays the toolbar over the gap between the landscape gamepad's bumpers. */
  isOverlay: boolean;
  hasLayoutSwitch: boolean;
  isKeyboardOpen: boolean;
  onKeyboardChange: (isOpen: boolean) => void;
  onExit: () => void;
}

export function LargePadToolbar({
  isOverlay,
  hasLayoutSwitch,
  isKeyboardOpen,
  onKeyboardChange,
  onExit,
}: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const state = useChannelStatus((status) => status.state);
  return (
    <View style={[largePadStyles.toolbar, isOverlay && largePadStyles.toolbarOverlay]}>
      <PressableScale
        aria-label={t('diagnostics.title')}
        aria-valuetext={t(`controller.states.${state}`)}
        onPress={() => navigation.navigate('Diagnostics')}
        style={styles.statusButton}
      >
        <StateIndicator color={CHANNEL_STATE_COLORS[state]} />
        <AppText variant="secondary" numberOfLines={1} adjustsFontSizeToFit style={styles.status}>
          <ChannelSummary isAbbreviated />
        </AppText>
      </PressableScale>
      {hasLayoutSwitch && <RetroLayoutSwitch />}
      <KeyboardButton isOpen={isKeyboardOpen} onChange={onKeyboardChange} />
      <IconButton icon="minimize" label={t('controller.exitLargePad')} onPress={onExit} />
      <ToastSlot placement="header" lineCount={2} style={largePadStyles.toastSlot} />
    </View>
  );
}

const styles = StyleSheet.create({
  statusButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.divider,
  },
  status: { flexShrink: 1 },
});
