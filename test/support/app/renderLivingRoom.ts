import type { BoxTabRoutes } from '@armrest/mobile/src/types/navigation.types';
import { seedPairedTv } from '../phone/seedTv';
import { renderPairedApp } from './renderApp';

interface LivingRoomOptions {
  /** Null for a box without a TV. */
  tvName?: 'webOsTv' | 'googleTv' | null;
  linkedInputId?: string | null;
}

/** Renders the paired app with a TV that is on, linked to the box and showing HDMI 2. */
export function renderLivingRoom(
  initialTab: keyof BoxTabRoutes,
  { tvName = 'webOsTv', linkedInputId = 'HDMI_2' }: LivingRoomOptions = {},
) {
  return renderPairedApp({
    initialTab,
    async prepareHome(home, phone) {
      if (tvName !== null) await seedPairedTv(phone, await home[tvName].start(), linkedInputId);
    },
  });
}
