import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import { isOutOfService } from '../../domain/calendar';
import { useSchedule } from '../../hooks/useEstablishment';
import { useToday } from '../../hooks/useNow';
import { useOpenEquipmentHistory } from '../../hooks/equipment/useOpenEquipmentHistory';
import { useIsManager } from '../../hooks/useUsers';
import type { Equipment } from '../../services/api/types';
import { formatEquipmentSummary } from '../../utils/temperatureLabels';
import UnsentMark from '../records/UnsentMark';
import { STATUS_BADGES } from '../temperatures/statusBadges';
import { EQUIPMENT_ICONS, EQUIPMENT_TONES } from './equipmentKinds';

interface EquipmentGroupProps {
  title: string;
  equipment: Equipment[];
  action?: ReactNode;
}

/** A row opens the form for a manager and the history for staff. Renders nothing without equipment. */
export default function EquipmentGroup({ title, equipment, action }: EquipmentGroupProps) {
  const navigation = useNavigation();
  const openHistory = useOpenEquipmentHistory();
  const isManager = useIsManager();
  const schedule = useSchedule();
  const today = useToday();
  if (equipment.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} trailing={action} />
      <RowGroup>
        {equipment.map(row => (
          <ListRow
            key={row.id}
            icon={EQUIPMENT_ICONS[row.kind]}
            tone={row.active ? EQUIPMENT_TONES[row.kind] : 'neutral'}
            title={row.name}
            subtitle={formatEquipmentSummary(row)}
            onPress={() =>
              isManager
                ? navigation.navigate('EquipmentForm', { equipmentId: row.id })
                : openHistory(row)
            }
          >
            {row.active && isOutOfService(schedule, row.id, today) && (
              <Badge {...STATUS_BADGES.out_of_service} className="mt-1 self-start" />
            )}
            <UnsentMark table="equipment" rowId={row.id} />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
