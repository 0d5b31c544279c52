import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const closurePayloadSchema = rowPayloadSchema.extend({
  equipmentId: fields.allowBlank(fields.id),
  startDate: fields.date,
  endDate: fields.allowBlank(fields.date),
  reason: fields.allowBlank(fields.longText),
});

export type ClosurePayloadDto = z.infer<typeof closurePayloadSchema>;
