import sumBy from 'lodash/sumBy';
import { listCoolingReadings } from '../../domain/cooling';
import { formatCount } from '../../domain/frenchFormat';
import type { WritableTable } from '../../domain/tables';
import { listAnomalyCsvRows } from './csv/anomalyRows';
import { isReportedItem, listCleaningCsvRows } from './csv/cleaningRows';
import type { CsvRow } from './csv/csvFormat';
import { listOilCsvRows } from './csv/oilRows';
import { listTemperatureCsvRows } from './csv/temperatureRows';
import { listLabelCsvRows, listReceptionCsvRows } from './csv/traceabilityRows';
import type { Block } from './pdf/blocks';
import type { ReportData } from './reportData';
import { joinParts } from './reportLabels';
import { buildAnomalyBlocks } from './sections/anomalies';
import { buildCleaningBlocks } from './sections/cleaning';
import { buildLabelBlocks } from './sections/labels';
import { buildOilBlocks } from './sections/oil';
import { buildReceptionBlocks } from './sections/receptions';
import { buildTemperatureBlocks } from './sections/temperatures';

export const REGISTER_NAMES = [
  'temperatures',
  'oil',
  'cleaning',
  'receptions',
  'labels',
  'anomalies',
] as const;
export type RegisterName = (typeof REGISTER_NAMES)[number];

/** One register, or the inspection file, which holds them all. */
export type ReportSubject = RegisterName | 'inspection';

/** How the records of one module are counted and exported. */
interface Register {
  title: string;
  fileSlug: string;
  emptyLabel: string;
  /** The tables whose audit events form the annex of its PDF. */
  auditedTables: WritableTable[];
  countRecords(data: ReportData): number;
  formatContents(data: ReportData): string;
  buildBlocks(data: ReportData): Block[];
  listCsvRows(data: ReportData): CsvRow[];
}

function countReadings({ rows }: ReportData): number {
  return rows.tempReadings.length + rows.coolingCycles.flatMap(listCoolingReadings).length;
}

function countCleaningItems(data: ReportData): number {
  return data.cleaningItems.filter(isReportedItem).length;
}

function formatOilContents({ rows }: ReportData): string {
  const checkCount = rows.oilLogs.filter(log => log.type === 'check').length;
  return joinParts([
    formatCount(checkCount, 'contrôle'),
    formatCount(rows.oilLogs.length - checkCount, 'changement'),
  ]);
}

function formatReceptionContents({ rows }: ReportData): string {
  const itemCount = sumBy(rows.receptions, reception => reception.items.length);
  return joinParts([
    formatCount(rows.receptions.length, 'réception'),
    formatCount(itemCount, 'produit'),
  ]);
}

function formatAnomalyContents({ rows }: ReportData): string {
  const withdrawnCount = rows.anomalies.filter(({ status }) => status === 'withdrawn').length;
  return joinParts([
    formatCount(rows.anomalies.length - withdrawnCount, 'non-conformité'),
    withdrawnCount > 0 && formatCount(withdrawnCount, 'annulée'),
  ]);
}

export const REGISTERS: Record<RegisterName, Register> = {
  temperatures: {
    title: 'Températures',
    fileSlug: 'temperatures',
    emptyLabel: 'Aucun relevé',
    auditedTables: ['tempReadings', 'coolingCycles'],
    countRecords: countReadings,
    formatContents: data => formatCount(countReadings(data), 'relevé'),
    buildBlocks: buildTemperatureBlocks,
    listCsvRows: listTemperatureCsvRows,
  },
  oil: {
    title: 'Huiles de friture',
    fileSlug: 'huiles',
    emptyLabel: 'Aucun contrôle',
    auditedTables: ['oilLogs'],
    countRecords: data => data.rows.oilLogs.length,
    formatContents: formatOilContents,
    buildBlocks: buildOilBlocks,
    listCsvRows: listOilCsvRows,
  },
  cleaning: {
    title: 'Nettoyage',
    fileSlug: 'nettoyage',
    emptyLabel: 'Aucune tâche',
    auditedTables: ['cleaningRecords', 'cleaningTasks'],
    countRecords: countCleaningItems,
    formatContents: data => formatCount(countCleaningItems(data), 'tâche'),
    buildBlocks: buildCleaningBlocks,
    listCsvRows: listCleaningCsvRows,
  },
  receptions: {
    title: 'Réceptions',
    fileSlug: 'receptions',
    emptyLabel: 'Aucune réception',
    auditedTables: ['receptions'],
    countRecords: data => data.rows.receptions.length,
    formatContents: formatReceptionContents,
    buildBlocks: buildReceptionBlocks,
    listCsvRows: listReceptionCsvRows,
  },
  labels: {
    title: 'Étiquettes',
    fileSlug: 'etiquettes',
    emptyLabel: 'Aucune étiquette',
    auditedTables: ['labelPhotos'],
    countRecords: data => data.rows.labelPhotos.length,
    formatContents: data => formatCount(data.rows.labelPhotos.length, 'étiquette'),
    buildBlocks: buildLabelBlocks,
    listCsvRows: listLabelCsvRows,
  },
  anomalies: {
    title: 'Non-conformités',
    fileSlug: 'non-conformites',
    emptyLabel: 'Aucune non-conformité',
    auditedTables: ['anomalies', 'correctiveActions'],
    countRecords: data => data.rows.anomalies.length,
    formatContents: formatAnomalyContents,
    buildBlocks: buildAnomalyBlocks,
    listCsvRows: listAnomalyCsvRows,
  },
};

function listRegisterNames(subject: ReportSubject): readonly RegisterName[] {
  return subject === 'inspection' ? REGISTER_NAMES : [subject];
}

export function countRecords(data: ReportData, subject: ReportSubject): number {
  return sumBy(listRegisterNames(subject), name => REGISTERS[name].countRecords(data));
}

export function formatRegisterContents(data: ReportData, name: RegisterName): string {
  const register = REGISTERS[name];
  return register.countRecords(data) > 0 ? register.formatContents(data) : register.emptyLabel;
}

/** Returns the labels whose photos the PDF of subject prints. */
export function listPrintedLabels(data: ReportData, subject: ReportSubject) {
  return listRegisterNames(subject).includes('labels') ? data.rows.labelPhotos : [];
}
