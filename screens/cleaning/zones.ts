import groupBy from 'lodash/groupBy';
import { normalizeSearchText } from '../../utils/text';

/** Returns the zone of tasks that differs from text only by case, accents or spaces, else text. */
export function resolveZoneName(text: string, tasks: { zone: string }[]): string {
  const task = tasks.find(({ zone }) => normalizeSearchText(zone) === normalizeSearchText(text));
  return task?.zone ?? text.trim();
}

/** Makes the items of each zone consecutive. Zones keep the order of their first item. */
export function orderByZone<Item extends { zone: string }>(items: Item[]): Item[] {
  return Object.values(groupBy(items, 'zone')).flat();
}
