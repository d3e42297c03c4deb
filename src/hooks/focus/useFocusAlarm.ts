export function useFocusAlarm(): void {}
