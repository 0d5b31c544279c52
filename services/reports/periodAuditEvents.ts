import compact from 'lodash/compact';
import {
  getBusinessDate,
  isDateInRange,
  type DateRange,
  type IsoDate,
} from '../../domain/businessDay';
import { isHistoryTable } from '../../domain/tables';
import type { AuditEvent } from '../selectors/audit';
import { TIME_FIELDS } from '../storage/rows';
import type { DatedAuditEvent } from './reportData';

/** Returns the business dates of the record after and before event; none for a configuration row. */
function listRecordDates({ recordType, before, after }: AuditEvent, timeZone: string): IsoDate[] {
  if (!isHistoryTable(recordType)) {
    return [];
  }
  return compact([after, before])
    .map(snapshot => String(snapshot[TIME_FIELDS[recordType]]))
    .map(time => (recordType === 'cleaningRecords' ? time : getBusinessDate(time, timeZone)));
}

/** Returns the events that happened in range and the later ones on a record of range. */
export function selectPeriodAuditEvents(
  events: AuditEvent[],
  range: DateRange,
  timeZone: string,
): DatedAuditEvent[] {
  return events.flatMap(event => {
    const date = [...listRecordDates(event, timeZone), getBusinessDate(event.at, timeZone)].find(
      candidate => isDateInRange(candidate, range),
    );
    return date ? { ...event, date } : [];
  });
}
