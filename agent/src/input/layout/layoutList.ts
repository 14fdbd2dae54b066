import type { LayoutNames } from '../../host/inputHost.types';

const DEFAULT_LAYOUT_NAME = 'us';

/** The XKB settings of a session. `layouts` and `variants` are parallel comma-separated lists. */
export interface LayoutList {
  layouts?: string;
  variants?: string;
  options?: string;
}

export function selectLayout(
  { layouts = '', variants = '', options = '' }: LayoutList,
  index = 0,
): LayoutNames {
  const layout = layouts.split(',')[index]?.trim();
  if (!layout) return { layout: DEFAULT_LAYOUT_NAME, variant: '', options };
  return { layout, variant: variants.split(',')[index]?.trim() ?? '', options };
}

export function getEnvironmentLayouts(environment: Record<string, string>): LayoutList {
  return {
    layouts: environment.XKB_DEFAULT_LAYOUT,
    variants: environment.XKB_DEFAULT_VARIANT,
    options: environment.XKB_DEFAULT_OPTIONS,
  };
}
