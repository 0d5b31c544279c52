import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import type { LogEntry } from '../../services/selectors/temperatureLog';
import { formatLogEntryTitle } from './logEntryTitle';
import NamedReadingRow from './NamedReadingRow';
import { STATUS_BADGES } from './statusBadges';

export default function LogEntrySection({ entry }: { entry: LogEntry }) {
  const navigation = useNavigation();
  const title = formatLogEntryTitle(entry);
  if (entry.kind === 'closed') {
    return (
      <Banner
        tone="neutral"
        icon={Moon}
        title={`${title}.`}
        message="Aucun relevé attendu ce jour-là."
      />
    );
  }
  const round = entry.kind === 'round' ? entry.round : undefined;
  const isRoundOpen = round?.state === 'due' || round?.state === 'overdue';
  return (
    <>
      <SectionHeader
        title={title}
        caption={round && `${round.readEquipment.length} sur ${round.expectedEquipment.length}`}
      />
      <RowGroup>
        {round?.missingEquipment.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            trailing={<Badge {...STATUS_BADGES[round.state]} />}
            onPress={
              isRoundOpen
                ? () => navigation.navigate('ReadingEntry', { equipmentId: id })
                : undefined
            }
          />
        ))}
        {entry.readings.map(reading => (
          <NamedReadingRow key={reading.id} reading={reading} />
        ))}
      </RowGroup>
    </>
  );
}
