import { SERVICE_TYPES } from '@domain/enums';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const tempReadingPayloadSchema = rowPayloadSchema.extend({
  /** 'cooling' readings are derived from their cycle and never stored. */
  kind: z.enum(['storage', 'service']),
  equipmentId: fields.allowBlank(fields.id),
  product: fields.allowBlank(fields.name),
  serviceType: z.enum(SERVICE_TYPES).nullish(),
  tempC: fields.temperature,
  minC: fields.temperature.nullish(),
  maxC: fields.temperature.nullish(),
  takenAt: fields.instant,
  comment: fields.allowBlank(fields.longText),
});

export type TempReadingPayloadDto = z.infer<typeof tempReadingPayloadSchema>;
