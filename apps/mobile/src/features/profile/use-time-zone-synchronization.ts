export function useTimeZoneSynchronization(): void {}
