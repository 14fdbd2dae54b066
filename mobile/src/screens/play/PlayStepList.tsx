import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { StepRow } from '../../components/StepRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useTvState } from '../../hooks/useTvs';
import type { PlaySequence, PlayStepId, PlayStepStatus } from '../../services/play/play.types';
import { getStepStatus } from '../../services/play/playRules';
import type { Tv, TvClient } from '../../services/tv/tv.types';
import { getInputLabel } from '../../services/tv/tvStatus';

// A shorter window omits the steps that are done, or all but the one that has failed.
const MIN_FULL_LIST_HEIGHT = 740;
const STEP_ICONS: Record<PlayStepId, IconName> = {
  tvPower: 'tv',
  tvInput: 'log-in',
  box: 'monitor',
  steam: 'disc',
  launch: 'play',
};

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
  const isShortWindow = height / fontScale < MIN_FULL_LIST_HEIGHT;
  const visibleSteps = isShortWindow
    ? steps.filter(({ status }) => (failure ? status === 'failed' : status !== 'done'))
    : steps;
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

interface RowProps {
  stepId: PlayStepId;
  status: PlayStepStatus;
  names: { box: string; target: string; tv?: string; input?: string };
  /** Shown while the step runs, or after it has failed. */
  note?: string;
}

function PlayStepRow({ stepId, status, names, note }: RowProps) {
  const { t } = useTranslation();
  const titleKey = status === 'running' || status === 'done' ? status : 'pending';
  const rowProps = {
    icon: STEP_ICONS[stepId],
    title: t(`play.steps.${stepId}.${titleKey}`, names),
  };

  switch (status) {
    case 'pending':
      return <StepRow {...rowProps} status={status} />;
    case 'done':
      return <StepRow {...rowProps} status="passed" />;
    case 'running':
    case 'failed':
      return <StepRow {...rowProps} status={status} subtitle={note} />;
    default:
      return <StepRow {...rowProps} status="unknown" subtitle={t(`play.notes.${status}`)} />;
  }
}
