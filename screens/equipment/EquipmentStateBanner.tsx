import Archive from 'lucide-react-native/icons/archive';
import Banner from '../../components/Banner';
import type { Equipment } from '../../services/api/types';
import OutOfServiceBanner from './OutOfServiceBanner';

/** Renders nothing for active equipment that is in service. */
export default function EquipmentStateBanner({ equipment }: { equipment: Equipment }) {
  if (equipment.active) {
    return <OutOfServiceBanner equipmentId={equipment.id} />;
  }
  return (
    <Banner
      tone="neutral"
      icon={Archive}
      title="Équipement désactivé."
      message="Son historique est conservé."
    />
  );
}
