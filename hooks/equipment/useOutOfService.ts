import { addDaysToDate } from '../../domain/businessDay';
import { isDateInClosure } from '../../domain/calendar';
import { buildCreation, buildDeletion, buildTransition } from '../../services/sync/pendingOp';
import { useToday } from '../useNow';
import { useRows } from '../useRows';
import { useUserServices } from '../useServices';

/** Returns whether the equipment is « Hors service » today, and the commands that change it. */
export function useOutOfService(equipmentId: string) {
  const { writer, userId } = useUserServices();
  const today = useToday();
  // Two phones can each declare the same breakdown while offline.
  const closures = useRows('closures').filter(
    closure => closure.equipmentId === equipmentId && isDateInClosure(closure, today),
  );

  function markOutOfService(): Promise<void> {
    return writer.saveChanges([
      buildCreation('closures', {
        ...writer.createRowMetadata(),
        equipmentId,
        startDate: today,
        endDate: null,
        reason: null,
        userId,
      }),
    ]);
  }

  function returnToService(): Promise<void> {
    return writer.saveChanges(
      closures.map(closure =>
        closure.startDate === today
          ? buildDeletion('closures', closure)
          : buildTransition('closures', closure, { endDate: addDaysToDate(today, -1) }),
      ),
    );
  }

  return {
    isOutOfService: closures.length > 0,
    /** The first date out of service; undefined while in service. */
    startDate: closures.map(closure => closure.startDate).sort()[0],
    markOutOfService,
    returnToService,
  };
}
