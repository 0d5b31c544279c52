import type { WallTime } from '../../domain/businessDay';
import { MAX_DAY_OF_MONTH, normalizeRecurrence } from '../../domain/cleaningSchedule';
import type { CleaningTaskFields } from '../../domain/cleaningTemplate';
import type { CleaningTask } from '../../services/api/types';
import { trimToNull } from '../../utils/text';
import { resolveZoneName } from './zones';

export type TaskFormValues = ReturnType<typeof getTaskFormValues>;

export function getTaskFormValues(task: CleaningTask | undefined, defaultDueTime: WallTime) {
  return {
    name: task?.name ?? '',
    zone: task?.zone ?? '',
    frequency: task?.frequency ?? 'daily',
    dueTime: task?.dueTime ?? defaultDueTime,
    weekdays: task?.weekdays ?? [],
    dayOfMonth: String(task?.dayOfMonth ?? 1),
    product: task?.product ?? '',
    dose: task?.dose ?? '',
    contactTime: task?.contactTime ?? '',
    method: task?.method ?? '',
  };
}

/** Parses `5`, `05` or `1er`. Returns null for any other text and outside 1 to 31. */
export function parseDayOfMonth(text: string): number | null {
  const digits = text.trim().replace(/^1\s*er$/i, '1');
  const day = Number(digits);
  return /^\d+$/.test(digits) && day >= 1 && day <= MAX_DAY_OF_MONTH ? day : null;
}

/** otherTasks supply the existing spelling of the zone. */
export function toTaskFields(
  values: TaskFormValues,
  otherTasks: CleaningTask[],
): Omit<CleaningTaskFields, 'active'> {
  return {
    ...normalizeRecurrence({ ...values, dayOfMonth: parseDayOfMonth(values.dayOfMonth) }),
    name: values.name.trim(),
    zone: resolveZoneName(values.zone, otherTasks),
    product: trimToNull(values.product),
    dose: trimToNull(values.dose),
    contactTime: trimToNull(values.contactTime),
    method: trimToNull(values.method),
  };
}
