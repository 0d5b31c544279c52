import { useForm } from 'react-hook-form';
import ChoiceChips from '../../components/ChoiceChips';
import FormDecimalField from '../../components/form/FormDecimalField';
import FormTextField from '../../components/form/FormTextField';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { showToast } from '../../components/ToastHost';
import { EQUIPMENT_KINDS, type EquipmentKind } from '../../domain/enums';
import { EQUIPMENT_KIND_LABELS } from '../../domain/frenchLabels';
import { areLimitsOrdered, DEFAULT_EQUIPMENT_LIMITS } from '../../domain/temperature';
import { useEquipment, useEquipmentCommands } from '../../hooks/useEquipment';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/types';
import { formatDecimalInput, parseDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { EQUIPMENT_ICONS } from './equipmentKinds';

const KIND_CHOICES = EQUIPMENT_KINDS.map(kind => ({
  value: kind,
  label: EQUIPMENT_KIND_LABELS[kind],
  icon: EQUIPMENT_ICONS[kind],
}));

export default function EquipmentFormScreen({ navigation, route }: ScreenProps<'EquipmentForm'>) {
  const equipment = useEquipment(route.params?.equipmentId);
  const { addEquipment, editEquipment } = useEquipmentCommands();
  const initialKind = equipment?.kind ?? route.params?.kind ?? 'fridge';
  const initialLimits = equipment ?? DEFAULT_EQUIPMENT_LIMITS[initialKind];
  const form = useForm({
    defaultValues: {
      name: equipment?.name ?? '',
      kind: initialKind,
      minC: formatDecimalInput(initialLimits.minC),
      maxC: formatDecimalInput(initialLimits.maxC),
    },
  });

  const submission = useFormSubmit(form, async values => {
    const input = {
      name: values.name.trim(),
      kind: values.kind,
      minC: parseDecimal(values.minC),
      maxC: parseDecimal(values.maxC),
    };
    await (equipment ? editEquipment(equipment, input) : addEquipment([input]));
    showToast('Équipement enregistré');
    navigation.goBack();
  });

  function selectKind(kind: EquipmentKind): void {
    form.setValue('kind', kind, { shouldDirty: true });
    form.setValue('minC', formatDecimalInput(DEFAULT_EQUIPMENT_LIMITS[kind].minC));
    form.setValue('maxC', formatDecimalInput(DEFAULT_EQUIPMENT_LIMITS[kind].maxC));
  }

  return (
    <Screen
      header={
        <StackHeader isForm title={equipment ? 'Modifier l’équipement' : 'Nouvel équipement'} />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      {!equipment && (
        <ChoiceChips
          label="Type"
          choices={KIND_CHOICES}
          value={form.watch('kind')}
          onChange={selectKind}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Nom"
        requiredMessage="Donnez un nom à cet équipement."
      />
      <FormDecimalField
        control={form.control}
        name="minC"
        label="Minimum"
        isOptional
        range={TEMPERATURE_RANGE}
        getError={(minC, values) =>
          areLimitsOrdered({ minC, maxC: parseDecimal(values.maxC) })
            ? null
            : ERROR_MESSAGES.LIMITS_NOT_ORDERED
        }
      />
      <FormDecimalField
        control={form.control}
        name="maxC"
        label="Maximum"
        isOptional
        range={TEMPERATURE_RANGE}
      />
    </Screen>
  );
}
