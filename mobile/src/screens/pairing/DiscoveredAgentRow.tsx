import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/joinDetails';
import type { DiscoveredAgent } from './useDiscoveredAgents';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  service: DiscoveredAgent;
}

export function DiscoveredAgentRow({ service, ...rowProps }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="monitor" />}
      title={service.boxName}
      // The IP address tells apart two boxes with one hostname.
      subtitle={joinDetails([service.ip, service.isPaired && t('pairing.paired')])}
      subtitleVariant="mono"
      {...rowProps}
    />
  );
}
