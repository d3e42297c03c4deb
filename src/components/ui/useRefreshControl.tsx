import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useThemeColors } from '../../theme/useThemeColors';

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
) {
  const { action } = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={action}
        colors={[action]}
      />
    )
  );
}
