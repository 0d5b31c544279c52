import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const coolingCyclePayloadSchema = rowPayloadSchema.extend({
  product: fields.name,
  startTempC: fields.temperature,
  startAt: fields.instant,
  endTempC: fields.temperature.nullish(),
  endAt: fields.allowBlank(fields.instant),
  /** Only distinguishes two ends with the same endAt. The stored endedBy is the sender. */
  endedBy: fields.allowBlank(fields.id),
  /** Only identifies the end that an edit corrects. The stored value is the operation's createdAt. */
  endEnteredAt: fields.allowBlank(fields.instant),
});

export type CoolingCyclePayloadDto = z.infer<typeof coolingCyclePayloadSchema>;
