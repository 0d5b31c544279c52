import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { normalizeSearchText } from '../../utils/text';

/** Returns the zone of tasks that differs from text only by case, accents or spaces, else text. */
export function resolveZoneName(text: string, tasks: { zone: string }[]): string {
  const task = tasks.find(({ zone }) => normalizeSearchText(zone) === normalizeSearchText(text));
  return task?.zone ?? text.trim();
}

/** Makes the items of each zone consecutive. Zones are ordered by their first dueAt, then by name. */
export function orderByZone<Item extends { zone: string; dueAt: string }>(items: Item[]): Item[] {
  const sortedItems = sortBy(items, ['dueAt', ({ zone }) => normalizeSearchText(zone)]);
  return Object.values(groupBy(sortedItems, 'zone')).flat();
}
