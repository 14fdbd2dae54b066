import { isRestartAllowed } from '@armrest/shared';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useWatchedUnits } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useCanFitRowIcon } from '../../hooks/useWindowSize';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { fetchLogPage, WARNING_PRIORITY } from '../../services/agent/api/logs.api';
import { findUnitFailure } from '../../services/units/unitFailure';
import { colors } from '../../theme';
import { formatTimeAgo } from '../../utils/formatTime';
import { formatUnitName } from '../../utils/formatUnitName';
import { joinDetails } from '../../utils/joinDetails';
import { RestartableRow } from '../services/RestartableRow';

const CLOCK_INTERVAL_MS = 30_000;

export function FailedServiceRow({ unit }: { unit: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasIcon = useCanFitRowIcon();
  const name = formatUnitName(unit, useWatchedUnits());
  const currentTimeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const { data: failure } = useAgentQuery(`failure/${unit}`, async (client) => {
    const page = await fetchLogPage(client, { unit, cursor: null, maxPriority: WARNING_PRIORITY });
    return findUnitFailure(page.lines);
  });

  return (
    <RestartableRow unit={unit}>
      <ListRow
        title={t('services.hasFailed', { name })}
        subtitle={
          failure
            ? joinDetails([formatTimeAgo(failure.failedAt, currentTimeMs), failure.cause])
            : undefined
        }
        subtitleLineLimit={2}
        accessibilityHint={t('services.opensLogHint')}
        leading={hasIcon && <IconTile icon="x-circle" color={colors.danger} />}
        trailing={isRestartAllowed(unit) ? null : undefined}
        onPress={() => navigation.navigate('ErrorLines', { unit })}
      />
    </RestartableRow>
  );
}
