import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { useRows } from '../../hooks/useRows';
import type { Reception } from '../../services/api/types';

/** Returns the receptions of the working set, newest first. */
export function useRecentReceptions(): Reception[] {
  const receptions = useRows('receptions');
  return useMemo(() => orderBy(receptions, 'receivedAt', 'desc'), [receptions]);
}
