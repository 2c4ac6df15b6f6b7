export function useGradingQueue(): void {}
