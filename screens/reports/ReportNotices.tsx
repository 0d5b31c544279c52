import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Files from 'lucide-react-native/icons/files';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import Banner from '../../components/Banner';
import { useReportNotices } from '../../hooks/reports/useReports';
import type { ReportType } from '../../services/reports/exportReport';
import { isTooLargeForOnePdf, MAX_DAY_COUNT } from '../../services/reports/fileLimits';
import type { Notice } from '../../services/reports/notices';
import type { ReportData } from '../../services/reports/reportData';

const NOTICE_ICONS: Record<Notice['kind'], LucideIcon> = {
  incompleteHistory: TriangleAlert,
  offline: CloudOff,
  missingPhotos: ImageOff,
};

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
      {notices.map(({ kind, title, message }) => (
        <Banner
          key={kind}
          tone="warning"
          icon={NOTICE_ICONS[kind]}
          title={title}
          message={message}
        />
      ))}
      {isSplit && (
        <Banner
          tone="info"
          icon={Files}
          title="Trop long pour un seul PDF."
          message={`Un fichier couvre ${MAX_DAY_COUNT} jours au plus, moins s’il est chargé : plusieurs seront partagés.`}
        />
      )}
    </>
  );
}
