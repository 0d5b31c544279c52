import { useMemo } from 'react';
import LineChart from '../../components/chart/LineChart';
import type { DateRange } from '../../domain/businessDay';
import { formatPercent } from '../../domain/frenchFormat';
import { hasPolarPct, listBathLogs, POLAR_LIMIT_PCT, splitOilBaths } from '../../domain/oil';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import type { ChartData } from '../../utils/chartGeometry';

interface PolarChartProps {
  logs: OilLog[];
  /** Must be memoized. */
  range: DateRange;
}

/** Returns one line per bath and one marker per change. */
function buildChartData(logs: OilLog[], range: DateRange, timeZone: string): ChartData {
  const { pastBaths, currentBath } = splitOilBaths(logs);
  const segments = [...pastBaths, currentBath].map(bath =>
    listBathLogs(bath)
      .filter(hasPolarPct)
      .map(({ loggedAt, polarPct }) => ({
        at: loggedAt,
        value: polarPct,
        isAlert: polarPct >= POLAR_LIMIT_PCT,
      })),
  );
  const markers = pastBaths.map(bath => bath.endChange.loggedAt);
  return { range, timeZone, segments, markers, limits: { min: 0, max: POLAR_LIMIT_PCT } };
}

export default function PolarChart({ logs, range }: PolarChartProps) {
  const timeZone = useTimeZone();
  const data = useMemo(() => buildChartData(logs, range, timeZone), [logs, range, timeZone]);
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
