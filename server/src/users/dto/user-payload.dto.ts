import { ROLES } from '@domain/enums';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const userPayloadSchema = rowPayloadSchema.extend({
  displayName: fields.name,
  role: z.enum(ROLES),
  active: z.boolean(),
});

export type UserPayloadDto = z.infer<typeof userPayloadSchema>;
