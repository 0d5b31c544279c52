import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import StackHeader from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import SearchScreen from '../labels/SearchScreen';

export default function ReceptionListScreen({ navigation }: ScreenProps<'ReceptionList'>) {
  return (
    <SearchScreen
      table="receptions"
      searchPlaceholder="Fournisseur, produit, lot"
      header={
        <StackHeader
          title="Réceptions"
          subtitle="Contrôle des livraisons"
          trailing={
            <IconButton
              icon={Store}
              label="Fournisseurs"
              onPress={() => navigation.navigate('SupplierList')}
            />
          }
        />
      }
      footer={
        <Button
          label="Nouvelle réception"
          icon={Plus}
          onPress={() => navigation.navigate('ReceptionForm')}
        />
      }
      firstUseState={
        <EmptyState
          icon={Truck}
          title="Ajoutez votre première réception"
          message="Contrôlez la température, les DLC et les emballages pendant que le livreur est là."
        />
      }
    />
  );
}
