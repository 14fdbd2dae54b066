import { useTranslation } from 'react-i18next';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { WAKE_TIMEOUT_MS } from '../../services/wake/wake.service';
import { UsageMeter } from '../UsageMeter';

const UPDATE_INTERVAL_MS = 1000;

interface Props {
  startedAtMs: number;
}

/** Fills over the wake timeout. It runs one interval ahead, so it never looks empty. */
export function WakeProgress({ startedAtMs }: Props) {
  const { t } = useTranslation();
  const elapsedMs = useCurrentTimeMs(UPDATE_INTERVAL_MS) - startedAtMs;
  const fraction = (elapsedMs + UPDATE_INTERVAL_MS) / WAKE_TIMEOUT_MS;
  return <UsageMeter fraction={fraction} label={t('wake.progress')} />;
}
