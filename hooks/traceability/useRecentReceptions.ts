import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { Reception } from '../../services/api/types';
import { useRows } from '../useRows';

/** Returns the receptions of the working set, newest first. */
export function useRecentReceptions(): Reception[] {
  const receptions = useRows('receptions');
  return useMemo(() => orderBy(receptions, 'receivedAt', 'desc'), [receptions]);
}
