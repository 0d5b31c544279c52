import { useMemo } from 'react';
import { getActivePeriods } from '../../domain/activePeriods';
import type { Equipment } from '../../services/api/types';
import { sortEquipment } from '../../services/selectors/temperatures';
import { buildCreation, buildEdit } from '../../services/sync/pendingOp';
import { useRows } from '../useRows';
import { useAppServices, useUserServices } from '../useServices';

export type EquipmentInput = Pick<Equipment, 'name' | 'kind' | 'minC' | 'maxC'>;

/** Returns all equipment in round order, inactive equipment included. */
export function useEquipmentList(): Equipment[] {
  const equipment = useRows('equipment');
  return useMemo(() => sortEquipment(equipment), [equipment]);
}

export function useEquipment(equipmentId: string | null | undefined): Equipment | undefined {
  return useRows('equipment').find(equipment => equipment.id === equipmentId);
}

export function useEquipmentCommands() {
  const { clock } = useAppServices();
  const { writer } = useUserServices();
  const nextSortOrder = (useEquipmentList().at(-1)?.sortOrder ?? 0) + 1;

  function addEquipment(inputs: EquipmentInput[]): Promise<void> {
    return writer.saveChanges(
      inputs.map((input, index) => {
        const metadata = writer.createRowMetadata();
        return buildCreation('equipment', {
          ...metadata,
          ...input,
          active: true,
          activePeriods: getActivePeriods([], true, metadata.createdAt),
          sortOrder: nextSortOrder + index,
        });
      }),
    );
  }

  function editEquipment(equipment: Equipment, input: EquipmentInput): Promise<void> {
    return writer.saveChanges([buildEdit('equipment', equipment, input)]);
  }

  function setEquipmentActive(equipment: Equipment, active: boolean): Promise<void> {
    const activePeriods = getActivePeriods(equipment.activePeriods, active, clock.getNow());
    return writer.saveChanges([buildEdit('equipment', equipment, { active, activePeriods })]);
  }

  function reorderEquipment(orderedEquipment: Equipment[]): Promise<void> {
    return writer.saveChanges(
      orderedEquipment.flatMap((equipment, index) =>
        equipment.sortOrder === index + 1
          ? []
          : buildEdit('equipment', equipment, { sortOrder: index + 1 }),
      ),
    );
  }

  return { addEquipment, editEquipment, setEquipmentActive, reorderEquipment };
}
