import type { FakeTv } from '../fakeTv';

/**
 * - `2015`: has the REST API, but takes keys through another protocol.
 * - `2016`: port 8001 only, with no token and no `PowerState`.
 * - `frame`: a short press of the power key toggles art mode.
 */
export type TizenModel = '2015' | '2016' | 'current' | 'frame';

const MODEL_FIELDS: Record<TizenModel, object> = {
  2015: { model: '15_HAWKM_UHD' },
  2016: { model: '16_JAZZL_UHD' },
  current: { model: '22_PONTUSM_QTV', TokenAuthSupport: 'true', FrameTVSupport: 'false' },
  frame: { model: '22_PONTUSM_FTV', TokenAuthSupport: 'true', FrameTVSupport: 'true' },
};

/** The body of `GET /api/v2/`. */
export function buildDeviceInfo(tv: FakeTv, model: TizenModel): object {
  const reportsPower = model === 'current' || model === 'frame';
  const powerState = tv.getState().power === 'on' ? 'on' : 'standby';
  return {
    type: 'Samsung SmartTV',
    device: {
      ...MODEL_FIELDS[model],
      name: `[TV] ${tv.name}`,
      udn: `uuid:${tv.deviceId}`,
      wifiMac: tv.macAddresses[0]?.toUpperCase(),
      PowerState: reportsPower ? powerState : undefined,
    },
  };
}
