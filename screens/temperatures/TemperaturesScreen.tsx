import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { READING_KINDS } from '../../domain/enums';
import { READING_KIND_LABELS } from '../../domain/frenchLabels';
import { useStorageOverview } from '../../hooks/temperatures/useStorageOverview';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { TabScreenProps } from '../../navigation/types';
import CoolingSection from '../cooling/CoolingSection';
import ServiceSection from './ServiceSection';
import StorageSection from './StorageSection';
import TemperaturesHeader from './TemperaturesHeader';

const SECTION_CHOICES = READING_KINDS.map(kind => ({
  value: kind,
  label: READING_KIND_LABELS[kind],
}));

export default function TemperaturesScreen({ navigation, route }: TabScreenProps<'Temperatures'>) {
  const section = route.params?.section ?? 'storage';
  const overview = useStorageOverview();
  return (
    <Screen
      isWide
      refresh={usePullToRefresh()}
      header={<TemperaturesHeader section={section} overview={overview} />}
    >
      <SegmentedControl
        label="Type de relevé"
        choices={SECTION_CHOICES}
        value={section}
        onChange={selectedSection => navigation.setParams({ section: selectedSection })}
      />
      {section === 'storage' && <StorageSection overview={overview} />}
      {section === 'cooling' && <CoolingSection />}
      {section === 'service' && <ServiceSection />}
    </Screen>
  );
}
