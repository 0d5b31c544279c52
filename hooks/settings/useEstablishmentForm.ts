import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Establishment } from '../../services/api/types';
import { buildEdit } from '../../services/sync/pendingOp';
import { useEstablishment } from '../useEstablishment';
import { useFormSubmit } from '../form/useFormSubmit';
import { useSaveFeedback } from '../form/useSaveFeedback';
import { useUserServices } from '../useServices';

/** Submits a form that edits the establishment, then closes it. An unchanged form writes nothing. */
export function useEstablishmentForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  getFields: (values: Values) => Partial<Establishment>,
) {
  const navigation = useNavigation();
  const establishment = useEstablishment();
  const { writer } = useUserServices();
  const { showSuccess } = useSaveFeedback();
  return useFormSubmit(form, async values => {
    if (form.formState.isDirty) {
      await writer.saveChanges([buildEdit('establishments', establishment, getFields(values))]);
      showSuccess('Réglages enregistrés');
    }
    navigation.goBack();
  });
}
