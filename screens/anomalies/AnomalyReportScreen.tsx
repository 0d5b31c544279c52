import type { ScreenProps } from '../../navigation/types';
import RecordLoader from '../records/RecordLoader';
import AnomalyReportForm from './AnomalyReportForm';

export default function AnomalyReportScreen({ route: { params } }: ScreenProps<'AnomalyReport'>) {
  if (!params) {
    return <AnomalyReportForm />;
  }
  return (
    <RecordLoader table="anomalies" recordId={params.anomalyId}>
      {report => <AnomalyReportForm edit={{ report, reason: params.editReason }} />}
    </RecordLoader>
  );
}
