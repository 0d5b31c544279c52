import { formatCount } from '../domain/frenchFormat';
import SegmentedControl from './SegmentedControl';

const YEAR_DAY_COUNT = 365;

interface PeriodSelectorProps {
  dayCounts: number[];
  value: number;
  onChange: (dayCount: number) => void;
}

/** Selects the length, in days, of a period that ends today. */
export default function PeriodSelector({ dayCounts, value, onChange }: PeriodSelectorProps) {
  const choices = dayCounts.map(dayCount => ({
    value: dayCount,
    label: dayCount === YEAR_DAY_COUNT ? '1 an' : formatCount(dayCount, 'jour'),
  }));
  return <SegmentedControl label="Période" choices={choices} value={value} onChange={onChange} />;
}
