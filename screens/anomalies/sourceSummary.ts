import { getElapsedMinutes } from '../../domain/businessDay';
import { COOLING_END_LIMITS, COOLING_END_MAX_C, COOLING_MAX_MINUTES } from '../../domain/cooling';
import {
  formatDuration,
  formatPercent,
  formatTemperature,
  formatThreshold,
} from '../../domain/frenchFormat';
import { RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';
import { POLAR_LIMIT_PCT } from '../../domain/oil';
import type { RecordTable } from '../../domain/tables';
import { evaluateTemperature, type TemperatureLimits } from '../../domain/temperature';
import type { CoolingCycle, OilLog, Reception, Row } from '../../services/api/types';
import { listCriteriaLabels } from '../../utils/oilLabels';
import { formatLimitsCaption } from '../../utils/temperatureLabels';

interface Measurement {
  valueText: string;
  limitsText: string;
  isWithinLimits: boolean;
}

interface SourceSummary {
  /** null when the record has no measured value. */
  measurement: Measurement | null;
  /** French fragments for a subtitle. */
  details: string[];
  /** The reason that the author of the record gave. */
  reason?: string | null;
}

function getTemperatureMeasurement(tempC: number, limits: TemperatureLimits): Measurement {
  return {
    valueText: formatTemperature(tempC),
    limitsText: formatLimitsCaption(limits),
    isWithinLimits: evaluateTemperature(tempC, limits) === 'ok',
  };
}

function getCoolingSummary({ startAt, endAt, endTempC }: CoolingCycle): SourceSummary {
  if (endAt === null || endTempC === null) {
    return { measurement: null, details: [] };
  }
  return {
    measurement: {
      ...getTemperatureMeasurement(endTempC, COOLING_END_LIMITS),
      limitsText: `Limite : ${formatThreshold(COOLING_END_MAX_C)} en ${formatDuration(COOLING_MAX_MINUTES)}`,
    },
    details: [`durée ${formatDuration(getElapsedMinutes(startAt, endAt))}`],
  };
}

function getOilSummary({ polarPct, visual }: OilLog): SourceSummary {
  const details = listCriteriaLabels({ polarPct: null, visual });
  if (polarPct === null) {
    return { measurement: null, details };
  }
  return {
    measurement: {
      valueText: formatPercent(polarPct),
      limitsText: `Limite : ${formatPercent(POLAR_LIMIT_PCT)}`,
      isWithinLimits: polarPct < POLAR_LIMIT_PCT,
    },
    details,
  };
}

function getReceptionSummary({ tempC, maxC, decision, reason }: Reception): SourceSummary {
  return {
    measurement: tempC === null ? null : getTemperatureMeasurement(tempC, { minC: null, maxC }),
    // The anomaly's title already states a refusal.
    details: decision === 'refused' ? [] : [RECEPTION_DECISION_LABELS[decision].toLowerCase()],
    reason,
  };
}

/** Returns the current value of an anomaly's source record and what it is judged against. */
export function getSourceSummary(record: Row<RecordTable>): SourceSummary {
  if ('takenAt' in record) {
    return { measurement: getTemperatureMeasurement(record.tempC, record), details: [] };
  }
  if ('endTempC' in record) {
    return getCoolingSummary(record);
  }
  if ('polarPct' in record) {
    return getOilSummary(record);
  }
  if ('decision' in record) {
    return getReceptionSummary(record);
  }
  if ('zone' in record) {
    return { measurement: null, details: [record.zone], reason: record.reason };
  }
  return { measurement: null, details: [] };
}
