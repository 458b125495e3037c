import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { AS_STAKED_ID } from '@/application/stakeout/asStakedDerivation';
import { getCalculationName, getCalculatorLabel } from '@/calculators/calculationNames';
import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import { t } from '@/core/message';
import { describeFigureKind } from '@/features/datasets/datasetKinds';
import type { Calculation, CalculationSummary } from '@/model/calculation';
import { buildDependencyEntry } from '@/model/dependency';
import type { FigureSummary } from '@/model/figure';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import type { ExportFormat } from './exportFormats';

/** What the Export screen was opened for, with the project data that it needs. */
export interface ExportScope {
  /** All of the project's points, the selected ones, or the inputs of `calculation`. */
  points: readonly SurveyPoint[];
  isSelection: boolean;
  geometry: ProjectGeometry;
  /** Set when one calculation is exported. */
  calculation: Calculation | null;
  /** Computed, and not stale. */
  currentCalculations: readonly Calculation[];
  /** Every calculation. A derived staleness is included in `status`. */
  summaries: readonly CalculationSummary[];
  noteCount: number;
  setupCount: number;
  /** Pegs have been staked, and nothing that they link is stale. */
  hasAsStakedReport: boolean;
}

/** One row of contents that the user can include or leave out. */
export interface ExportItem {
  id: string;
  kind: 'points' | 'outputs' | 'figure' | 'calculation' | 'notes' | 'observations';
  title: string;
  detail: string;
  figure?: FigureSummary;
}

/** The project points that a calculation reads, except those that it outputs under the same name. */
export function listInputPoints(calculation: Calculation, points: PointList): SurveyPoint[] {
  const { outputs = [], pointSources = [] } = buildDependencyEntry(calculation) ?? {};
  const outputKeys = new Set(outputs.map(({ name }) => getNameKey(name)));
  return [...new Set(pointSources.flatMap(({ pointIds }) => pointIds))]
    .flatMap((id) => points.findById(id) ?? [])
    .filter(({ name }) => !outputKeys.has(getNameKey(name)));
}

function listPointItems({ points, isSelection, calculation }: ExportScope): ExportItem[] {
  const items: ExportItem[] = [];
  if (points.length > 0) {
    const title = calculation
      ? t('Input points')
      : isSelection
        ? t('Selected points')
        : t('All points');
    items.push({
      id: 'points',
      kind: 'points',
      title,
      detail: t('{count, plural, one {# point} other {# points}}', { count: points.length }),
    });
  }
  if (calculation?.result?.report.points.length) {
    const detail = t('As computed, whether stored or not');
    items.push({
      id: 'outputs',
      kind: 'outputs',
      title: t('Computed points'),
      detail,
    });
  }
  return items;
}

/** A stale figure is never offered, nor the dataset of its calculation. */
function listFigureItems(scope: ExportScope): ExportItem[] {
  const reliefIds = new Set(
    scope.currentCalculations.flatMap(({ id, result }) => (result?.geometry?.relief ? id : [])),
  );
  const items = scope.geometry.figures
    // Relief is generalized, so a volume on a saved surface has nothing of its own to export.
    .filter(({ id, isStale, dataset }) => !isStale && (dataset !== null || !reliefIds.has(id)))
    .map((figure): ExportItem => {
      return {
        id: figure.id,
        kind: 'figure',
        title: figure.name,
        detail: describeFigureKind(figure),
        figure,
      };
    });
  if (!scope.calculation) return items;
  // One calculation is exported with the alignments and surfaces that it reads.
  const { id, draft } = scope.calculation;
  const readIds = listLinkedDatasetIds(draft);
  return items.filter(
    ({ figure }) =>
      [figure?.id, figure?.dataset?.calculationId].includes(id) ||
      readIds.includes(figure?.dataset?.id ?? ''),
  );
}

function listRecordItems(scope: ExportScope): ExportItem[] {
  const { calculation, summaries, noteCount } = scope;
  const calculationItems = (calculation ? [calculation] : summaries).map((summary): ExportItem => {
    const { id, status } = summary;
    const detail = {
      computed: t('{calculatorLabel} computation sheet', {
        calculatorLabel: getCalculatorLabel(summary),
      }),
      stale: t('Stale: listed without a result'),
      draft: t('Draft: listed without a result'),
    }[status];
    return { id, kind: 'calculation', title: getCalculationName(summary), detail };
  });
  if (calculation) return calculationItems;
  const notes: ExportItem = {
    id: 'notes',
    kind: 'notes',
    title: t('Field notes'),
    detail: t('{count, plural, one {# note} other {# notes}}', { count: noteCount }),
  };
  if (scope.hasAsStakedReport) {
    calculationItems.push({
      id: AS_STAKED_ID,
      kind: 'calculation',
      title: t('As-staked report'),
      detail: t('Each peg against its design'),
    });
  }
  return [...listPointItems(scope), ...(noteCount > 0 ? [notes] : []), ...calculationItems];
}

function listObservationItems({ setupCount }: ExportScope): ExportItem[] {
  const detail = t('{count, plural, one {# setup} other {# setups}}', { count: setupCount });
  return setupCount > 0
    ? [{ id: 'observations', kind: 'observations', title: t('Field book'), detail }]
    : [];
}

/** What `format` can hold of `scope`. */
export function listExportItems(
  scope: ExportScope,
  { contentKind }: Pick<ExportFormat, 'contentKind'>,
): ExportItem[] {
  if (contentKind === 'observations') return listObservationItems(scope);
  if (contentKind === 'records') return listRecordItems(scope);
  return [...listPointItems(scope), ...(contentKind === 'geometry' ? listFigureItems(scope) : [])];
}
