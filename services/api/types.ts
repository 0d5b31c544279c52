import type { TableName } from '../../domain/tables';
import type { components } from './generated';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorResponseDto']['errorCode'];
export type Session = Schemas['SessionDto'];
export type PullPage = Schemas['PullResponseDto'];

export type Anomaly = Schemas['Anomaly'];
export type AuditEntry = Schemas['AuditEntry'];
export type Calendar = Schemas['Calendar'];
export type CleaningRecord = Schemas['CleaningRecord'];
export type CleaningTask = Schemas['CleaningTask'];
export type Closure = Schemas['Closure'];
export type CoolingCycle = Schemas['CoolingCycle'];
export type CorrectiveAction = Schemas['CorrectiveAction'];
export type Equipment = Schemas['Equipment'];
export type Establishment = Schemas['Establishment'];
export type LabelPhoto = Schemas['LabelPhoto'];
export type OilLog = Schemas['OilLog'];
export type Reception = Schemas['Reception'];
export type Supplier = Schemas['Supplier'];
export type TempReading = Schemas['TempReading'];
export type User = Schemas['User'];

type RowByTable = { [Table in TableName]: Schemas['ChangesDto'][Table][number] };
export type Row<Table extends TableName> = RowByTable[Table];
export type RowLists<Tables extends TableName = TableName> = { [Table in Tables]: Row<Table>[] };
