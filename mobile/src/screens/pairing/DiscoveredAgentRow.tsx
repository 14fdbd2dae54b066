import type { ComponentProps } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { DiscoveredService } from '../../platform/network.types';
import { stripLocalSuffix } from '../../services/boxes/createBox';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  service: DiscoveredService;
}

export function DiscoveredAgentRow({ service, ...rowProps }: Props) {
  return (
    <ListRow
      leading={<IconTile icon="monitor" />}
      title={stripLocalSuffix(service.hostname)}
      // The IP address tells apart two boxes with one hostname.
      subtitle={service.ip}
      subtitleVariant="mono"
      {...rowProps}
    />
  );
}
