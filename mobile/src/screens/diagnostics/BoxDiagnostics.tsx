import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BOX_STATUS_COLORS } from '../../components/box/boxStatusColors';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useLiveState } from '../../hooks/useLiveState';
import type { Box } from '../../types/box.types';
import { describeError } from '../../services/agent/describeError';
import { LastErrorRow } from './LastErrorRow';

interface Props {
  box: Box;
}

export function BoxDiagnostics({ box }: Props) {
  const { t } = useTranslation();
  const status = useBoxStatus(box.id);
  const address = useLiveState(box.id, (state) => state.address);
  const lastFailure = useLiveState(box.id, (state) => state.lastFailure);

  return (
    <>
      <SectionHeader title={box.name} />
      <ListGroup>
        <ListRow
          title={t('diagnostics.status')}
          subtitle={box.hostname}
          subtitleVariant="mono"
          trailing={<Chip label={t(`box.status.${status}`)} color={BOX_STATUS_COLORS[status]} />}
        />
        <ListRow
          title={t('diagnostics.address')}
          subtitle={address ? `${address.ip}:${address.port}` : `${box.lastIp}:${box.port}`}
          subtitleVariant="mono"
          trailing={<Chip label={t(`diagnostics.sources.${address?.source ?? 'unconfirmed'}`)} />}
        />
        <LastErrorRow
          description={lastFailure ? describeError(lastFailure.error) : undefined}
          occurredAtMs={lastFailure?.atMs ?? null}
        />
      </ListGroup>
      {address?.source === 'fallback' && (
        <AppText variant="secondary" isCentered>
          {t('diagnostics.fallbackHint', { hostname: box.hostname })}
        </AppText>
      )}
    </>
  );
}
