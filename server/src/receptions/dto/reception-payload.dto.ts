import { RECEPTION_CATEGORIES, RECEPTION_DECISIONS } from '@domain/enums';
import { MAX_RECEPTION_ITEM_COUNT } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

const receptionItemSchema = z.object({
  productName: fields.name,
  lot: fields.allowBlank(fields.shortText),
  useBy: fields.allowBlank(fields.date),
});

export const receptionPayloadSchema = rowPayloadSchema.extend({
  supplierId: fields.id,
  receivedAt: fields.instant,
  /** Defaults to 'dry' without tempC; with it, to the category of the stored tempC, then to 'chilled'. */
  category: z.enum(RECEPTION_CATEGORIES).nullish(),
  items: z.array(receptionItemSchema).max(MAX_RECEPTION_ITEM_COUNT),
  tempC: fields.temperature.nullish(),
  maxC: fields.temperature.nullish(),
  packagingOk: z.boolean(),
  vehicleOk: z.boolean(),
  decision: z.enum(RECEPTION_DECISIONS),
  reason: fields.allowBlank(fields.longText),
  notePhotoKey: fields.allowBlank(fields.id),
});

export type ReceptionPayloadDto = z.infer<typeof receptionPayloadSchema>;
