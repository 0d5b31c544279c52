import Barcode from 'lucide-react-native/icons/barcode';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import StackHeader from '../../components/StackHeader';
import { useLotRecords } from '../../hooks/traceability/useLotRecords';
import type { ScreenProps } from '../../navigation/types';
import type { Reception } from '../../services/api/types';
import { isInLot } from '../../utils/searchTerms';
import ReceptionRow from '../receptions/ReceptionRow';
import LabelRow from './LabelRow';

/** During a recall, the other products of a delivery must not look concerned. */
function keepLotItems(reception: Reception, lot: string): Reception {
  return {
    ...reception,
    items: reception.items.filter(item => isInLot(item, lot)),
  };
}

export default function LotScreen({ route }: ScreenProps<'Lot'>) {
  const { lot } = route.params;
  const { records, loadNextPage, ...status } = useLotRecords(lot);
  return (
    <ListScreen
      header={<StackHeader title={`Lot ${lot}`} subtitle="Sur tout l’historique" />}
      // A list without one of the two tables would look complete during a recall.
      items={status.isLoading || status.error ? [] : records}
      getKey={record => record.id}
      getSectionTitle={record => ('items' in record ? 'Réceptions' : 'Étiquettes')}
      renderRow={record =>
        'items' in record ? (
          <ReceptionRow reception={keepLotItems(record, lot)} variant="lot" />
        ) : (
          <LabelRow label={record} />
        )
      }
      onEndReached={loadNextPage}
      placeholder={
        <LoadBoundary status={status}>
          <EmptyState
            icon={Barcode}
            tone="neutral"
            title="Aucune saisie pour ce lot"
            message="Aucune réception ni étiquette ne porte ce numéro."
          />
        </LoadBoundary>
      }
    />
  );
}
