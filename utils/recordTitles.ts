import type { AuditAction } from '../domain/enums';
import type { WritableTable } from '../domain/tables';
import type { NameTables, RowSnapshot } from './recordFields';

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  create: 'Création',
  transition: 'Mise à jour',
  edit: 'Modification',
  delete: 'Suppression',
  withdraw: 'Annulation',
};

export const TABLE_LABELS: Record<WritableTable, string> = {
  establishments: 'Établissement',
  users: 'Membre',
  calendars: 'Jours et services',
  closures: 'Fermeture',
  suppliers: 'Fournisseur',
  equipment: 'Équipement',
  cleaningTasks: 'Plan de nettoyage',
  receptions: 'Réception',
  tempReadings: 'Relevé',
  coolingCycles: 'Refroidissement',
  labelPhotos: 'Étiquette',
  oilLogs: 'Huile',
  cleaningRecords: 'Nettoyage',
  anomalies: 'Anomalie',
  correctiveActions: 'Action corrective',
};

/** Names a row of any table in French, such as « Relevé · Frigo viandes ». */
export function formatRecordTitle(
  table: WritableTable,
  row: RowSnapshot,
  tables: NameTables,
): string {
  const referencedId = row.equipmentId ?? row.fryerId ?? row.supplierId;
  const referencedName = [...tables.equipment, ...tables.suppliers].find(
    ({ id }) => id === referencedId,
  )?.name;
  const subject =
    row.name ??
    row.displayName ??
    row.taskName ??
    row.title ??
    row.product ??
    referencedName ??
    row.description;
  const label = table === 'closures' && row.equipmentId ? 'Hors service' : TABLE_LABELS[table];
  return subject ? `${label} · ${subject}` : label;
}
