import FolderCheck from 'lucide-react-native/icons/folder-check';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import { useReportPeriod } from '../../hooks/reports/useReportPeriod';
import { useReportPreview } from '../../hooks/reports/useReports';
import type { ReportType } from '../../services/reports/exportReport';
import { countRecords } from '../../services/reports/registers';
import { formatPeriod } from '../../utils/dateLabels';
import ExportFooter from './ExportFooter';
import InspectionContents from './InspectionContents';
import PeriodField from './PeriodField';
import ReportNotices from './ReportNotices';

const REPORT_TYPE: ReportType = { subject: 'inspection', format: 'pdf' };

export default function InspectionFileScreen() {
  const period = useReportPeriod('last30Days');
  const preview = useReportPreview(period.range);
  const { data, isLoading } = preview;

  return (
    <Screen
      header={<StackHeader title="Dossier d’inspection" subtitle="Tous les registres en un PDF" />}
      footer={<ExportFooter label="Partager le dossier" type={REPORT_TYPE} preview={preview} />}
    >
      <Card variant="hero" className="flex-row items-center">
        <Icon icon={FolderCheck} color="accent" size={40} strokeWidth={1.5} />
        <View className="flex-1">
          <AppText variant="figureSmall" color="surface" isScaleLimited>
            {data ? formatCount(countRecords(data, 'inspection'), 'saisie') : 'Vos registres'}
          </AppText>
          <AppText color="primary-soft" isScaleLimited>
            {period.range ? formatPeriod(period.range) : 'Période à corriger'}
          </AppText>
        </View>
      </Card>
      <PeriodField period={period} />
      <ReportNotices data={data} type={REPORT_TYPE} />
      {isLoading && <Skeleton />}
      {data && <InspectionContents data={data} />}
    </Screen>
  );
}
