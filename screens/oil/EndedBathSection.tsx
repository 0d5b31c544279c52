import LoadBoundary from '../../components/LoadBoundary';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { getBathAgeDays, splitOilBaths } from '../../domain/oilBaths';
import { useFryerLogs } from '../../hooks/oil/useFryers';
import { useTimeZone } from '../../hooks/useEstablishment';
import type { OilLog } from '../../services/api/types';
import { formatBathDuration } from '../../utils/oilLabels';
import OilLogRow from './OilLogRow';

/** The checks of the bath that change ended, newest first. Renders nothing without any. */
export default function EndedBathSection({ change }: { change: OilLog }) {
  const timeZone = useTimeZone();
  const { logs, ...status } = useFryerLogs(change.fryerId);
  const bath = splitOilBaths(logs).pastBaths.find(({ endChange }) => endChange.id === change.id);
  return (
    <LoadBoundary status={status}>
      {bath && bath.checks.length > 0 && (
        <>
          <SectionHeader
            title="Bain remplacé"
            caption={formatBathDuration(getBathAgeDays(bath, change.loggedAt, timeZone))}
          />
          <RowGroup>
            {[...bath.checks].reverse().map(check => (
              <OilLogRow key={check.id} log={check} />
            ))}
          </RowGroup>
        </>
      )}
    </LoadBoundary>
  );
}
