import { usePreventRemove } from '@react-navigation/native';
import xor from 'lodash/xor';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/ListScreen';
import LoadBoundary from '../../components/LoadBoundary';
import SegmentedControl from '../../components/SegmentedControl';
import StackHeader from '../../components/StackHeader';
import { formatCount } from '../../domain/frenchFormat';
import { useAnomalyList } from '../../hooks/anomalies/useAnomalyList';
import { useDayTitles } from '../../hooks/useDayTitles';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/types';
import { formatPeriod } from '../../utils/dateLabels';
import AnomalyActions from './AnomalyActions';
import { AWAITED_STEP_STYLES } from './anomalyAppearance';
import AnomalyListPlaceholder from './AnomalyListPlaceholder';
import AnomalyRow, { type AnomalyItem } from './AnomalyRow';
import AnomalySourceFilter from './AnomalySourceFilter';

export default function AnomalyListScreen({ navigation, route }: ScreenProps<'AnomalyList'>) {
  const { sourceType, range } = route.params ?? {};
  const formatDayTitle = useDayTitles();
  const { openItems, closedItems, closedStatus, loadNextPage } = useAnomalyList({
    sourceType,
    range,
  });
  // The range that the summary passes can contain closed anomalies only.
  const [isOpenList, setIsOpenList] = useState(!range || openItems.length > 0);
  /** null outside the selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const openAnomalies = openItems.map(item => item.anomaly);
  const selectedAnomalies = openAnomalies.filter(({ id }) => selectedIds?.includes(id));
  const isAllSelected = selectedAnomalies.length === openAnomalies.length;
  const items: AnomalyItem[] = isOpenList ? openItems : closedItems;
  const isFiltered = Boolean(sourceType ?? range);
  const closedLabel =
    closedStatus.isLoading || closedStatus.error
      ? 'Clôturées'
      : `Clôturées · ${closedItems.length}${loadNextPage ? '+' : ''}`;
  // The header's button and the system back action end the selection mode.
  usePreventRemove(selectedIds !== null, () => setSelectedIds(null));

  function getSectionTitle({ anomaly, awaitedStep }: AnomalyItem): string {
    return awaitedStep ? AWAITED_STEP_STYLES[awaitedStep].label : formatDayTitle(anomaly.openedAt);
  }

  const header = selectedIds ? (
    <StackHeader
      isForm
      title="Anomalies"
      subtitle={formatCount(selectedAnomalies.length, 'sélectionnée')}
    />
  ) : (
    <StackHeader
      title="Anomalies"
      subtitle={range && formatPeriod(range)}
      trailing={
        isOpenList &&
        openItems.length > 1 && (
          <IconButton icon={ListChecks} label="Sélectionner" onPress={() => setSelectedIds([])} />
        )
      }
    />
  );

  const placeholder = (
    <AnomalyListPlaceholder
      isOpenList={isOpenList}
      isFiltered={isFiltered}
      onClearFilter={() => navigation.setParams({ sourceType: undefined, range: undefined })}
    />
  );

  return (
    <ListScreen
      header={header}
      footer={
        selectedIds ? (
          <AnomalyActions anomalies={selectedAnomalies} onClosed={() => setSelectedIds(null)} />
        ) : (
          <Button
            label="Signaler une anomalie"
            icon={Megaphone}
            onPress={() => navigation.navigate('AnomalyReport')}
          />
        )
      }
      items={items}
      getKey={item => item.anomaly.id}
      getSectionTitle={getSectionTitle}
      renderRow={item => (
        <AnomalyRow
          item={item}
          isSelected={selectedIds?.includes(item.anomaly.id)}
          onPress={anomalyId =>
            selectedIds
              ? setSelectedIds(xor(selectedIds, [anomalyId]))
              : navigation.navigate('AnomalyDetail', { anomalyId })
          }
        />
      )}
      onEndReached={isOpenList ? undefined : loadNextPage}
      refresh={usePullToRefresh()}
      placeholder={
        isOpenList ? placeholder : <LoadBoundary status={closedStatus}>{placeholder}</LoadBoundary>
      }
    >
      {selectedIds ? (
        <Button
          isCompact
          variant="secondary"
          icon={ListChecks}
          label={isAllSelected ? 'Tout désélectionner' : 'Tout sélectionner'}
          onPress={() => setSelectedIds(isAllSelected ? [] : openAnomalies.map(({ id }) => id))}
        />
      ) : (
        <SegmentedControl
          label="État"
          choices={[
            { value: true, label: `Ouvertes · ${openItems.length}` },
            { value: false, label: closedLabel },
          ]}
          value={isOpenList}
          onChange={setIsOpenList}
        />
      )}
      {(isFiltered || items.length > 0) && (
        <AnomalySourceFilter
          value={sourceType}
          onChange={value => navigation.setParams({ sourceType: value })}
        />
      )}
    </ListScreen>
  );
}
