import sortBy from 'lodash/sortBy';
import type { Instant } from '../../../domain/businessDay';
import { formatDateTime, formatTemperature } from '../../../domain/frenchFormat';
import { ANOMALY_STATUS_LABELS } from '../../../domain/frenchLabels';
import type { Anomaly } from '../../api/types';
import { formatActionTitle } from '../../../utils/actionLabels';
import { listSourceCorrections } from '../auditLabels';
import type { Block } from '../pdf/blocks';
import { buildTable, type Cell, type Column, type RowGroup } from '../pdf/table';
import type { ReportData } from '../reportData';
import { formatAnomalyMarks, formatMarks, getAuthorName, joinParts } from '../reportLabels';

interface Step {
  at: Instant;
  name: string;
  description: Cell;
  userId: string | null;
}

const COLUMNS: Column[] = [
  { title: 'Date', weight: 128 },
  { title: 'Étape', weight: 112 },
  { title: 'Détail', weight: 370 },
  { title: 'État, auteur', weight: 90 },
];

function listFollowUpSteps(data: ReportData, anomaly: Anomaly): Step[] {
  const steps = (data.actionsByAnomalyId.get(anomaly.id) ?? []).map((action): Step => ({
    at: action.at,
    name: formatActionTitle(action.type),
    description: {
      text: action.description,
      detail: joinParts([
        action.photoKey && 'Photo dans l’application',
        formatMarks(data, action, action.at),
      ]),
    },
    userId: action.userId,
  }));
  const recheck = data.rechecksByReadingId.get(anomaly.sourceId);
  if (recheck) {
    const isCompliant = recheck.status === 'ok';
    steps.push({
      at: recheck.takenAt,
      name: 'Recontrôle',
      description: {
        text: `${isCompliant ? 'Conforme' : 'Non conforme'} à ${formatTemperature(recheck.tempC)}`,
        style: isCompliant ? 'body' : 'strong',
        detail: formatMarks(data, recheck, recheck.takenAt),
      },
      userId: recheck.userId,
    });
  }
  if (anomaly.closedAt) {
    steps.push({
      at: anomaly.closedAt,
      name: 'Clôture',
      description: '',
      userId: anomaly.closedBy,
    });
  }
  return sortBy([...steps, ...listSourceCorrections(data, anomaly)], 'at');
}

function buildAnomalyGroup(data: ReportData, anomaly: Anomaly): RowGroup {
  const { title, status } = anomaly;
  const opening: Step = {
    at: anomaly.openedAt,
    name: 'Constat',
    description: { text: anomaly.description, detail: formatAnomalyMarks(data, anomaly) },
    userId: anomaly.userId,
  };
  const group: RowGroup = [
    [
      { text: title, style: 'strong', columnSpan: 3 },
      { text: ANOMALY_STATUS_LABELS[status], style: status === 'open' ? 'inverse' : 'strong' },
    ],
    ...[opening, ...listFollowUpSteps(data, anomaly)].map(
      ({ at, name, description, userId }): Cell[] => [
        { text: formatDateTime(at, data.timeZone), style: 'muted' },
        name,
        description,
        getAuthorName(data, userId),
      ],
    ),
  ];
  if (!data.actionsByAnomalyId.has(anomaly.id)) {
    group.push(['', { text: 'Aucune action corrective saisie', style: 'alert', columnSpan: 3 }]);
  }
  return group;
}

/** Withdrawn anomalies belong to the annex. */
export function buildAnomalyBlocks(data: ReportData): Block[] {
  return buildTable({
    title: 'Constats et actions correctives',
    columns: COLUMNS,
    groups: data.rows.anomalies
      .filter(anomaly => anomaly.status !== 'withdrawn')
      .map(anomaly => buildAnomalyGroup(data, anomaly)),
    keptGroupCount: 1,
  });
}
