import sortBy from 'lodash/sortBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { EQUIPMENT_KIND_LABELS } from '../../domain/frenchLabels';
import { useEquipmentCommands, useEquipmentList } from '../../hooks/equipment/useEquipment';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { ScreenProps } from '../../navigation/types';
import { isOnTemperatureGrid } from '../../services/selectors/temperatures';

export default function RoundOrderScreen({ navigation }: ScreenProps<'RoundOrder'>) {
  const equipment = useEquipmentList().filter(isOnTemperatureGrid);
  const { reorderEquipment } = useEquipmentCommands();
  const { closeWithSuccess } = useSaveFeedback();
  const form = useForm({ defaultValues: { ids: equipment.map(({ id }) => id) } });
  const ids = form.watch('ids');
  const orderedEquipment = sortBy(equipment, ({ id }) => ids.indexOf(id));

  const submission = useFormSubmit(form, async () => {
    if (form.formState.isDirty) {
      await reorderEquipment(orderedEquipment);
      closeWithSuccess('Ordre enregistré');
    } else {
      navigation.goBack();
    }
  });

  function moveEquipment(movedId: string, targetIndex: number): void {
    const nextIds = orderedEquipment.map(({ id }) => id).filter(id => id !== movedId);
    nextIds.splice(targetIndex, 0, movedId);
    form.setValue('ids', nextIds, { shouldDirty: true });
  }

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title="Ordre de la tournée"
          subtitle="Suivez votre trajet dans la cuisine"
        />
      }
      footer={<SubmitButton label="Enregistrer" submission={submission} />}
    >
      <RowGroup>
        {orderedEquipment.map(({ id, name, kind }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={EQUIPMENT_KIND_LABELS[kind]}
            leading={
              <AppText variant="heading" color="primary" className="min-w-5 text-center">
                {index + 1}
              </AppText>
            }
            trailing={
              <View className="-mr-3 flex-row">
                <IconButton
                  isFlat
                  icon={ChevronUp}
                  label={`Monter ${name}`}
                  isDisabled={index === 0}
                  onPress={() => moveEquipment(id, index - 1)}
                />
                <IconButton
                  isFlat
                  icon={ChevronDown}
                  label={`Descendre ${name}`}
                  isDisabled={index === orderedEquipment.length - 1}
                  onPress={() => moveEquipment(id, index + 1)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
