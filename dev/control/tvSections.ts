import type { SimulatedHome } from '../simulatedHome';
import type { ControlSection } from './control.types';

export function buildTvSections(home: SimulatedHome): ControlSection[] {
  return home ? [] : [];
}
