import { OIL_LOG_TYPES, OIL_VISUALS } from '@domain/enums';
import { MAX_OIL_VOLUME_LITRES, MAX_POLAR_PCT } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const oilLogPayloadSchema = rowPayloadSchema.extend({
  fryerId: fields.id,
  type: z.enum(OIL_LOG_TYPES),
  polarPct: fields.buildMeasurement(0, MAX_POLAR_PCT).nullish(),
  /** Required when type is check. */
  visual: z.enum(OIL_VISUALS).nullish(),
  tempC: fields.temperature.nullish(),
  maxC: fields.temperature.nullish(),
  isFiltered: z.boolean().nullish(),
  isToppedUp: z.boolean().nullish(),
  isOilChanged: z.boolean().nullish(),
  volumeLitres: fields.buildMeasurement(0, MAX_OIL_VOLUME_LITRES).nullish(),
  comment: fields.allowBlank(fields.longText),
  loggedAt: fields.instant,
});

export type OilLogPayloadDto = z.infer<typeof oilLogPayloadSchema>;
