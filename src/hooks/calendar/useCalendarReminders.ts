export function useCalendarReminders(): void {}
