/** One block of `systemctl show`: a running `sddm.service`, with `overrides` by property name. */
export function formatUnitBlock(overrides: Record<string, string> = {}): string {
  const properties = {
    Result: 'success',
    NRestarts: '0',
    Id: 'sddm.service',
    LoadState: 'loaded',
    ActiveState: 'active',
    SubState: 'running',
    ...overrides,
  };
  return Object.entries(properties)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}
