import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/Button';
import type { FryerState } from '../../services/selectors/oil';

export default function FryerActions({ state }: { state: FryerState }) {
  const { fryer, status, isCheckExpected } = state;
  const navigation = useNavigation();
  const isChangeRequired = status === 'change_required';
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Contrôler"
        accessibilityLabel={`Contrôler, ${fryer.name}`}
        variant={isCheckExpected && !isChangeRequired ? 'primary' : 'secondary'}
        isCompact
        className="min-w-[48%] grow"
        onPress={() => navigation.navigate('OilCheck', { fryerId: fryer.id })}
      />
      <Button
        label="Changer l’huile"
        accessibilityLabel={`Changer l’huile, ${fryer.name}`}
        variant={isChangeRequired ? 'primary' : 'secondary'}
        isCompact
        className="min-w-[48%] grow"
        onPress={() => navigation.navigate('OilChange', { fryerId: fryer.id })}
      />
    </View>
  );
}
