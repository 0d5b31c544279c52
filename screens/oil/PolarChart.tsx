import { useMemo } from 'react';
import LineChart from '../../components/chart/LineChart';
import type { DateRange } from '../../domain/businessDay';
import { formatPercent } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import { buildPolarChartData } from '../../utils/chartData';

interface PolarChartProps {
  logs: OilLog[];
  /** Must be memoized. */
  range: DateRange;
}

export default function PolarChart({ logs, range }: PolarChartProps) {
  const timeZone = useTimeZone();
  const data = useMemo(() => buildPolarChartData(logs, range, timeZone), [logs, range, timeZone]);
  return (
    <LineChart
      data={data}
      label="Courbe des composés polaires"
      formatValue={formatPercent}
      formatTick={formatPercent}
      emptyMessage="Aucune mesure au testeur"
    />
  );
}
