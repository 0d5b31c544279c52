import { MAX_DAY_OF_MONTH } from '@domain/cleaningSchedule';
import { CLEANING_FREQUENCIES } from '@domain/enums';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const cleaningTaskPayloadSchema = rowPayloadSchema.extend({
  zone: fields.name,
  name: fields.name,
  frequency: z.enum(CLEANING_FREQUENCIES),
  dueTime: fields.wallTime,
  /** When omitted, a weekly task keeps its weekdays or takes the weekday of the operation. */
  weekdays: fields.weekdays.nullish(),
  /** When omitted, a monthly task keeps its day or takes the day of the operation. */
  dayOfMonth: z.int().min(1).max(MAX_DAY_OF_MONTH).nullish(),
  product: fields.allowBlank(fields.shortText),
  dose: fields.allowBlank(fields.shortText),
  contactTime: fields.allowBlank(fields.shortText),
  method: fields.allowBlank(fields.longText),
  active: z.boolean(),
});

export type CleaningTaskPayloadDto = z.infer<typeof cleaningTaskPayloadSchema>;
