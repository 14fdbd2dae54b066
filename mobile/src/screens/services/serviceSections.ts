import { splitScopedUnit, type ServiceSummary } from '@armrest/shared';
import { getUnitStatus, type UnitStatus } from '../../services/units/unitStatus';
import { formatUnitName } from '../../utils/formatUnitName';
import { normalizeSearchText } from '../../utils/searchText';

const SECTION_KEYS = ['failed', 'suggested', 'other'] as const;

export interface ServiceItem {
  unit: string;
  description: string;
  status: UnitStatus;
  isRelevant: boolean;
}

export interface ServiceSection {
  key: (typeof SECTION_KEYS)[number];
  data: ServiceItem[];
}

/** A pinned unit that the box does not list still gets an item, so that it can be switched off. */
function listItems(services: ServiceSummary[] | undefined, pinnedUnits: string[]): ServiceItem[] {
  const missingStatus = services ? 'notInstalled' : 'unknown';
  // A replaced entry keeps its position, so the pinned units come first.
  const itemsByUnit = new Map<string, ServiceItem>();
  for (const unit of pinnedUnits) {
    itemsByUnit.set(unit, { unit, description: '', status: missingStatus, isRelevant: false });
  }
  for (const service of services ?? []) {
    itemsByUnit.set(service.unit, { ...service, status: getUnitStatus(service) });
  }
  return [...itemsByUnit.values()];
}

function getSectionKey(item: ServiceItem, pinnedUnits: string[]): ServiceSection['key'] {
  if (item.status === 'failed') return 'failed';
  return item.isRelevant || pinnedUnits.includes(item.unit) ? 'suggested' : 'other';
}

function getSearchableText({ unit, description }: ServiceItem): string {
  const { unitName } = splitScopedUnit(unit);
  return normalizeSearchText(`${formatUnitName(unit)} ${unitName} ${description}`);
}

/** `services` is undefined until the box has listed them. Empty sections are omitted. */
export function buildServiceSections(
  services: ServiceSummary[] | undefined,
  pinnedUnits: string[],
  searchText: string,
): ServiceSection[] {
  const query = normalizeSearchText(searchText);
  const items = listItems(services, pinnedUnits).filter((item) =>
    getSearchableText(item).includes(query),
  );
  return SECTION_KEYS.map((key) => ({
    key,
    data: items.filter((item) => getSectionKey(item, pinnedUnits) === key),
  })).filter((section) => section.data.length > 0);
}
