import { ForeignKey } from 'typeorm';

/** A foreign key from columnName to a row of the same establishment. */
export function References(entityName: string, columnName: string): ClassDecorator {
  return ForeignKey(entityName, ['establishmentId', columnName], ['establishmentId', 'id']);
}
