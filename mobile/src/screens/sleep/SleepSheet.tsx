import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { UpdateAgentNotice } from '../../components/box/UpdateAgentNotice';
import { Button } from '../../components/Button';
import { CautionText } from '../../components/CautionText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useIsNarrowWindow } from '../../hooks/useWindowSize';
import { useLinkedTv } from '../../hooks/useTvs';
import { colors, spacing } from '../../theme';
import { useWakeSupport } from '../actions/useWakeSupport';
import { WakeSupportNotice } from '../actions/WakeSupportNotice';
import { SleepChoiceList } from './SleepChoiceList';
import { useSleepForm } from './useSleepForm';
import { formatSleepDelay, SLEEP_DELAYS_S } from './useSleepTimer';

// In a shorter window, a second row of buttons would cover the choices.
const MIN_STACKED_BUTTONS_HEIGHT = 700;

interface Props {
  onClose: () => void;
}

export function SleepSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const { name } = useActiveBox();
  const tvName = useLinkedTv()?.name;
  const wakeSupport = useWakeSupport();
  const { action, choice, delayS, tvOffer, ...form } = useSleepForm();
  // A second press can arrive before the sheet unmounts.
  const isSubmittedRef = useRef(false);
  const isShortWindow = height / fontScale < MIN_STACKED_BUTTONS_HEIGHT;

  function confirmSleep(): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    onClose();
    form.submitForm();
  }

  const buttons = (
    <View style={[styles.buttons, isShortWindow && styles.buttonRow]}>
      <Button
        label={t(`power.sleep.confirm.${choice}`, { duration: formatSleepDelay(delayS) })}
        isCompact={isShortWindow}
        isDisabled={!action.isSupported}
        onPress={confirmSleep}
        style={isShortWindow && styles.wideButton}
      />
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isCompact={isShortWindow}
        onPress={onClose}
      />
    </View>
  );

  return (
    <Sheet footer={buttons} onClose={onClose}>
      <View style={styles.heading}>
        {!isNarrowWindow && <IconTile icon="moon" color={colors.violet} />}
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('power.sleep.title', { name })}
        </AppText>
      </View>
      {wakeSupport && wakeSupport !== 'enabled' && <WakeSupportNotice wakeSupport={wakeSupport} />}
      <SleepChoiceList {...form.choiceListProps} />
      {choice === 'delay' && (
        <SegmentedControl
          segments={SLEEP_DELAYS_S.map((optionS) => ({
            value: String(optionS),
            label: formatSleepDelay(optionS),
          }))}
          selectedValue={String(delayS)}
          onSelect={(value) => form.setDelayS(Number(value))}
        />
      )}
      {!form.hasTimer && <UpdateAgentNotice message={t('power.sleep.needsNewerAgent')} />}
      {tvOffer && (
        <ListGroup>
          <ToggleRow
            title={t('power.sleep.tvOff', { tv: tvName })}
            leading={!isNarrowWindow && <IconTile icon="tv" color={colors.violet} />}
            isOn={tvOffer.isAccepted}
            onToggle={tvOffer.setIsAccepted}
          />
        </ListGroup>
      )}
      {!action.isSupported && (
        <CautionText message={t(`actions.unsupported.${action.unsupportedReason ?? 'unknown'}`)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
  buttons: { gap: 10 },
  buttonRow: { flexDirection: 'row-reverse' },
  wideButton: { flex: 1 },
});
