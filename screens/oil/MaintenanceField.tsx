import Funnel from 'lucide-react-native/icons/funnel';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import type { OilFormValues } from './oilForm';

export default function MaintenanceField({ control }: { control: Control<OilFormValues> }) {
  const filtering = useController({ control, name: 'isFiltered' }).field;
  const topUp = useController({ control, name: 'isToppedUp' }).field;
  return (
    <Field label="Entretien" isOptional>
      <View className="flex-row flex-wrap gap-2">
        <Chip
          role="checkbox"
          label="Filtration"
          icon={Funnel}
          isSelected={filtering.value}
          onPress={() => filtering.onChange(!filtering.value)}
        />
        <Chip
          role="checkbox"
          label="Appoint"
          icon={Plus}
          isSelected={topUp.value}
          onPress={() => topUp.onChange(!topUp.value)}
        />
      </View>
    </Field>
  );
}
