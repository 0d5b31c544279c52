import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';
import { getBusinessDate } from '../../../domain/businessDay';
import {
  COOLING_END_MAX_C,
  COOLING_MAX_MINUTES,
  COOLING_START_MIN_C,
  evaluateCoolingCycle,
  listCoolingReadings,
} from '../../../domain/cooling';
import { formatCoolingCauses } from '../../../domain/coolingAnomaly';
import {
  formatDuration,
  formatLimits,
  formatThreshold,
  formatTime,
} from '../../../domain/frenchFormat';
import {
  COOLING_STATUS_LABELS,
  READING_STATUS_LABELS,
  SERVICE_TYPE_LABELS,
} from '../../../domain/frenchLabels';
import type { CoolingCycle, TempReading } from '../../api/types';
import type { Block } from '../pdf/blocks';
import { buildTable, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import { formatCoolingMarks, formatMarks, getAuthorName, joinParts } from '../reportLabels';
import { buildActionRow, buildNoteRow, buildTemperatureCell, formatDay } from './cells';
import { buildStorageBlocks } from './storageTemperatures';

const COOLING_COLUMNS: Column[] = [
  { title: 'Jour', weight: 76 },
  { title: 'Produit', weight: 146 },
  { title: 'Début', weight: 62 },
  { title: 'Heure', weight: 54 },
  { title: 'Fin', weight: 62 },
  { title: 'Heure', weight: 54 },
  { title: 'Durée', weight: 56 },
  { title: 'Résultat', weight: 98 },
  { title: 'Auteur', weight: 92 },
];

const SERVICE_COLUMNS: Column[] = [
  { title: 'Jour', weight: 76 },
  { title: 'Heure', weight: 54 },
  { title: 'Plat', weight: 190 },
  { title: 'Service et limite', weight: 126 },
  { title: 'Relevé', weight: 64 },
  { title: 'Résultat', weight: 98 },
  { title: 'Auteur', weight: 92 },
];

function buildCoolingGroup(data: ReportData, cycle: CoolingCycle): RowGroup {
  const { now, timeZone } = data;
  const { status, causes, elapsedMinutes } = evaluateCoolingCycle(cycle, now);
  const authorNames = listCoolingReadings(cycle).map(({ userId }) => getAuthorName(data, userId));
  return [
    [
      formatDay(getBusinessDate(cycle.startAt, timeZone)),
      cycle.product,
      buildTemperatureCell(cycle.startTempC, causes.includes('start_too_cold')),
      formatTime(cycle.startAt, timeZone),
      cycle.endTempC === null
        ? '—'
        : buildTemperatureCell(cycle.endTempC, causes.includes('end_too_warm')),
      cycle.endAt === null ? '—' : formatTime(cycle.endAt, timeZone),
      cycle.endAt === null ? '—' : formatDuration(elapsedMinutes),
      { text: COOLING_STATUS_LABELS[status], style: status === 'failed' ? 'alert' : 'body' },
      uniq(authorNames).join(', puis '),
    ],
    buildNoteRow(
      upperFirst(formatCoolingCauses(cycle, now)),
      formatCoolingMarks(data, cycle),
      COOLING_COLUMNS.length,
    ),
    buildActionRow(data, 'cooling', cycle.id, COOLING_COLUMNS.length),
  ];
}

function buildServiceGroup(data: ReportData, reading: TempReading): RowGroup {
  const { takenAt, serviceType, status } = reading;
  return [
    [
      formatDay(getBusinessDate(takenAt, data.timeZone)),
      formatTime(takenAt, data.timeZone),
      reading.product ?? '',
      joinParts([serviceType && SERVICE_TYPE_LABELS[serviceType], formatLimits(reading)]),
      buildTemperatureCell(reading.tempC, status === 'alert'),
      { text: READING_STATUS_LABELS[status], style: status === 'alert' ? 'alert' : 'body' },
      getAuthorName(data, reading.userId),
    ],
    buildNoteRow(reading.comment, formatMarks(data, reading, takenAt), SERVICE_COLUMNS.length),
    buildActionRow(data, 'temperature', reading.id, SERVICE_COLUMNS.length),
  ];
}

export function buildTemperatureBlocks(data: ReportData): Block[] {
  const serviceReadings = data.rows.tempReadings.filter(reading => reading.kind === 'service');
  return [
    ...buildStorageBlocks(data),
    ...buildTable({
      title: 'Refroidissements rapides',
      caption: `Température à cœur : de ${formatThreshold(COOLING_START_MIN_C)} ou plus à ${formatThreshold(COOLING_END_MAX_C)} ou moins, en ${formatDuration(COOLING_MAX_MINUTES)} au plus`,
      columns: COOLING_COLUMNS,
      groups: data.rows.coolingCycles.map(cycle => buildCoolingGroup(data, cycle)),
    }),
    ...buildTable({
      title: 'Températures de service',
      columns: SERVICE_COLUMNS,
      groups: serviceReadings.map(reading => buildServiceGroup(data, reading)),
    }),
  ];
}
