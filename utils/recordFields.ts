import {
  formatDate,
  formatDateTime,
  formatPercent,
  formatTemperature,
  formatThreshold,
  formatWallTime,
  NBSP,
} from '../domain/frenchFormat';
import * as labels from '../domain/frenchLabels';
import type { WritableTable } from '../domain/tables';
import type { RowLists, Schemas } from '../services/api/types';
import { selectTimeZone } from '../services/selectors/establishment';
import { formatWeekday } from './dateLabels';
import { formatLitres } from './oilLabels';
import { formatTimeZone } from './timeZoneLabels';

/** A row as an audit entry stores it. */
export type RowSnapshot = Record<string, unknown>;

/** The tables that give names to the ids in a snapshot. */
export type NameTables = RowLists<'establishments' | 'equipment' | 'suppliers'>;

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

type ValueFormatter = (value: unknown, tables: NameTables) => string;
type FieldFormats = Record<string, [label: string, formatValue: ValueFormatter]>;

function createLabelFormatter(labelsByValue: Record<string, string>): ValueFormatter {
  return value => labelsByValue[String(value)] ?? '';
}

function formatReceptionItem({ productName, lot, useBy }: Schemas['ReceptionItemDto']): string {
  return [productName, lot && `lot ${lot}`, useBy && `DLC ${formatDate(useBy)}`]
    .filter(Boolean)
    .join(', ');
}

const formatters = {
  text: String,
  boolean: value => (value ? 'Oui' : 'Non'),
  date: value => formatDate(String(value)),
  instant: (value, tables) => formatDateTime(String(value), selectTimeZone(tables)),
  wallTime: value => formatWallTime(String(value)),
  temperature: value => formatTemperature(Number(value)),
  threshold: value => formatThreshold(Number(value)),
  percent: value => formatPercent(Number(value)),
  litres: value => formatLitres(Number(value)),
  photo: () => '1 photo',
  equipment: (value, tables) => tables.equipment.find(({ id }) => id === value)?.name ?? '',
  supplier: (value, tables) =>
    tables.suppliers.find(supplier => supplier.id === value)?.name ?? 'Fournisseur supprimé',
  items: value => (Array.isArray(value) ? value.map(formatReceptionItem).join(`${NBSP}; `) : ''),
  weekdays: value =>
    Array.isArray(value) ? value.map(weekday => formatWeekday(weekday)).join(', ') : '',
} satisfies Record<string, ValueFormatter>;

