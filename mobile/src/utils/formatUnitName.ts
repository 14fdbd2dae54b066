import { splitScopedUnit } from '@armrest/shared';
import { t } from 'i18next';

// systemd writes a `-` inside an instance name as `\x2d`.
const ESCAPED_ASCII_CHARACTER = /\\x([2-7][0-9a-f])/g;

/** `system/sddm.service` reads `sddm`. The scope is added when `listedUnits` has the name in both. */
export function formatUnitName(unit: string, listedUnits: string[] = []): string {
  const { scope, unitName } = splitScopedUnit(unit);
  const name = unitName
    .replace(/\.service$/, '')
    .replace(ESCAPED_ASCII_CHARACTER, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  const isAmbiguous = listedUnits.some(
    (listedUnit) => listedUnit !== unit && splitScopedUnit(listedUnit).unitName === unitName,
  );
  return isAmbiguous ? t(`services.scopedName.${scope}`, { name }) : name;
}
