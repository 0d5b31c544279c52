import { useForm } from 'react-hook-form';
import type { OilLogType } from '../../domain/enums';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useFryer, useFryerState } from '../../hooks/oil/useFryers';
import { useOilCommands } from '../../hooks/oil/useOilCommands';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { formatOilAge } from '../../utils/oilLabels';
import { getDefaultValues, toOilLogInput, type OilFormProps, type OilFormValues } from './oilForm';

/** The state and the save that the check form and the change form share. */
export function useOilForm(type: OilLogType, { fryerId, edit }: OilFormProps) {
  const fryer = useFryer(fryerId);
  const state = useFryerState(fryerId);
  const { addCheck, addChange, editLog } = useOilCommands(fryerId);
  const { closeWithSuccess, closeWithAnomaly } = useSaveFeedback();
  const form = useForm({ defaultValues: getDefaultValues(edit?.log) });

  async function saveLog(values: OilFormValues) {
    const input = toOilLogInput(values);
    if (edit) {
      return { anomalyId: await editLog(edit.log, input, edit.reason), message: 'Saisie modifiée' };
    }
    if (type === 'change') {
      return { anomalyId: await addChange(input), message: 'Changement enregistré' };
    }
    return {
      anomalyId: await addCheck(input, values.isOilChanged),
      message: values.isOilChanged ? 'Contrôle et changement enregistrés' : 'Contrôle enregistré',
    };
  }

  const submission = useFormSubmit(form, async values => {
    const { anomalyId, message } = await saveLog(values);
    if (anomalyId) {
      closeWithAnomaly(anomalyId);
    } else {
      closeWithSuccess(message);
    }
  });

  return {
    form,
    submission,
    subtitle: state && !edit ? `${state.fryer.name} · ${formatOilAge(state.ageDays)}` : fryer?.name,
    maxC: (edit?.log ?? fryer)?.maxC ?? null,
  };
}
