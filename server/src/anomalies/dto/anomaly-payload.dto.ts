import { ANOMALY_SOURCE_TYPES, ANOMALY_STATUSES } from '@domain/enums';
import { MAX_TEXT_LENGTH } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

/** A generated description quotes several fields of its source, so it can exceed MAX_TEXT_LENGTH. */
const MAX_DESCRIPTION_LENGTH = 10 * MAX_TEXT_LENGTH;

export const anomalyPayloadSchema = rowPayloadSchema.extend({
  sourceType: z.enum(ANOMALY_SOURCE_TYPES),
  sourceId: fields.id,
  equipmentId: fields.allowBlank(fields.id),
  title: fields.allowBlank(fields.buildRequiredText(MAX_TEXT_LENGTH)),
  description: fields.buildRequiredText(MAX_DESCRIPTION_LENGTH),
  status: z.enum(ANOMALY_STATUSES),
  openedAt: fields.instant,
});

export type AnomalyPayloadDto = z.infer<typeof anomalyPayloadSchema>;
