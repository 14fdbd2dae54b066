import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../utils/joinDetails';
import type { DiscoveredAgent } from '../../hooks/useDiscoveredAgents';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  service: DiscoveredAgent;
}

export function DiscoveredAgentRow({ service, ...rowProps }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="monitor" />}
      title={service.boxName}
      // The IP address distinguishes two boxes that have the same hostname.
      subtitle={joinDetails([service.ip, service.isPaired && t('pairing.paired')])}
      subtitleVariant="mono"
      {...rowProps}
    />
  );
}
