import { useState } from 'react';
import type { Choice } from '../../components/ChoiceChips';
import Field from '../../components/Field';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import { useReportPeriod } from '../../hooks/reports/useReportPeriod';
import { useReportPreview } from '../../hooks/reports/useReports';
import type { ReportFormat } from '../../services/reports/exportReport';
import type { RegisterName } from '../../services/reports/registers';
import { formatPeriod } from '../../utils/dateLabels';
import ExportFooter from './ExportFooter';
import InspectionFileRow from './InspectionFileRow';
import PeriodField from './PeriodField';
import RegisterPicker from './RegisterPicker';
import ReportNotices from './ReportNotices';

const FORMAT_CHOICES: Choice<ReportFormat>[] = [
  { value: 'pdf', label: 'PDF à imprimer' },
  { value: 'csv', label: 'CSV pour tableur' },
];

export default function ReportsScreen() {
  const [subject, setSubject] = useState<RegisterName>('temperatures');
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const period = useReportPeriod('last7Days');
  const preview = useReportPreview(period.range);
  const type = { subject, format };

  return (
    <Screen
      header={
        <StackHeader
          title="Rapports"
          subtitle={period.range ? formatPeriod(period.range) : 'Période à corriger'}
        />
      }
      footer={
        <ExportFooter label={`Exporter le ${format.toUpperCase()}`} type={type} preview={preview} />
      }
    >
      <RegisterPicker value={subject} onChange={setSubject} />
      <PeriodField period={period} />
      <Field label="Format">
        <SegmentedControl
          label="Format"
          choices={FORMAT_CHOICES}
          value={format}
          onChange={setFormat}
        />
      </Field>
      <ReportNotices data={preview.data} type={type} />
      <SectionHeader title="En cas de contrôle" />
      <RowGroup>
        <InspectionFileRow />
      </RowGroup>
    </Screen>
  );
}
