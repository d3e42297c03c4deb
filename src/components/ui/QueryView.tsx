import { hasStatus } from '@worksprig/core/client';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingRows } from './LoadingRows';
import { Page } from './Page';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** Set when `children` renders a whole `Page`, so that the skeleton and the error get one too. */
  pageTitle?: string;
  children(data: Data): ReactNode;
}

/** Shows a skeleton, an error with Retry, or `children` with the data. */
export function QueryView<Data>({
  query: { data, error, refetch },
  pageTitle,
  children,
}: QueryViewProps<Data>) {
  if (data !== undefined && !hasStatus(error, 404)) {
    return children(data);
  }
  const fallback = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingRows rowCount={3} />
  );
  return pageTitle === undefined ? (
    fallback
  ) : (
    <Page title={pageTitle}>{fallback}</Page>
  );
}
