import type { ServiceSummary, UnitState } from '@armrest/shared';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery, type AgentQuery } from '../../hooks/useAgentQuery';
import { useLiveState } from '../../hooks/useLiveState';
import { fetchServices } from '../../services/agent/api/services.api';

const REFETCH_INTERVAL_MS = 5000;

export function useServices(): AgentQuery<ServiceSummary[]> {
  return useAgentQuery('services', fetchServices, { refetchIntervalMs: REFETCH_INTERVAL_MS });
}

/** Undefined unless the active box is online and has reported the watched `unit`. */
export function useUnitState(unit: string): UnitState | undefined {
  return useLiveState(useActiveBox().id, ({ telemetry }) =>
    telemetry?.services?.find((service) => service.unit === unit),
  );
}
