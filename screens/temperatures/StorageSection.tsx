import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings-2';
import Button from '../../components/Button';
import Grid from '../../components/Grid';
import type { StorageOverview } from '../../hooks/temperatures/useStorageOverview';
import { useIsManager } from '../../hooks/useUsers';
import NoEquipmentState from '../equipment/NoEquipmentState';
import EquipmentCard from './EquipmentCard';
import NoRoundNotice from './NoRoundNotice';
import RoundPrompt from './RoundPrompt';

export default function StorageSection({ overview }: { overview: StorageOverview }) {
  const navigation = useNavigation();
  const isManager = useIsManager();
  if (overview.items.length === 0) {
    return <NoEquipmentState />;
  }
  return (
    <>
      {overview.roundItems.length > 0 && <RoundPrompt overview={overview} />}
      {!overview.round && <NoRoundNotice />}
      <Grid phoneColumnCount={2} tabletColumnCount={4}>
        {overview.items.map(item => (
          <EquipmentCard key={item.equipment.id} item={item} />
        ))}
      </Grid>
      {isManager && (
        <Button
          label="Gérer les équipements"
          icon={Settings}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('EquipmentList')}
        />
      )}
    </>
  );
}
