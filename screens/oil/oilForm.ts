import type { Instant } from '../../domain/businessDay';
import type { OilVisual } from '../../domain/enums';
import { MAX_OIL_VOLUME_LITRES, MAX_POLAR_PCT } from '../../domain/limits';
import type { OilLogInput } from '../../hooks/oil/useOilCommands';
import type { OilLog } from '../../services/api/types';
import { formatDecimalInput, parseDecimal, type DecimalRange } from '../../utils/decimalInput';
import { trimToNull } from '../../utils/text';

export const POLAR_RANGE: DecimalRange = { min: 0, max: MAX_POLAR_PCT, unit: '%' };
export const VOLUME_RANGE: DecimalRange = { min: 0, max: MAX_OIL_VOLUME_LITRES, unit: 'L' };

export interface OilFormProps {
  fryerId: string;
  /** Set when the form corrects an existing log. */
  edit?: { log: OilLog; reason: string };
}

export interface OilFormValues {
  visual: OilVisual | null;
  polarPct: string;
  tempC: string;
  isFiltered: boolean;
  isToppedUp: boolean;
  isOilChanged: boolean;
  volumeLitres: string;
  comment: string;
  loggedAt: Instant | null;
}

export function getDefaultValues(log: OilLog | undefined): OilFormValues {
  return {
    visual: log?.visual ?? null,
    polarPct: formatDecimalInput(log?.polarPct ?? null),
    tempC: formatDecimalInput(log?.tempC ?? null),
    isFiltered: log?.isFiltered ?? false,
    isToppedUp: log?.isToppedUp ?? false,
    isOilChanged: log?.isOilChanged ?? false,
    volumeLitres: formatDecimalInput(log?.volumeLitres ?? null),
    comment: log?.comment ?? '',
    loggedAt: log?.loggedAt ?? null,
  };
}

export function toOilLogInput(values: OilFormValues): OilLogInput {
  return {
    visual: values.visual,
    polarPct: parseDecimal(values.polarPct),
    tempC: parseDecimal(values.tempC),
    isFiltered: values.isFiltered,
    isToppedUp: values.isToppedUp,
    volumeLitres: parseDecimal(values.volumeLitres),
    comment: trimToNull(values.comment),
    loggedAt: values.loggedAt,
  };
}
