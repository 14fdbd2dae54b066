import type { ServiceSummary } from '@armrest/shared';
import { useAgentQuery, type AgentQuery } from '../../hooks/useAgentQuery';
import { fetchServices } from '../../services/agent/api/services.api';

const REFETCH_INTERVAL_MS = 5000;

export function useServices(): AgentQuery<ServiceSummary[]> {
  return useAgentQuery('services', fetchServices, { refetchIntervalMs: REFETCH_INTERVAL_MS });
}
