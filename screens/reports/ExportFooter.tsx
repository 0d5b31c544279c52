import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import { useReportExport, type ReportPreview } from '../../hooks/reports/useReports';
import type { ReportType } from '../../services/reports/exportReport';
import { countRecords, REGISTERS } from '../../services/reports/registers';
import { getErrorMessage } from '../../utils/errorMessages';
import ExportProgress from './ExportProgress';

const FAILURE_MESSAGE =
  'Le document n’a pas pu être créé. Libérez de l’espace ou raccourcissez la période.';

interface ExportFooterProps {
  label: string;
  type: ReportType;
  preview: ReportPreview;
}

function getStatus(
  { data, isLoading }: ReportPreview,
  { subject }: ReportType,
): { message: string | null; canExport: boolean } {
  if (!data) {
    return {
      message: isLoading ? 'Lecture des registres…' : 'Vérifiez les dates de la période.',
      canExport: false,
    };
  }
  if (countRecords(data, subject) === 0) {
    const emptyLabel = subject === 'inspection' ? 'Aucune saisie' : REGISTERS[subject].emptyLabel;
    return { message: `${emptyLabel} sur cette période.`, canExport: false };
  }
  return {
    message: subject === 'inspection' ? null : REGISTERS[subject].formatContents(data),
    canExport: true,
  };
}

/** The record count and the export button, which give way to the progress of an export. */
export default function ExportFooter({ label, type, preview }: ExportFooterProps) {
  const { runCommand, isPending, errorMessage, progressPercent, cancelExport } =
    useReportExport(type);
  const { message, canExport } = useMemo(() => getStatus(preview, type), [preview, type]);

  if (isPending) {
    return <ExportProgress percent={progressPercent} onCancel={cancelExport} />;
  }
  if (preview.error) {
    return (
      <>
        <ErrorBanner message={getErrorMessage(preview.error)} />
        <Button label="Réessayer" onPress={preview.refetch} />
      </>
    );
  }
  const hasFailed = canExport && errorMessage !== null;
  return (
    <>
      {hasFailed && <ErrorBanner message={FAILURE_MESSAGE} />}
      {!hasFailed && message !== null && (
        <AppText
          aria-live="polite"
          variant={canExport ? 'strong' : 'body'}
          color={canExport ? 'ink' : 'muted'}
          className="text-center"
        >
          {message}
        </AppText>
      )}
      <Button
        label={label}
        icon={Share}
        isDisabled={!canExport}
        onPress={() => preview.data && runCommand(preview.data.range)}
      />
    </>
  );
}
