import sumBy from 'lodash/sumBy';
import { getBusinessDayEnd } from '../../../domain/businessDay';
import { getCalendarAt } from '../../../domain/calendar';
import { formatCalendarSummary } from '../../../domain/calendarLabels';
import { formatCount, formatDateTime, formatPercent } from '../../../domain/frenchFormat';
import { getWholePercent } from '../../../domain/percent';
import { formatSiret } from '../../../domain/siret';
import { MARK_LABELS } from '../../../utils/markLabels';
import { selectSummary, type Completion } from '../../selectors/summary';
import { buildFigureBoxes, buildHeading, type Block } from '../pdf/blocks';
import { buildRowGroup, buildTable, type Column } from '../pdf/table';
import type { ReportData } from '../reportData';
import { buildClosureBlocks } from './closures';

export interface ContentsEntry {
  title: string;
  contents: string;
  findings: string[];
  /** The index of the section's first page among the pages that follow the summary; null without pages. */
  pageIndex: number | null;
}

type Definition = [term: string, value: string | null];

const DEFINITION_COLUMNS: Column[] = [
  { title: 'Terme', weight: 160 },
  { title: 'Valeur', weight: 540 },
];

const CONTENTS_COLUMNS: Column[] = [
  { title: 'Registre', weight: 160 },
  { title: 'Contenu', weight: 280 },
  { title: 'Écarts', weight: 215 },
  { title: 'Page', weight: 45, alignment: 'right' },
];

const GLOSSARY: Definition[] = [
  [
    'Origine des données',
    'Autocontrôles saisis par l’équipe de l’établissement, sous sa responsabilité.',
  ],
  ['Journée', 'Elle va de 4 h à 4 h : une saisie faite à 0 h 40 compte pour la veille.'],
  ['Non relevé, Non contrôlé', 'Un contrôle était attendu et rien n’a été saisi.'],
  [
    'Fermé, Hors service',
    'Rien n’était attendu. Une déclaration faite le jour même ou après porte sa date.',
  ],
  [MARK_LABELS.late, 'Saisie faite plus de 15 minutes après l’heure indiquée.'],
  [MARK_LABELS.edited, 'Saisie corrigée. L’annexe donne l’ancienne valeur, l’auteur et le motif.'],
  [
    MARK_LABELS.unsent,
    `Saisie présente sur ce téléphone seulement, comme celles marquées « ${MARK_LABELS.refused} ».`,
  ],
];

function buildDefinitionList(heading: string, definitions: Definition[]): Block[] {
  const rows = definitions.flatMap(([term, value]) =>
    value ? buildRowGroup([[{ text: term, style: 'muted' }, value]], DEFINITION_COLUMNS) : [],
  );
  return [
    buildHeading(heading),
    ...rows.map((row, index) => ({ ...row, isKeptWithNext: index < rows.length - 1 })),
  ];
}

function buildIdentityBlocks(data: ReportData): Block[] {
  const { establishment, schedule, range, lastSyncAt, timeZone } = data;
  return buildDefinitionList(establishment.name, [
    ['Adresse', establishment.address],
    ['SIRET', establishment.siret && formatSiret(establishment.siret)],
    [
      'Ouverture',
      formatCalendarSummary(getCalendarAt(schedule, getBusinessDayEnd(range.to, timeZone))),
    ],
    ['Dossier généré', `Le ${formatDateTime(data.now, timeZone)} par ${data.authorName}`],
    ['Dernière synchronisation', lastSyncAt && `Le ${formatDateTime(lastSyncAt, timeZone)}`],
  ]);
}

function getCompletionFigure(label: string, { doneCount, expectedCount }: Completion) {
  return expectedCount === 0
    ? { label, value: '—', detail: 'Rien d’attendu' }
    : {
        label,
        value: formatPercent(getWholePercent(doneCount, expectedCount)),
        detail: `${doneCount} sur ${expectedCount}`,
      };
}

function buildFigures({ rows, range, now, lastSyncAt }: ReportData): Block {
  const { rounds, oilChecks, cleaning, anomalyCounts } = selectSummary(
    rows,
    range,
    now,
    lastSyncAt,
  );
  const openCount = sumBy(anomalyCounts, 'openCount');
  return buildFigureBoxes([
    getCompletionFigure('Tournées complètes', rounds),
    getCompletionFigure('Contrôles d’huile', oilChecks),
    getCompletionFigure('Nettoyages à temps', cleaning),
    {
      label: 'Non-conformités',
      value: String(sumBy(anomalyCounts, 'totalCount')),
      detail: openCount > 0 ? `dont ${formatCount(openCount, 'ouverte')}` : 'aucune ouverte',
    },
  ]);
}

export function buildSummaryBlocks(
  data: ReportData,
  entries: ContentsEntry[],
  summaryPageCount: number,
): Block[] {
  return [
    ...buildIdentityBlocks(data),
    buildHeading('Autocontrôles de la période'),
    buildFigures(data),
    ...buildTable({
      title: 'Sommaire',
      columns: CONTENTS_COLUMNS,
      groups: entries.map(({ title, contents, findings, pageIndex }) => [
        [
          { text: title, style: 'strong' },
          contents,
          findings.join('\n') || '—',
          pageIndex === null
            ? '—'
            : { text: String(summaryPageCount + pageIndex + 1), style: 'strong' },
        ],
      ]),
    }),
    ...buildClosureBlocks(data, data.rows.closures),
    ...buildDefinitionList('Lire ce dossier', GLOSSARY),
  ];
}
