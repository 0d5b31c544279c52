import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import StackHeader from '../../components/StackHeader';
import { useReceptionSearch } from '../../hooks/traceability/useReceptions';
import type { ScreenProps } from '../../navigation/types';
import SearchableHistory from '../records/SearchableHistory';
import ReceptionRow from './ReceptionRow';

export default function ReceptionListScreen({ navigation }: ScreenProps<'ReceptionList'>) {
  const [query, setQuery] = useState('');
  const history = useReceptionSearch(query);
  return (
    <SearchableHistory
      table="receptions"
      history={history}
      search={{ placeholder: 'Fournisseur, produit, lot', value: query, onChange: setQuery }}
      renderRow={reception => <ReceptionRow reception={reception} variant="day" />}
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
