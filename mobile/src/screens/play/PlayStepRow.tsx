import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { StepRow } from '../../components/StepRow';
import type { PlayStepId, PlayStepStatus } from '../../services/play/play.types';

const STEP_ICONS: Record<PlayStepId, IconName> = {
  tvPower: 'tv',
  tvInput: 'log-in',
  box: 'sunrise',
  steam: 'gamepad',
  launch: 'play',
};

interface Props {
  stepId: PlayStepId;
  status: PlayStepStatus;
  names: { box: string; target: string; tv?: string; input?: string };
  /** Shown while the step runs, or after it has failed. */
  note?: string;
}

export function PlayStepRow({ stepId, status, names, note }: Props) {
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
