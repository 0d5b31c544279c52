import Camera from 'lucide-react-native/icons/camera';
import { useController, useForm } from 'react-hook-form';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';
import Field from '../../components/Field';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { isUseByValid } from '../../domain/label';
import { useCalendarDate } from '../../hooks/useCalendarDate';
import { useFormDraft } from '../../hooks/form/useFormDraft';
import { useLabelCommands, useLabelledProducts } from '../../hooks/traceability/useLabels';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import { useSeriesSubmit } from '../../hooks/form/useSeriesSubmit';
import type { ScreenProps } from '../../navigation/types';
import type { LabelPhoto } from '../../services/api/types';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { trimToNull } from '../../utils/text';
import PhotoField from '../photos/PhotoField';
import ProductField from './ProductField';
import UseByField from './UseByField';

export default function LabelForm({
  navigation,
  route,
  label,
}: ScreenProps<'LabelForm'> & { label?: LabelPhoto }) {
  const { showSuccess } = useSaveFeedback();
  const { addLabel, editLabel } = useLabelCommands();
  const pastProducts = useLabelledProducts();
  const today = useCalendarDate();
  const form = useForm({
    defaultValues: {
      photoKey: label?.photoKey ?? '',
      product: label?.product ?? '',
      producedOn: label?.producedOn ?? today,
      useBy: label?.useBy ?? '',
      lot: label?.lot ?? '',
    },
  });
  const { control } = form;
  const draft = useFormDraft(`label/${label?.id ?? 'new'}`, form);

  const photo = useController({
    control,
    name: 'photoKey',
    rules: { required: 'Ajoutez la photo de l’étiquette.' },
  });
  const productionDate = useController({
    control,
    name: 'producedOn',
    rules: {
      deps: 'useBy',
      validate: date => date <= today || 'La date de production ne peut pas être dans le futur.',
    },
  });
  const expiryDate = useController({
    control,
    name: 'useBy',
    rules: {
      required: 'Choisissez la DLC.',
      validate: (_date, values) => isUseByValid(values) || ERROR_MESSAGES.USE_BY_BEFORE_PRODUCTION,
    },
  });

  const submission = useSeriesSubmit(form, async (values, hasNext) => {
    const input = { ...values, product: values.product.trim(), lot: trimToNull(values.lot) };
    await (label ? editLabel(label, input, route.params?.editReason) : addLabel(input));
    showSuccess('Étiquette enregistrée');
    if (hasNext) {
      navigation.replace('LabelForm');
    } else {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<StackHeader isForm title={label ? 'Modifier l’étiquette' : 'Nouvelle étiquette'} />}
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <Field label="Photo de l’étiquette" error={photo.fieldState.error?.message}>
        <PhotoField
          photoKey={photo.field.value || null}
          onChange={photoKey => photo.field.onChange(photoKey ?? '')}
          draft={draft}
          opensCamera={!label && draft.isAbsent}
        />
      </Field>
      <ProductField control={control} name="product" label="Produit" pastProducts={pastProducts} />
      <DateTimeField
        mode="date"
        label="Date de production"
        value={productionDate.field.value}
        error={productionDate.fieldState.error?.message}
        onChange={productionDate.field.onChange}
      />
      <UseByField
        value={expiryDate.field.value}
        baseDate={productionDate.field.value}
        error={expiryDate.fieldState.error?.message}
        onChange={expiryDate.field.onChange}
      />
      <FormTextField
        control={control}
        name="lot"
        label="N° de lot"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!label && (
        <Button
          label="Enregistrer et continuer"
          icon={Camera}
          variant="secondary"
          isCompact
          className="mt-auto"
          onPress={submission.submitAndContinue}
        />
      )}
    </Screen>
  );
}
