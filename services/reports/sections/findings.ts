import sumBy from 'lodash/sumBy';
import { evaluateCoolingCycle } from '../../../domain/cooling';
import { formatCount } from '../../../domain/frenchFormat';
import { evaluateOilCheck } from '../../../domain/oil';
import { isDeliveryTooWarm } from '../../../domain/reception';
import { getCleaningOutcome } from '../../selectors/cleaningResults';
import { selectSummary } from '../../selectors/summary';
import type { RegisterName } from '../registers';
import type { ReportData } from '../reportData';
import { listReportRounds } from './storageTemperatures';

type Finding = [count: number, singular: string, plural: string];

function countFindings(data: ReportData, name: RegisterName): Finding[] {
  const { rows, range, now, lastSyncAt, cleaningItems } = data;
  switch (name) {
    case 'temperatures': {
      const alerts = rows.tempReadings.filter(reading => reading.status === 'alert');
      const missedRounds = listReportRounds(data).filter(round => round.state === 'missed');
      const failures = rows.coolingCycles.filter(
        cycle => evaluateCoolingCycle(cycle, now).status === 'failed',
      );
      return [
        [alerts.length, 'alerte', 'alertes'],
        [
          sumBy(missedRounds, round => round.missingEquipment.length),
          'relevé manquant',
          'relevés manquants',
        ],
        [failures.length, 'refroidissement non conforme', 'refroidissements non conformes'],
      ];
    }
    case 'oil': {
      const failures = rows.oilLogs.filter(
        log => log.type === 'check' && evaluateOilCheck(log) === 'change_required',
      );
      const { expectedCount, doneCount } = selectSummary(rows, range, now, lastSyncAt).oilChecks;
      return [
        [failures.length, 'contrôle « À changer »', 'contrôles « À changer »'],
        [expectedCount - doneCount, 'contrôle manquant', 'contrôles manquants'],
      ];
    }
    case 'cleaning':
      return [
        [getCleaningOutcome(cleaningItems).missedCount, 'tâche manquée', 'tâches manquées'],
        [
          cleaningItems.filter(item => item.status === 'not_done').length,
          'tâche non faite, avec motif',
          'tâches non faites, avec motif',
        ],
        [
          cleaningItems.filter(item => item.isUnconfirmed).length,
          'tâche à confirmer',
          'tâches à confirmer',
        ],
      ];
    case 'receptions':
      return [
        [
          rows.receptions.filter(({ decision }) => decision === 'refused').length,
          'refusée',
          'refusées',
        ],
        [
          rows.receptions.filter(({ decision }) => decision === 'reserve').length,
          'acceptée sous réserve',
          'acceptées sous réserve',
        ],
        [
          rows.receptions.filter(isDeliveryTooWarm).length,
          'température hors limite',
          'températures hors limite',
        ],
      ];
    case 'labels':
      return [];
    case 'anomalies':
      return [
        [
          rows.anomalies.filter(({ status }) => status === 'open').length,
          'encore ouverte',
          'encore ouvertes',
        ],
      ];
  }
}

/** Returns the deviations of a register, such as `['2 alertes', '1 relevé manquant']`. */
export function listFindings(data: ReportData, name: RegisterName): string[] {
  return countFindings(data, name)
    .filter(([count]) => count > 0)
    .map(finding => formatCount(...finding));
}
