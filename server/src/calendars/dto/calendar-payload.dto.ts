import { MAX_CALENDAR_ENTRY_COUNT } from '@domain/limits';
import { z } from 'zod';
import * as fields from '../../sync/dto/fields';
import { rowPayloadSchema } from '../../sync/dto/row-payload.dto';

const entrySchema = z.object({
  /** Short and free of colons, because cleaning record ids embed it. */
  id: z.string().regex(/^[\w-]{1,40}$/),
  name: fields.name,
  weekdays: fields.weekdays,
});
const mealServiceSchema = entrySchema.extend({ endTime: fields.wallTime });
const roundSchema = entrySchema.extend({ startTime: fields.wallTime, dueTime: fields.wallTime });

function hasUniqueIds(entries: { id: string }[]): boolean {
  return new Set(entries.map(entry => entry.id)).size === entries.length;
}

export const calendarPayloadSchema = rowPayloadSchema.extend({
  /** Raised to the operation's createdAt when it is earlier or absent. */
  effectiveFrom: fields.allowBlank(fields.instant),
  mealServices: z
    .array(mealServiceSchema)
    .max(MAX_CALENDAR_ENTRY_COUNT)
    .refine(hasUniqueIds, 'must have unique ids'),
  rounds: z
    .array(roundSchema)
    .max(MAX_CALENDAR_ENTRY_COUNT)
    .refine(hasUniqueIds, 'must have unique ids'),
});

export type CalendarPayloadDto = z.infer<typeof calendarPayloadSchema>;
