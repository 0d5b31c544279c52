import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { getElapsedMinutes, type Instant } from '../../domain/businessDay';
import {
  COOLING_MAX_MINUTES,
  COOLING_WARNING_MINUTES,
  evaluateCoolingCycle,
} from '../../domain/cooling';
import type { AnomalySourceType } from '../../domain/enums';
import { formatCount, formatDuration, formatTime } from '../../domain/frenchFormat';
import type { RouteTarget } from '../../navigation/types';
import { formatRoundName } from '../../utils/temperatureLabels';
import type { CoolingCycle } from '../api/types';
import type { OpenAnomaly } from './anomalies';
import { canTickItem } from './cleaningResults';
import type { DayPlan } from './dayOverview';

/** Most urgent first. 'alert' and 'overdue' are shown in red. */
const URGENCIES = ['alert', 'overdue', 'imminent', 'due', 'review'] as const;
export type Urgency = (typeof URGENCIES)[number];

export interface TodoItem {
  key: string;
  module: AnomalySourceType;
  urgency: Urgency;
  /** Orders the items of one urgency. */
  dueAt: Instant;
  title: string;
  subtitle: string;
  badge?: string;
  target: RouteTarget;
}

interface TodoSource extends DayPlan {
  openAnomalies: OpenAnomaly[];
  coolingCycles: CoolingCycle[];
  isManager: boolean;
  now: Instant;
  timeZone: string;
}

function describeDeadline(
  dueAt: Instant,
  { now, timeZone }: TodoSource,
): Pick<TodoItem, 'dueAt' | 'urgency' | 'subtitle'> {
  if (dueAt >= now) {
    return { dueAt, urgency: 'due', subtitle: `À faire avant ${formatTime(dueAt, timeZone)}` };
  }
  return {
    dueAt,
    urgency: 'overdue',
    subtitle: `En retard de ${formatDuration(Math.max(1, getElapsedMinutes(dueAt, now)))}`,
  };
}

/** Missed cleaning tasks form one item, listed after the other alerts. */
function listAlertItems({ openAnomalies, now }: TodoSource): TodoItem[] {
  const items = openAnomalies
    .filter(({ awaitedStep }) => awaitedStep === 'action')
    .map(({ anomaly }): TodoItem => ({
      key: anomaly.id,
      module: anomaly.sourceType,
      urgency: 'alert',
      dueAt: anomaly.openedAt,
      title: anomaly.title,
      subtitle: 'Action corrective à saisir',
      target: { name: 'CorrectiveAction', params: { anomalyIds: [anomaly.id] } },
    }));
  const [misses, otherItems] = partition(items, item => item.module === 'cleaning');
  const [firstMiss] = misses;
  if (!firstMiss) {
    return otherItems;
  }
  const missItem: TodoItem =
    misses.length === 1
      ? { ...firstMiss, target: { name: 'AnomalyDetail', params: { anomalyId: firstMiss.key } } }
      : {
          ...firstMiss,
          title: `${misses.length} nettoyages manqués`,
          target: { name: 'AnomalyList', params: { sourceType: 'cleaning' } },
        };
  return [...otherItems, { ...missItem, dueAt: now }];
}

function listRecheckItems(source: TodoSource): TodoItem[] {
  return source.openAnomalies.flatMap(
    ({ anomaly: { id, equipmentId, title }, awaitedStep, recheckDueAt }): TodoItem[] => {
      if (awaitedStep !== 'recheck' || !recheckDueAt || !equipmentId) {
        return [];
      }
      const isOverdue = recheckDueAt <= source.now;
      return [
        {
          key: `recheck:${id}`,
          module: 'temperature',
          urgency: isOverdue ? 'overdue' : 'imminent',
          dueAt: recheckDueAt,
          title: isOverdue
            ? 'Recontrôle à faire'
            : `Recontrôle à ${formatTime(recheckDueAt, source.timeZone)}`,
          subtitle: `Suite à l’alerte : ${title}`,
          target: { name: 'ReadingEntry', params: { equipmentId } },
        },
      ];
    },
  );
}

