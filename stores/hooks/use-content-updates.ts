export function useContentUpdates(): void {}
