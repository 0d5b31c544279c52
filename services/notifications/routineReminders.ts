import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import {
  addMinutesToInstant,
  getBusinessDate,
  listDates,
  type DateRange,
  type Instant,
} from '../../domain/businessDay';
import { getCleaningDeadline } from '../../domain/cleaningStatus';
import { formatCount, formatTime } from '../../domain/frenchFormat';
import { getOilCheckDueAt } from '../../domain/oil';
import { listRoundProgressInRange } from '../../domain/rounds';
import type { RowLists } from '../api/types';
import { selectCleaningPlan } from '../selectors/cleaning';
import { selectSchedule, selectTimeZone } from '../selectors/establishment';
import { selectRoundSource } from '../selectors/temperatures';
import { summarizeItems } from './notificationText';
import type { Reminder } from './Reminder';

const OIL_NOTICE_MINUTES = 60;
const CLEANING_NOTICE_MINUTES = 30;

/** Returns a reminder at the due time of each incomplete round. */
export function listRoundReminders(rows: RowLists, range: DateRange, now: Instant): Reminder[] {
  const source = selectRoundSource(rows);
  return listRoundProgressInRange(source, range, now)
    .filter(round => round.state !== 'complete')
    .map(round => ({
      id: `round:${round.date}:${round.id}`,
      kind: 'round',
      at: round.dueAt,
      title: `Tournée de ${formatTime(round.dueAt, source.schedule.timeZone)} à vérifier`,
      body: `À relever : ${summarizeItems(round.missingEquipment.map(({ name }) => name))}.`,
      target: { name: 'Tabs', params: { screen: 'Temperatures', params: { section: 'storage' } } },
    }));
}

/** Returns one reminder per date for the unchecked fryers, before the last meal service ends. */
export function listOilReminders(rows: RowLists, range: DateRange): Reminder[] {
  const schedule = selectSchedule(rows);
  const fryers = rows.equipment.filter(equipment => equipment.kind === 'fryer');
  const checksByDate = groupBy(
    rows.oilLogs.filter(log => log.type === 'check'),
    check => getBusinessDate(check.loggedAt, schedule.timeZone),
  );
  const pendingChecks = listDates(range).flatMap(date =>
    fryers.flatMap(fryer => {
      const dueAt = getOilCheckDueAt(fryer, schedule, date);
      const isChecked = checksByDate[date]?.some(check => check.fryerId === fryer.id);
      return dueAt === null || isChecked ? [] : { dueAt, fryerName: fryer.name };
    }),
  );
  return Object.entries(groupBy(pendingChecks, 'dueAt')).map(([dueAt, checks]) => ({
    id: `oil:${dueAt}`,
    kind: 'oil',
    at: addMinutesToInstant(dueAt, -OIL_NOTICE_MINUTES),
    title: 'Contrôle de l’huile à vérifier',
    body: `À contrôler avant ${formatTime(dueAt, schedule.timeZone)} : ${summarizeItems(checks.map(check => check.fryerName))}.`,
    target: { name: 'Tabs', params: { screen: 'Oil' } },
  }));
}

/** Returns two reminders per due time of the pending tasks: at that time, and before they become missed. */
export function listCleaningReminders(rows: RowLists, range: DateRange, now: Instant): Reminder[] {
  const timeZone = selectTimeZone(rows);
  const target = { name: 'Tabs', params: { screen: 'Cleaning' } } as const;
  const pendingItems = selectCleaningPlan(rows, range, now).filter(item => item.isPending);
  return Object.entries(groupBy(pendingItems, 'dueAt')).flatMap<Reminder>(([dueAt, items]) => {
    const deadline = getCleaningDeadline(dueAt);
    const taskNames = summarizeItems(uniq(items.map(item => item.taskName)));
    const body = `${formatCount(items.length, 'tâche')} à vérifier : ${taskNames}.`;
    return [
      {
        id: `cleaning-due:${dueAt}`,
        kind: 'cleaning',
        at: dueAt,
        title: `Nettoyage de ${formatTime(dueAt, timeZone)}`,
        body,
        target,
      },
      {
        id: `cleaning-deadline:${dueAt}`,
        kind: 'cleaning',
        at: addMinutesToInstant(deadline, -CLEANING_NOTICE_MINUTES),
        title: `Nettoyage à valider avant ${formatTime(deadline, timeZone)}`,
        body,
        target,
      },
    ];
  });
}
