import { getAnomalyId, type AnomalyDraft } from './anomaly';
import { formatPercent, NBSP } from './frenchFormat';
import { evaluateOilCheck, POLAR_LIMIT_PCT, type OilEntry } from './oil';

interface OilLog extends OilEntry {
  id: string;
  fryerId: string;
  isOilChanged: boolean;
}

/** Returns the anomaly that a failing check opens when the oil is not changed, or null. */
export function getOilAnomaly(log: OilLog, fryerName: string | undefined): AnomalyDraft | null {
  if (log.type !== 'check' || log.isOilChanged || evaluateOilCheck(log) !== 'change_required') {
    return null;
  }
  const causes: string[] = [];
  if (log.polarPct !== null && log.polarPct >= POLAR_LIMIT_PCT) {
    causes.push(
      `${formatPercent(log.polarPct)} de composés polaires (limite${NBSP}: ${formatPercent(POLAR_LIMIT_PCT)})`,
    );
  }
  if (log.visual === 'bad') {
    causes.push('huile de mauvais aspect');
  }
  const subject = `${fryerName ?? 'Friteuse'}${NBSP}:`;
  return {
    id: getAnomalyId('oil', log.id),
    sourceType: 'oil',
    sourceId: log.id,
    equipmentId: log.fryerId,
    title: `${subject} huile à changer`,
    description: `${subject} ${causes.join(' et ')}`,
    openedAt: log.loggedAt,
  };
}
