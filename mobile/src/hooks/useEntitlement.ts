export function useEntitlementMonitor(): void {}
