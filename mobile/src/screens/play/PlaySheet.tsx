import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useTvsStore, useTvState } from '../../hooks/useTvs';
import { useWakeLock } from '../../hooks/useWakeLock';
import { canSkipStep, getStepStatus } from '../../services/play/playRules';
import type { PlaySequence } from '../../services/play/playSequence';
import { getInputLabel } from '../../services/tv/tvStatus';
import { spacing } from '../../theme';
import { PlayHeading } from './PlayHeading';
import { PlayStepRow } from './PlayStepRow';

/** Shows the steps of one-tap play while a sequence is open, whichever screen started it. */
export function PlaySheet() {
  const { sequence, closeSequence } = useStore(useAppRuntime().playStore);
  const retainClient = useTvsStore((state) => state.retainClient);
  const tvClient = sequence?.context.tv?.client;
  const canConnect = useCanConnect();

  useEffect(() => closeSequence, [closeSequence]);

  // The list that started the sequence can unmount, and release the TV, while the box sleeps.
  useEffect(() => {
    if (tvClient && canConnect) return retainClient(tvClient);
  }, [canConnect, retainClient, tvClient]);

  return sequence && <SequenceSheet sequence={sequence} onClose={closeSequence} />;
}

interface SequenceSheetProps {
  sequence: PlaySequence;
  onClose: () => void;
}

function SequenceSheet({ sequence, onClose }: SequenceSheetProps) {
  const { t } = useTranslation();
  const { target, tv } = sequence.context;
  const box = useActiveBox();
  const progress = useStore(sequence.progressStore);
  const input = useTvState(tv?.client, ({ inputs }) =>
    tv?.linkedInputId ? getInputLabel(inputs, tv.linkedInputId) : undefined,
  );
  const { outcomes, failureMessage } = progress;
  const hasFailed = failureMessage !== null;
  const stepIndex = outcomes.length;
  const canSkip = canSkipStep(sequence.steps[stepIndex]?.id, hasFailed);

  // A start from power-off can outlast the phone's auto-lock, which would interrupt the sequence.
  useWakeLock(!hasFailed);
  useAnnouncement(failureMessage);

  return (
    <Sheet ignoresBackdropPress onClose={onClose}>
      <PlayHeading boxId={box.id} target={target} />
      <ListGroup>
        {sequence.steps.map(({ id }, index) => (
          <PlayStepRow
            key={id}
            stepId={id}
            status={getStepStatus(progress, index)}
            names={{ box: box.name, target: target.name, tv: tv?.name, input }}
            failureMessage={failureMessage ?? undefined}
          />
        ))}
      </ListGroup>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={t('play.skip')}
          variant="secondary"
          isDisabled={!canSkip}
          onPress={() => sequence.skipStep(stepIndex)}
          style={styles.button}
        />
        {hasFailed && (
          <Button
            label={t('common.retry')}
            onPress={() => void sequence.runRemainingSteps()}
            style={styles.button}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Equal widths would not fit three labels at 320 pt.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
