import { useMemo } from 'react';
import { getCalendarAt, type Calendar } from '../../domain/calendar';
import type { Closure } from '../../services/api/types';
import { buildCreation, buildDeletion, buildEdit } from '../../services/sync/pendingOp';
import { useSchedule } from '../useEstablishment';
import { useNow } from '../useNow';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

type ClosureInput = Pick<Closure, 'startDate' | 'endDate' | 'reason'>;

export function useCurrentCalendar(): Calendar {
  return getCalendarAt(useSchedule(), useNow());
}

/** Returns the closures of the whole establishment, without those of single equipment. */
export function useEstablishmentClosures(): Closure[] {
  const closures = useRows('closures');
  return useMemo(() => closures.filter(closure => closure.equipmentId === null), [closures]);
}

export function useCalendarCommands() {
  const { writer, userId } = useUserServices();

  function addCalendar({ mealServices, rounds }: Calendar): Promise<void> {
    const metadata = writer.createRowMetadata();
    const effectiveFrom = metadata.createdAt;
    return writer.saveChanges([
      buildCreation('calendars', { ...metadata, effectiveFrom, mealServices, rounds }),
    ]);
  }

  function addClosure(input: ClosureInput): Promise<void> {
    return writer.saveChanges([
      buildCreation('closures', {
        ...writer.createRowMetadata(),
        ...input,
        equipmentId: null,
        userId,
      }),
    ]);
  }

  function editClosure(closure: Closure, input: ClosureInput): Promise<void> {
    return writer.saveChanges([buildEdit('closures', closure, input)]);
  }

  function deleteClosure(closure: Closure): Promise<void> {
    return writer.saveChanges([buildDeletion('closures', closure)]);
  }

  return { addCalendar, addClosure, editClosure, deleteClosure };
}
