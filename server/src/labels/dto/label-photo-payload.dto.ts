import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const labelPhotoPayloadSchema = rowPayloadSchema.extend({
  product: fields.name,
  producedOn: fields.date,
  useBy: fields.date,
  lot: fields.allowBlank(fields.shortText),
  photoKey: fields.id,
});

export type LabelPhotoPayloadDto = z.infer<typeof labelPhotoPayloadSchema>;
