import { formatCount } from '../../domain/frenchFormat';

const MAX_LISTED_ITEM_COUNT = 3;

/** Joins the first items and counts the others: `Four, Sols, Plonge et 9 autres`. */
export function summarizeItems(items: string[]): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ');
  const otherCount = items.length - MAX_LISTED_ITEM_COUNT;
  return otherCount > 0 ? `${listedItems} et ${formatCount(otherCount, 'autre')}` : listedItems;
}
