export function useNotificationHandling(): void {}
