import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { LoadStatus } from '../../components/LoadBoundary';
import type { DateRange } from '../../domain/businessDay';
import { exportReport, type ReportType } from '../../services/reports/exportReport';
import { loadReportData } from '../../services/reports/loadReportData';
import { isDisconnected, listNotices, type Notice } from '../../services/reports/notices';
import { listPrintedLabels } from '../../services/reports/registers';
import type { ReportData } from '../../services/reports/reportData';
import { listMissingPhotoKeys } from '../../services/reports/reportPhotos';
import { useCommand } from '../useCommand';
import { useTimeZone } from '../useEstablishment';
import { useHistoryKey } from '../useHistory';
import { useUserServices } from '../useServices';
import { useSyncState } from '../useSyncStatus';

export interface ReportPreview extends LoadStatus {
  /** undefined while loading, after a failure, and without a valid range. */
  data: ReportData | undefined;
}

/** Loads what a report of range would hold. It follows saves and syncs. */
export function useReportPreview(range: DateRange | null): ReportPreview {
  const services = useUserServices();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: [...useHistoryKey(), 'report', range],
    queryFn: () => range && loadReportData(services, range),
    gcTime: 0,
  });

  useEffect(
    () =>
      services.recordsStore.subscribe((state, previous) => {
        if (!shallow(state.allRows, previous.allRows)) {
          refetch();
        }
      }),
    [services, refetch],
  );

  return { data: data ?? undefined, isLoading, error, refetch };
}

/** Returns the limits that the report will state. A photo that the export can download is not missing. */
export function useReportNotices(data: ReportData | undefined, type: ReportType): Notice[] {
  const services = useUserServices();
  const sync = useSyncState(state => state);
  const canDownload = !isDisconnected(sync);
  const labels = data && type.format === 'pdf' ? listPrintedLabels(data, type.subject) : [];
  const { data: missingPhotoKeys = [] } = useQuery({
    queryKey: ['missingPhotos', services.userId, data?.range, data?.now, type, canDownload],
    queryFn: () =>
      listMissingPhotoKeys(
        services,
        labels.filter(label => !canDownload || label.uploadState !== 'uploaded'),
      ),
    gcTime: 0,
  });
  return listNotices(sync, missingPhotoKeys.length, useTimeZone());
}

/** Leaving the screen cancels the export, so no share sheet opens over another screen. */
export function useReportExport(type: ReportType) {
  const services = useUserServices();
  const [progressPercent, setProgressPercent] = useState(0);
  const abortController = useRef<AbortController | null>(null);
  const command = useCommand((range: DateRange) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    // exportReport ends only after its current step, and a PDF conversion can last 30 s.
    return Promise.race([
      exportReport(services, type, range, {
        signal,
        onProgress: ratio => setProgressPercent(Math.floor(100 * ratio)),
      }),
      new Promise(resolve => signal.addEventListener('abort', resolve)),
    ]);
  });
  const cancelExport = useCallback(() => abortController.current?.abort(), []);

  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  return { ...command, progressPercent, cancelExport };
}
