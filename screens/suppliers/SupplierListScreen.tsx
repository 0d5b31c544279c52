import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/ListScreen';
import SearchField from '../../components/SearchField';
import StackHeader from '../../components/StackHeader';
import { useSuppliers } from '../../hooks/traceability/useSuppliers';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import { searchSuppliers } from '../../services/selectors/suppliers';
import UnsentMark from '../records/UnsentMark';

export default function SupplierListScreen({ navigation }: ScreenProps<'SupplierList'>) {
  const suppliers = useSuppliers();
  const refresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const hasSuppliers = suppliers.length > 0;
  return (
    <ListScreen
      header={
        <View className="gap-3">
          <StackHeader title="Fournisseurs" subtitle="Contacts et taux de refus" />
          {hasSuppliers && (
            <SearchField placeholder="Nom ou catégorie" value={query} onChange={setQuery} />
          )}
        </View>
      }
      footer={
        <Button
          label="Ajouter un fournisseur"
          icon={Plus}
          onPress={() => navigation.navigate('SupplierForm')}
        />
      }
      items={searchSuppliers(suppliers, query)}
      getKey={supplier => supplier.id}
      getSectionTitle={supplier => (supplier.archived ? 'Archivés' : 'Actifs')}
      renderRow={supplier => (
        <ListRow
          icon={supplier.archived ? Archive : Store}
          tone={supplier.archived ? 'neutral' : 'warning'}
          title={supplier.name}
          subtitle={supplier.category}
          onPress={() => navigation.navigate('SupplierDetail', { supplierId: supplier.id })}
        >
          <UnsentMark table="suppliers" rowId={supplier.id} />
        </ListRow>
      )}
      refresh={refresh}
      placeholder={
        hasSuppliers ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Aucun résultat"
            message="Essayez un autre nom ou une catégorie."
          />
        ) : (
          <EmptyState
            icon={Store}
            tone="warning"
            title="Ajoutez votre premier fournisseur"
            message="Vous retrouverez ici son contact, ses livraisons et son taux de refus."
          />
        )
      }
    />
  );
}
