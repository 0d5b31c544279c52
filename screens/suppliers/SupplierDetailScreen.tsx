import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import StackHeader from '../../components/StackHeader';
import { useSupplierReceptions } from '../../hooks/traceability/useReceptions';
import { useSupplier } from '../../hooks/traceability/useSuppliers';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import ReceptionRow from '../receptions/ReceptionRow';
import RefusedOperationBanner from '../records/RefusedOperationBanner';
import RefusalRateCard from './RefusalRateCard';
import SupplierActions from './SupplierActions';
import SupplierContact from './SupplierContact';

export default function SupplierDetailScreen({ navigation, route }: ScreenProps<'SupplierDetail'>) {
  const { supplierId } = route.params;
  const supplier = useSupplier(supplierId);
  const history = useSupplierReceptions(supplierId);
  const refresh = usePullToRefresh();

  if (!supplier) {
    return (
      <Screen header={<StackHeader title="Fournisseur" />}>
        <EmptyState
          icon={Store}
          tone="neutral"
          title="Fournisseur introuvable"
          message="Son ajout a été abandonné, ou il n’est pas encore arrivé sur ce téléphone."
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      header={<StackHeader title={supplier.name} subtitle={supplier.category} />}
      footer={
        !supplier.archived && (
          <Button
            label="Nouvelle réception"
            icon={Plus}
            onPress={() => navigation.navigate('ReceptionForm', { supplierId })}
          />
        )
      }
      items={history.error ? [] : history.rows}
      getKey={reception => reception.id}
      renderRow={reception => <ReceptionRow reception={reception} variant="supplier" />}
      refresh={refresh}
      onEndReached={history.loadNextPage}
      placeholder={
        <LoadBoundary status={history}>
          <Banner
            tone="neutral"
            icon={Truck}
            message="Aucune livraison enregistrée pour ce fournisseur."
          />
        </LoadBoundary>
      }
    >
      <RefusedOperationBanner table="suppliers" recordId={supplierId} />
      {supplier.archived && (
        <Banner
          tone="neutral"
          icon={Archive}
          title="Archivé."
          message="Ce fournisseur n’est plus proposé à la réception."
        />
      )}
      {!history.error && <RefusalRateCard supplierId={supplierId} />}
      {supplier.contact ? <SupplierContact contact={supplier.contact} /> : null}
      <SupplierActions supplier={supplier} />
      <SectionHeader title="Réceptions" />
    </ListScreen>
  );
}
