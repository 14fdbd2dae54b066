import { createContext, use } from 'react';
import type { AgentClient } from '../services/agent/agentClient.types';
import { findBox } from '../store/boxesStore';
import type { Box } from '../types/box.types';
import { useBoxesStore } from './useStores';

const NO_UNITS: string[] = [];

/** Below its provider, the hooks for the active box use this box. Each Fleet card provides its own. */
export const BoxIdContext = createContext<string | null>(null);

export function useActiveBoxId(): string | null {
  const providedBoxId = use(BoxIdContext);
  return useBoxesStore((state) => providedBoxId ?? state.activeBoxId);
}

/** For the screens that the navigator registers only while a box exists. */
export function useActiveBox(): Box {
  const boxId = useActiveBoxId();
  const box = useBoxesStore((state) => findBox(state, boxId));
  if (!box) throw new Error('useActiveBox was called without an active box: activeBoxId=null');
  return box;
}

export function useAgentClient(): AgentClient {
  const boxId = useActiveBox().id;
  const client = useBoxesStore((state) => state.agentClients[boxId]);
  if (!client) throw new Error(`Box has no agent client: boxId=${boxId}`);
  return client;
}

export function useWatchedUnits(): string[] {
  const boxId = useActiveBox().id;
  return useBoxesStore((state) => state.watchedUnits[boxId] ?? NO_UNITS);
}
