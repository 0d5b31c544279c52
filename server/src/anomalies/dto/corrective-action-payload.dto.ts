import { CORRECTIVE_ACTION_TYPES } from '@domain/enums';
import { MAX_TEXT_LENGTH } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const correctiveActionPayloadSchema = rowPayloadSchema.extend({
  anomalyId: fields.id,
  type: z.enum(CORRECTIVE_ACTION_TYPES),
  description: fields.buildRequiredText(MAX_TEXT_LENGTH),
  photoKey: fields.allowBlank(fields.id),
  at: fields.instant,
});

export type CorrectiveActionPayloadDto = z.infer<typeof correctiveActionPayloadSchema>;
