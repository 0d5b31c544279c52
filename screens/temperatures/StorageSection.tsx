import Grid from '../../components/Grid';
import type { StorageOverview } from '../../hooks/temperatures/useStorageOverview';
import ManageEquipmentButton from '../equipment/ManageEquipmentButton';
import NoEquipmentState from '../equipment/NoEquipmentState';
import EquipmentCard from './EquipmentCard';
import NoRoundNotice from './NoRoundNotice';
import RoundPrompt from './RoundPrompt';

export default function StorageSection({ overview }: { overview: StorageOverview }) {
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
      <ManageEquipmentButton />
    </>
  );
}
