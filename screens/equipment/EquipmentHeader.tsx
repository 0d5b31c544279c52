import StackHeader from '../../components/StackHeader';
import type { Equipment } from '../../services/api/types';
import { formatEquipmentSummary } from '../../utils/temperatureLabels';
import EquipmentMenu from './EquipmentMenu';

export default function EquipmentHeader({ equipment }: { equipment: Equipment }) {
  return (
    <StackHeader
      title={equipment.name}
      subtitle={formatEquipmentSummary(equipment)}
      trailing={equipment.active && <EquipmentMenu equipment={equipment} />}
    />
  );
}
