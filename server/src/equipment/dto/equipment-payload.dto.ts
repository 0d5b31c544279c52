import { EQUIPMENT_KINDS } from '@domain/enums';
import { MAX_SORT_ORDER } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const equipmentPayloadSchema = rowPayloadSchema.extend({
  name: fields.name,
  kind: z.enum(EQUIPMENT_KINDS),
  minC: fields.temperature.nullish(),
  maxC: fields.temperature.nullish(),
  active: z.boolean(),
  sortOrder: z.int().min(0).max(MAX_SORT_ORDER).nullish(),
});

export type EquipmentPayloadDto = z.infer<typeof equipmentPayloadSchema>;
