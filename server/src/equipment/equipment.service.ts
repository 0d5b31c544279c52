import { getActivePeriods } from '@domain/activePeriods';
import { areLimitsOrdered } from '@domain/temperature';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { HandlesTable, type TableHandler, type WriteEvaluator } from '../sync/table-handler';
import { assertManager } from '../sync/write-rules';
import { equipmentPayloadSchema, type EquipmentPayloadDto } from './dto/equipment-payload.dto';
import { Equipment } from './entities/equipment.entity';

@Injectable()
@HandlesTable()
export class EquipmentService implements TableHandler<Equipment, EquipmentPayloadDto> {
  readonly table = 'equipment';
  readonly entity = Equipment;
  readonly payloadSchema = equipmentPayloadSchema;

  createEvaluator(): WriteEvaluator<Equipment, EquipmentPayloadDto> {
    return ({ payload, current, user, writtenAt }) => {
      assertManager(user);
      const { name, kind, active, minC = null, maxC = null } = payload;
      if (!areLimitsOrdered({ minC, maxC })) {
        throw new ApiError('LIMITS_NOT_ORDERED', `minC ${minC} must not exceed maxC ${maxC}`);
      }
      if (current && current.kind !== kind) {
        throw new ApiError(
          'WRONG_EQUIPMENT_KIND',
          `kind must remain ${current.kind}, received ${kind}`,
        );
      }
      const sortOrder = payload.sortOrder ?? current?.sortOrder ?? 0;
      const activePeriods = getActivePeriods(current?.activePeriods ?? [], active, writtenAt);
      return { fields: { name, kind, minC, maxC, active, sortOrder, activePeriods } };
    };
  }
}
