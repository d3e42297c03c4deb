export type FocusParams = {
  Focus: { tab?: 'timer' | 'habits' | 'coach' } | undefined;
  FocusHistory: undefined;
};
