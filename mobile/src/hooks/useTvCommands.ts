import { describeTvError } from '../services/tv/describeTvError';
import type { TvKind } from '../services/tv/tv.types';
import { hasTvErrorCode } from '../services/tv/tvError';
import { useToast } from './useToast';

export function useTvErrorToast(kind: TvKind): (error: unknown) => void {
  const { showToast } = useToast();
  return (error) => {
    // Leaving the screen cancels a pending command, which needs no message.
    if (!hasTvErrorCode(error, 'cancelled')) showToast('error', describeTvError(error, kind));
  };
}
