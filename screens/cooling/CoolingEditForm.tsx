import { useForm, useWatch } from 'react-hook-form';
import FormDecimalField from '../../components/form/FormDecimalField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { getAnomalyId } from '../../domain/anomaly';
import type { Instant } from '../../domain/businessDay';
import { useCoolingCommands } from '../../hooks/temperatures/useCooling';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { CoolingCycle } from '../../services/api/types';
import { formatDecimalInput, parseValidDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import RecordTimeField from '../records/RecordTimeField';

interface CoolingEditValues {
  product: string;
  startTempC: string;
  startAt: Instant;
  endTempC: string;
  /** null when the cycle had no end as the form opened. */
  endAt: Instant | null;
}

interface CoolingEditFormProps {
  cycle: CoolingCycle;
  editReason: string;
}

export default function CoolingEditForm({ cycle, editReason }: CoolingEditFormProps) {
  const { editCycle } = useCoolingCommands();
  const { closeWithSuccess, closeWithAnomaly } = useSaveFeedback();
  const form = useForm<CoolingEditValues>({
    defaultValues: {
      product: cycle.product,
      startTempC: formatDecimalInput(cycle.startTempC),
      startAt: cycle.startAt,
      endTempC: formatDecimalInput(cycle.endTempC),
      endAt: cycle.endAt,
    },
  });
  const { control } = form;
  const hasEnd = useWatch({ control, name: 'endAt' }) !== null;

  const submission = useFormSubmit(form, async values => {
    const fields = {
      product: values.product.trim(),
      startTempC: parseValidDecimal(values.startTempC),
      startAt: values.startAt,
      ...(hasEnd && { endTempC: parseValidDecimal(values.endTempC), endAt: values.endAt }),
    };
    const { status } = await editCycle(cycle, fields, editReason);
    if (status === 'failed' && cycle.status !== 'failed') {
      closeWithAnomaly(getAnomalyId('cooling', cycle.id));
    } else {
      closeWithSuccess('Refroidissement modifié');
    }
  });

  return (
    <Screen
      header={<StackHeader isForm title="Modifier le cycle" subtitle="Refroidissement rapide" />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <FormTextField control={control} name="product" label="Produit" />
      <SectionHeader title="Début" />
      <FormDecimalField
        control={control}
        name="startTempC"
        label="Température de début"
        range={TEMPERATURE_RANGE}
      />
      <RecordTimeField control={control} name="startAt" labelSuffix="de début" />
      {hasEnd && (
        <>
          <SectionHeader title="Fin" />
          <FormDecimalField
            control={control}
            name="endTempC"
            label="Température de fin"
            range={TEMPERATURE_RANGE}
          />
          <RecordTimeField
            control={control}
            name="endAt"
            labelSuffix="de fin"
            getError={(endAt, { startAt }) =>
              endAt < startAt ? ERROR_MESSAGES.END_BEFORE_START : null
            }
          />
        </>
      )}
    </Screen>
  );
}
