import { addMinutesToInstant, type Instant } from '../../domain/businessDay';
import {
  COOLING_END_MAX_C,
  COOLING_WARNING_MINUTES,
  getCoolingDeadline,
} from '../../domain/cooling';
import { formatThreshold, formatTime } from '../../domain/frenchFormat';
import type { Records } from '../../stores/recordsStore';
import type { RowLists } from '../api/types';
import { selectAnomalies, selectOpenAnomalies } from '../selectors/anomalies';
import { selectTimeZone } from '../selectors/establishment';
import type { Reminder } from './Reminder';

/** Returns two reminders for each cycle that has no end and started before startedBefore. */
export function listCoolingReminders(rows: RowLists, startedBefore: Instant): Reminder[] {
  return rows.coolingCycles
    .filter(cycle => cycle.endAt === null && cycle.startAt < startedBefore)
    .flatMap<Reminder>(cycle => {
      const deadline = getCoolingDeadline(cycle);
      const target = { name: 'CoolingEnd', params: { cycleId: cycle.id } } as const;
      return [
        {
          id: `cooling-warning:${cycle.id}`,
          kind: 'cooling',
          at: addMinutesToInstant(cycle.startAt, COOLING_WARNING_MINUTES),
          title: 'Refroidissement à vérifier',
          body: `${cycle.product} : ${formatThreshold(COOLING_END_MAX_C)} à cœur à atteindre avant ${formatTime(deadline, selectTimeZone(rows))}.`,
          target,
        },
        {
          id: `cooling-deadline:${cycle.id}`,
          kind: 'cooling',
          at: deadline,
          title: 'Fin du délai de refroidissement',
          body: `${cycle.product} : vérifiez que la température de fin est saisie.`,
          target,
        },
      ];
    });
}

/** Returns a reminder for each pending recheck of an alert taken before openedBefore. */
export function listRecheckReminders(
  records: Records,
  openedBefore: Instant,
  now: Instant,
): Reminder[] {
  const anomalies = selectAnomalies(records, now, null).filter(
    anomaly => anomaly.openedAt < openedBefore,
  );
  return selectOpenAnomalies(anomalies, records).flatMap<Reminder>(
    ({ anomaly: { id, equipmentId, description }, recheckDueAt }) => {
      if (recheckDueAt === null || equipmentId === null) {
        return [];
      }
      return {
        id: `recheck:${id}`,
        kind: 'recheck',
        at: recheckDueAt,
        title: 'Température à recontrôler',
        body: description,
        target: { name: 'ReadingEntry', params: { equipmentId } },
      };
    },
  );
}
