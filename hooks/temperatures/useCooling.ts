import { startOfMinute } from 'date-fns/startOfMinute';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { Instant } from '../../domain/businessDay';
import { evaluateCoolingCycle, type CoolingMeasurements } from '../../domain/cooling';
import type { CoolingCycle } from '../../services/api/types';
import { splitCoolingCycles } from '../../services/selectors/cooling';
import {
  buildCreation,
  buildEdit,
  buildTransition,
  type RowChange,
} from '../../services/sync/pendingOp';
import { useNow } from '../useNow';
import { useRows } from '../useRows';
import { useAppServices, useUserServices } from '../useServices';

export function useCoolingCycles() {
  return splitCoolingCycles(useRows('coolingCycles'), useRows('anomalies'), useNow());
}

/** Returns the products of the recent cycles, newest first. */
export function useRecentCoolingProducts(): string[] {
  const cycles = useRows('coolingCycles');
  return useMemo(() => orderBy(cycles, 'startAt', 'desc').map(cycle => cycle.product), [cycles]);
}

/** Each command resolves with the saved cycle. A null time means now. */
export function useCoolingCommands() {
  const { clock } = useAppServices();
  const { writer, userId } = useUserServices();

  async function saveCycle(change: RowChange<'coolingCycles'>): Promise<CoolingCycle> {
    const { status } = evaluateCoolingCycle(change.payload, clock.getNow());
    const payload = { ...change.payload, status };
    await writer.saveChanges([{ ...change, payload }]);
    return payload;
  }

  function startCycle(product: string, startTempC: number, startAt: Instant | null) {
    return saveCycle(
      buildCreation('coolingCycles', {
        ...writer.createRowMetadata(),
        product,
        startTempC,
        // Without seconds, the duration is the difference between the displayed times.
        startAt: startAt ?? startOfMinute(clock.getNow()).toISOString(),
        endTempC: null,
        endAt: null,
        endedBy: null,
        endEnteredAt: null,
        status: 'running',
        userId,
      }),
    );
  }

  function endCycle(cycle: CoolingCycle, endTempC: number, endAt: Instant | null) {
    const now = clock.getNow();
    const end = { endTempC, endAt: endAt ?? now, endedBy: userId, endEnteredAt: now };
    return saveCycle(buildTransition('coolingCycles', cycle, end));
  }

  function editCycle(
    cycle: CoolingCycle,
    fields: Partial<CoolingMeasurements> & { product: string },
    editReason: string,
  ) {
    return saveCycle(buildEdit('coolingCycles', cycle, fields, editReason));
  }

  return { startCycle, endCycle, editCycle };
}
