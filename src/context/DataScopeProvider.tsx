import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { createDataScope, type DataScope } from '../sync/dataScope';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const DataScopeContext = createContext<DataScope | undefined>(undefined);

interface DataScopeProviderProps {
  userId: string;
  workspaceId: string | undefined;
  children: ReactNode;
}

/** Give it a `key` made of `userId` and `workspaceId`: the scope is created once per mount. */
export function DataScopeProvider({
  userId,
  workspaceId,
  children,
}: DataScopeProviderProps) {
  const services = useServices();
  const [scope] = useState(() =>
    createDataScope(services, userId, workspaceId),
  );
  useEffect(() => scope.start(), [scope]);

  return (
    <DataScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </DataScopeContext>
  );
}

export function useDataScope(): DataScope {
  return useRequiredContext(DataScopeContext, 'DataScopeContext');
}
