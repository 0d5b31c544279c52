import History from 'lucide-react-native/icons/rotate-ccw-clock';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import TabHeader from '../../components/TabHeader';
import { READING_KINDS } from '../../domain/enums';
import { READING_KIND_LABELS } from '../../domain/frenchLabels';
import {
  useStorageOverview,
  type StorageOverview,
} from '../../hooks/temperatures/useStorageOverview';
import { usePullToRefresh } from '../../hooks/useSyncStatus';
import type { TabScreenProps } from '../../navigation/types';
import { formatRoundName } from '../../utils/temperatureLabels';
import CoolingSection from '../cooling/CoolingSection';
import ServiceSection from './ServiceSection';
import StorageSection from './StorageSection';

const SECTION_CHOICES = READING_KINDS.map(kind => ({
  value: kind,
  label: READING_KIND_LABELS[kind],
}));

function formatProgress({ round, roundItems, readCount }: StorageOverview): string {
  return round && roundItems.length > 0
    ? `Relevés ${formatRoundName(round.name)} : ${readCount} sur ${roundItems.length}`
    : 'Aucune tournée en cours';
}

export default function TemperaturesScreen({ navigation, route }: TabScreenProps<'Temperatures'>) {
  const section = route.params?.section ?? 'storage';
  const overview = useStorageOverview();
  return (
    <Screen
      isWide
      refresh={usePullToRefresh()}
      header={
        <TabHeader
          overline={formatProgress(overview)}
          title="Températures"
          trailing={
            <IconButton
              icon={History}
              label="Journal des relevés"
              onPress={() => navigation.navigate('TemperatureLog')}
            />
          }
        />
      }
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
