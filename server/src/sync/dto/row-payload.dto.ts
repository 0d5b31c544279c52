import { z } from 'zod';
import * as fields from './fields';

export const rowPayloadSchema = z.object({
  id: fields.id,
  /** Above 0 when the phone received the row from the server. Such a payload never creates a row. */
  revision: z.int().nullish(),
  deletedAt: fields.allowBlank(fields.instant),
  editReason: fields.allowBlank(fields.longText),
});

export type RowPayloadDto = z.infer<typeof rowPayloadSchema>;
