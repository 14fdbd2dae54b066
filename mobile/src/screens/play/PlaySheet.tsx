import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useLinkedTv, useTvsStore } from '../../hooks/useTvs';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { PlayFailure, PlaySequence } from '../../services/play/play.types';
import { canSkipStep } from '../../services/play/playRules';
import { spacing } from '../../theme';
import { PlayHeading } from './PlayHeading';
import { PlayStepList } from './PlayStepList';
import { QuitFirstSheet } from './QuitFirstSheet';

/** Shows the steps of one-tap play while a sequence is open, whichever screen started it. */
export function PlaySheet() {
  const { playStore, playController } = useAppRuntime();
  const { sequence, quitPrompt } = useStore(playStore);
  const closeSequence = useCallback(() => playController.closeSequence(), [playController]);

  useEffect(() => closeSequence, [closeSequence]);

  if (quitPrompt) return <QuitFirstSheet {...quitPrompt} />;
  return sequence && <SequenceSheet sequence={sequence} onClose={closeSequence} />;
}

interface SequenceSheetProps {
  sequence: PlaySequence;
  onClose: () => void;
}

function SequenceSheet({ sequence, onClose }: SequenceSheetProps) {
  const { t } = useTranslation();
  const { playController } = useAppRuntime();
  const navigation = useRootNavigation();
  const tv = useLinkedTv();
  const tvClient = useTvsStore(({ tvClients }) => tv && tvClients[tv.id]);
  const retainClient = useTvsStore((state) => state.retainClient);
  const canConnect = useCanConnect();
  const { boxId, target, outcomes, failure, isLaunchSent } = sequence;
  const canSkip = canSkipStep(sequence);

  // The list that started the sequence can unmount, and release the TV, while the box sleeps.
  useEffect(() => {
    if (tvClient && canConnect) return retainClient(tvClient);
  }, [canConnect, retainClient, tvClient]);

  // A start from power-off can outlast the phone's auto-lock, which would interrupt the sequence.
  useWakeLock(failure === null);
  useAnnouncement(failure?.message);

  const recoveryHandlers: Record<PlayFailure['recovery'], () => void> = {
    retry: () => playController.retrySequence(),
    launchAgain: () => playController.launchAgain(),
    checkScreen() {
      onClose();
      navigation.navigate('BlackScreenCheck');
    },
    reviewTv() {
      onClose();
      if (tv) navigation.navigate('TvDetails', { tvId: tv.id });
    },
    pairBox() {
      onClose();
      navigation.navigate('Pairing', { method: 'pin', boxId });
    },
  };

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t(isLaunchSent ? 'common.close' : 'common.cancel')}
        variant="secondary"
        onPress={onClose}
        style={styles.button}
      />
      {/* While the steps run, a disabled Skip keeps Cancel from moving under a finger. */}
      {(canSkip || !failure) && (
        <Button
          label={t('play.skip')}
          variant="secondary"
          isDisabled={!canSkip}
          onPress={() => playController.skipStep(outcomes.length)}
          style={styles.button}
        />
      )}
      {failure && (
        <Button
          label={t(`play.recovery.${failure.recovery}`)}
          onPress={recoveryHandlers[failure.recovery]}
          style={styles.button}
        />
      )}
    </View>
  );

  return (
    <Sheet ignoresBackdropPress footer={buttons} onClose={onClose}>
      <PlayHeading boxId={boxId} target={target} />
      <PlayStepList sequence={sequence} tv={tv} tvClient={tvClient} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Equal widths would not fit three labels at 320 pt.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
