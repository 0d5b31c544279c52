import { useState } from 'react';
import type { DateRange, IsoDate } from '../../domain/businessDay';
import { getPresetRange, type PeriodPreset } from '../../services/reports/periods';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { useToday } from '../useNow';

export type PeriodChoice = PeriodPreset | 'custom';

export interface ReportPeriod {
  choice: PeriodChoice;
  /** The dates as chosen. */
  dates: DateRange;
  /** The dates to export, which end today at the latest; null when errorMessage is set. */
  range: DateRange | null;
  errorMessage: string | undefined;
  selectChoice: (choice: PeriodChoice) => void;
  setCustomDates: (dates: DateRange) => void;
}

function validateDates({ from, to }: DateRange, today: IsoDate): string | undefined {
  if (to < from) {
    return ERROR_MESSAGES.END_BEFORE_START;
  }
  return from > today ? 'Cette période n’a pas encore commencé.' : undefined;
}

export function useReportPeriod(initialPreset: PeriodPreset): ReportPeriod {
  const today = useToday();
  const [selection, setSelection] = useState<PeriodPreset | DateRange>(initialPreset);
  const isPreset = typeof selection === 'string';
  const dates = isPreset ? getPresetRange(selection, today) : selection;
  const errorMessage = validateDates(dates, today);

  return {
    choice: isPreset ? selection : 'custom',
    dates,
    range: errorMessage ? null : { from: dates.from, to: dates.to < today ? dates.to : today },
    errorMessage,
    selectChoice: choice => setSelection(choice === 'custom' ? dates : choice),
    setCustomDates: setSelection,
  };
}
