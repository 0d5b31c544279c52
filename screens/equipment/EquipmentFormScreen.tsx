import ChartLine from 'lucide-react-native/icons/chart-line';
import { useForm } from 'react-hook-form';
import ChoiceChips from '../../components/ChoiceChips';
import FormTextField from '../../components/form/FormTextField';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { EQUIPMENT_KINDS, type EquipmentKind } from '../../domain/enums';
import { EQUIPMENT_KIND_LABELS } from '../../domain/frenchLabels';
import { DEFAULT_EQUIPMENT_LIMITS } from '../../domain/temperature';
import {
  useEquipment,
  useEquipmentCommands,
  useEquipmentList,
} from '../../hooks/equipment/useEquipment';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useOpenEquipmentHistory } from '../../hooks/equipment/useOpenEquipmentHistory';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { ScreenProps } from '../../navigation/types';
import { formatDecimalInput, parseDecimal } from '../../utils/decimalInput';
import { normalizeSearchText } from '../../utils/text';
import { setFormLimits, type EquipmentFormValues } from './equipmentFormValues';
import { EQUIPMENT_ICONS } from './equipmentKinds';
import EquipmentStateSection from './EquipmentStateSection';
import LimitFields from './LimitFields';
import MissingEquipmentScreen from './MissingEquipmentScreen';

const KIND_CHOICES = EQUIPMENT_KINDS.map(kind => ({
  value: kind,
  label: EQUIPMENT_KIND_LABELS[kind],
  icon: EQUIPMENT_ICONS[kind],
}));

const NAME_PLACEHOLDERS: Record<EquipmentKind, string> = {
  fridge: 'Frigo viandes, saladette…',
  freezer: 'Congélateur coffre…',
  cooling_cell: 'Cellule du labo…',
  hot_holding: 'Bain-marie, étuve…',
  fryer: 'Friteuse frites…',
};

export default function EquipmentFormScreen({ navigation, route }: ScreenProps<'EquipmentForm'>) {
  const equipment = useEquipment(route.params?.equipmentId);
  const otherEquipment = useEquipmentList().filter(other => other.active && other !== equipment);
  const { addEquipment, editEquipment } = useEquipmentCommands();
  const openHistory = useOpenEquipmentHistory();
  const { closeWithSuccess } = useSaveFeedback();
  const initialKind = equipment?.kind ?? route.params?.kind ?? 'fridge';
  const initialLimits = equipment ?? DEFAULT_EQUIPMENT_LIMITS[initialKind];
  const form = useForm<EquipmentFormValues>({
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
    if (form.formState.isDirty) {
      await (equipment ? editEquipment(equipment, input) : addEquipment([input]));
      closeWithSuccess('Équipement enregistré');
    } else {
      navigation.goBack();
    }
  });

  function selectKind(kind: EquipmentKind): void {
    form.setValue('kind', kind, { shouldDirty: true });
    setFormLimits(form, DEFAULT_EQUIPMENT_LIMITS[kind]);
  }

  function getNameError(name: string): string | null {
    const isDuplicate = otherEquipment.some(
      other => normalizeSearchText(other.name) === normalizeSearchText(name),
    );
    return isDuplicate && name !== equipment?.name
      ? 'Un autre équipement porte déjà ce nom.'
      : null;
  }

  if (route.params?.equipmentId && !equipment) {
    return <MissingEquipmentScreen />;
  }
  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={equipment ? 'Modifier l’équipement' : 'Nouvel équipement'}
          subtitle={equipment && EQUIPMENT_KIND_LABELS[equipment.kind]}
          trailing={
            equipment && (
              <IconButton
                icon={ChartLine}
                label="Historique"
                onPress={() => openHistory(equipment)}
              />
            )
          }
        />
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
        placeholder={NAME_PLACEHOLDERS[form.watch('kind')]}
        requiredMessage="Donnez un nom à cet équipement."
        getError={getNameError}
      />
      <LimitFields form={form} />
      {equipment && <EquipmentStateSection equipment={equipment} />}
    </Screen>
  );
}
