import { useLinkedTv } from '../../hooks/useTvs';
import type { ShutdownStatus } from '../../types/box.types';
import { BlackScreenLink } from '../diagnosis/BlackScreenLink';
import { WatchTvRow } from './WatchTvRow';

interface Props {
  status: ShutdownStatus;
}

export function ShutdownLinks({ status }: Props) {
  const tv = useLinkedTv();
  return (
    <BlackScreenLink>
      {/* A TV behind a box's HDMI-CEC adapter cannot be reached without that box. */}
      {status !== 'restarting' && tv?.adapterBoxId === null && (
        <WatchTvRow tv={tv} boxStatus={status} />
      )}
    </BlackScreenLink>
  );
}
