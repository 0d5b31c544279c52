import { COOLING_END_LIMITS, COOLING_END_MAX_C, COOLING_MAX_MINUTES } from '../../domain/cooling';
import {
  formatDuration,
  formatLimits,
  formatPercent,
  formatTemperature,
  formatThreshold,
} from '../../domain/frenchFormat';
import { RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';
import { POLAR_LIMIT_PCT } from '../../domain/oil';
import type { RecordTable } from '../../domain/tables';
import { evaluateTemperature, type TemperatureLimits } from '../../domain/temperature';
import type { Row } from '../../services/api/types';
import { listCriteriaLabels } from '../../utils/oilLabels';

interface SourceSummary {
  /** null when the record has no measured value. */
  measurement: { text: string; isWithinLimits: boolean } | null;
  /** French fragments for a subtitle, such as the limits. */
  details: string[];
}

function getTemperatureMeasurement(
  tempC: number | null,
  limits: TemperatureLimits,
): SourceSummary['measurement'] {
  return tempC === null
    ? null
    : {
        text: formatTemperature(tempC),
        isWithinLimits: evaluateTemperature(tempC, limits) === 'ok',
      };
}

/** Returns the current value of an anomaly's source record and what it is judged against. */
export function getSourceSummary(record: Row<RecordTable>): SourceSummary {
  if ('takenAt' in record) {
    return {
      measurement: getTemperatureMeasurement(record.tempC, record),
      details: [`limites ${formatLimits(record)}`],
    };
  }
  if ('endTempC' in record) {
    return {
      measurement: getTemperatureMeasurement(record.endTempC, COOLING_END_LIMITS),
      details: [
        `limite ${formatThreshold(COOLING_END_MAX_C)} en ${formatDuration(COOLING_MAX_MINUTES)}`,
      ],
    };
  }
  if ('polarPct' in record) {
    const { polarPct, visual } = record;
    const visualDetails = listCriteriaLabels({ polarPct: null, visual });
    return polarPct === null
      ? { measurement: null, details: visualDetails }
      : {
          measurement: {
            text: formatPercent(polarPct),
            isWithinLimits: polarPct < POLAR_LIMIT_PCT,
          },
          details: [...visualDetails, `limite ${formatPercent(POLAR_LIMIT_PCT)}`],
        };
  }
  if ('decision' in record) {
    const { tempC, maxC, decision } = record;
    const limitDetails = maxC === null ? [] : [`limite ${formatThreshold(maxC)}`];
    return {
      measurement: getTemperatureMeasurement(tempC, { minC: null, maxC }),
      details: [RECEPTION_DECISION_LABELS[decision].toLowerCase(), ...limitDetails],
    };
  }
  return { measurement: null, details: 'zone' in record ? [record.zone] : [] };
}
