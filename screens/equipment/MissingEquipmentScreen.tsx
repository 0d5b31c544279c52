import Refrigerator from 'lucide-react-native/icons/refrigerator';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';

export default function MissingEquipmentScreen() {
  return (
    <Screen header={<StackHeader title="Équipement" />}>
      <EmptyState
        icon={Refrigerator}
        tone="neutral"
        title="Équipement introuvable"
        message="Son ajout a été abandonné, ou il n’est pas encore arrivé sur ce téléphone."
      />
    </Screen>
  );
}
