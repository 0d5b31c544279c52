import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { listCoolingReadings } from '../../../domain/cooling';
import { formatCoolingCauses } from '../../../domain/coolingAnomaly';
import { READING_KIND_LABELS, READING_STATUS_LABELS } from '../../../domain/frenchLabels';
import { formatServiceType } from '../../../utils/temperatureLabels';
import type { CoolingCycle, TempReading } from '../../api/types';
import type { ReportData } from '../reportData';
import { formatCoolingMarks, formatMarks, getAuthorName, getEquipmentName } from '../reportLabels';
import { formatCsvNumber, getTimeColumns, type CsvRow } from './csvFormat';

function describeReading(data: ReportData, reading: TempReading) {
  return {
    reading,
    type: reading.serviceType
      ? formatServiceType(reading.serviceType)
      : READING_KIND_LABELS[reading.kind],
    equipmentName: getEquipmentName(data, reading.equipmentId),
    comment: reading.comment,
    marks: formatMarks(data, reading, reading.takenAt),
  };
}

/** The last reading of a failed cycle names the causes, so an expired cycle shows them on its start. */
function describeCoolingReadings(data: ReportData, cycle: CoolingCycle) {
  const readings = listCoolingReadings(cycle);
  return readings.map(reading => ({
    reading,
    type: `${READING_KIND_LABELS.cooling} (${reading.coolingStartId ? 'fin' : 'début'})`,
    equipmentName: null,
    comment: reading === readings.at(-1) ? upperFirst(formatCoolingCauses(cycle, data.now)) : null,
    marks: formatCoolingMarks(data, cycle),
  }));
}

export function listTemperatureCsvRows(data: ReportData): CsvRow[] {
  const entries = [
    ...data.rows.tempReadings.map(reading => describeReading(data, reading)),
    ...data.rows.coolingCycles.flatMap(cycle => describeCoolingReadings(data, cycle)),
  ];
  return sortBy(entries, entry => entry.reading.takenAt).map(({ reading, ...entry }) => ({
    ...getTimeColumns(reading.takenAt, data.timeZone),
    Type: entry.type,
    Équipement: entry.equipmentName,
    Produit: reading.product,
    'Température (°C)': formatCsvNumber(reading.tempC),
    'Minimum (°C)': formatCsvNumber(reading.minC),
    'Maximum (°C)': formatCsvNumber(reading.maxC),
    Résultat: READING_STATUS_LABELS[reading.status],
    Auteur: getAuthorName(data, reading.userId),
    Commentaire: entry.comment,
    Mentions: entry.marks,
  }));
}
