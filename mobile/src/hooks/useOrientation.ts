export function useDefaultOrientation(): void {}
