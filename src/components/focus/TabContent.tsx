import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useDataScope } from '../../context/DataScopeProvider';
import { useRefreshControl } from '../ui';

/** The scrolling area below the section switch. */
export function TabContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={useRefreshControl(useDataScope().refreshQueries)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-2"
    >
      {children}
    </ScrollView>
  );
}
