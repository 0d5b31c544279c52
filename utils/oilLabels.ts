import type { IsoDate } from '../domain/businessDay';
import { formatCount, formatNumber, formatPercent, NBSP } from '../domain/frenchFormat';
import { OIL_VISUAL_LABELS } from '../domain/frenchLabels';
import type { OilCriteria } from '../domain/oil';
import { formatLongDate } from './dateLabels';

export function formatLitres(volumeLitres: number): string {
  return `${formatNumber(volumeLitres)}${NBSP}L`;
}

export function formatOilAge(ageDays: number | null): string {
  if (ageDays === null) {
    return 'huile d’âge inconnu';
  }
  return ageDays === 0 ? 'huile du jour' : `huile de ${formatCount(ageDays, 'jour')}`;
}

export function formatBathDuration(dayCount: number | null): string {
  if (dayCount === null) {
    return 'Durée inconnue';
  }
  return dayCount === 0 ? 'Moins d’un jour' : formatCount(dayCount, 'jour');
}

/** Returns the recorded criteria, such as `['27 %', 'aspect moyen']`. */
export function listCriteriaLabels({ polarPct, visual }: OilCriteria): string[] {
  return [
    polarPct === null ? null : formatPercent(polarPct),
    visual === null ? null : `aspect ${OIL_VISUAL_LABELS[visual].toLowerCase()}`,
  ].filter(label => label !== null);
}

export function formatLimitEstimate(limitDate: IsoDate, today: IsoDate): string {
  if (limitDate < today) {
    return 'à ce rythme, la limite est sans doute atteinte. Mesurez l’huile.';
  }
  return limitDate === today
    ? 'à ce rythme, limite atteinte aujourd’hui.'
    : `à ce rythme, limite atteinte vers ${formatLongDate(limitDate, today)}.`;
}
