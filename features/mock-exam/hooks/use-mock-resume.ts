export function useMockResume(): void {}
