import { describeError } from '../services/agent/describeError';
import { useToastStore } from './useStores';

export function useToast() {
  const showToast = useToastStore((state) => state.showToast);
  return {
    showToast,
    showErrorToast: (error: unknown) => showToast('error', describeError(error)),
  };
}
