import { SimulatedHome } from '@armrest/dev/simulatedHome';
import { registerCleanup } from './cleanup';

/** A simulated home that is destroyed after the current test. No device runs yet. */
export function createTestHome(): SimulatedHome {
  const home = new SimulatedHome();
  registerCleanup(() => home.destroyDevices());
  return home;
}
