import type { BoxTabRoutes } from '@armrest/mobile/src/types/navigation.types';
import { seedPairedTv } from '../phone/seedTv';
import { renderPairedApp } from './renderApp';

interface TvRenderOptions {
  /** Null for a box without a TV. */
  tvName?: 'webOsTv' | 'googleTv' | 'tizenTv' | null;
  linkedInputId?: string | null;
}

/** Renders the paired app with a TV that is on, linked to the box and showing HDMI 2. */
export function renderAppWithTv(
  initialTab: keyof BoxTabRoutes,
  { tvName = 'webOsTv', linkedInputId = 'HDMI_2' }: TvRenderOptions = {},
) {
  return renderPairedApp({
    initialTab,
    async prepareHome(home, phone) {
      if (tvName !== null) await seedPairedTv(phone, await home[tvName].start(), linkedInputId);
    },
  });
}
