import range from 'lodash/range';
import { useForm } from 'react-hook-form';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import SubmitButton from '../../components/SubmitButton';
import { EQUIPMENT_KINDS, type EquipmentKind } from '../../domain/enums';
import { formatCount } from '../../domain/frenchFormat';
import { EQUIPMENT_KIND_LABELS } from '../../domain/frenchLabels';
import { DEFAULT_EQUIPMENT_LIMITS } from '../../domain/temperature';
import {
  useEquipmentCommands,
  useEquipmentList,
  type EquipmentInput,
} from '../../hooks/equipment/useEquipment';
import { useFormSubmit } from '../../hooks/form/useFormSubmit';
import { useSaveFeedback } from '../../hooks/form/useSaveFeedback';
import type { ScreenProps } from '../../navigation/types';
import EquipmentCountRow from './EquipmentCountRow';

const INITIAL_COUNTS: Record<EquipmentKind, number> = {
  fridge: 0,
  freezer: 0,
  cooling_cell: 0,
  hot_holding: 0,
  fryer: 0,
};

/** Returns count inputs with the default limits, named with the lowest numbers absent from usedNames. */
function buildInputs(kind: EquipmentKind, count: number, usedNames: string[]): EquipmentInput[] {
  return range(1, usedNames.length + count + 1)
    .map(number => `${EQUIPMENT_KIND_LABELS[kind]} ${number}`)
    .filter(name => !usedNames.includes(name))
    .slice(0, count)
    .map(name => ({ name, kind, ...DEFAULT_EQUIPMENT_LIMITS[kind] }));
}

export default function EquipmentSetupScreen({ navigation }: ScreenProps<'EquipmentSetup'>) {
  const usedNames = useEquipmentList().map(equipment => equipment.name);
  const { addEquipment } = useEquipmentCommands();
  const { showSuccess } = useSaveFeedback();
  const form = useForm({ defaultValues: INITIAL_COUNTS });
  const counts = form.watch();
  const inputs = EQUIPMENT_KINDS.flatMap(kind => buildInputs(kind, counts[kind], usedNames));

  const submission = useFormSubmit(form, async () => {
    await addEquipment(inputs);
    showSuccess(formatCount(inputs.length, 'équipement ajouté', 'équipements ajoutés'));
    navigation.popTo('EquipmentList');
  });

  return (
    <Screen
      header={
        <StackHeader isForm title="Équiper ma cuisine" subtitle="Combien faut-il en ajouter ?" />
      }
      footer={
        <SubmitButton
          label={
            inputs.length > 0 ? `Ajouter ${formatCount(inputs.length, 'équipement')}` : 'Ajouter'
          }
          isDisabled={inputs.length === 0}
          submission={submission}
        />
      }
    >
      <RowGroup>
        {EQUIPMENT_KINDS.map(kind => (
          <EquipmentCountRow
            key={kind}
            kind={kind}
            count={counts[kind]}
            onChange={count => form.setValue(kind, count, { shouldDirty: true })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="muted" className="text-center">
        Chambres froides, tours et saladettes comptent comme des frigos. Vous pourrez ensuite
        renommer chaque équipement et régler ses limites.
      </AppText>
    </Screen>
  );
}
