import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useTvState } from '../../hooks/useTvs';
import type { PlaySequence } from '../../services/play/play.types';
import { getStepStatus } from '../../services/play/playRules';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { getInputLabel } from '../../services/tv/tvStatus';
import { PlayStepRow } from './PlayStepRow';

// In a shorter window, five steps and a failure message would push the buttons out of view.
const MIN_FULL_LIST_HEIGHT = 740;

interface Props {
  sequence: PlaySequence;
  tv: Tv | undefined;
  tvClient: TvClient | undefined;
}

export function PlayStepList({ sequence, tv, tvClient }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const box = useActiveBox();
  const input = useTvState(tvClient, ({ inputs }) =>
    tv?.linkedInputId ? getInputLabel(inputs, tv.linkedInputId) : box.name,
  );
  const { stepIds, target, failure, isLaunchSent } = sequence;
  const steps = stepIds.map((id, index) => ({ id, status: getStepStatus(sequence, index) }));
  const showsOnlyFailure = failure !== null && height / fontScale < MIN_FULL_LIST_HEIGHT;
  const visibleSteps = steps.filter(({ status }) => !showsOnlyFailure || status === 'failed');
  const launchNote = isLaunchSent ? t('play.notes.launchSent') : undefined;

  return (
    <ListGroup>
      {visibleSteps.map(({ id, status }) => (
        <PlayStepRow
          key={id}
          stepId={id}
          status={status}
          names={{ box: box.name, target: target?.name ?? '', tv: tv?.name, input }}
          note={failure?.message ?? (id === 'launch' ? launchNote : undefined)}
        />
      ))}
    </ListGroup>
  );
}
