import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { fetchControllers } from '../../services/agent/api/controllers.api';
import { needsCharging, summarizeController } from '../../services/controllers/controllerRules';
import { colors } from '../../theme';
import { DETAIL_SEPARATOR } from '../../utils/joinDetails';

// A battery changes slowly, so the row has its own request and adds nothing to a telemetry poll.
const REFETCH_INTERVAL_MS = 10_000;

/** Renders nothing unless a real controller is connected. */
export function ControllerSummaryRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: controllers = [] } = useAgentQuery('controllers', fetchControllers, {
    refetchIntervalMs: REFETCH_INTERVAL_MS,
    isEnabled: useActiveBox().capabilities.includes('controllers'),
  });
  const pads = controllers.filter(({ connection }) => connection !== 'phone');
  const hasLowBattery = pads.some(needsCharging);

  if (pads.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('controllers.count', { count: pads.length })}
        subtitle={pads.map((pad, index) => (
          <Fragment key={pad.id}>
            {index > 0 && DETAIL_SEPARATOR}
            <AppText variant="secondary" color={needsCharging(pad) ? colors.caution : undefined}>
              {summarizeController(pad)}
            </AppText>
          </Fragment>
        ))}
        accessibilityHint={hasLowBattery ? t('controllers.battery.chargeSoon') : undefined}
        leading={
          <IconTile icon="gamepad" color={hasLowBattery ? colors.caution : colors.positive} />
        }
        onPress={() => navigation.navigate('BoxControllers')}
      />
    </ListGroup>
  );
}