/** The fields that a user enters, by table. */
const ENTERED_FIELDS: Record<WritableTable, FieldFormats> = {
  establishments: {
    name: ['Nom', formatters.text],
    address: ['Adresse', formatters.text],
    siret: ['SIRET', formatters.text],
    timezone: ['Fuseau horaire', value => formatTimeZone(String(value))],
    hotServiceMinC: ['Service chaud', formatters.threshold],
    coldServiceMaxC: ['Service froid', formatters.threshold],
    chilledMaxC: [labels.RECEPTION_CATEGORY_LABELS.chilled, formatters.threshold],
    frozenMaxC: [labels.RECEPTION_CATEGORY_LABELS.frozen, formatters.threshold],
    highlyPerishableMaxC: [
      labels.RECEPTION_CATEGORY_LABELS.highly_perishable,
      formatters.threshold,
    ],
    produceMaxC: [labels.RECEPTION_CATEGORY_LABELS.produce, formatters.threshold],
  },
  users: {
    displayName: ['Nom', formatters.text],
    role: ['Rôle', createLabelFormatter(labels.ROLE_LABELS)],
    active: ['Actif', formatters.boolean],
  },
  calendars: {},
  closures: {
    startDate: ['Début', formatters.date],
    endDate: ['Fin', formatters.date],
    reason: ['Motif', formatters.text],
  },
  suppliers: {
    name: ['Nom', formatters.text],
    category: ['Catégorie', formatters.text],
    contact: ['Contact', formatters.text],
    archived: ['Archivé', formatters.boolean],
  },
  equipment: {
    name: ['Nom', formatters.text],
    minC: ['Minimum', formatters.threshold],
    maxC: ['Maximum', formatters.threshold],
    active: ['Actif', formatters.boolean],
    sortOrder: ['Rang dans la tournée', formatters.text],
  },
  cleaningTasks: {
    name: ['Tâche', formatters.text],
    zone: ['Zone', formatters.text],
    frequency: ['Fréquence', createLabelFormatter(labels.CLEANING_FREQUENCY_LABELS)],
    dueTime: ['Heure limite', formatters.wallTime],
    weekdays: ['Jours', formatters.weekdays],
    dayOfMonth: ['Jour du mois', formatters.text],
    product: ['Produit', formatters.text],
    dose: ['Dosage', formatters.text],
    contactTime: ['Temps de contact', formatters.text],
    method: ['Méthode', formatters.text],
    active: ['Active', formatters.boolean],
  },
  receptions: {
    supplierId: ['Fournisseur', formatters.supplier],
    receivedAt: ['Date', formatters.instant],
    category: ['Catégorie', createLabelFormatter(labels.RECEPTION_CATEGORY_LABELS)],
    items: ['Produits', formatters.items],
    tempC: ['Température', formatters.temperature],
    packagingOk: ['Emballage intact', formatters.boolean],
    vehicleOk: ['Véhicule propre', formatters.boolean],
    decision: ['Décision', createLabelFormatter(labels.RECEPTION_DECISION_LABELS)],
    reason: ['Motif', formatters.text],
    notePhotoKey: ['Bon de livraison', formatters.photo],
  },
  tempReadings: {
    equipmentId: ['Équipement', formatters.equipment],
    product: ['Plat', formatters.text],
    tempC: ['Température', formatters.temperature],
    takenAt: ['Date', formatters.instant],
    comment: ['Commentaire', formatters.text],
  },
  coolingCycles: {
    product: ['Produit', formatters.text],
    startTempC: ['Température de début', formatters.temperature],
    startAt: ['Début', formatters.instant],
    endTempC: ['Température de fin', formatters.temperature],
    endAt: ['Fin', formatters.instant],
  },
  labelPhotos: {
    product: ['Produit', formatters.text],
    producedOn: ['Date de production', formatters.date],
    useBy: ['DLC', formatters.date],
    lot: ['N° de lot', formatters.text],
    photoKey: ['Étiquette', formatters.photo],
  },
  oilLogs: {
    fryerId: ['Friteuse', formatters.equipment],
    visual: ['Aspect', createLabelFormatter(labels.OIL_VISUAL_LABELS)],
    polarPct: ['Composés polaires', formatters.percent],
    tempC: ['Température', formatters.temperature],
    isFiltered: ['Filtration', formatters.boolean],
    isToppedUp: ['Appoint', formatters.boolean],
    volumeLitres: ['Volume', formatters.litres],
    loggedAt: ['Date', formatters.instant],
    comment: ['Commentaire', formatters.text],
  },
  cleaningRecords: {
    status: ['État', createLabelFormatter(labels.CLEANING_STATUS_LABELS)],
    doneAt: ['Date', formatters.instant],
    reason: ['Motif', formatters.text],
    comment: ['Commentaire', formatters.text],
  },
  anomalies: {
    title: ['Objet', formatters.text],
    description: ['Constat', formatters.text],
    status: ['État', createLabelFormatter(labels.ANOMALY_STATUS_LABELS)],
  },
  correctiveActions: {
    type: ['Type', createLabelFormatter(labels.CORRECTIVE_ACTION_LABELS)],
    description: ['Description', formatters.text],
    at: ['Date', formatters.instant],
    photoKey: ['Pièce jointe', formatters.photo],
  },
};

/** Returns, in French, each entered field that differs between two versions of a row. */
export function listFieldChanges(
  table: WritableTable,
  before: RowSnapshot,
  after: RowSnapshot,
  tables: NameTables,
): FieldChange[] {
  return Object.entries(ENTERED_FIELDS[table]).flatMap(([field, [label, formatValue]]) => {
    function formatField(row: RowSnapshot): string {
      return (row[field] ?? null) === null ? '—' : formatValue(row[field], tables) || '—';
    }
    if (
      formatValue === formatters.photo &&
      before[field] &&
      after[field] &&
      before[field] !== after[field]
    ) {
      return { label, before: 'Ancienne photo', after: 'Nouvelle photo' };
    }
    const change = { label, before: formatField(before), after: formatField(after) };
    return change.before === change.after ? [] : change;
  });
}
