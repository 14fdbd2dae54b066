import { useTranslation } from 'react-i18next';
import { useDiscoveredAgents } from '../../hooks/useDiscoveredAgents';
import { isSimilarService } from '../../services/boxes/similarBoxes';
import type { Box } from '../../types/box.types';
import { AppText } from '../AppText';
import { PairAgainButton } from './PairAgainButton';

interface Props {
  box: Box;
}

/** Offers Pair again for a silent box while an unknown agent can be its reinstallation. */
export function ReinstallHint({ box }: Props) {
  const { t } = useTranslation();
  const agent = useDiscoveredAgents().find(
    (service) => !service.isSaved && isSimilarService(box, service),
  );
  if (!agent) return null;
  return (
    <>
      <AppText variant="secondary">{t('box.reinstallHint', { hostname: agent.boxName })}</AppText>
      <PairAgainButton boxId={box.id} variant="secondary" />
    </>
  );
}
