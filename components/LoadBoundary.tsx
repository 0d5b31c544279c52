import type { ReactNode } from 'react';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

export interface LoadStatus {
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
}

export function combineLoadStatuses(statuses: LoadStatus[]): LoadStatus {
  return {
    isLoading: statuses.some(status => status.isLoading),
    error: statuses.find(status => status.error)?.error,
    refetch: () => statuses.forEach(status => status.refetch()),
  };
}

/** Shows a skeleton or an error with a retry until status is loaded, then children. */
export default function LoadBoundary({
  status,
  children,
}: {
  status: LoadStatus;
  children: ReactNode;
}) {
  if (status.error) {
    return <ErrorState error={status.error} onRetry={status.refetch} />;
  }
  return status.isLoading ? <Skeleton /> : children;
}
