import type { SimulatedHome } from '@armrest/dev/simulatedHome';
import type { BoxTabRoutes, RootRoutes } from '@armrest/mobile/src/types/navigation.types';
import { screen } from '@testing-library/react-native';
import type { TestPhone } from '../phone/seedPhone';
import { seedPairedTv } from '../phone/seedTv';
import { renderPairedApp } from './renderApp';

interface TvRenderOptions {
  /** Null for a box without a TV. */
  tvName?: 'webOsTv' | 'googleTv' | 'tizenTv' | null;
  linkedInputId?: string | null;
}

/** By default the TV is on, linked to the box and showing HDMI 2. */
async function seedLinkedTv(
  home: SimulatedHome,
  phone: TestPhone,
  { tvName = 'webOsTv', linkedInputId = 'HDMI_2' }: TvRenderOptions = {},
): Promise<void> {
  if (tvName !== null) await seedPairedTv(phone, await home[tvName].start(), linkedInputId);
}

export function renderAppWithTv(initialTab: keyof BoxTabRoutes, tvOptions?: TvRenderOptions) {
  return renderPairedApp({
    initialTab,
    prepareHome: (home, phone) => seedLinkedTv(home, phone, tvOptions),
  });
}

/** Renders a check's screen, with a fault that began before the app started. */
export function renderDiagnosis(
  initialScreen: Extract<keyof RootRoutes, 'BlackScreenCheck' | 'SoundCheck'>,
  injectFault?: (home: SimulatedHome) => unknown,
  tvOptions?: TvRenderOptions,
) {
  return renderPairedApp({
    initialScreen,
    async prepareHome(home, phone) {
      await seedLinkedTv(home, phone, tvOptions);
      await injectFault?.(home);
    },
  });
}

/** Resolves once Remote has connected to the TV. */
export async function renderTvRemote(tvName: 'webOsTv' | 'googleTv') {
  const app = await renderAppWithTv('Remote', { tvName });
  await screen.findByLabelText('TV volume 18');
  return { ...app, tv: app.home[tvName] };
}
