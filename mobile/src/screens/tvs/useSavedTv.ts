import { useTvsStore } from '../../hooks/useTvs';
import type { Tv } from '../../services/tv/tv.types';
import { findTv } from '../../store/tvsStore';

export function useSavedTv(tvId: string | undefined): Tv | undefined {
  return useTvsStore((state) => findTv(state, tvId));
}
