import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import IconButton from '../../components/IconButton';
import TabHeader from '../../components/TabHeader';
import type { ReadingKind } from '../../domain/enums';
import { formatCount } from '../../domain/frenchFormat';
import { useCoolingCycles } from '../../hooks/temperatures/useCooling';
import type { StorageOverview } from '../../hooks/temperatures/useStorageOverview';
import { formatRoundName } from '../../utils/temperatureLabels';

interface TemperaturesHeaderProps {
  section: ReadingKind;
  overview: StorageOverview;
}

function formatRoundProgress({ round, roundItems, readCount }: StorageOverview): string {
  return round && roundItems.length > 0
    ? `Relevés ${formatRoundName(round.name)} : ${readCount} sur ${roundItems.length}`
    : 'Aucune tournée en cours';
}

export default function TemperaturesHeader({ section, overview }: TemperaturesHeaderProps) {
  const navigation = useNavigation();
  const cycleCount = useCoolingCycles().activeCycles.length;
  const isCooling = section === 'cooling';
  const overlines: Record<ReadingKind, string> = {
    storage: formatRoundProgress(overview),
    cooling:
      cycleCount > 0 ? `${formatCount(cycleCount, 'cycle')} à terminer` : 'Aucun cycle en cours',
    service: 'Plats chauds et froids',
  };
  return (
    <TabHeader
      overline={overlines[section]}
      title="Températures"
      trailing={
        <IconButton
          icon={History}
          label={isCooling ? 'Historique des refroidissements' : 'Journal des relevés'}
          onPress={() => navigation.navigate(isCooling ? 'CoolingHistory' : 'TemperatureLog')}
        />
      }
    />
  );
}
