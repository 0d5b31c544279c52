import { useForm } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { useAnomalyCommands } from '../../hooks/anomalies/useAnomalyCommands';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { Anomaly } from '../../services/api/types';
import { listSuggestions } from '../../utils/suggestions';

const COMMON_TITLES = [
  'Nuisibles',
  'Panne d’équipement',
  'Rappel de produit',
  'Coupure de courant',
];

interface AnomalyReportFormProps {
  /** Omitted for a new report. */
  edit?: { report: Anomaly; reason: string };
}

export default function AnomalyReportForm({ edit }: AnomalyReportFormProps) {
  const { closeWithSuccess, closeWithAnomaly } = useSaveFeedback();
  const { addReport, editReport } = useAnomalyCommands();
  const { title = '', description = '' } = edit?.report ?? {};
  const form = useForm({
    defaultValues: { title, description: description === title ? '' : description },
  });

  const submission = useFormSubmit(form, async values => {
    // Notifications and reports print description, so it is never empty.
    const input = {
      title: values.title.trim(),
      description: values.description.trim() || values.title.trim(),
    };
    if (edit) {
      await editReport(edit.report, input, edit.reason);
      closeWithSuccess('Signalement modifié');
    } else {
      closeWithAnomaly(await addReport(input));
    }
  });

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={edit ? 'Modifier le signalement' : 'Nouveau signalement'}
          subtitle={edit ? `Motif : ${edit.reason}` : 'En dehors d’un contrôle'}
        />
      }
      footer={<SubmitButton label={edit ? 'Enregistrer' : 'Signaler'} submission={submission} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Objet"
        requiredMessage="Indiquez l’objet ou touchez une suggestion."
        getSuggestions={text => listSuggestions(COMMON_TITLES, text)}
      />
      <FormTextField
        control={form.control}
        name="description"
        label="Constat"
        hint="Où, depuis quand, quels produits sont concernés."
        isOptional
        multiline
      />
    </Screen>
  );
}
