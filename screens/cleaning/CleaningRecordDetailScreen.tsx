import LoadBoundary from '../../components/LoadBoundary';
import Screen from '../../components/Screen';
import StackHeader from '../../components/StackHeader';
import { useCleaningItem } from '../../hooks/cleaning/useCleaningPlan';
import type { ScreenProps } from '../../navigation/types';
import { isUndoneMiss, toRecordItem } from '../../services/selectors/cleaningResults';
import AuditHistory from '../records/AuditHistory';
import RecordDetail from '../records/RecordDetail';
import RecordLoader from '../records/RecordLoader';
import ItemDetails from './ItemDetails';
import LateTaskButton from './LateTaskButton';

export default function CleaningRecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'CleaningRecordDetail'>) {
  const { recordId } = route.params;
  const { item, ...status } = useCleaningItem(recordId);
  const isDetectedMiss = item?.status === 'missed' && !item.record?.userId;

  // A detected miss has no author, so it cannot be edited or deleted.
  if (isDetectedMiss || status.isLoading || status.error) {
    return (
      <Screen
        header={<StackHeader title={item?.taskName ?? 'Nettoyage'} subtitle={item?.zone} />}
        footer={item && <LateTaskButton item={item} />}
      >
        <LoadBoundary status={status}>
          {item && <ItemDetails item={item} />}
          <AuditHistory table="cleaningRecords" recordId={recordId} />
        </LoadBoundary>
      </Screen>
    );
  }
  return (
    <RecordLoader table="cleaningRecords" recordId={recordId}>
      {record => (
        <RecordDetail
          table="cleaningRecords"
          record={record}
          title={record.taskName}
          subtitle={record.zone}
          onEdit={editReason => navigation.navigate('CleaningRecordForm', { recordId, editReason })}
        >
          <ItemDetails item={item ?? toRecordItem(record)} />
          {item && isUndoneMiss(item) && <LateTaskButton item={item} />}
        </RecordDetail>
      )}
    </RecordLoader>
  );
}
