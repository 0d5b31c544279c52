import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { getBusinessDayStart } from '../../domain/businessDay';
import { formatCount } from '../../domain/frenchFormat';
import { useTimeZone } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { useServiceReadings } from '../../hooks/temperatures/useReadings';
import DishSheet from './DishSheet';
import NamedReadingRow from './NamedReadingRow';

export default function ServiceSection() {
  const navigation = useNavigation();
  const dayStart = getBusinessDayStart(useToday(), useTimeZone());
  const readings = useServiceReadings().filter(reading => reading.takenAt >= dayStart);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addButton = (
    <Button label="Relever un plat" icon={Plus} onPress={() => setIsSheetOpen(true)} />
  );

  return (
    <>
      {readings.length === 0 ? (
        <EmptyState
          icon={Utensils}
          title="Aucun plat relevé aujourd’hui"
          message="Relevez la température à cœur d’un plat au moment de le servir."
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          {addButton}
          <SectionHeader title="Aujourd’hui" caption={formatCount(readings.length, 'relevé')} />
          <RowGroup>
            {readings.map(reading => (
              <NamedReadingRow key={reading.id} reading={reading} />
            ))}
          </RowGroup>
        </>
      )}
      {isSheetOpen && (
        <DishSheet
          onConfirm={dish => navigation.navigate('ServiceReading', dish)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
