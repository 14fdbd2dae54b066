import { App } from '@armrest/mobile/src/App';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { createPhoneConditions } from './phone/phoneConditions';
import { createSimulatedPlatform } from './phone/simulatedPlatform';
import { createSimulatedQrScanner } from './phone/simulatedQrScanner';
import { BRIDGED_NETWORK_SERVICES, mirrorPhoneConditions } from './preview/bridgeClient';
import { installBrowserShims } from './preview/browserShims';
import { installFontScale } from './preview/fontScale';
import { applyFreshInstall } from './preview/freshInstall';

const conditions = createPhoneConditions();
conditions.subscribe(applyFreshInstall);
const initialConditions = mirrorPhoneConditions(conditions).then(() =>
  installFontScale(conditions),
);
const platform = createSimulatedPlatform({
  networkServices: BRIDGED_NETWORK_SERVICES,
  conditions,
  storage: localStorage,
  qrScanner: createSimulatedQrScanner(conditions),
});

function PreviewApp() {
  use(initialConditions);
  return <App platform={platform} />;
}

installBrowserShims();
registerRootComponent(() => (
  <Suspense>
    <PreviewApp />
  </Suspense>
));
