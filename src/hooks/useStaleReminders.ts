export function useStaleReminders(): void {}
