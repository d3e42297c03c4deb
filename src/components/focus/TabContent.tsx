import type { ReactNode } from 'react';
import { useDataScope } from '../../context/DataScopeProvider';
import { KeyboardScrollView, useRefreshControl } from '../ui';

/** The scrolling area below the section switch. */
export function TabContent({ children }: { children: ReactNode }) {
  return (
    <KeyboardScrollView
      tabIndex={0}
      refreshControl={useRefreshControl(useDataScope().refreshQueries)}
      contentContainerClassName="grow gap-3 px-4 pb-6 pt-2"
    >
      {children}
    </KeyboardScrollView>
  );
}
