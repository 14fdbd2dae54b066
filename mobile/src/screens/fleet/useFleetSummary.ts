import { useTranslation } from 'react-i18next';
import { useAllBoxStatuses } from '../../hooks/useBoxStatus';
import type { BoxStatus } from '../../types/box.types';

const STATUS_ORDER: BoxStatus[] = [
  'online',
  'connecting',
  'restarting',
  'asleep',
  'off',
  'agent_error',
  'unreachable',
  'key_changed',
  'revoked',
];

/** A label such as "2 online" for each status that a box has. */
export function useFleetSummary(): { status: BoxStatus; label: string }[] {
  const { t } = useTranslation();
  const boxStatuses = useAllBoxStatuses();
  return STATUS_ORDER.filter((status) => boxStatuses.includes(status)).map((status) => {
    const count = boxStatuses.filter((boxStatus) => boxStatus === status).length;
    return { status, label: t(`fleet.summary.${status}`, { count }) };
  });
}
