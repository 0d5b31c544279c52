import upperFirst from 'lodash/upperFirst';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm } from 'react-hook-form';
import Banner from '../../components/Banner';
import DateTimeField from '../../components/DateTimeField';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import type { IsoDate } from '../../domain/businessDay';
import {
  useCalendarCommands,
  useEstablishmentClosures,
} from '../../hooks/settings/useCalendarSettings';
import { useCommand } from '../../hooks/useCommand';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useToday } from '../../hooks/useNow';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useDevice } from '../../hooks/useServices';
import { useIsManager } from '../../hooks/useUsers';
import type { ScreenProps } from '../../navigation/types';
import type { Closure } from '../../services/api/types';
import { formatClosureDuration } from '../../utils/closureLabels';
import { formatLongDate } from '../../utils/dateLabels';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { listSuggestions } from '../../utils/suggestions';
import { trimToNull } from '../../utils/text';
import ManagerOnlyScreen from '../settings/ManagerOnlyScreen';
import UnsentChangeBanner from '../settings/UnsentChangeBanner';

const COMMON_REASONS = ['Congés', 'Jour férié', 'Travaux'];

const DELETION_CONFIRMATION = {
  title: 'Supprimer cette fermeture ?',
  message:
    'Les contrôles seront de nouveau attendus à ces dates, même passées. Pour rouvrir plus tôt, avancez plutôt le dernier jour.',
  confirmLabel: 'Supprimer',
  isDestructive: true,
};

export default function ClosureFormScreen({ route }: ScreenProps<'ClosureForm'>) {
  const closureId = route.params?.closureId;
  const closure = useEstablishmentClosures().find(({ id }) => id === closureId);
  const isManager = useIsManager();
  const today = useToday();
  const { dialogs } = useDevice();
  const { addClosure, editClosure, deleteClosure } = useCalendarCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm({
    defaultValues: {
      startDate: closure?.startDate ?? today,
      endDate: closure?.endDate ?? today,
      reason: closure?.reason ?? '',
    },
  });
  const { startDate, endDate } = form.watch();
  const endDateController = useController({
    control: form.control,
    name: 'endDate',
    rules: {
      validate: (date, values) => date >= values.startDate || ERROR_MESSAGES.END_BEFORE_START,
    },
  });

  const submission = useFormSubmit(form, async values => {
    const input = { ...values, reason: trimToNull(values.reason) };
    if (!closure) {
      await addClosure(input);
    } else if (form.formState.isDirty) {
      await editClosure(closure, input);
    }
    closeWithSuccess('Fermeture enregistrée');
  });

  const deletion = useCommand(async (target: Closure) => {
    if (await dialogs.requestConfirmation(DELETION_CONFIRMATION)) {
      await deleteClosure(target);
      await submission.runUnguarded(() => closeWithSuccess('Fermeture supprimée'));
    }
  });
  const isDeletedElsewhere = closureId !== undefined && !closure && !deletion.isPending;
  const hasUnsavedDates = startDate !== closure?.startDate || endDate !== closure.endDate;

  function selectStartDate(date: IsoDate): void {
    form.setValue('startDate', date, { shouldDirty: true });
    endDateController.field.onChange(date > endDate ? date : endDate);
  }

  if (!isManager) {
    return <ManagerOnlyScreen title="Fermetures" />;
  }
  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={closureId ? 'Fermeture' : 'Nouvelle fermeture'}
          subtitle={
            endDate >= startDate ? formatClosureDuration({ startDate, endDate }) : undefined
          }
          trailing={
            closure && (
              <IconButton
                icon={Trash}
                label="Supprimer la fermeture"
                onPress={() => deletion.runCommand(closure)}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorBanner message={deletion.errorMessage} />
          <SubmitButton label="Enregistrer" submission={submission} />
        </>
      }
    >
      {closure && <UnsentChangeBanner table="closures" rowId={closure.id} />}
      {isDeletedElsewhere && (
        <Banner
          tone="warning"
          icon={Info}
          title="Cette fermeture a été supprimée."
          message="Enregistrez pour la déclarer de nouveau."
        />
      )}
      <DateTimeField
        mode="date"
        label="Premier jour fermé"
        hint={upperFirst(formatLongDate(startDate, today))}
        value={startDate}
        onChange={selectStartDate}
      />
      <DateTimeField
        mode="date"
        label="Dernier jour fermé"
        hint={upperFirst(formatLongDate(endDate, today))}
        value={endDate}
        onChange={endDateController.field.onChange}
        error={endDateController.fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Motif"
        isOptional
        getSuggestions={text => listSuggestions(COMMON_REASONS, text)}
      />
      {hasUnsavedDates && startDate < today && (
        <Banner
          tone="info"
          icon={Info}
          title="Dates passées."
          message="Les nettoyages manqués et non traités sont annulés. Les rapports indiquent la date de la déclaration."
        />
      )}
    </Screen>
  );
}
