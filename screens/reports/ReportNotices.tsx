import CloudOff from 'lucide-react-native/icons/cloud-off';
import Files from 'lucide-react-native/icons/files';
import { useMemo } from 'react';
import Banner from '../../components/Banner';
import { useReportNotices } from '../../hooks/reports/useReports';
import type { ReportType } from '../../services/reports/exportReport';
import { isTooLargeForOnePdf } from '../../services/reports/fileLimits';
import type { ReportData } from '../../services/reports/reportData';

interface ReportNoticesProps {
  data: ReportData | undefined;
  type: ReportType;
}

export default function ReportNotices({ data, type }: ReportNoticesProps) {
  const notices = useReportNotices(data, type);
  const { subject, format } = type;
  const isSplit = useMemo(
    () => data && format === 'pdf' && isTooLargeForOnePdf(data, subject),
    [data, subject, format],
  );
  return (
    <>
      {notices.map(notice => (
        <Banner key={notice.title} tone="warning" icon={CloudOff} {...notice} />
      ))}
      {isSplit && (
        <Banner
          tone="info"
          icon={Files}
          title="Document volumineux."
          message="Il sera partagé en plusieurs PDF, mois par mois."
        />
      )}
    </>
  );
}
