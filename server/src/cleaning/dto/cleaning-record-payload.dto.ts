import { getCleaningRecordId } from '@domain/cleaningOccurrences';
import { CLEANING_STATUSES } from '@domain/enums';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

export const cleaningRecordPayloadSchema = rowPayloadSchema
  .extend({
    /** `<taskId>:<dueDate>`, plus `:<mealServiceId>` for a per_service task. Any other id is replaced. */
    id: fields.id,
    taskId: fields.id,
    dueDate: fields.date,
    mealServiceId: fields.allowBlank(fields.id),
    taskName: fields.allowBlank(fields.name),
    zone: fields.allowBlank(fields.name),
    dueAt: fields.allowBlank(fields.instant),
    status: z.enum(CLEANING_STATUSES),
    doneAt: fields.allowBlank(fields.instant),
    reason: fields.allowBlank(fields.longText),
    comment: fields.allowBlank(fields.longText),
    /** The author of the version that the sender holds. It identifies that version and is never stored. */
    userId: fields.allowBlank(fields.id),
  })
  .overwrite(payload => {
    const { id, taskId, dueDate, mealServiceId = null } = payload;
    const isNaturalId = id.startsWith(`${taskId}:${dueDate}:`);
    return isNaturalId
      ? payload
      : { ...payload, id: getCleaningRecordId({ taskId, dueDate, mealServiceId }) };
  });

export type CleaningRecordPayloadDto = z.infer<typeof cleaningRecordPayloadSchema>;
