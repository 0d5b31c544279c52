import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const supplierPayloadSchema = rowPayloadSchema.extend({
  name: fields.name,
  category: fields.shortText,
  contact: fields.allowBlank(fields.longText),
  archived: z.boolean(),
});

export type SupplierPayloadDto = z.infer<typeof supplierPayloadSchema>;
