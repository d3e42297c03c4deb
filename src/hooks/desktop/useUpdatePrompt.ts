export function useUpdatePrompt(): void {}