function listCoolingItems({ coolingCycles, now }: TodoSource): TodoItem[] {
  return coolingCycles
    .map(cycle => ({ cycle, ...evaluateCoolingCycle(cycle, now) }))
    .filter(({ status }) => status === 'running')
    .map(({ cycle, deadline, elapsedMinutes }) => ({
      key: cycle.id,
      module: 'cooling',
      urgency: elapsedMinutes >= COOLING_WARNING_MINUTES ? 'imminent' : 'due',
      dueAt: deadline,
      title: cycle.product,
      subtitle: 'Refroidissement',
      badge: `Reste ${formatDuration(COOLING_MAX_MINUTES - elapsedMinutes)}`,
      target: { name: 'CoolingEnd', params: { cycleId: cycle.id } },
    }));
}

function listRoundItems(source: TodoSource): TodoItem[] {
  return source.rounds
    .filter(({ state }) => state === 'due' || state === 'overdue')
    .map(round => ({
      ...describeDeadline(round.dueAt, source),
      key: `round:${round.id}`,
      module: 'temperature',
      title: `Tournée ${formatRoundName(round.name)}`,
      badge: formatCount(round.missingEquipment.length, 'restant'),
      target: { name: 'Round' },
    }));
}

/** Oil whose anomaly still awaits an action is already listed as an alert. */
function listOilItems(source: TodoSource): TodoItem[] {
  return source.fryers.flatMap(
    ({ fryer, status, isOutOfService, checkDueAt, isCheckDone }): TodoItem[] => {
      const item = { key: fryer.id, module: 'oil', title: fryer.name } as const;
      const params = { fryerId: fryer.id };
      const hasAlertItem = source.openAnomalies.some(
        ({ anomaly, awaitedStep }) => anomaly.equipmentId === fryer.id && awaitedStep === 'action',
      );
      if (status === 'change_required' && !isOutOfService) {
        return hasAlertItem
          ? []
          : [
              {
                ...item,
                urgency: 'alert',
                dueAt: source.now,
                subtitle: 'Huile à changer',
                target: { name: 'OilChange', params },
              },
            ];
      }
      if (!checkDueAt || isCheckDone) {
        return [];
      }
      return [
        {
          ...item,
          ...describeDeadline(checkDueAt, source),
          subtitle: 'Huile à contrôler aujourd’hui',
          target: { name: 'OilCheck', params },
        },
      ];
    },
  );
}

/** Returns one item for the overdue tasks and one for those of the next due time. */
function listCleaningItems(source: TodoSource): TodoItem[] {
  const availableTasks = source.cleaningItems.filter(task => canTickItem(task, source.now));
  const [overdueTasks, dueTasks] = partition(availableTasks, task => task.dueAt < source.now);
  return [overdueTasks, dueTasks.filter(task => task.dueAt === dueTasks[0]?.dueAt)].flatMap(
    (tasks): TodoItem[] => {
      const [firstTask] = tasks;
      if (!firstTask) {
        return [];
      }
      const title = tasks.length === 1 ? firstTask.taskName : `${tasks.length} tâches de nettoyage`;
      return [
        {
          ...describeDeadline(firstTask.dueAt, source),
          key: firstTask.id,
          module: 'cleaning',
          title,
          target: { name: 'Tabs', params: { screen: 'Cleaning' } },
        },
      ];
    },
  );
}

function listReviewItems({ openAnomalies, isManager, now }: TodoSource): TodoItem[] {
  const anomalies = openAnomalies
    .filter(({ awaitedStep }) => awaitedStep === 'manager')
    .map(({ anomaly }) => anomaly);
  const [firstAnomaly] = anomalies;
  if (!isManager || !firstAnomaly) {
    return [];
  }
  return [
    {
      key: 'review',
      module: firstAnomaly.sourceType,
      urgency: 'review',
      dueAt: now,
      title: `${formatCount(anomalies.length, 'anomalie')} à clôturer`,
      subtitle: anomalies.length === 1 ? firstAnomaly.title : 'Actions correctives à vérifier',
      target:
        anomalies.length === 1
          ? { name: 'AnomalyDetail', params: { anomalyId: firstAnomaly.id } }
          : { name: 'AnomalyList' },
    },
  ];
}

/** Returns what needs doing now across all modules, most urgent first. */
export function listTodoItems(source: TodoSource): TodoItem[] {
  const items = [
    listAlertItems,
    listRecheckItems,
    listCoolingItems,
    listRoundItems,
    listOilItems,
    listCleaningItems,
    listReviewItems,
  ].flatMap(listItems => listItems(source));
  return sortBy(items, [item => URGENCIES.indexOf(item.urgency), item => item.dueAt]);
}
