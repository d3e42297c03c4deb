export const CONTROL_CLASS_NAME =
  'h-12 w-full min-w-0 rounded-lg border border-outline bg-surface px-3 font-regular text-base text-ink';
